import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { created } from '@/services/media/folders';

// Stands in for expo-image-manipulator. An "image" is its format's first byte, then its description as JSON.

export interface FakeImage {
  format: 'jpeg' | 'png';
  width: number;
  height: number;
  /** At full quality. */
  bytesPerPixel: number;
}

const SIGNATURES = { jpeg: 0xff, png: 0x89 };

export function imageBytes(changes: Partial<FakeImage> = {}, length: number = 0): Uint8Array {
  const image: FakeImage = { format: 'jpeg', width: 4000, height: 3000, bytesPerPixel: 0.2, ...changes };
  return Buffer.concat([Buffer.of(SIGNATURES[image.format]), Buffer.from(JSON.stringify(image).padEnd(length))]);
}

export function imageIn(bytes: Uint8Array): FakeImage {
  return JSON.parse(Buffer.from(bytes.subarray(1)).toString());
}

/** A new file in one of the cache's folders. */
export function cacheFile(folder: string, content: Uint8Array | string): string {
  const file = new File(created(new Directory(Paths.cache, folder)), randomUUID());
  file.write(content);
  return file.uri;
}

/** What each save was asked for. */
export const saves: object[] = [];
export const unreleased = new Set<object>();

function shared<Members extends object>(members: Members) {
  unreleased.add(members);
  return { ...members, release: () => unreleased.delete(members) };
}

function imageRef(image: FakeImage) {
  const { width, height, bytesPerPixel } = image;
  return shared({
    ...image,
    async saveAsync({ format, compress, base64 }: { format: FakeImage['format']; compress: number; base64?: boolean }) {
      saves.push({ width, height, format, compress });
      const bytes = imageBytes({ width, height, bytesPerPixel, format }, width * height * bytesPerPixel * compress);
      return { uri: cacheFile('ImageManipulator', bytes), base64: base64 && Buffer.from(bytes).toString('base64') };
    },
  });
}

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const ImageManipulator = {
  manipulate(source: string | FakeImage) {
    let size = {};
    const context = shared({
      resize(wanted: object): unknown {
        size = wanted;
        return context;
      },
      renderAsync: async () =>
        imageRef({ ...(typeof source === 'string' ? imageIn(new File(source).bytesSync()) : source), ...size }),
    });
    return context;
  },
};
