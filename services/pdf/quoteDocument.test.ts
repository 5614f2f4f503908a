import { randomUUID } from 'node:crypto';
import { DEFAULT_PROFILE } from '@/models/profile';
import { ENGLISH_MARKS } from '@/pricing/format';
import { openTestAccount, productInput, quoteInput, quoteLine } from '@/testing/accounts';
import { BAKERY, saveQuoteOf } from '@/testing/sampleQuote';
import { readRecord } from '../core/records';
import { saveProduct } from '../entities/productCommands';
import { saveProfile } from '../entities/profileCommands';
import { closeQuote, saveQuote } from '../entities/quoteCommands';
import { paperFor } from './paper';
import { quoteDocument } from './quoteDocument';
import { quoteHtml } from './quoteHtml';

let account;
beforeEach(async () => (account = await openTestAccount()));

const CAKE = [['Cake', '1', 100000]];
const documentOf = async (items, changes, profile = BAKERY) =>
  quoteDocument(await saveQuoteOf(account, items, changes), profile, ENGLISH_MARKS);
const htmlOf = (document, images = []) => quoteHtml(document, new Map(images), paperFor('en-GB'));
const sums = ({ steps, total }) => [...steps, total].map(({ label, value }) => `${label} ${value}`);

test('shows the stored figures, the dates and the header', async () => {
  const document = await documentOf(CAKE, {
    discountType: 'pct',
    discountValue: '10',
    vatEnabled: true,
    vatRate: '21',
  });
  expect(sums(document)).toEqual([
    'Subtotal $1,000.00',
    'Discount (10%) −$100.00',
    'VAT (21%) $189.00',
    'Total (USD) $1,089.00',
  ]);
  expect(document.dates.map(({ value }) => value)).toEqual(['6 Jan 2027', '5 Feb 2027']);
  expect(document.businessDetails).toEqual([
    '12 Quay Street\nPortside',
    '+1 555 0100',
    'orders@bakery.example',
    'Tax ID: 12-3456789',
  ]);
});

test('quantities show exactly as typed', async () => {
  const { lines } = await documentOf([
    ['Tray', '1/3', 1000],
    ['Roll', '12x2', 75],
    ['Dye', '0.000125', 999999],
  ]);
  expect(lines.map(({ qty, unitPrice, amount }) => [qty, unitPrice, amount])).toEqual([
    ['1/3', '$10.00', '$3.33'],
    ['12 × 2', '$0.75', '$18.00'],
    ['0.000125', '$9,999.99', '$1.25'],
  ]);
});

test.each([
  ['pct', '150', ['Subtotal $1,000.00', 'Discount (100%) −$1,000.00', 'Total (USD) $0.00']],
  ['amount', '500000', ['Subtotal $1,000.00', 'Discount −$1,000.00', 'Total (USD) $0.00']],
  ['pct', '0', ['Total (USD) $1,000.00']],
])('a %s discount of %s prints what was applied', async (discountType, discountValue, expected) => {
  expect(sums(await documentOf(CAKE, { discountType, discountValue }))).toEqual(expected);
});

test('a closed quote keeps its header and currency, and an unclosed one follows the profile', async () => {
  await saveProfile(account, BAKERY);
  const [closed, open] = [await saveQuoteOf(account, CAKE), await saveQuoteOf(account, CAKE)];
  await closeQuote(account, closed.id, 100000);
  const renamed = { ...BAKERY, name: 'Hill Bakery', currency: 'EUR' };
  await saveProfile(account, renamed);
  const shown = async ({ id }) => {
    const quote = await account.db.read((sql) => readRecord(sql, 'quotes', id));
    const { businessName, total } = quoteDocument(quote, renamed, ENGLISH_MARKS);
    return [businessName, total.value];
  };
  expect(await shown(closed)).toEqual(['Harbour Bakery', '$1,000.00']);
  expect(await shown(open)).toEqual(['Hill Bakery', '€1,000.00']);
});

test('neither the cost nor the margin reaches the page', async () => {
  const productId = randomUUID();
  await saveProduct(account, productId, productInput({ overheadFixed: 73119, marginPct: '61.7' }));
  const { id, total } = await saveQuote(account, randomUUID(), quoteInput({ lines: [quoteLine(productId)] }));
  const closed = await closeQuote(account, id, total);
  const document = quoteDocument(closed, BAKERY, ENGLISH_MARKS);
  expect(closed.cost).toBe(73119);
  expect(htmlOf(document)).toContain('$1,182.33');
  expect(JSON.stringify(document) + htmlOf(document)).not.toMatch(/731\.?19|61\.7|451\.?14/);
});

test('a quote with no customer or no lines is refused', async () => {
  await expect(documentOf(CAKE, { customerName: '' })).rejects.toThrow("Enter the customer's name first.");
  await expect(documentOf([])).rejects.toThrow('Add at least one item first.');
});

test("every piece of the owner's text stays text", async () => {
  const text = `<i x="1">'&`;
  const profile = { ...BAKERY, name: text, phone: text, email: text, address: text, taxId: text };
  const html = htmlOf(
    await documentOf([[text, '1', 100]], { customerName: text, customerContact: text, notes: text }, profile),
  );
  expect(html).not.toContain('<i ');
  expect(html.split('&#60;i x=&#34;1&#34;&#62;&#39;&#38;')).toHaveLength(10);
});

test('without a logo the name stands alone, and an empty profile gives no header', async () => {
  const named = htmlOf(await documentOf(CAKE, {}, { ...DEFAULT_PROFILE, name: 'Harbour Bakery' }));
  expect(named).toMatch(/<header>.*Harbour Bakery.*<\/header>/s);
  expect(named).not.toContain('<img');
  expect(htmlOf(await documentOf(CAKE, {}, DEFAULT_PROFILE))).not.toContain('<header>');
});

test.each([
  ['en-US', 'Letter'],
  ['fr_CA', 'Letter'],
  ['zh-Hans-US-u-nu-latn', 'Letter'],
  ['en-GB', 'A4'],
  ['ca-ES', 'A4'],
  ['en', 'A4'],
])('%s prints on %s', (locale, name) => {
  expect(paperFor(locale).name).toBe(name);
});
