import type { MediaFiles } from './types';

/** A browser has no documents folder, so the files are kept in Cache Storage, one cache for each owner. */
export function openMediaFiles(ownerId: string): MediaFiles {
  const cacheName = `media-${ownerId}`;
  const keyOf = (id: string): string => `/stored-media/${id}`;
  const addresses = new Map<string, string>();

  async function read(id: string): Promise<Blob | null> {
    const stored = await caches.match(keyOf(id), { cacheName });
    return stored ? stored.blob() : null;
  }

  async function keep(id: string, content: Blob): Promise<void> {
    await (await caches.open(cacheName)).put(keyOf(id), new Response(content));
  }

  function forgetAddress(id: string): void {
    URL.revokeObjectURL(addresses.get(id) ?? '');
    addresses.delete(id);
  }

  return {
    async uri(id) {
      const content = addresses.has(id) ? null : await read(id);
      if (content && !addresses.has(id)) addresses.set(id, URL.createObjectURL(content));
      return addresses.get(id) ?? null;
    },
    adopt: async (id, sourceUri) => keep(id, await (await fetch(sourceUri)).blob()),
    save: (id, bytes) => keep(id, new Blob([new Uint8Array(bytes)])),
    async uploadBody(id) {
      const content = await read(id);
      if (!content) return null;
      const body = new FormData();
      body.append('file', content, id);
      return body;
    },
    async ids() {
      const keys = (await caches.has(cacheName)) ? await (await caches.open(cacheName)).keys() : [];
      return keys.map(({ url }) => url.slice(url.lastIndexOf('/') + 1));
    },
    async remove(id) {
      forgetAddress(id);
      await (await caches.open(cacheName)).delete(keyOf(id));
    },
    async wipe() {
      [...addresses.keys()].forEach(forgetAddress);
      await caches.delete(cacheName);
    },
  };
}
