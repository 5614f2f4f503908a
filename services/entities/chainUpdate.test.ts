import { DEFAULT_PROFILE } from '@/models/profile';
import { openTestAccount, productInput, quoteInput, quoteLine, recipeLine } from '@/testing/accounts';
import { BREAD, FLOUR, stockBakery, storedQuote, TWO_BREADS } from '@/testing/bakery';
import { dumpOf, openWatchedConnection } from '@/testing/watchedSqlite';
import type { Account } from '../core/account';
import { chainReportText } from './chainUpdate';
import { saveMaterial } from './materialCommands';
import { deleteProduct, saveProduct } from './productCommands';
import { saveProfile } from './profileCommands';
import { closeQuote, saveQuote, setQuoteStatus } from './quoteCommands';

const DEARER_FLOUR = { ...FLOUR, purchasePrice: 200000 };
let account: Account;
beforeEach(async () => {
  account = await stockBakery(await openTestAccount());
});

test('a price change reaches products and unclosed quotes, and counts the quotes with a recomputed line', async () => {
  await saveQuote(account, 'overridden', quoteInput({ lines: [quoteLine('bread', '1', 100)] }));
  await saveQuote(account, 'rejected', quoteInput({ lines: [quoteLine('cake'), quoteLine('bread')] }));
  await setQuoteStatus(account, 'rejected', 'rejected');

  const report = await saveMaterial(account, 'flour', DEARER_FLOUR);

  expect(chainReportText(report!)).toBe('Recalculated 2 products, 2 open quotes.');
  const quotes = await Promise.all(['open', 'rejected', 'overridden', 'closed'].map((id) => storedQuote(account, id)));
  expect(quotes.map(({ total }) => total)).toEqual([150000, 147000, 100, 75000]);
});

test('a smaller package or another equivalence is a price change, and a new name is not', async () => {
  const heavierCup = [{ ...FLOUR.equivalences[0]!, equalsQty: '130' }];
  expect(await saveMaterial(account, 'flour', { ...FLOUR, name: 'Rye', notes: 'Dark' })).toBeNull();
  expect(await saveMaterial(account, 'flour', { ...FLOUR, packageQty: '0.9' })).toMatchObject({ products: 2 });
  expect((await storedQuote(account, 'open')).total).toBe(83334);
  await saveMaterial(account, 'flour', { ...FLOUR, equivalences: heavierCup });
  expect(await saveQuote(account, 'new', quoteInput({ lines: [quoteLine('cake')] }))).toMatchObject({ total: 39000 });
});

test('an editor that was open during a price change does not save its stale prices', async () => {
  const onScreen = await storedQuote(account, 'open');
  await saveMaterial(account, 'flour', DEARER_FLOUR);
  expect(await saveQuote(account, 'open', { ...onScreen, notes: 'Sliced' })).toMatchObject({ total: 150000 });
});

test('only the edited record is stamped and marked pending', async () => {
  await account.db.write((sql) => sql.run('UPDATE sync_state SET pending = 0'));
  const stamps = 'SELECT updatedAt, editId FROM products UNION ALL SELECT updatedAt, editId FROM quotes';
  const before = await account.db.read((sql) => sql.all(stamps));

  await saveMaterial(account, 'flour', DEARER_FLOUR);

  expect(await account.db.read((sql) => sql.all(stamps))).toEqual(before);
  const pending = await account.db.read((sql) => sql.all('SELECT tableName, recordId FROM sync_state WHERE pending'));
  expect(pending).toEqual([{ tableName: 'materials', recordId: 'flour' }]);
});

test.each<[string, () => Promise<unknown>, RegExp]>([
  ['a removed equivalence', () => saveMaterial(account, 'flour', { ...FLOUR, equivalences: [] }), /recipe of Cake /],
  [
    'another dimension',
    () => saveMaterial(account, 'flour', { ...FLOUR, packageUnit: 'h', equivalences: [] }),
    /recipe of Bread and Cake /,
  ],
  [
    'a unit that does not match',
    () => saveProduct(account, 'pie', productInput({ name: 'Pie', lines: [recipeLine('flour', '1', 'cm')] })),
    /recipe of Pie /,
  ],
  [
    'a product past the limit',
    () => saveMaterial(account, 'flour', { ...FLOUR, purchasePrice: 1e15, packageUnit: 'g' }),
    /Bread.* past the limit/,
  ],
  [
    'an open quote past the limit',
    () => saveProduct(account, 'bread', productInput({ overheadFixed: 6e14 })),
    /quote #1 past the limit/,
  ],
  [
    'a new quote past the limit',
    () => saveQuote(account, 'new', quoteInput({ lines: [quoteLine('bread', '2', 6e14)] })),
    /past the limit/,
  ],
])('%s is refused by name and changes nothing', async (_, edit, message) => {
  const before = await dumpOf(account);
  await expect(edit()).rejects.toThrow(message);
  expect(await dumpOf(account)).toBe(before);
});

test('a change of dimension is allowed when an equivalence keeps every line usable', async () => {
  const byVolume = { ...FLOUR, purchasePrice: 24000, packageUnit: 'cup_us' as const };
  await saveMaterial(account, 'flour', byVolume);
  expect((await storedQuote(account, 'open')).total).toBe(150000);
});

test.each<[string, (on: Account) => Promise<unknown>]>([
  ['a price change', (on) => saveMaterial(on, 'flour', DEARER_FLOUR)],
  ['saving a product', (on) => saveProduct(on, 'bread', { ...BREAD, marginPct: '10' })],
  ['deleting a product', (on) => deleteProduct(on, 'bread')],
  ['a new currency', (on) => saveProfile(on, { ...DEFAULT_PROFILE, currency: 'JPY' })],
  ['a new quote', (on) => saveQuote(on, 'new', TWO_BREADS)],
  ['closing a quote', (on) => closeQuote(on, 'open', 75000)],
])('a failure at any statement of %s leaves nothing half done', async (_, edit) => {
  let untilFailure = Infinity;
  const connection = openWatchedConnection(() => {
    if (untilFailure-- === 0) throw new Error('disk I/O error');
  });
  const failing = await stockBakery(await openTestAccount({}, connection));
  const before = await dumpOf(failing);
  const announced = jest.fn();
  failing.db.subscribe(announced);

  let statement = 0;
  for (; ; statement += 1) {
    untilFailure = statement;
    const error = await edit(failing).then(
      () => null,
      (reason) => reason,
    );
    if (untilFailure >= 0) break;
    expect(error).toEqual(new Error('disk I/O error'));
    expect(await dumpOf(failing)).toBe(before);
    expect(announced).not.toHaveBeenCalled();
  }
  untilFailure = Infinity;
  expect(statement).toBeGreaterThan(10);
  expect(await dumpOf(failing)).not.toBe(before);
  expect(announced).toHaveBeenCalledWith('edit');
});
