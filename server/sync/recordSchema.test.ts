import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { TABLE_NAMES, type SyncRecord } from '@/models/wire';
import { LIMITS } from '@/pricing/limits';
import { parseNumber } from '@/pricing/parseNumber';
import { pullChanges } from '@/services/core/sync/pull';
import { openTestAccount } from '@/testing/accounts';
import { MemoryBackend } from '@/testing/memoryBackend';
import { firstFault } from '../input';
import { closed, edited, line, material, product, profile, quote, T0, times } from '../testing/records';
import { recordSchema } from './recordSchema';

const owner = randomUUID();
const longest = '🥐'.repeat(LIMITS.textLength);
const cupInGrams = { qty: '1', unit: 'cup_us', equalsQty: '120', equalsUnit: 'g' } as const;
const tombstone = (totalCost: string) => product(owner, { deleted: true, lastPrice: { sellPrice: 1, totalCost } });
const unpriced = { subtotal: null, discount: null, vat: null, total: null };

function faultOf(record: unknown): string | null {
  const { error } = recordSchema.safeParse(record);
  return error ? firstFault(error) : null;
}

describe('takes what the app can save', () => {
  const cases = {
    'an empty draft': quote(owner, { customerName: '', lines: [], validDays: 0 }),
    'a quote that cannot be priced': quote(owner, { ...unpriced, lines: [line({ unitPrice: null, lineTotal: null })] }),
    'a discount past its cap': quote(owner, { discountType: 'pct', discountValue: '150.5' }),
    'the largest discount': quote(owner, { discountType: 'amount', discountValue: `${LIMITS.amount}` }),
    'the most lines': quote(owner, { lines: times(LIMITS.lines, () => line({ qty: '1 1/2x12' })) }),
    'a closed quote with no cost': { ...closed(quote(owner)), cost: null },
    'the longest texts': profile(owner, { address: longest, phone: longest, email: longest, taxId: longest }),
    'a name of 80 emoji': material(owner, { name: '🥐'.repeat(LIMITS.nameLength) }),
    'the extreme package': material(owner, { purchasePrice: LIMITS.amount, packageQty: '0.000001' }),
    'an equivalence': material(owner, { equivalences: [cupInGrams] }),
    'the longest last cost': tombstone(`${'7'.repeat(18_400)}/${'3'.repeat(18_390)}`),
  };
  for (const [name, record] of Object.entries(cases)) {
    test(name, () => assert.deepEqual(recordSchema.parse(record), record));
  }

  test('every quantity that the number parser reads', () => {
    const typed = fc.stringMatching(/^[1-9][0-9]{0,9}([.,/x][1-9][0-9]{0,5}| 1\/[2-9]|[½⅞]){0,7}$/);
    const isTaken = (text: string) => {
      const parsed = parseNumber(text, 'quantity', '.');
      fc.pre(parsed.fault === null);
      assert.equal(faultOf(quote(owner, { lines: [line({ qty: parsed.text })] })), null);
    };
    fc.assert(fc.property(typed, isTaken), { seed: 1, numRuns: 1000 });
  });
});

describe('refuses, naming the cause', () => {
  const zeroCups = { ...cupInGrams, qty: '0' };
  const cases: [string, unknown, RegExp][] = [
    ['something that is no record', 'Flour', /expected object/],
    ['an unknown table', { ...material(owner), table: 'sessions' }, /^table/],
    ['a package of nothing', material(owner, { packageQty: '0' }), /^packageQty: Must be greater/],
    ['a package past a million', material(owner, { packageQty: '1001x1000' }), /^packageQty: Must be at most/],
    ['a division by zero', material(owner, { packageQty: '1/0' }), /^packageQty/],
    ['an exponent', material(owner, { packageQty: '1e3' }), /^packageQty/],
    ['an endless quantity', quote(owner, { lines: [line({ qty: '9'.repeat(500) })] }), /^lines.0.qty/],
    ['part of a cent', material(owner, { purchasePrice: 0.5 }), /^purchasePrice/],
    ['a negative price', material(owner, { purchasePrice: -1 }), /^purchasePrice/],
    ['an amount past the limit', material(owner, { purchasePrice: LIMITS.amount + 1 }), /^purchasePrice/],
    ['an unknown unit', material(owner, { packageUnit: 'constructor' as never }), /^packageUnit/],
    ['no name', material(owner, { name: '' }), /^name: Enter a name/],
    ['long notes', material(owner, { notes: `${longest}x` }), /^notes/],
    ['an equivalence of nothing', material(owner, { equivalences: [zeroCups] }), /^equivalences.0.qty/],
    ['a repeated equivalence', material(owner, { equivalences: [cupInGrams, cupInGrams] }), /equivalence/],
    ['a time that would not sort as text', material(owner, { updatedAt: '2027-01-06T10:00:00Z' }), /^updatedAt/],
    ['a time with no next one', material(owner, { updatedAt: '9999-12-31T23:59:59.999Z' }), /^updatedAt/],
    ['a second profile', profile(owner, { id: randomUUID() }), /owner's id/],
    ["the profile's id on a material", material(owner, { id: owner }), /owner's id/],
    ['a path for a media id', product(owner, { photoPath: '../photo' }), /^photoPath/],
    ['a last cost that Hermes cannot hold', tombstone(`1/${'3'.repeat(20_000)}`), /^lastPrice.totalCost/],
    ['a last cost over zero', tombstone('1/0'), /^lastPrice.totalCost/],
    ['a last cost past the limit', tombstone('9'.repeat(30)), /^lastPrice.totalCost/],
    ['a last price on a live product', { ...tombstone('1'), deleted: false }, /tombstone/],
    ['30 February', quote(owner, { date: '2027-02-30' }), /^date/],
    ['VAT above 100%', quote(owner, { vatRate: '100.01' }), /^vatRate/],
    ['too many lines', quote(owner, { lines: times(LIMITS.lines + 1, () => line()) }), /^lines: Use at most/],
    ['a discount of half a cent', quote(owner, { discountType: 'amount', discountValue: '0.5' }), /whole number/],
    ['an override with no price', quote(owner, { lines: [line({ priceOverridden: true, unitPrice: null })] }), /price/],
    ['closed with no time', { ...closed(quote(owner)), closedAt: null }, /closing time/],
    ['a closing time while open', quote(owner, { closedAt: T0 }), /closing time/],
    ['closed with no total', { ...closed(quote(owner)), total: null }, /figures/],
    ['closed with no header', { ...closed(quote(owner)), business: null }, /header/],
  ];
  for (const [name, record, cause] of cases) test(name, () => assert.match(faultOf(record) ?? 'taken', cause));
});

function placesIn(holder: object): [holder: Record<string, unknown>, key: string][] {
  return Object.entries(holder).flatMap(([key, value]) => [
    [holder as Record<string, unknown>, key],
    ...(value && typeof value === 'object' ? placesIn(value) : []),
  ]);
}

test("whatever it takes, with any one field made odd, the app's own pull can store and price", async () => {
  const odd = [
    undefined,
    null,
    true,
    false,
    0,
    -1,
    0.5,
    LIMITS.amount,
    [],
    [null],
    {},
    '',
    '0',
    '1/0',
    '0.000001',
    'h',
  ];
  odd.push('9'.repeat(80), `1/${'9'.repeat(78)}`, '\u0000', '\ud800', 'JPY', 'pct', 'amount', T0, randomUUID());
  const flour = material(owner, { equivalences: [cupInGrams] });
  const bread = product(owner, { lines: [{ id: randomUUID(), materialId: flour.id, qty: '2', unit: 'cup_us' }] });
  const gone = tombstone('1/3');
  const lines = [line({ productId: bread.id }), line({ productId: gone.id })];
  const originals = [profile(owner), flour, bread, gone, quote(owner, { lines }), closed(quote(owner, { lines }))];

  const backend = new MemoryBackend(owner);
  const account = await openTestAccount({ ownerId: owner });
  await backend.push({ records: originals });
  let clock = Date.parse(T0);
  const nextVersion = (original: SyncRecord) => {
    const version = edited(structuredClone(original), { updatedAt: new Date(++clock).toISOString() });
    // A closed quote yields to no edit, so each of its variants is a new one.
    return version.table === 'quotes' && version.closed ? { ...version, id: randomUUID() } : version;
  };
  const taken = new Set<string>();
  for (const original of originals) {
    for (const place of placesIn(original).keys()) {
      for (const value of odd) {
        const record = nextVersion(original);
        const [holder, key] = placesIn(record)[place];
        holder[key] = value;
        if ((await backend.push({ records: [record] })).accepted.length === 0) continue;
        taken.add(record.table);
        await assert.doesNotReject(pullChanges(account, backend), `${record.table} with ${key} = ${value}`);
      }
    }
    await backend.push({ records: [nextVersion(original)] });
  }
  assert.deepEqual(taken, new Set(TABLE_NAMES));
});
