import type { RowBatch } from '@/models/rowBatches';
import { LAYOUTS } from '@/models/rows';
import type { TableName } from '@/models/wire';
import { givenRows, idList, IN_LIST } from './bulkSql';
import type { Transaction } from './database';

/** A media id first seen in the owner's edit has its file here. One first seen in a pull has it on the server. */
export type Origin = 'edit' | 'pull';

/** The index that leads from what a line names back to the line's parent, and the view that fills it. */
const USES: Partial<Record<TableName, { index: string; pair: string; view: string }>> = {
  products: { index: 'material_uses', pair: 'materialId, productId', view: 'recipe_lines' },
  quotes: { index: 'product_uses', pair: 'productId, quoteId', view: 'quote_lines' },
};

async function queueMedia(sql: Transaction, ids: string[], origin: Origin): Promise<void> {
  if (ids.length === 0) return;
  const transfer = origin === 'edit' ? 'upload' : 'download';
  await sql.run('INSERT OR IGNORE INTO media (id, transfer) SELECT value, ? FROM json_each(?)', transfer, idList(ids));
}

/** Kept apart from the quotes, so that a number stays used after its quote is renumbered. */
function noteQuoteNumbers(sql: Transaction): Promise<void> {
  return sql.run(
    'UPDATE device_state SET highestQuoteNumber = max(highestQuoteNumber, (SELECT max(number) FROM quotes))',
  );
}

export interface Added {
  count: number;
  /** Their ids, without those of closed quotes. */
  toPrice: string[];
}

async function summaryAfter(sql: Transaction, table: TableName, rowid: number): Promise<Added> {
  const ids = `json_group_array(id) ${table === 'quotes' ? 'FILTER (WHERE closed = 0)' : ''}`;
  const [row] = await sql.all<{ count: number; ids: string }>(
    `SELECT count(*) AS count, ${ids} AS ids FROM ${table} WHERE rowid > ?`,
    rowid,
  );
  return { count: row?.count ?? 0, toPrice: JSON.parse(row?.ids ?? '[]') as string[] };
}

/** Adds each row whose id the table does not hold. The rows are never parsed outside SQLite. */
export async function addRows(sql: Transaction, table: TableName, batch: RowBatch, origin: Origin): Promise<Added> {
  // New rows come after the last old one, which finds them again far sooner than their ids would.
  const [before] = await sql.all<{ last: number | null }>(`SELECT max(rowid) AS last FROM ${table}`);
  const last = before?.last ?? 0;
  const columns = Object.keys(LAYOUTS[table]);
  await sql.run(
    `INSERT INTO ${table} (${columns.join(', ')}) ${givenRows(columns.length)} WHERE true ON CONFLICT DO NOTHING`,
    batch.json,
  );
  const uses = USES[table];
  if (uses) {
    await sql.run(
      `INSERT OR IGNORE INTO ${uses.index} SELECT ${uses.pair} FROM ${uses.view} WHERE rowid > ? AND live`,
      last,
    );
  }
  if (table === 'quotes') await noteQuoteNumbers(sql);
  await queueMedia(sql, batch.media, origin);
  const added = await summaryAfter(sql, table, last);
  if (added.count > 0) sql.announce('records');
  return added;
}

/** Only to make way for newer versions: a deleted record stays, as a tombstone. */
export async function removeRows(sql: Transaction, table: TableName, ids: string[]): Promise<void> {
  const named = `${table} WHERE id ${IN_LIST}`;
  const uses = USES[table];
  if (uses) {
    const pairs = `SELECT ${uses.pair} FROM ${uses.view} WHERE rowid IN (SELECT rowid FROM ${named})`;
    await sql.run(`DELETE FROM ${uses.index} WHERE (${uses.pair}) IN (${pairs})`, idList(ids));
  }
  await sql.run(`DELETE FROM ${named}`, idList(ids));
}
