import { getRandomValues } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { Database } from './database';

const KEY_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

function keyName(ownerId: string): string {
  return `database-key.${ownerId}`;
}

/** A folder for each owner, because deleting a database leaves its journal behind. */
function folderOf(ownerId: string): Directory {
  return new Directory(Paths.document, 'SQLite', ownerId);
}

async function keyOf(ownerId: string): Promise<string> {
  const stored = await SecureStore.getItemAsync(keyName(ownerId), KEY_OPTIONS);
  if (stored) return stored;
  // A file without its key came from a backup and cannot be read. The first sync brings the records back.
  const folder = folderOf(ownerId);
  if (folder.exists) folder.rename(`${ownerId}.unreadable-${Date.now()}`);
  const key = Array.from(getRandomValues(new Uint8Array(32)), (byte) => byte.toString(16).padStart(2, '0')).join('');
  await SecureStore.setItemAsync(keyName(ownerId), key, KEY_OPTIONS);
  return key;
}

export async function openOwnerDatabase(ownerId: string): Promise<Database> {
  const key = await keyOf(ownerId);
  const connection = await openDatabaseAsync('records.db', {}, `${defaultDatabaseDirectory}/${ownerId}`);
  await connection.execAsync(`PRAGMA key = "x'${key}'"`);
  return Database.open(connection);
}

/** Removes the closed database, any copy set aside, and the key. */
export async function wipeOwnerDatabase(ownerId: string): Promise<void> {
  const parent = folderOf(ownerId).parentDirectory;
  for (const entry of parent.exists ? parent.list() : []) {
    if (entry.name.startsWith(ownerId)) entry.delete();
  }
  await SecureStore.deleteItemAsync(keyName(ownerId), KEY_OPTIONS);
}
