import type { MediaFiles } from '@/services/media/types';

/** A device's image files, in memory, for tests that run in Node. */
export function memoryMedia(): MediaFiles & { files: Map<string, Uint8Array> } {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    uri: async (id) => (files.has(id) ? `memory:${id}` : null),
    adopt: () => Promise.reject(new Error('Use save.')),
    save: async (id, bytes) => void files.set(id, bytes),
    async uploadBody(id) {
      const bytes = files.get(id);
      if (!bytes) return null;
      const body = new FormData();
      body.append('file', new Blob([new Uint8Array(bytes)]), id);
      return body;
    },
    ids: async () => [...files.keys()],
    remove: async (id) => void files.delete(id),
    wipe: async () => files.clear(),
  };
}
