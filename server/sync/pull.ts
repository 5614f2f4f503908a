import type { StoredRow } from '@/models/rowBatches';
import type { PullReply, RowsReply } from '@/models/wire';
import type { Backend } from '../backend';
import type { Owner } from '../database/owners';
import type { Store } from '../database/tables';
import { SERVER_LIMITS } from '../limits';
import { refuseLostCommit } from './commits';
import { cursorOf, pageOf, pullReplyOf, type Pull } from './protocol';

interface Page {
  rows: StoredRow[];
  end: number;
  remaining: number;
}

/**
 * Takes no lock. It reads no further than the owner's row did, so that row's checkpoint covers the page, and a record
 * that is replaced meanwhile moves past the cursor and comes with a later page.
 */
async function readPage(store: Store, owner: Owner, since: number): Promise<Page> {
  if (since >= owner.last_stamp) return { rows: [], end: owner.last_stamp, remaining: 0 };
  const owned = store.selectFrom('records').where('owner_id', '=', owner.id);
  const unseen = owned.where('stamp', '>', since).orderBy('stamp');
  const sizes = await unseen
    .select(['stamp', 'bytes'])
    .where('stamp', '<=', owner.last_stamp)
    .limit(SERVER_LIMITS.pageRecords)
    .execute();
  const end = pageOf(sizes).at(-1)?.stamp ?? owner.last_stamp;
  const rows = await unseen.select(['table_name as table', 'json', 'media']).where('stamp', '<=', end).execute();
  const { remaining } = await owned
    .select(({ fn }) => fn.countAll<number>().as('remaining'))
    .where('stamp', '>', end)
    .executeTakeFirstOrThrow();
  return { rows, end, remaining };
}

export async function answerPull({ store, now }: Backend, ownerId: string, pull: Pull): Promise<PullReply | RowsReply> {
  const owner = await store.selectFrom('owners').selectAll().where('id', '=', ownerId).executeTakeFirstOrThrow();
  await refuseLostCommit(store, owner, pull.checkpoint);
  const { rows, end, remaining } = await readPage(store, owner, pull.since);
  return pullReplyOf(pull, rows, {
    cursor: cursorOf(end),
    remaining,
    checkpoint: owner.checkpoint,
    serverTime: new Date(now()).toISOString(),
  });
}
