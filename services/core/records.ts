import type { Quote } from '@/models/quote';
import type { RecordsByTable, TableName } from '@/models/wire';
import { idList, IN_LIST, jsonBoolean, jsonObject, replaceRows, selectObjects, type Cell } from './bulkSql';
import type { Reader, Transaction } from './database';
import { TABLES, type ColumnKind, type LineTable } from './tables';

function fieldExpressions(columns: Record<string, ColumnKind>): Record<string, string> {
  const expression = (column: string, kind: ColumnKind): string =>
    kind === 'boolean' ? jsonBoolean(column) : kind === 'json' ? `json(${column})` : column;
  return Object.fromEntries(Object.entries(columns).map(([column, kind]) => [column, expression(column, kind)]));
}

/** SQL for the lines of the table's current row, in order, as a JSON array. */
export function linesExpression(table: TableName): Record<string, string> {
  const { lines } = TABLES[table];
  if (!lines) return {};
  const ordered = `SELECT * FROM ${lines.name} WHERE ${lines.parentColumn} = ${table}.id ORDER BY position`;
  return {
    lines: `json((SELECT json_group_array(${jsonObject([], fieldExpressions(lines.columns))}) FROM (${ordered})))`,
  };
}

/** Whole records, with their lines, tombstones included. An unknown id gives nothing. */
export function readRecords<Name extends TableName>(
  sql: Reader,
  table: Name,
  ids: Iterable<string>,
): Promise<RecordsByTable[Name][]> {
  const object = jsonObject([], { ...fieldExpressions(TABLES[table].columns), ...linesExpression(table) });
  return selectObjects(sql, object, `${table} WHERE id ${IN_LIST}`, idList(ids));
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

function cellsOf(row: object, fields: readonly string[], cells: Cell[] = []): Cell[] {
  for (const field of fields) cells.push((row as Record<string, Cell>)[field] ?? null);
  return cells;
}

async function writeLines<Row extends { id: string }>(
  sql: Transaction,
  table: LineTable<Row>,
  parents: readonly Row[],
): Promise<void> {
  const fields = Object.keys(table.columns);
  const rows = parents.flatMap((parent) =>
    table.of(parent).map((line, position) => cellsOf(line, fields, [parent.id, position, table.isLive(parent)])),
  );
  await sql.run(
    `DELETE FROM ${table.name} WHERE ${table.parentColumn} ${IN_LIST}`,
    idList(parents.map(({ id }) => id)),
  );
  await replaceRows(sql, table.name, [table.parentColumn, 'position', 'live', ...fields], rows);
}

/** A media id first seen in the owner's edit has its file here. One first seen in a pull has it on the server. */
export type Origin = 'edit' | 'pull';

async function queueMedia(sql: Transaction, mentioned: (string | null | undefined)[], origin: Origin): Promise<void> {
  const ids = new Set(mentioned.filter((id) => typeof id === 'string'));
  if (ids.size === 0) return;
  const transfer = origin === 'edit' ? 'upload' : 'download';
  await sql.run('INSERT OR IGNORE INTO media (id, transfer) SELECT value, ? FROM json_each(?)', transfer, idList(ids));
}

/** Kept apart from the quotes, so that a number stays used after its quote is renumbered. */
async function noteQuoteNumbers(sql: Transaction, quotes: readonly Quote[]): Promise<void> {
  const highest = quotes.reduce((most, { number }) => Math.max(most, number), 0);
  await sql.run('UPDATE device_state SET highestQuoteNumber = max(highestQuoteNumber, ?)', highest);
}

/** Stores records as they are. The caller has decided that they win, and runs the chain update afterwards. */
export async function writeRecords<Name extends TableName>(
  sql: Transaction,
  table: Name,
  records: readonly RecordsByTable[Name][],
  origin: Origin,
): Promise<void> {
  if (records.length === 0) return;
  const { columns, derived, lines, mediaIds } = TABLES[table];
  const fields = Object.keys(columns);
  const derivations = Object.values(derived);
  const rows = records.map((record) =>
    cellsOf(
      record,
      fields,
      derivations.map((derive) => derive(record)),
    ),
  );
  await replaceRows(sql, table, [...Object.keys(derived), ...fields], rows);
  if (lines) await writeLines(sql, lines, records);
  if (table === 'quotes') await noteQuoteNumbers(sql, records as readonly Quote[]);
  await queueMedia(sql, records.flatMap(mediaIds), origin);
  sql.announce('records');
}
