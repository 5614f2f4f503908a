import { openTestAccount } from '@/testing/accounts';
import { BREAD, FLOUR, stockBakery, TWO_BREADS } from '@/testing/bakery';
import { openWatchedConnection } from '@/testing/watchedSqlite';
import type { Account } from '../core/account';
import type { SqlValue } from '../core/database';
import { readUnsynced } from '../core/sync/queue';
import { readMonthFigures } from './dashboardQueries';
import { deleteMaterial, saveMaterial } from './materialCommands';
import { listMaterials } from './materialQueries';
import { deleteProduct, saveProduct } from './productCommands';
import { listProducts } from './productQueries';
import { closeQuote, saveQuote } from './quoteCommands';
import { listQuotes, sharesNumber } from './quoteQueries';

/** SQLite's plan for each statement that `work` runs. */
async function planOf(work: (account: Account) => Promise<unknown>): Promise<string[]> {
  const statements: [string, SqlValue[]][] = [];
  const connection = openWatchedConnection((source, params) => statements.push([source, params]));
  const account = await stockBakery(await openTestAccount({}, connection));
  statements.length = 0;
  await work(account);
  const steps: string[] = [];
  for (const [source, params] of statements.splice(0)) {
    const rows = await connection.getAllAsync<{ detail: string }>(`EXPLAIN QUERY PLAN ${source}`, params);
    steps.push(...rows.map(({ detail }) => detail));
  }
  return steps;
}

const GROWING_TABLE = /^SCAN (materials|products|material_uses|quotes|product_uses|sync_state|twin)\b/;
const scansIn = (plan: string[]) => plan.filter((step) => GROWING_TABLE.test(step) && !/_pending/.test(step));

test.each<[string, string, (account: Account) => Promise<unknown>]>([
  [
    'a price change',
    'product_uses USING PRIMARY KEY',
    (on) => saveMaterial(on, 'flour', { ...FLOUR, purchasePrice: 1 }),
  ],
  ['the name check', 'materials_listed', (on) => saveMaterial(on, 'rye', { ...FLOUR, name: 'Rye' })],
  ['the delete guard', 'material_uses USING PRIMARY KEY', (on) => deleteMaterial(on, 'flour').catch(() => undefined)],
  ['saving a product', 'product_uses USING PRIMARY KEY', (on) => saveProduct(on, 'bread', BREAD)],
  ['deleting a product', 'product_uses USING PRIMARY KEY', (on) => deleteProduct(on, 'bread')],
  ['saving a quote', 'product_uses USING PRIMARY KEY', (on) => saveQuote(on, 'open', TWO_BREADS)],
  ['closing a quote', 'product_uses USING PRIMARY KEY', (on) => closeQuote(on, 'open', 75000)],
  ['the number check', 'quotes_listed', (on) => on.db.read((sql) => sharesNumber(sql, 'open'))],
  ['the dashboard', 'quotes_by_date', (on) => on.db.read((sql) => readMonthFigures(sql, '2027-01'))],
  ['the sync status', 'sync_state_pending', (on) => on.db.read(readUnsynced)],
])('%s scans no table that grows, and uses %s', async (_, index, work) => {
  const plan = await planOf(work);
  expect(scansIn(plan)).toEqual([]);
  expect(plan.join('\n')).toContain(index);
});

test.each<[string, (account: Account) => Promise<unknown>]>([
  ['materials', (on) => on.db.read((sql) => listMaterials(sql, 'a', 50))],
  ['products', (on) => on.db.read((sql) => listProducts(sql, 'a', 50))],
  ['quotes', (on) => on.db.read((sql) => listQuotes(sql, 'open', 'a', 50))],
])('the list of %s walks an index in order, and so stops at its page', async (table, work) => {
  const plan = await planOf(work);
  expect(scansIn(plan)).toEqual([expect.stringMatching(`^SCAN ${table} USING (COVERING )?INDEX ${table}_listed`)]);
  expect(plan.join('\n')).not.toContain('TEMP B-TREE');
});
