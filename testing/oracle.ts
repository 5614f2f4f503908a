import type { MaterialInput } from '@/models/material';
import type { Markups } from '@/pricing/product';
import type { QuoteTerms } from '@/pricing/quote';
import { nearest, over, plus, ratio, times, type Ratio } from './ratio';

// The pricing rules again, from their definitions and with none of the app's code.

const INCH = ratio('2.54');
const FOOT = times(INCH, ratio(12));
const YARD = times(FOOT, ratio(3));
const POUND = ratio('453.59237');
const square = (cm: Ratio): Ratio => over(times(cm, cm), ratio(10_000));
const cube = (cm: Ratio): Ratio => times(cm, times(cm, cm));
const usGallons = (share: string): Ratio => times(times(cube(INCH), ratio(231)), ratio(share));
const ukGallons = (share: string): Ratio => times(ratio('4546.09'), ratio(share));

/** Each unit in its dimension's base unit, derived from how the unit is defined. */
export const UNIT_SIZES: Record<string, Record<string, Ratio>> = {
  mass: { g: ratio(1), kg: ratio(1000), mg: ratio('1/1000'), t: ratio(1e6), lb: POUND, oz: over(POUND, ratio(16)) },
  volume: {
    ml: ratio(1),
    l: ratio(1000),
    m3: cube(ratio(100)),
    tsp_metric: ratio(5),
    tbsp_metric: ratio(15),
    cup_metric: ratio(250),
    tsp_us: usGallons('1/768'),
    tbsp_us: usGallons('1/256'),
    floz_us: usGallons('1/128'),
    cup_us: usGallons('1/16'),
    pt_us: usGallons('1/8'),
    qt_us: usGallons('1/4'),
    gal_us: usGallons('1'),
    floz_uk: ukGallons('1/160'),
    pt_uk: ukGallons('1/8'),
    gal_uk: ukGallons('1'),
    ft3: cube(FOOT),
    yd3: cube(YARD),
  },
  count: { unit: ratio(1), pair: ratio(2), dozen: ratio(12) },
  length: { cm: ratio(1), m: ratio(100), mm: ratio('1/10'), in: INCH, ft: FOOT, yd: YARD },
  area: { m2: ratio(1), cm2: square(ratio(1)), in2: square(INCH), ft2: square(FOOT), yd2: square(YARD) },
  time: { h: ratio(1), min: ratio('1/60') },
};

export type Bought = Omit<MaterialInput, 'name' | 'notes'>;
export interface Use {
  material: Bought;
  qty: string;
  unit: string;
}

const dimensionOf = (unit: string): string => Object.keys(UNIT_SIZES).find((name) => UNIT_SIZES[name]![unit])!;
const measure = (qty: string, unit: string): Ratio => times(ratio(qty), UNIT_SIZES[dimensionOf(unit)]![unit]!);
const stepOf = (currency: string): number => (['JPY', 'KRW', 'CLP'].includes(currency) ? 100 : 1);
const share = (value: Ratio, percent: string): Ratio => over(times(value, ratio(percent)), ratio(100));

/** How many packages a recipe line uses, or null when its unit does not match. */
export function packagesUsed({ material, qty, unit }: Use): Ratio | null {
  const own = dimensionOf(material.packageUnit);
  const packages = over(measure(qty, unit), measure(material.packageQty, material.packageUnit));
  if (dimensionOf(unit) === own) return packages;
  for (const link of material.equivalences) {
    const sides = {
      [dimensionOf(link.unit)]: measure(link.qty, link.unit),
      [dimensionOf(link.equalsUnit)]: measure(link.equalsQty, link.equalsUnit),
    };
    const [mine, other] = [sides[own], sides[dimensionOf(unit)]];
    if (mine && other) return times(packages, over(mine, other));
  }
  return null;
}

export function expectedPrice(
  uses: Use[],
  markups: Markups,
  currency: string,
): { totalCost: Ratio; sellPrice: number } {
  const costs = uses.map((use) => times(packagesUsed(use)!, ratio(use.material.purchasePrice)));
  const materials = costs.reduce(plus, ratio(0));
  const totalCost = plus(plus(materials, share(materials, markups.overheadPct)), ratio(markups.overheadFixed));
  return { totalCost, sellPrice: nearest(plus(totalCost, share(totalCost, markups.marginPct)), stepOf(currency)) };
}

export function expectedTotals(
  lines: { qty: string; unitPrice: number }[],
  terms: QuoteTerms,
  currency: string,
): { lineTotals: number[]; subtotal: number; discount: number; vat: number; total: number } {
  const step = stepOf(currency);
  const lineTotals = lines.map(({ qty, unitPrice }) => nearest(times(ratio(qty), ratio(unitPrice)), step));
  const subtotal = lineTotals.reduce((sum, cents) => sum + cents, 0);
  const asked = {
    none: ratio(0),
    pct: share(ratio(subtotal), terms.discountValue),
    amount: ratio(terms.discountValue),
  };
  const discount = Math.min(subtotal, nearest(asked[terms.discountType], step));
  const vat = terms.vatEnabled ? nearest(share(ratio(subtotal - discount), terms.vatRate), step) : 0;
  return { lineTotals, subtotal, discount, vat, total: subtotal - discount + vat };
}

/** The owner's cost of a quote's lines, rounded once. */
export function expectedCost(lines: { qty: string; totalCost: Ratio }[], currency: string): number {
  const costs = lines.map(({ qty, totalCost }) => times(ratio(qty), totalCost));
  return nearest(costs.reduce(plus, ratio(0)), stepOf(currency));
}
