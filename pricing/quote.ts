import { roundingStep } from './currency';
import { exact, type ExactText } from './exactText';
import { compare, HUNDRED, multiply, percentOf, roundedSum, roundHalfUp, whole, type Fraction } from './fraction';
import { isPastLimit } from './limits';

export const DISCOUNT_TYPES = ['none', 'pct', 'amount'] as const;
export type DiscountType = (typeof DISCOUNT_TYPES)[number];

export interface VatTerms {
  vatEnabled: boolean;
  vatRate: ExactText;
}

export interface QuoteTerms extends VatTerms {
  discountType: DiscountType;
  /** Cents for `amount`, a percentage for `pct`. */
  discountValue: ExactText;
}

export interface PricedLine {
  qty: ExactText;
  unitPrice: number;
}

export interface QuoteTotals {
  lineTotals: number[];
  subtotal: number;
  discount: number;
  /** The amount that VAT is charged on. */
  net: number;
  vat: number;
  total: number;
  discountCapped: boolean;
}

function roundedLine({ qty, unitPrice }: PricedLine, step: bigint): bigint {
  const { n, d } = exact(qty);
  return roundHalfUp({ n: n * BigInt(unitPrice), d }, step);
}

/** Null past the limit. */
export function lineTotalOf(line: PricedLine, currency: string): number | null {
  const total = roundedLine(line, roundingStep(currency));
  return isPastLimit(total) ? null : Number(total);
}

function vatOn(net: bigint, terms: VatTerms, step: bigint): bigint {
  return terms.vatEnabled ? roundHalfUp(percentOf(whole(net), exact(terms.vatRate)), step) : 0n;
}

function discountOn(subtotal: bigint, terms: QuoteTerms, step: bigint): { discount: bigint; capped: boolean } {
  if (terms.discountType === 'none') return { discount: 0n, capped: false };
  const asked = exact(terms.discountValue);
  const isPercent = terms.discountType === 'pct';
  if (compare(asked, isPercent ? HUNDRED : whole(subtotal)) > 0) return { discount: subtotal, capped: true };
  return { discount: roundHalfUp(isPercent ? percentOf(whole(subtotal), asked) : asked, step), capped: false };
}

/** The percentage that is taken off, which is what was typed up to the cap. */
export function appliedDiscountPct(asked: ExactText): ExactText {
  return compare(exact(asked), HUNDRED) > 0 ? '100' : asked;
}

/** The one source of every quote figure that the app shows. Null when an amount is past the limit. */
export function priceQuote(lines: readonly PricedLine[], terms: QuoteTerms, currency: string): QuoteTotals | null {
  const step = roundingStep(currency);
  const lineTotals: number[] = [];
  let subtotal = 0n;
  for (const line of lines) {
    const lineTotal = roundedLine(line, step);
    lineTotals.push(Number(lineTotal));
    subtotal += lineTotal;
  }
  const { discount, capped } = discountOn(subtotal, terms, step);
  const net = subtotal - discount;
  const vat = vatOn(net, terms, step);
  const total = net + vat;
  if (isPastLimit(subtotal) || isPastLimit(total)) return null;
  return {
    lineTotals,
    subtotal: Number(subtotal),
    discount: Number(discount),
    net: Number(net),
    vat: Number(vat),
    total: Number(total),
    discountCapped: capped,
  };
}

/** The smallest fixed discount that brings the total to `target` or below, and the total that it gives. */
export function discountForTotal(
  subtotal: number,
  target: number,
  terms: VatTerms,
  currency: string,
): { discount: number; total: number } {
  const step = roundingStep(currency);
  const totalFor = (net: bigint): bigint => net + vatOn(net, terms, step);
  // The total never falls as the net rises, so search for the largest net, in steps, that fits.
  let fits = 0n;
  let tooMuch = BigInt(subtotal) / step + 1n;
  while (tooMuch - fits > 1n) {
    const middle = (fits + tooMuch) / 2n;
    if (totalFor(middle * step) <= BigInt(target)) fits = middle;
    else tooMuch = middle;
  }
  return { discount: subtotal - Number(fits * step), total: Number(totalFor(fits * step)) };
}

export interface CostedLine {
  qty: ExactText;
  unitCost: Fraction | null;
}

/** What the lines cost the owner, rounded once. Null when a product has no cost or the sum is past the limit. */
export function quoteCost(lines: readonly CostedLine[], currency: string): number | null {
  const costs: Fraction[] = [];
  for (const { qty, unitCost } of lines) {
    if (!unitCost) return null;
    costs.push(multiply(exact(qty), unitCost));
  }
  const cost = roundedSum(costs, roundingStep(currency));
  return cost === null || isPastLimit(cost) ? null : Number(cost);
}
