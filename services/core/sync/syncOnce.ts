import { TABLE_NAMES, type SyncApi } from '@/models/wire';
import type { Account } from '../account';
import { BackendError } from '../backendError';
import type { Transaction } from '../database';
import { pullChanges, type PullProgress } from './pull';
import { pushPending } from './push';

/** A server restored from a backup may lack anything, and its times no longer follow this device's cursor. */
async function queueEverything(sql: Transaction): Promise<void> {
  for (const table of TABLE_NAMES) {
    await sql.run(
      `INSERT INTO sync_state (recordId, tableName, pending, resend) SELECT id, ?, 1, 1 FROM ${table} WHERE true
        ON CONFLICT DO UPDATE SET pending = 1, resend = 1 WHERE pending = 0`,
      table,
    );
  }
  await sql.run(`UPDATE media SET transfer = 'upload' WHERE transfer IS NULL`);
  await sql.run('UPDATE device_state SET cursor = NULL, checkpoint = NULL');
  sql.announce('syncState');
}

/** One exchange of records: push, then pull. It may fail at any point and lose nothing. Runs must not overlap. */
export async function syncOnce(
  account: Account,
  api: SyncApi,
  onProgress?: (progress: PullProgress) => void,
): Promise<void> {
  const exchange = async (): Promise<void> => {
    await pushPending(account, api);
    await pullChanges(account, api, onProgress);
  };
  try {
    await exchange();
  } catch (error) {
    if (!(error instanceof BackendError && error.code === 'restored')) throw error;
    await account.db.write(queueEverything);
    await exchange();
  }
}
