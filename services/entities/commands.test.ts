import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEFAULT_PROFILE } from '@/models/profile';
import { materialInput, openTestAccount, quoteInput, quoteLine } from '@/testing/accounts';
import { BREAD, FLOUR, stockBakery, storedQuote, TWO_BREADS } from '@/testing/bakery';
import { openNodeConnection } from '@/testing/nodeSqlite';
import { dumpOf } from '@/testing/watchedSqlite';
import type { Account } from '../core/account';
import { readRecord, writeRecords } from '../core/records';
import { deleteMaterial, saveMaterial } from './materialCommands';
import { listMaterials } from './materialQueries';
import { deleteProduct, duplicateProduct, saveProduct } from './productCommands';
import { listProducts } from './productQueries';
import { saveProfile } from './profileCommands';
import { closeQuote, duplicateQuote, renumberQuote, saveQuote, setQuoteStatus } from './quoteCommands';
import { listQuotes, type QuoteFilter } from './quoteQueries';

let account: Account;
beforeEach(async () => {
  account = await stockBakery(await openTestAccount());
});

const materials = (search = '') => account.db.read((sql) => listMaterials(sql, search, 50));

describe('materials', () => {
  test('one that is used cannot be deleted until its products are gone, and they are named', async () => {
    await expect(deleteMaterial(account, 'flour')).rejects.toThrow('used by Bread and Cake.');
    await deleteProduct(account, 'cake');
    await expect(deleteMaterial(account, 'flour')).rejects.toThrow('used by Bread.');
    await saveProduct(account, 'bread', { ...BREAD, lines: [] });
    await deleteMaterial(account, 'flour');
    expect(await materials()).toEqual([]);
  });

  test('names are unique whatever their case or composition, and free again after a delete', async () => {
    const save = (id: string, name: string) => saveMaterial(account, id, materialInput({ name }));
    await save('first', 'Crème');
    await expect(save('second', 'CRE\u0300ME')).rejects.toMatchObject({
      field: 'name',
      message: expect.stringContaining('Crème'),
    });
    await save('plain', 'Creme');
    await expect(save('plain', 'crème')).rejects.toThrow('already have');
    await save('first', 'CRÈME');
    await deleteMaterial(account, 'first');
    await save('second', 'Crème');
    await expect(save('first', 'Crème')).rejects.toThrow('already have');
  });

  test('twins left by a merge are both flagged, and can still be edited', async () => {
    await account.db.write(async (sql) => {
      const flour = (await readRecord(sql, 'materials', 'flour'))!;
      await writeRecords(sql, 'materials', [{ ...flour, id: 'twin', name: 'FLOUR' }], 'pull');
    });
    await saveMaterial(account, 'flour', { ...FLOUR, purchasePrice: 1 });
    expect(await materials()).toMatchObject([{ sharesName: true }, { sharesName: true }]);
  });

  test('search ignores accents, and takes % and _ as they are', async () => {
    await saveMaterial(account, 'cocoa', materialInput({ name: 'Cacão 70%' }));
    expect(await materials('CACAO')).toMatchObject([{ id: 'cocoa' }]);
    expect(await materials('%')).toMatchObject([{ id: 'cocoa' }]);
    expect(await materials("_'")).toEqual([]);
  });

  test('text and the largest amount come back exactly as saved', async () => {
    const input = materialInput({ name: '{"a": [1]}', notes: '007 "x" \\ \n🌾\u2028', purchasePrice: 1e15 - 1 });
    await saveMaterial(account, 'odd', input);
    expect(await account.db.read((sql) => readRecord(sql, 'materials', 'odd'))).toMatchObject(input);
  });
});

describe('products', () => {
  test('a duplicate has the same price under its own name', async () => {
    const id = await duplicateProduct(account, 'bread');
    expect(await account.db.read((sql) => listProducts(sql, 'bread', 50))).toMatchObject([
      { id: 'bread', sellPrice: 37500 },
      { id, name: 'Bread (copy)', sellPrice: 37500 },
    ]);
  });

  test('a deleted one stays in open and duplicated quotes at its last price', async () => {
    await saveMaterial(account, 'flour', { ...FLOUR, purchasePrice: 200000 });
    await deleteProduct(account, 'bread');
    await saveMaterial(account, 'flour', { ...FLOUR, purchasePrice: 900000 });
    const expected = { total: 150000, lines: [{ nameSnapshot: 'Bread', unitPrice: 75000 }] };
    expect(await storedQuote(account, 'open')).toMatchObject(expected);
    expect(await duplicateQuote(account, await storedQuote(account, 'closed'))).toMatchObject(expected);
  });
});

describe('quotes', () => {
  test('a closed one outlasts a new price, name, photo, currency and header, and a deleted product', async () => {
    const frozen = await storedQuote(account, 'closed');
    expect(frozen).toMatchObject({ closed: true, total: 75000, cost: 50000, currency: 'USD', business: { name: '' } });
    await saveMaterial(account, 'flour', { ...FLOUR, purchasePrice: 1 });
    await saveProduct(account, 'bread', { ...BREAD, name: 'Loaf', photoPath: 'photo' });
    await saveProfile(account, { ...DEFAULT_PROFILE, name: 'Hill Bakery', currency: 'JPY' });
    await deleteProduct(account, 'bread');
    expect(await storedQuote(account, 'closed')).toEqual(frozen);
  });

  test('a closed one refuses every command', async () => {
    const before = await dumpOf(account);
    await expect(saveQuote(account, 'closed', TWO_BREADS)).rejects.toThrow('is closed');
    await expect(setQuoteStatus(account, 'closed', 'accepted')).rejects.toThrow('is closed');
    await expect(renumberQuote(account, 'closed')).rejects.toThrow('is closed');
    await expect(closeQuote(account, 'closed', 75000)).rejects.toThrow('is closed');
    expect(await dumpOf(account)).toBe(before);
  });

  test('closing needs a customer, a line and the total that the owner saw', async () => {
    await saveQuote(account, 'nameless', { ...TWO_BREADS, customerName: '' });
    await saveQuote(account, 'empty', quoteInput());
    await expect(closeQuote(account, 'nameless', 75000)).rejects.toMatchObject({ field: 'customerName' });
    await expect(closeQuote(account, 'empty', 0)).rejects.toMatchObject({ field: 'lines' });
    await expect(closeQuote(account, 'open', 74999)).rejects.toThrow('A price changed');
    expect((await storedQuote(account, 'open')).closed).toBe(false);
  });

  test('accepted and rejected are reached only from open, and each chip shows its own', async () => {
    const shown = async (filter: QuoteFilter | null, search = '') =>
      (await account.db.read((sql) => listQuotes(sql, filter, search, 50))).map(({ id }) => id);
    await setQuoteStatus(account, 'open', 'accepted');
    await expect(setQuoteStatus(account, 'open', 'rejected')).rejects.toThrow('already accepted');
    await saveQuote(account, 'third', quoteInput({ customerName: 'Hill Hotel' }));
    expect(
      await Promise.all([null, 'open', 'accepted', 'rejected', 'history'].map((chip) => shown(chip as never))),
    ).toEqual([['third', 'closed', 'open'], ['third'], ['open'], [], ['closed']]);
    expect([await shown(null, 'cafe'), await shown('history', '#2')]).toEqual([['closed', 'open'], ['closed']]);
  });

  test('a duplicate is open, dated today and priced afresh, except where overridden', async () => {
    await saveQuote(account, 'mixed', quoteInput({ lines: [quoteLine('bread'), quoteLine('cake', '1', 100)] }));
    await setQuoteStatus(account, 'mixed', 'accepted');
    const source = await closeQuote(account, 'mixed', 37600);
    await saveMaterial(account, 'flour', { ...FLOUR, purchasePrice: 200000 });
    const copy = await duplicateQuote({ ...account, now: () => new Date(2030, 4, 9, 12).getTime() }, source);
    expect(copy).toMatchObject({ number: 4, status: 'open', closed: false, date: '2030-05-09', total: 75100 });
    expect(copy).toMatchObject({ closedAt: null, business: null, cost: null });
  });

  test('a number is never reused: not at once, after renumbering or past a tombstone', async () => {
    const made = await Promise.all(['a', 'b'].map((id) => saveQuote(account, id, TWO_BREADS)));
    expect(made.map(({ number }) => number)).toEqual([3, 4]);
    expect((await renumberQuote(account, 'b')).number).toBe(5);
    await account.db.write((sql) => writeRecords(sql, 'quotes', [{ ...made[1]!, number: 4 }], 'pull'));
    expect((await saveQuote(account, 'c', TWO_BREADS)).number).toBe(6);
    await account.db.write((sql) => writeRecords(sql, 'quotes', [{ ...made[0]!, number: 40, deleted: true }], 'pull'));
    expect((await saveQuote(account, 'd', TWO_BREADS)).number).toBe(41);
  });
});

test('every command marks its record pending, with a later time even if the clock went back', async () => {
  const stopped = { ...account, now: () => 0 };
  await saveMaterial(account, 'salt', materialInput({ name: 'Salt' }));
  const commands: [table: string, id: string, run: () => Promise<unknown>][] = [
    ['materials', 'flour', () => saveMaterial(stopped, 'flour', FLOUR)],
    ['materials', 'salt', () => deleteMaterial(stopped, 'salt')],
    ['products', 'bread', () => saveProduct(stopped, 'bread', BREAD)],
    ['products', 'cake', () => deleteProduct(stopped, 'cake')],
    ['profiles', account.ownerId, () => saveProfile(stopped, { ...DEFAULT_PROFILE, phone: '555 0100' })],
    ['quotes', 'open', () => saveQuote(stopped, 'open', TWO_BREADS)],
    ['quotes', 'open', () => setQuoteStatus(stopped, 'open', 'accepted')],
    ['quotes', 'open', () => renumberQuote(stopped, 'open')],
    ['quotes', 'open', () => closeQuote(stopped, 'open', 75000)],
  ];
  const rows = <Row>(source: string, ...params: string[]) => account.db.read((sql) => sql.all<Row>(source, ...params));
  for (const [tableName, recordId, run] of commands) {
    const time = async () =>
      (await rows<{ at: string }>(`SELECT updatedAt AS at FROM ${tableName} WHERE id = ?`, recordId))[0]?.at ?? '';
    await account.db.write((sql) => sql.run('UPDATE sync_state SET pending = 0'));
    const before = await time();
    await run();
    expect(await rows('SELECT tableName, recordId FROM sync_state WHERE pending')).toEqual([{ tableName, recordId }]);
    expect((await time()) > before).toBe(true);
  }
});

test('untouched default settings are never saved', async () => {
  const before = await dumpOf(account);
  await saveProfile(account, DEFAULT_PROFILE);
  expect(await dumpOf(account)).toBe(before);
});

test('a database reopens with its data, and one from a newer app is refused untouched', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'database-'));
  const file = join(folder, 'account.db');
  await (await stockBakery(await openTestAccount({}, openNodeConnection(file)))).db.close();
  const reopened = await openTestAccount({}, openNodeConnection(file));
  expect((await storedQuote(reopened, 'open')).total).toBe(75000);
  await reopened.db.write((sql) => sql.run('PRAGMA user_version = 999'));
  await reopened.db.close();

  const bytes = readFileSync(file);
  await expect(openTestAccount({}, openNodeConnection(file))).rejects.toThrow('newer version');
  expect(readFileSync(file).equals(bytes)).toBe(true);
  rmSync(folder, { recursive: true });
});
