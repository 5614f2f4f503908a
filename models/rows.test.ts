import { closed, line, material, product, profile, quote, T0 } from '@/server/testing/records';
import { batchesOf, recordsIn, storedRowOf, syncRecordOf } from './rowBatches';
import { readRowsText, writeRowsText } from './rowsText';

const stamps = { id: 'id', ownerId: 'owner', editId: 'edit' };
const STAMPS = ['id', 'owner', T0, T0, 'edit', false];
const cupInGrams = { qty: '1', unit: 'cup_us', equalsQty: '120', equalsUnit: 'g' };

// What servers and devices hold depends on these orders. A change here is a change of format.
test.each([
  [
    profile('owner', {
      ...stamps,
      name: 'Millstone',
      logoPath: 'logo',
      phone: 'p',
      email: 'e',
      address: 'a',
      taxId: 't',
      defaultVatRate: '21',
      defaultMarginPct: '50',
    }),
    ['Millstone', 'logo', 'p', 'e', 'a', 't', 'USD', '21', '50', '0'],
  ],
  [
    material('owner', { ...stamps, name: 'Crème', equivalences: [cupInGrams], notes: 'n' }),
    ['Crème', 100000, '1', 'kg', [cupInGrams], 'n', 'mass', '100', 'crème', 'creme'],
  ],
  [
    product('owner', {
      ...stamps,
      description: 'd',
      photoPath: 'photo',
      lines: [{ id: 'line', materialId: 'flour', qty: '1/3', unit: 'g' }],
    }),
    ['Bread', 'product', 'd', 'photo', 2000, '10', '50', null, [['line', 'flour', '1/3', 'g']], 'bread'],
  ],
  [
    quote('owner', {
      ...stamps,
      customerContact: 'c',
      notes: 'n',
      vatEnabled: true,
      vatRate: '21',
      discountType: 'pct',
      discountValue: '10',
      discount: 100,
      vat: 189,
      total: 1089,
      lines: [line({ id: 'line', productId: 'bread', photoSnapshot: 'photo' })],
    }),
    [
      ...[1, 'Corner Café', 'c', '2027-01-06', 30, 'n', 'open', false, null],
      ...['pct', '10', true, '21', 'USD', 1000, 100, 189, 1089, null, null],
      [['line', 'bread', 'Bread', 'photo', '2', 500, false, 1000]],
      '#1 corner cafe',
    ],
  ],
])('a row of $table keeps its order, and reads back as the record', (record, cells) => {
  const stored = storedRowOf(record);
  expect(JSON.parse(stored.json)).toEqual([...STAMPS, ...cells]);
  expect(syncRecordOf(stored)).toEqual(record);
});

test("a cell that a later version adds at a row's end is passed over", () => {
  const record = material('owner');
  const stored = storedRowOf(record);
  expect(syncRecordOf({ ...stored, json: stored.json.replace(/]$/, ',"later"]') })).toEqual(record);
});

test('batches hold the rows of one table each, and name each of their images once', () => {
  const pictured = quote('owner', { lines: ['a', null, 'b', 'a'].map((photoSnapshot) => line({ photoSnapshot })) });
  const frozen = closed(pictured);
  const quotes = [pictured, { ...frozen, business: { ...frozen.business, logoPath: 'logo' } }];
  const batches = batchesOf([quotes[0], material('owner'), quotes[1]].map(storedRowOf));
  expect(batches).toMatchObject({
    quotes: { count: 2, media: ['a', 'b', 'logo'] },
    materials: { count: 1, media: [] },
  });
  expect(Object.keys(batches)).toHaveLength(2);
  expect(recordsIn('quotes', batches.quotes)).toEqual(quotes);
});

test('a reply of rows reads back whatever line breaks its texts hold, and not at all if it lacks a batch', () => {
  const records = [material('owner', { notes: 'a\nb\r\nc\u2028' }), quote('owner', { notes: '\n' })];
  const position = { cursor: T0, remaining: 3, checkpoint: 'commit', serverTime: T0 };
  const reply = { ...position, rows: batchesOf(records.map(storedRowOf)) };
  const text = writeRowsText(reply);
  expect(readRowsText(text)).toEqual(reply);
  expect(() => readRowsText(text.slice(0, text.lastIndexOf('\n')))).toThrow('cut short');
});
