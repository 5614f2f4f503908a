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

/** What the owner stores after growing by `growth` bytes. */
export function storedAfter(owner: Owner, growth: number, limit: number): number {
  const bytes = owner.stored_bytes + growth;
  if (growth > 0 && bytes > limit) {
    throw new ReplyError(413, 'storageFull', "This account's storage is full. Ask the server's operator for more.");
  }
  return bytes;
}
