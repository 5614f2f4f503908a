import { randomUUID } from 'expo-crypto';
import { timeOrderedId } from '@/utils/ids';
import { openMediaFiles } from '../../media/mediaFiles';
import type { OpenAccount } from '../../media/types';
import { createBackendApi, type Session } from '../backendApi';
import { openOwnerDatabase, wipeOwnerDatabase } from '../deviceDatabase';
import { createHttp } from '../http';
import { keepAppOnDevice } from '../offlineShell';
import { startSync, type SyncStatus } from '../sync/scheduler';
import { onWakeUp } from '../sync/wakeUps';
import { backendAddress } from './backendAddress';
import { forgetSession, keepSession } from './sessionStore';
import { revokeSession } from './signIn';

export interface OpenSession {
  account: OpenAccount;
  syncNow(): void;
  /** Stops syncing and closes the database. The session and the data stay on the device. */
  close(): Promise<void>;
  /** Closes, and removes the session and all of the owner's data from the device. */
  signOut(): Promise<void>;
}

/** Opens the owner's data, which needs no connection, and starts to sync it. */
export async function openSession(
  signedIn: Session,
  report: (change: Partial<SyncStatus>) => void,
): Promise<OpenSession> {
  const { ownerId } = signedIn;
  const db = await openOwnerDatabase(ownerId);
  keepAppOnDevice();
  const newId = (): string => timeOrderedId(Date.now(), randomUUID());
  const account = { ownerId, db, media: openMediaFiles(ownerId), now: () => Date.now(), newId };

  let session = signedIn;
  const api = createBackendApi(createHttp(backendAddress()), session, (renewed) => keepSession((session = renewed)));
  const sync = startSync(account, api, report);
  const stopWaking = onWakeUp(sync.request);

  async function close(): Promise<void> {
    stopWaking();
    const stopped = sync.stop();
    api.abort();
    await stopped;
    await db.close();
  }

  return {
    account,
    syncNow: sync.retryAll,
    close,
    async signOut() {
      await close();
      await wipeOwnerDatabase(ownerId);
      await account.media.wipe();
      // Last, so that an interrupted wipe leaves an owner who can sign out again, and no data without one.
      await forgetSession();
      revokeSession(session);
    },
  };
}
