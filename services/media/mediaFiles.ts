import { Directory, File } from 'expo-file-system';
import { Image } from 'expo-image';
import { created, deleteIfPresent, ownerFolder, scratchFolders } from './folders';
import type { MediaFiles } from './types';

export function openMediaFiles(ownerId: string): MediaFiles {
  const folder = (): Directory => new Directory(ownerFolder(ownerId), 'media');
  const fileOf = (id: string): File => new File(folder(), id);

  async function uri(id: string): Promise<string | null> {
    const file = fileOf(id);
    return file.exists ? file.uri : null;
  }

  /** Fills a file under another name and then renames it, so that a crash leaves no half image under the id. */
  async function keep(id: string, fill: (partial: File) => void | Promise<void>): Promise<void> {
    const partial = new File(created(folder()), `${id}.partial`);
    await fill(partial);
    await partial.move(fileOf(id), { overwrite: true });
  }

  return {
    uri,
    adopt: (id, sourceUri) => keep(id, (partial) => new File(sourceUri).move(partial, { overwrite: true })),
    save: (id, bytes) => keep(id, (partial) => partial.write(bytes)),
    async uploadBody(id) {
      const address = await uri(id);
      if (!address) return null;
      const body = new FormData();
      // React Native streams a part of this shape from the disk. The server tells the format from the bytes.
      body.append('file', { uri: address, name: id, type: 'application/octet-stream' } as unknown as Blob);
      return body;
    },
    async ids() {
      const entries = folder().exists ? folder().list() : [];
      return entries.map((entry) => entry.name);
    },
    remove: async (id) => deleteIfPresent(fileOf(id)),
    async wipe() {
      [ownerFolder(ownerId), ...scratchFolders()].forEach(deleteIfPresent);
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
