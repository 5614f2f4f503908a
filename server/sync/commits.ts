import type { Owner } from '../database/owners';
import type { Store } from '../database/tables';
import { restoredError } from './protocol';

/** A device that names a commit missing from the log has seen data that this database has lost. */
export async function refuseLostCommit(store: Store, owner: Owner, checkpoint: string | null): Promise<void> {
  if (checkpoint === null || checkpoint === owner.checkpoint) return;
  const commit = await store
    .selectFrom('commits')
    .select('checkpoint')
    .where('owner_id', '=', owner.id)
    .where('checkpoint', '=', checkpoint)
    .executeTakeFirst();
  if (!commit) throw restoredError();
}
