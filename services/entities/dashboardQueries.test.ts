import { randomUUID } from 'node:crypto';
import { DEFAULT_PROFILE } from '@/models/profile';
import { fractionText } from '@/pricing/exactText';
import { openTestAccount, productInput, quoteInput, quoteLine } from '@/testing/accounts';
import { readMonthFigures } from './dashboardQueries';
import { saveProduct } from './productCommands';
import { saveProfile } from './profileCommands';
import { closeQuote, saveQuote, setQuoteStatus } from './quoteCommands';

let account;
beforeEach(async () => (account = await openTestAccount()));

const figures = (month = '2027-01') => account.db.read((sql) => readMonthFigures(sql, month));

async function product(name) {
  const id = randomUUID();
  await saveProduct(account, id, productInput({ name, overheadFixed: 100 }));
  return id;
}

async function quote(total, { status = 'open', closed = false, ...changes } = {}) {
  const lines = [quoteLine(await product('Bread'), '1', total)];
  const { id } = await saveQuote(account, randomUUID(), quoteInput({ lines, ...changes }));
  if (status !== 'open') await setQuoteStatus(account, id, status);
  if (closed) await closeQuote(account, id, total);
}

test('two accepted, one rejected and one open give 67%, and no total holds the rejected one', async () => {
  await quote(10000, { status: 'accepted' });
  await quote(20000, { status: 'accepted' });
  await quote(40000, { status: 'rejected' });
  await quote(80000);
  expect(await figures()).toMatchObject({
    issued: 4,
    acceptance: 67,
    totals: [{ currency: 'USD', won: 30000n, quoted: 110000n }],
  });
});

test('a closed quote counts once, by its status for the rate, and never when rejected', async () => {
  await quote(100, { status: 'accepted', closed: true });
  await quote(200, { closed: true });
  await quote(400, { status: 'rejected', closed: true });
  expect(await figures()).toMatchObject({ acceptance: 50, totals: [{ won: 300n, quoted: 300n }] });
});

test('there is no rate until a quote has an answer, and 0% when all were rejected', async () => {
  await quote(100);
  expect((await figures()).acceptance).toBeNull();
  await quote(100, { status: 'rejected' });
  expect((await figures()).acceptance).toBe(0);
});

test('a month holds its first and last day and nothing else', async () => {
  for (const date of ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01']) await quote(100, { date });
  expect((await figures()).issued).toBe(2);
  expect(await figures('2027-03')).toMatchObject({ issued: 0, totals: [], topItems: [] });
});

test('currencies are never added up', async () => {
  await quote(100, { closed: true });
  await saveProfile(account, { ...DEFAULT_PROFILE, currency: 'EUR' });
  await quote(200, { status: 'accepted' });
  expect((await figures()).totals).toEqual([
    { currency: 'EUR', won: 200n, quoted: 200n },
    { currency: 'USD', won: 100n, quoted: 100n },
  ]);
});

test('a sum past what a float holds keeps its last cent', async () => {
  for (let count = 0; count < 11; count += 1) await quote(10 ** 15 - 1);
  expect((await figures()).totals[0].quoted).toBe(11n * (10n ** 15n - 1n));
});

test('a quote with no price is counted as such', async () => {
  await quote(100, { lines: [quoteLine(randomUUID())] });
  expect(await figures()).toMatchObject({ issued: 1, unpriced: 1 });
});

test('the top five add quantities exactly, by name, with ties in name order', async () => {
  const quantities = {
    Tart: ['1/3', '1/3', '1/3'],
    Roll: ['12x2'],
    Cake: ['0.1', '0.2'],
    Bun: ['1'],
    Pie: ['2'],
    Jam: ['0.25'],
  };
  for (const [name, each] of Object.entries(quantities)) {
    for (const qty of each) await quote(0, { lines: [quoteLine(await product(name), qty)] });
  }
  const { topItems } = await figures();
  expect(topItems.map(({ name, qty }) => `${name} ${fractionText(qty)}`)).toEqual([
    'Roll 24',
    'Pie 2',
    'Bun 1',
    'Tart 1',
    'Cake 3/10',
  ]);
});
