import { storedRowOf, syncRecordOf } from '@/models/rowBatches';
import type { PushReply, SyncRecord } from '@/models/wire';
import type { Backend } from '../backend';
import { logCommit, withOwnerLock, type Owner } from '../database/owners';
import type { Store, Tables } from '../database/tables';
import { refuseLostCommit } from './commits';
import { firstStamp, judgePush, type HeldVersion, type Push } from './protocol';

async function readHeld(trx: Store, ownerId: string, records: SyncRecord[]): Promise<Map<string, HeldVersion>> {
  if (records.length === 0) return new Map();
  const rows = await trx
    .selectFrom('records')
    .select([
      'id',
      'bytes',
      'table_name as table',
      'updated_at as updatedAt',
      'edit_id as editId',
      'closed_at as closedAt',
    ])
    .where('owner_id', '=', ownerId)
    .where(
      'id',
      'in',
      records.map((record) => record.id),
    )
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

async function readRecords(trx: Store, ownerId: string, ids: string[]): Promise<SyncRecord[]> {
  if (ids.length === 0) return [];
  const rows = trx.selectFrom('records').select(['table_name as table', 'json', 'media']);
  return (await rows.where('owner_id', '=', ownerId).where('id', 'in', ids).execute()).map(syncRecordOf);
}

function rowOf(ownerId: string, record: SyncRecord, stamp: number): Tables['records'] {
  const { json, media } = storedRowOf(record);
  return {
    owner_id: ownerId,
    id: record.id,
    stamp,
    bytes: Buffer.byteLength(json),
    table_name: record.table,
    updated_at: record.updatedAt,
    edit_id: record.editId,
    closed_at: record.table === 'quotes' ? record.closedAt : null,
    media,
    json,
  };
}

/** Returns the commit's checkpoint. */
async function commit(
  { settings, now }: Backend,
  trx: Store,
  owner: Owner,
  winners: SyncRecord[],
  held: Map<string, HeldVersion>,
): Promise<string> {
  const first = firstStamp(now(), owner.last_stamp);
  const rows = winners.map((record, index) => rowOf(owner.id, record, first + index));
  await trx
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['owner_id', 'id']).doUpdateSet(({ ref }) => ({
        stamp: ref('excluded.stamp'),
        bytes: ref('excluded.bytes'),
        updated_at: ref('excluded.updated_at'),
        edit_id: ref('excluded.edit_id'),
        closed_at: ref('excluded.closed_at'),
        media: ref('excluded.media'),
        json: ref('excluded.json'),
      })),
    )
    .execute();
  const addedBytes = rows.reduce((sum, row) => sum + row.bytes - (held.get(row.id)?.bytes ?? 0), 0);
  return logCommit(trx, owner, { addedBytes, lastStamp: first + rows.length - 1 }, settings.storageBytes);
}

/** Stamps are issued under the owner's lock, so they become visible in order and no pull can pass one by. */
export function applyPush(backend: Backend, ownerId: string, push: Push): Promise<PushReply> {
  return withOwnerLock(backend.store, ownerId, async (trx, owner) => {
    await refuseLostCommit(trx, owner, push.checkpoint);
    const held = await readHeld(trx, ownerId, push.records);
    const { winners, supersededIds, accepted, refused } = judgePush(push, held);
    const checkpoint = winners.length > 0 ? await commit(backend, trx, owner, winners, held) : owner.checkpoint;
    const superseded = await readRecords(trx, ownerId, supersededIds);
    return { accepted, superseded, refused, checkpoint, serverTime: new Date(backend.now()).toISOString() };
  });
}
