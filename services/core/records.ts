import { batchOf, storedRowOf } from '@/models/rowBatches';
import { LAYOUTS, recordOf } from '@/models/rows';
import type { RecordsByTable, SyncRecord, TableName } from '@/models/wire';
import { idList, IN_LIST, selectObjects } from './bulkSql';
import type { Reader, Transaction } from './database';
import { addRows, removeRows, type Origin } from './tableRows';

/** SQL for the table's current row as a JSON array. */
function rowExpression(table: TableName): string {
  const cells = Object.entries(LAYOUTS[table]).map(([column, kind]) =>
    kind === 'json' || typeof kind === 'object' ? `json(${column})` : column,
  );
  return `json_array(${cells.join(', ')})`;
}

/** Whole records, with their lines, tombstones included. An unknown id gives nothing. */
export async function readRecords<Name extends TableName>(
  sql: Reader,
  table: Name,
  ids: Iterable<string>,
): Promise<RecordsByTable[Name][]> {
  const rows = await selectObjects<unknown[]>(sql, rowExpression(table), `${table} WHERE id ${IN_LIST}`, idList(ids));
  return rows.map((row) => recordOf(table, row));
}

export async function readRecord<Name extends TableName>(
  sql: Reader,
  table: Name,
  id: string,
): Promise<RecordsByTable[Name] | null> {
  return (await readRecords(sql, table, [id]))[0] ?? null;
}

export function byId<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Stores records as they are. The caller has decided that they win, and runs the chain update afterwards. */
export async function writeRecords<Name extends TableName>(
  sql: Transaction,
  table: Name,
  records: readonly RecordsByTable[Name][],
  origin: Origin,
): Promise<void> {
  if (records.length === 0) return;
  await removeRows(
    sql,
    table,
    records.map(({ id }) => id),
  );
  await addRows(sql, table, batchOf(records.map((record) => storedRowOf({ ...record, table } as SyncRecord))), origin);
}
