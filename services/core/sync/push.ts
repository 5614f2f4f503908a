import { batchesOf, storedRowOf } from '@/models/rowBatches';
import { TABLE_NAMES, WIRE_LIMITS, type PushReply, type SyncApi, type SyncRecord, type TableName } from '@/models/wire';
import type { Account } from '../account';
import { BackendError } from '../backendError';
import { idList, IN_LIST, jsonObject, selectObjects, updateRows } from '../bulkSql';
import type { Reader, Transaction } from '../database';
import { readDeviceState } from '../deviceState';
import { mergeRows, readSyncRecords, readVersions } from './merge';

interface Queued {
  recordId: string;
  tableName: TableName;
}

/** A character takes three bytes at most, and a batch well under the limit gets through a slow link in time. */
const BATCH_CHARACTERS = WIRE_LIMITS.pushBytes / 8;

/** Materials go before products, and products before quotes, so that another device can price what it gets. */
async function readQueue(sql: Reader): Promise<Queued[]> {
  const queue = await selectObjects<Queued>(
    sql,
    jsonObject(['recordId', 'tableName']),
    'sync_state WHERE pending = 1 AND refusal IS NULL',
  );
  return queue.sort((a, b) => TABLE_NAMES.indexOf(a.tableName) - TABLE_NAMES.indexOf(b.tableName));
}

async function readQueued(sql: Reader, queued: Queued[]): Promise<SyncRecord[]> {
  const records: SyncRecord[] = [];
  for (const table of new Set(queued.map(({ tableName }) => tableName))) {
    const ids = queued.filter(({ tableName }) => tableName === table).map(({ recordId }) => recordId);
    records.push(...(await readSyncRecords(sql, table, ids)));
  }
  return records;
}

function pushesOf(records: SyncRecord[]): SyncRecord[][] {
  const batches: SyncRecord[][] = [];
  let room = 0;
  for (const record of records) {
    const size = JSON.stringify(record).length;
    if (size > room) {
      batches.push([]);
      room = BATCH_CHARACTERS;
    }
    batches[batches.length - 1]?.push(record);
    room -= size;
  }
  return batches;
}

/** The ids of the sent records that have not been edited or replaced since. */
async function stillCurrent(sql: Reader, sent: SyncRecord[]): Promise<Set<string>> {
  const current = new Set<string>();
  for (const table of new Set(sent.map((record) => record.table))) {
    const records = sent.filter((record) => record.table === table);
    const versions = await readVersions(
      sql,
      table,
      records.map(({ id }) => id),
    );
    for (const { id, editId } of records) if (versions.get(id)?.editId === editId) current.add(id);
  }
  return current;
}

async function holdBack(sql: Transaction, refused: PushReply['refused'], current: Set<string>): Promise<void> {
  const rows = refused.filter(({ id }) => current.has(id)).map(({ id, reason }) => [id, reason]);
  await updateRows(sql, 'sync_state', 'recordId', ['refusal'], rows);
  sql.announce('syncState');
}

async function settle(sql: Transaction, sent: SyncRecord[], reply: PushReply): Promise<void> {
  // First, while the losers are still pending: that is how the merge knows an edit that the server never held.
  await mergeRows(sql, batchesOf(reply.superseded.map(storedRowOf)));
  const current = await stillCurrent(sql, sent);
  await sql.run(
    `UPDATE sync_state SET pending = 0, lastSyncedAt = ? WHERE recordId ${IN_LIST}`,
    reply.serverTime,
    idList(reply.accepted.filter((id) => current.has(id))),
  );
  await holdBack(sql, reply.refused, current);
  await sql.run('UPDATE device_state SET checkpoint = ?', reply.checkpoint);
}

async function pushBatch({ db }: Account, api: SyncApi, records: SyncRecord[]): Promise<void> {
  const { checkpoint } = await db.read(readDeviceState);
  try {
    const reply = await api.push({ records, checkpoint });
    await db.write((sql) => settle(sql, records, reply));
  } catch (error) {
    if (!(error instanceof BackendError && error.isRefusal)) throw error;
    // A batch refused whole must not keep this device from pulling.
    const refused = records.map(({ id }) => ({ id, reason: error.message }));
    await db.write(async (sql) => holdBack(sql, refused, await stillCurrent(sql, records)));
  }
}

/** Sends what is pending now. An edit made meanwhile stays pending, for the run that it sets off. */
export async function pushPending(account: Account, api: SyncApi): Promise<void> {
  const { db } = account;
  const queue = await db.read(readQueue);
  for (let start = 0; start < queue.length; start += WIRE_LIMITS.pushRecords) {
    const queued = queue.slice(start, start + WIRE_LIMITS.pushRecords);
    for (const batch of pushesOf(await db.read((sql) => readQueued(sql, queued)))) await pushBatch(account, api, batch);
  }
}
