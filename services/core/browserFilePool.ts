// In a browser, expo-sqlite keeps each database and journal in one of the files that its folder held when the page
// first used it, and makes only six. A sixth owner would take the last, and leave no owner room for a journal.

const FOLDER = 'expo-sqlite';
/** A file that is not in use holds only this much. */
const HEADER_BYTES = 4096;
/** For a new database, its journal and SQLite's temporary files. */
const SPARE_FILES = 4;

/** Call it before expo-sqlite starts, which takes any empty file into its pool. */
export async function topUpFilePool(): Promise<void> {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER, { create: true });
  const sizes: number[] = [];
  for await (const entry of folder.values()) if (entry.kind === 'file') sizes.push((await entry.getFile()).size);
  if (sizes.length === 0) return;
  for (let spare = sizes.filter((size) => size <= HEADER_BYTES).length; spare < SPARE_FILES; spare += 1) {
    await folder.getFileHandle(crypto.randomUUID(), { create: true });
  }
}
