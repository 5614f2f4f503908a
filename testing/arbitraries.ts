import * as fc from 'fast-check';
import type { Equivalence } from '@/pricing/conversion';
import { DISCOUNT_TYPES, type QuoteTerms } from '@/pricing/quote';
import type { UnitId } from '@/pricing/units';
import { UNIT_SIZES, type Bought } from './oracle';

const count = (max: number): fc.Arbitrary<number> => fc.integer({ min: 1, max });

/** Above zero, with up to `places` decimals and no zero at the end. */
export function decimal(most: number, places: number): fc.Arbitrary<string> {
  return fc
    .integer({ min: 0, max: places })
    .chain((used) => count(most * 10 ** used).map((scaled) => (scaled / 10 ** used).toFixed(used)))
    .map((text) => (text.includes('.') ? text.replace(/\.?0+$/, '') : text));
}

/** Stored text in each of its shapes. */
export function quantity(most: number, places: number): fc.Arbitrary<string> {
  return fc.oneof(
    { weight: 3, arbitrary: decimal(most, places) },
    fc.tuple(count(most), count(48)).map(([top, bottom]) => `${top}/${bottom}`),
    fc.tuple(count(most), count(7), count(9)).map(([units, top, more]) => `${units} ${top}/${top + more}`),
    fc.tuple(count(12), decimal(most, places)).map(([packs, each]) => `${packs}x${each}`),
  );
}

export const percent = (most: number): fc.Arbitrary<string> => fc.oneof(fc.constant('0'), decimal(most, 3));
export const currency = fc.constantFrom('USD', 'EUR', 'JPY');

const UNITS_BY_DIMENSION = Object.values(UNIT_SIZES).map((sizes) => Object.keys(sizes) as UnitId[]);

/** A material with an equivalence to each of up to two other dimensions, written in either direction. */
export function bought(qty: fc.Arbitrary<string>, dimensions = UNITS_BY_DIMENSION): fc.Arbitrary<Bought> {
  return fc.shuffledSubarray(dimensions, { minLength: 1, maxLength: 3 }).chain(([own = [], ...others]) => {
    const link = (units: UnitId[]): fc.Arbitrary<Equivalence> =>
      fc
        .tuple(qty, qty, fc.constantFrom(...own), fc.constantFrom(...units), fc.boolean())
        .map(([left, right, mine, theirs, flipped]) => ({
          qty: left,
          unit: flipped ? theirs : mine,
          equalsQty: right,
          equalsUnit: flipped ? mine : theirs,
        }));
    return fc.record({
      purchasePrice: fc.integer({ min: 0, max: 500_000 }),
      packageQty: qty,
      packageUnit: fc.constantFrom(...own),
      equivalences: fc.tuple(...others.map(link)),
    });
  });
}

export const quoteTerms: fc.Arbitrary<QuoteTerms> = fc.constantFrom(...DISCOUNT_TYPES).chain((type) =>
  fc.record({
    discountType: fc.constant(type),
    discountValue: { none: fc.constant('0'), pct: percent(120), amount: fc.nat(500_000).map(String) }[type],
    vatEnabled: fc.boolean(),
    vatRate: percent(100),
  }),
);
