import { outranks, type Version } from '@/models/record';
import type { SyncRecord, TableName } from '@/models/wire';
import { runChainUpdate } from '../../entities/chainUpdate';
import { readProfile } from '../../entities/profileQueries';
import { idList, IN_LIST, jsonObject, replaceRows, selectObjects } from '../bulkSql';
import type { Reader, Transaction } from '../database';
import { byId, readRecords, writeRecords } from '../records';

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
  await replaceRows(sql, 'lost_edits', ['editId', 'record'], lost);
  await sql.run(`UPDATE sync_state SET pending = 0, refusal = NULL WHERE ${queued}`, ids);
  sql.announce('syncState');
}

/** Returns the ids of the records that won and were stored. */
async function mergeTable(sql: Transaction, table: TableName, arrived: readonly SyncRecord[]): Promise<string[]> {
  const records = arrived.filter((record) => record.table === table);
  if (records.length === 0) return [];
  const held = await readVersions(
    sql,
    table,
    records.map(({ id }) => id),
  );
  const winners = records.filter((record) => {
    const holder = held.get(record.id);
    return !holder || outranks(record, holder);
  });
  await setAsideLosers(
    sql,
    table,
    winners.filter(({ id }) => held.has(id)),
  );
  await writeRecords(sql, table, winners, 'pull');
  return winners.map(({ id }) => id);
}

/** Stores each of the server's records that outranks this device's version, and recomputes what follows from them. */
export async function mergeRecords(sql: Transaction, arrived: readonly SyncRecord[]): Promise<void> {
  if (arrived.length === 0) return;
  const before = await readProfile(sql);
  const profiles = await mergeTable(sql, 'profiles', arrived);
  const materials = await mergeTable(sql, 'materials', arrived);
  const products = await mergeTable(sql, 'products', arrived);
  const quotes = await mergeTable(sql, 'quotes', arrived);
  const currency = profiles.length > 0 && (await readProfile(sql)).currency !== before.currency;
  if (currency || materials.length + products.length + quotes.length > 0) {
    await runChainUpdate(sql, { materials, products, quotes, currency });
  }
}
