import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { File, Paths } from 'expo-file-system';
import type { Connection } from '@/services/core/database';
import { openNodeConnection } from '../nodeSqlite';

const realFolder = mkdtempSync(join(tmpdir(), 'phone-'));
afterAll(() => rmSync(realFolder, { recursive: true, force: true }));

export const defaultDatabaseDirectory = `${Paths.document.uri}SQLite`;

/**
 * expo-sqlite with SQLCipher, as far as the app can tell: real SQL, but only after the right key. The file in the
 * phone's mocked file system names the real one, so deleting or moving it has the effect that it would have.
 */
export async function openDatabaseAsync(name: string, _options: object, directory: string): Promise<Connection> {
  const file = new File(directory, name);
  let connection: Connection | null = null;
  const unlocked = () => {
    if (!connection) throw new Error('file is not a database');
    return connection;
  };
  return {
    async execAsync(source) {
      const key = /^PRAGMA key = "x'([0-9a-f]{64})'"$/.exec(source)?.[1];
      if (!key) return unlocked().execAsync(source);
      if (!file.exists) {
        for (const made of [file, new File(directory, `${name}-journal`)]) made.create({ intermediates: true });
        file.write(JSON.stringify({ key, path: join(realFolder, randomUUID()) }));
      }
      const stored = JSON.parse(await file.text());
      if (stored.key === key) connection = openNodeConnection(stored.path);
    },
    runAsync: (source, params) => unlocked().runAsync(source, params),
    getAllAsync: (source, params) => unlocked().getAllAsync(source, params),
    closeAsync: async () => connection?.closeAsync(),
  };
}
