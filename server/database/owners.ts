import { randomUUID } from 'node:crypto';
import { ReplyError } from '../replyError';
import type { Store, Tables } from './tables';

export type Owner = Tables['owners'];

export async function ensureOwner(store: Store, id: string): Promise<void> {
  await store
    .insertInto('owners')
    .values({ id, last_stamp: 0, checkpoint: null, stored_bytes: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Runs `work` in a transaction that no other write for this owner overlaps, on any instance. */
export function withOwnerLock<Result>(
  store: Store,
  ownerId: string,
  work: (trx: Store, owner: Owner) => Promise<Result>,
): Promise<Result> {
  return store.transaction().execute(async (trx) => {
    // An update that changes nothing takes PostgreSQL's row lock and SQLite's write lock alike.
    const owner = await trx
      .updateTable('owners')
      .set((row) => ({ last_stamp: row.ref('last_stamp') }))
      .where('id', '=', ownerId)
      .returningAll()
      .executeTakeFirstOrThrow();
    return work(trx, owner);
  });
}

/** What a row of the commit log takes, with its index. It counts as storage, so that the log has a bound too. */
const COMMIT_BYTES = 160;

export interface Change {
  addedBytes: number;
  lastStamp: number;
}

/** Every write under the owner's lock ends here. Throws if it would pass `storageBytes`, or returns its checkpoint. */
export async function logCommit(trx: Store, owner: Owner, change: Change, storageBytes: number): Promise<string> {
  const storedBytes = owner.stored_bytes + change.addedBytes + COMMIT_BYTES;
  if (storedBytes > Math.max(storageBytes, owner.stored_bytes)) {
    throw new ReplyError(413, 'storageFull', "This account's storage is full. Ask the server's operator for more.");
  }
  const checkpoint = randomUUID();
  await trx.insertInto('commits').values({ owner_id: owner.id, checkpoint }).execute();
  await trx
    .updateTable('owners')
    .set({ last_stamp: change.lastStamp, checkpoint, stored_bytes: storedBytes })
    .where('id', '=', owner.id)
    .execute();
  return checkpoint;
}
