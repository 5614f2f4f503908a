import type { Reader, SqlValue, Transaction } from './database';

// Rows cross to SQLite as one JSON text each way. Row by row, expo-sqlite takes 25 to 75 times as long.

/** A field's value. Booleans are stored as 0 and 1, and objects as JSONB. */
export type Cell = SqlValue | boolean | object;

/** Follows a column, to match it against the list that `idList` binds. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export function idList(ids: Iterable<string>): string {
  return JSON.stringify([...ids]);
}

/** An SQL condition as a JSON boolean. */
export function jsonBoolean(condition: string): string {
  return `json(iif(${condition}, 'true', 'false'))`;
}

/** SQL for a JSON object with these columns under their own names, and these named expressions. */
export function jsonObject(columns: readonly string[], expressions: Record<string, string> = {}): string {
  const pairs = [...columns.map((column) => [column, column]), ...Object.entries(expressions)];
  return `json_object(${pairs.map(([key, value]) => `'${key}', ${value}`).join(', ')})`;
}

/** One object for each row of `source`, which is what follows FROM. */
export async function selectObjects<Row>(
  sql: Reader,
  object: string,
  source: string,
  ...params: SqlValue[]
): Promise<Row[]> {
  const [result] = await sql.all<{ json: string }>(
    `SELECT json_group_array(${object}) AS json FROM ${source}`,
    ...params,
  );
  return JSON.parse(result?.json ?? '[]') as Row[];
}

export async function countRows(sql: Reader, source: string, ...params: SqlValue[]): Promise<number> {
  return (await sql.all<{ count: number }>(`SELECT count(*) AS count FROM ${source}`, ...params))[0]?.count ?? 0;
}

// Each row is parsed once, where every mention of json_each's own column would render and parse it again. The OFFSET
// keeps SQLite from folding the subquery away.
const GIVEN_ROWS = '(SELECT jsonb(value) AS cells FROM json_each(?) LIMIT -1 OFFSET 0) AS given';

function givenCell(index: number): string {
  return `jsonb_extract(given.cells, '$[${index}]')`;
}

/** A SELECT of the rows in the JSON text that is bound to it. */
export function givenRows(width: number): string {
  return `SELECT ${Array.from({ length: width }, (_, index) => givenCell(index)).join(', ')} FROM ${GIVEN_ROWS}`;
}

/** Each row holds its key, then its new values. */
export async function updateRows(
  sql: Transaction,
  table: string,
  key: string,
  columns: readonly string[],
  rows: Cell[][],
): Promise<void> {
  if (rows.length === 0) return;
  const changes = columns.map((column, index) => `${column} = ${givenCell(index + 1)}`);
  await sql.run(
    `UPDATE ${table} SET ${changes.join(', ')} FROM ${GIVEN_ROWS} WHERE ${table}.${key} = ${givenCell(0)}`,
    JSON.stringify(rows),
  );
}
