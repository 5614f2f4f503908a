// In a browser, expo-sqlite keeps each database and journal in one of the files that its folder held when the page
// first used it, and makes only six. That is room for three owners.

const FOLDER = 'expo-sqlite';
/** For a new database, its journal and SQLite's temporary files. */
const SPARE_FILES = 4;

/** A file in use starts with the name that SQLite knows it by. */
async function isSpare(handle: FileSystemFileHandle): Promise<boolean> {
  const [first] = new Uint8Array(await (await handle.getFile()).slice(0, 1).arrayBuffer());
  return !first;
}

/** Call it before expo-sqlite starts, which takes any empty file into its pool. */
export async function topUpFilePool(): Promise<void> {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER, { create: true });
  const files: FileSystemFileHandle[] = [];
  for await (const entry of folder.values()) if (entry.kind === 'file') files.push(entry);
  if (files.length === 0) return;
  for (let spare = (await Promise.all(files.map(isSpare))).filter(Boolean).length; spare < SPARE_FILES; spare += 1) {
    await folder.getFileHandle(crypto.randomUUID(), { create: true });
  }
}
