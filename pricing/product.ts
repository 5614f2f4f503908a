import { unitSizeFor } from './conversion';
import { roundingStep } from './currency';
import { exact, type ExactText } from './exactText';
import {
  add,
  asPercent,
  HUNDRED,
  multiply,
  plusPercent,
  reduce,
  roundHalfUp,
  sum,
  whole,
  ZERO,
  type Fraction,
} from './fraction';
import { isPastLimit, type PriceProblem } from './limits';
import { unitPriceOf, type PricedMaterial } from './unitPrice';
import type { UnitId } from './units';

export interface Ingredient {
  material: PricedMaterial | undefined;
  qty: ExactText;
  unit: UnitId;
}

export interface Markups {
  overheadPct: ExactText;
  overheadFixed: number;
  marginPct: ExactText;
}

export type ProductPrice =
  { problem: null; materialsCost: Fraction; totalCost: Fraction; sellPrice: number } | { problem: PriceProblem };

// Many recipes share a material. A loaded material is never mutated, so its rates last as long as the object.
const ratesByMaterial = new WeakMap<PricedMaterial, Partial<Record<UnitId, Fraction | null>>>();

function centsPer(material: PricedMaterial, unit: UnitId): Fraction | null {
  let rates = ratesByMaterial.get(material);
  if (rates === undefined) ratesByMaterial.set(material, (rates = {}));
  let rate = rates[unit];
  if (rate === undefined) {
    const size = unitSizeFor(material, unit);
    rate = rates[unit] = size && multiply(size, unitPriceOf(material));
  }
  return rate;
}

/** Unrounded cents, or null when the unit does not match the material. */
export function ingredientCost(material: PricedMaterial, qty: ExactText, unit: UnitId): Fraction | null {
  const rate = centsPer(material, unit);
  return rate && multiply(exact(qty), rate);
}

export function priceProduct(ingredients: readonly Ingredient[], markups: Markups, currency: string): ProductPrice {
  const costs: Fraction[] = [];
  for (const { material, qty, unit } of ingredients) {
    if (!material) return { problem: 'missing' };
    const cost = ingredientCost(material, qty, unit);
    if (!cost) return { problem: 'mismatch' };
    costs.push(cost);
  }
  const materialsCost = sum(costs);
  if (!materialsCost) return { problem: 'tooLarge' };
  const totalCost = add(plusPercent(materialsCost, exact(markups.overheadPct)), whole(markups.overheadFixed));
  const sellPrice = roundHalfUp(plusPercent(totalCost, exact(markups.marginPct)), roundingStep(currency));
  if (isPastLimit(sellPrice)) return { problem: 'tooLarge' };
  return { problem: null, materialsCost, totalCost, sellPrice: Number(sellPrice) };
}

/** The margin is added on cost. This is the same margin as a share of the price: 50% on cost is 33.3%. */
export function marginOfPrice(marginPct: ExactText): Fraction {
  const margin = exact(marginPct);
  return reduce(asPercent(margin, add(HUNDRED, margin)) ?? ZERO);
}
