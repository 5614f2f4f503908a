import { outranks, type Version } from '@/models/record';
import { recordsIn, type RowBatch, type RowBatches } from '@/models/rowBatches';
import type { SyncRecord, TableName } from '@/models/wire';
import { runChainUpdate } from '../../entities/chainUpdate';
import { readProfile } from '../../entities/profileQueries';
import { givenRows, idList, IN_LIST, jsonObject, selectObjects } from '../bulkSql';
import type { Reader, Transaction } from '../database';
import { byId, readRecords, writeRecords } from '../records';
import { addRows } from '../tableRows';

/** The stored version of each of these records. */
export async function readVersions(sql: Reader, table: TableName, ids: string[]): Promise<Map<string, Version>> {
  const version = jsonObject(['id', 'updatedAt', 'editId', ...(table === 'quotes' ? ['closedAt'] : [])]);
  return byId(await selectObjects<Version & { id: string }>(sql, version, `${table} WHERE id ${IN_LIST}`, idList(ids)));
}

export async function readSyncRecords(sql: Reader, table: TableName, ids: string[]): Promise<SyncRecord[]> {
  return (await readRecords(sql, table, ids)).map((record) => ({ table, ...record }) as SyncRecord);
}

/** Takes what `winners` are about to replace out of the queue, and keeps any edit that the server never got. */
async function setAsideLosers(sql: Transaction, table: TableName, winners: SyncRecord[]): Promise<void> {
  if (winners.length === 0) return;
  const winnerOf = byId(winners);
  const queued = `pending = 1 AND recordId ${IN_LIST}`;
  const ids = idList(winnerOf.keys());
  const unsent = await selectObjects<string>(sql, 'recordId', `sync_state WHERE resend = 0 AND ${queued}`, ids);
  const lost = (await readSyncRecords(sql, table, unsent))
    .filter(({ id, deleted }) => !(deleted && winnerOf.get(id)?.deleted))
    .map((record) => [record.editId, record]);
  await sql.run(`INSERT OR REPLACE INTO lost_edits (editId, record) ${givenRows(2)}`, JSON.stringify(lost));
  await sql.run(`UPDATE sync_state SET pending = 0, refusal = NULL WHERE ${queued}`, ids);
  sql.announce('syncState');
}

/** Returns the ids of the rows that outranked this device's versions, and now stand in their place. */
async function replaceOutranked(sql: Transaction, table: TableName, batch: RowBatch): Promise<string[]> {
  const records = recordsIn(table, batch);
  const held = await readVersions(
    sql,
    table,
    records.map(({ id }) => id),
  );
  const winners = records.filter((record) => outranks(record, held.get(record.id) ?? record));
  await setAsideLosers(sql, table, winners);
  await writeRecords(sql, table, winners, 'pull');
  return winners.map(({ id }) => id);
}

/** Returns the ids that the chain update must hear of. A batch of new records, as in a first sync, is never parsed. */
async function mergeTable(sql: Transaction, table: TableName, batch: RowBatch | undefined): Promise<string[]> {
  if (!batch) return [];
  const { count, toPrice } = await addRows(sql, table, batch, 'pull');
  return count === batch.count ? toPrice : [...toPrice, ...(await replaceOutranked(sql, table, batch))];
}

/** Stores each of the server's rows that outranks this device's version, and recomputes what follows from them. */
export async function mergeRows(sql: Transaction, arrived: RowBatches): Promise<void> {
  const before = arrived.profiles && (await readProfile(sql));
  await mergeTable(sql, 'profiles', arrived.profiles);
  const materials = await mergeTable(sql, 'materials', arrived.materials);
  const products = await mergeTable(sql, 'products', arrived.products);
  const quotes = await mergeTable(sql, 'quotes', arrived.quotes);
  const currency = before && before.currency !== (await readProfile(sql)).currency;
  if (currency || materials.length + products.length + quotes.length > 0) {
    await runChainUpdate(sql, { materials, products, quotes, currency });
  }
}
