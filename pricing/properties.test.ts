import * as fc from 'fast-check';
import { bought, currency, decimal, percent, quantity, quoteTerms } from '@/testing/arbitraries';
import { expectedCost, expectedPrice, expectedTotals, packagesUsed, UNIT_SIZES, type Bought } from '@/testing/oracle';
import { over, ratio, times, type Ratio } from '@/testing/ratio';
import { acceptsUnit, convert } from './conversion';
import { exact, fractionText, isExactText } from './exactText';
import { ENGLISH_MARKS, moneyFieldText, quantityFieldText, unitPriceShown } from './format';
import { divide, type Fraction } from './fraction';
import { LIMITS } from './limits';
import { centsOf, parseNumber } from './parseNumber';
import { ingredientCost, priceProduct } from './product';
import { discountForTotal, priceQuote, quoteCost } from './quote';
import { unitPriceOf } from './unitPrice';
import { UNIT_IDS, UNITS, type UnitId } from './units';

fc.configureGlobal({ seed: 20270106, numRuns: 400 });

const qty = quantity(5000, 6);
const material = bought(qty);
const mark = fc.constantFrom('.' as const, ',' as const);
const textOf = ([top, bottom]: Ratio) => fractionText({ n: top, d: bottom });
const usableUnits = (item: Bought) => UNIT_IDS.filter((unit) => packagesUsed({ material: item, qty: '1', unit }));
const useOf = (item: Bought) =>
  fc.record({ material: fc.constant(item), qty, unit: fc.constantFrom(...usableUnits(item)) });
const use = material.chain(useOf);

test('the 40 units have the sizes that their definitions give', () => {
  const defined = Object.entries(UNIT_SIZES).flatMap(([dimension, sizes]) =>
    Object.entries(sizes).map(([id, size]) => [id, dimension, textOf(size)]),
  );
  expect(defined).toHaveLength(40);
  expect(UNIT_IDS.map((id) => [id, UNITS[id].dimension, fractionText(UNITS[id].size)]).sort()).toEqual(defined.sort());
});

test('a unit converts only when its dimension is the own one or an equivalence opens it', () => {
  fc.assert(
    fc.property(material, (item) => {
      expect(UNIT_IDS.filter((unit) => acceptsUnit(item, unit))).toEqual(usableUnits(item));
    }),
  );
});

test('converting there and back is the identity, within and between dimensions', () => {
  const inUnit = (base: Fraction | null, unit: UnitId) => fractionText(divide(base!, UNITS[unit].size));
  fc.assert(
    fc.property(use, ({ material: item, qty: amount, unit }) => {
      const there = inUnit(convert(item, amount, unit), item.packageUnit);
      const back = inUnit(convert({ ...item, packageUnit: unit }, there, item.packageUnit), unit);
      expect(back).toBe(fractionText(exact(amount)));
    }),
  );
});

test('a whole package costs exactly its price', () => {
  fc.assert(
    fc.property(material, (item) => {
      const line = { material: item, qty: item.packageQty, unit: item.packageUnit };
      expect(fractionText(ingredientCost(item, line.qty, line.unit)!)).toBe(`${item.purchasePrice}`);
      const price = priceProduct([line], { overheadFixed: 0, overheadPct: '0', marginPct: '0' }, 'USD');
      expect(price).toMatchObject({ sellPrice: item.purchasePrice });
    }),
  );
});

test('the unit in which a quantity is stated never changes its cost', () => {
  fc.assert(
    fc.property(use, (line) => {
      const packages = packagesUsed(line)!;
      const cost = textOf(times(packages, ratio(line.material.purchasePrice)));
      for (const unit of usableUnits(line.material)) {
        const restated = textOf(over(packages, packagesUsed({ ...line, qty: '1', unit })!));
        expect(fractionText(ingredientCost(line.material, restated, unit)!)).toBe(cost);
      }
    }),
    { numRuns: 150 },
  );
});

test('a price above zero never shows as zero', () => {
  fc.assert(
    fc.property(bought(decimal(1_000_000, 6)), fc.integer({ min: 1, max: 9 }), (item, purchasePrice) => {
      expect(unitPriceShown(unitPriceOf({ ...item, purchasePrice }), 'g', ENGLISH_MARKS).text).toMatch(/[1-9]/);
    }),
  );
});

test('what a field shows parses back to the same value', () => {
  const cents = fc.oneof(fc.nat(200_000), fc.integer({ min: 0, max: LIMITS.amount }));
  fc.assert(
    fc.property(quantity(1_000_000, 6), percent(1000), cents, currency, mark, (text, rate, amount, code, own) => {
      expect(parseNumber(quantityFieldText(text, own), 'quantity', own)).toEqual({ fault: null, text });
      expect(parseNumber(quantityFieldText(rate, own), 'percent', own)).toEqual({ fault: null, text: rate });
      const money = parseNumber(moneyFieldText(amount, code, own), 'money', own);
      expect(money.fault ?? centsOf(money.text)).toBe(BigInt(amount));
    }),
  );
});

test('whatever is typed is refused, or becomes stored text that reopens as itself', () => {
  const typed = fc.string({ unit: fc.constantFrom(..."0011259..,, '/x½٥%$-e"), maxLength: 9 });
  fc.assert(
    fc.property(typed, mark, (keys, own) => {
      const parsed = parseNumber(keys, 'quantity', own);
      const readings = parsed.fault === null ? [parsed.text] : parsed.fault === 'ambiguous' ? parsed.readings : [];
      for (const text of readings) {
        expect(isExactText(text)).toBe(true);
        expect(parseNumber(quantityFieldText(text, own), 'quantity', own)).toEqual({ fault: null, text });
      }
    }),
    { numRuns: 5000 },
  );
});

test('a product is priced as the formulas say, or refused past the limit', () => {
  const uses = fc.sample(bought(quantity(50, 2)).chain(useOf), 300);
  const lines = fc.array(fc.constantFrom(...uses), { maxLength: 12 });
  const markups = fc.record({ overheadPct: percent(1000), overheadFixed: fc.nat(99_999), marginPct: percent(1000) });
  let priced = 0;
  fc.assert(
    fc.property(lines, markups, currency, (recipe, terms, code) => {
      const { sellPrice } = expectedPrice(recipe, terms, code);
      const fits = sellPrice <= LIMITS.amount;
      if (fits) priced += 1;
      expect(priceProduct(recipe, terms, code)).toMatchObject(fits ? { sellPrice } : { problem: 'tooLarge' });
    }),
  );
  expect(priced).toBeGreaterThan(200);
});

test('a quote is totalled as the formulas say', () => {
  const line = fc.record({ qty: quantity(50, 3), unitPrice: fc.nat(99_999) });
  fc.assert(
    fc.property(fc.array(line, { maxLength: 8 }), quoteTerms, currency, (lines, terms, code) => {
      expect(priceQuote(lines, terms, code)).toMatchObject(expectedTotals(lines, terms, code));
    }),
  );
});

test("a quote's cost is the exact sum rounded once, also where thirds and sixths add up to a half", () => {
  const cost = fc.tuple(fc.nat(300), fc.constantFrom(1, 2, 3, 6, 7)).map(([top, bottom]) => `${top}/${bottom}`);
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom('1', '3', '1/3'), cost)), currency, (lines, code) => {
      const costed = lines.map(([amount, each]) => ({ qty: amount, unitCost: exact(each), totalCost: ratio(each) }));
      expect(quoteCost(costed, code)).toBe(expectedCost(costed, code));
    }),
  );
  const halfACent = ['1/3', '1/6'].map((each) => ({ qty: '1', unitCost: exact(each) }));
  expect(quoteCost(halfACent, 'USD')).toBe(1);
});

test('Set total finds the discount that trying every one in turn finds', () => {
  fc.assert(
    fc.property(fc.nat(300), fc.nat(130), quoteTerms, currency, (steps, wantedPct, terms, code) => {
      const step = code === 'JPY' ? 100 : 1;
      const lines = [{ qty: '1', unitPrice: steps * step }];
      const withDiscount = (cents: number) => ({
        ...terms,
        discountType: 'amount' as const,
        discountValue: `${cents}`,
      });
      const totalAt = (cents: number) => expectedTotals(lines, withDiscount(cents), code).total;
      const target = Math.floor((totalAt(0) * wantedPct) / 100);
      let discount = 0;
      while (totalAt(discount) > target) discount += step;

      const found = discountForTotal(steps * step, target, terms, code);
      expect(found).toEqual({ discount, total: totalAt(discount) });
      expect(priceQuote(lines, withDiscount(found.discount), code)).toMatchObject(found);
    }),
  );
});
