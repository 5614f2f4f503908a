import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Refusal } from '@/utils/refusal';
import { topUpFilePool } from './browserFilePool';
import { Database } from './database';

/** Long enough for a page that is being reloaded to let go. */
const LOCK_WAIT_MS = 2000;

let holdsLock = false;

/** SQLite's worker keeps its files until the tab closes, so the lock is never released either. */
async function claimThisTab(): Promise<void> {
  if (holdsLock) return;
  if (!window.isSecureContext) throw new Refusal('Browsers keep data only for an https address. Open the app at one.');
  await new Promise<void>((granted, refused) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => new Promise(() => granted()))
      .catch(() => refused(new Refusal('The app is open in another tab. Close that one, then try again.')));
  });
  holdsLock = true;
  await topUpFilePool();
}

export async function openOwnerDatabase(ownerId: string): Promise<Database> {
  await claimThisTab();
  return Database.open(await openDatabaseAsync(`${ownerId}.db`));
}

/** Removes the closed database. */
export async function wipeOwnerDatabase(ownerId: string): Promise<void> {
  await claimThisTab();
  for (const suffix of ['-journal', '']) await deleteDatabaseAsync(`${ownerId}.db${suffix}`);
}
