import { batchOf, storedRowOf } from '@/models/rowBatches';
import { material } from '@/server/testing/records';
import { openTestAccount, quoteInput, quoteLine, recipeLine } from '@/testing/accounts';
import { BREAD, stockBakery, storedQuote } from '@/testing/bakery';
import { deleteProduct, saveProduct } from '../entities/productCommands';
import { saveQuote } from '../entities/quoteCommands';
import { readRecords } from './records';
import { addRows } from './tableRows';

let account;
beforeEach(async () => (account = await stockBakery(await openTestAccount())));

const select = (query) => account.db.read((sql) => sql.all(query));
const pairsIn = async (index) => (await select(`SELECT * FROM ${index}`)).map((row) => Object.values(row).join(' in '));

test('the views show each line under the names of its fields', async () => {
  const [line] = (await storedQuote(account, 'closed')).lines;
  expect(await select("SELECT * FROM quote_lines WHERE quoteId = 'closed'")).toEqual([
    { ...line, priceOverridden: 0, quoteId: 'closed', live: 0, rowid: expect.any(Number) },
  ]);
  expect(await select("SELECT * FROM recipe_lines WHERE productId = 'bread'")).toEqual([
    { ...BREAD.lines[0], productId: 'bread', live: 1, rowid: expect.any(Number) },
  ]);
});

test('the indexes of uses follow edits, and hold nothing of deleted products or closed quotes', async () => {
  expect(await pairsIn('material_uses')).toEqual(['flour in bread', 'flour in cake']);
  expect(await pairsIn('product_uses')).toEqual(['bread in open']);

  await saveProduct(account, 'bread', { ...BREAD, lines: [recipeLine('rye', '1', 'g'), recipeLine('rye', '2', 'g')] });
  await saveQuote(account, 'open', quoteInput({ lines: [quoteLine('cake'), quoteLine(null, '1', 500)] }));
  await deleteProduct(account, 'cake');
  expect(await pairsIn('material_uses')).toEqual(['rye in bread']);
  expect(await pairsIn('product_uses')).toEqual(['cake in open']);
});

test('adding rows leaves the held ones as they are, and reports only the new ones', async () => {
  const [flour] = await account.db.read((sql) => readRecords(sql, 'materials', ['flour']));
  const arrived = ['flour', 'salt'].map((id) => material(account.ownerId, { id, name: 'Arrived' }));
  const added = await account.db.write((sql) => addRows(sql, 'materials', batchOf(arrived.map(storedRowOf)), 'pull'));
  expect(added).toEqual({ count: 1, toPrice: ['salt'] });
  const held = await account.db.read((sql) => readRecords(sql, 'materials', ['flour', 'salt']));
  expect(held).toEqual([flour, expect.objectContaining({ id: 'salt', name: 'Arrived' })]);
});

test('text in any script is stored as it was typed, in columns and in lines', async () => {
  const name = 'Café Ψωμί 抹茶 🥐 \\u00e9 "\u007f';
  await saveProduct(account, 'bread', { ...BREAD, name });
  expect(await select("SELECT name FROM products WHERE id = 'bread'")).toEqual([{ name }]);
  expect((await storedQuote(account, 'open')).lines[0].nameSnapshot).toBe(name);
  await saveQuote(account, 'other', quoteInput({ lines: [{ ...quoteLine(null, '1', 5), nameSnapshot: name }] }));
  expect((await storedQuote(account, 'other')).lines[0].nameSnapshot).toBe(name);
});

test('a row that lacks a cell fails its transaction, and is not skipped', async () => {
  const batch = { count: 1, json: '[["salt"]]', media: [] };
  const adding = account.db.write((sql) => addRows(sql, 'materials', batch, 'pull'));
  await expect(adding).rejects.toMatchObject({ message: expect.stringContaining('NOT NULL') });
});
