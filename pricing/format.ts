import { roundingStep } from './currency';
import { decimalText, exact, type ExactText } from './exactText';
import { compare, divide, HUNDRED, isMultipleOf, multiply, ONE, roundHalfUp, whole, type Fraction } from './fraction';
import { UNITS, type UnitId } from './units';

export type DecimalMark = '.' | ',';

export interface Marks {
  decimal: DecimalMark;
  group: string;
}

export const ENGLISH_MARKS: Marks = { decimal: '.', group: ',' };

/** A figure as shown, and whether showing it took rounding. */
export interface Shown {
  text: string;
  rounded: boolean;
}

function withMarks(decimal: string, marks: Marks): string {
  const [units = '', decimals] = decimal.split('.');
  const grouped = units.replace(/\B(?=(\d{3})+$)/g, marks.group);
  return decimals === undefined ? grouped : grouped + marks.decimal + decimals;
}

function show(value: Fraction, places: number, keep: number, marks: Marks): Shown {
  const scaled = multiply(value, whole(10n ** BigInt(places)));
  const digits = roundHalfUp(scaled);
  const text = withMarks(decimalText(digits < 0n ? -digits : digits, places, keep), marks);
  return { text: digits < 0n ? `−${text}` : text, rounded: !isMultipleOf(scaled, 1n) };
}

/** The decimals that give `value` this many significant digits, and never fewer than `fewest`. */
function placesFor(value: Fraction, significant: number, fewest: number): number {
  const size = value.n < 0n ? -value.n : value.n;
  const enough = value.d * 10n ** BigInt(significant - 1);
  let places = fewest;
  while (size !== 0n && size * 10n ** BigInt(places) < enough) places += 1;
  return places;
}

function decimalsKept(cents: Fraction, currency: string): number {
  return roundingStep(currency) === 100n && isMultipleOf(cents, 100n) ? 0 : 2;
}

/** "1,500.00". A currency without cents shows none, unless the amount has some: nothing is hidden. */
export function amountText(cents: number | bigint, currency: string, marks: Marks): string {
  return costShown(whole(cents), currency, marks).text;
}

/** An unrounded cost to the cent, or finer where that would show 0.00 for something that is not free. */
export function costShown(cents: Fraction, currency: string, marks: Marks): Shown {
  const value = divide(cents, HUNDRED);
  const places = roundHalfUp(cents) === 0n ? placesFor(value, 2, 2) : 2;
  return show(value, places, decimalsKept(cents, currency), marks);
}

/** "7.50 / ml": 2 decimals or 4 significant digits, whichever is finer. */
export function unitPriceShown(cents: Fraction, unit: UnitId, marks: Marks): Shown {
  const value = divide(cents, HUNDRED);
  const { text, rounded } = show(value, placesFor(value, 4, 2), 2, marks);
  return { text: `${text} / ${UNITS[unit].label}`, rounded };
}

/** One decimal, or more for a share that would show as 0. */
export function percentShown(percent: Fraction, marks: Marks): Shown {
  const { text, rounded } = show(percent, placesFor(percent, 1, 1), 0, marks);
  return { text: `${text}%`, rounded };
}

/** A computed quantity, to 3 decimals or 4 significant digits. */
export function quantityShown(value: Fraction, marks: Marks): Shown {
  return show(value, placesFor(value, 4, 3), 0, marks);
}

export function marked({ text, rounded }: Shown): string {
  return rounded ? `≈ ${text}` : text;
}

/** A stored quantity or rate in the shape that it was typed: "1,500", "1/3", "12 × 330". */
export function quantityText(text: ExactText, marks: Marks): string {
  const inFraction = text.includes('/');
  return text
    .replace(/[\d.]+/g, (decimal) => withMarks(decimal, inFraction ? { ...marks, group: '' } : marks))
    .replace(/x/g, ' × ');
}

export function unitLabel(unit: UnitId, count: Fraction): string {
  return compare(count, ONE) > 0 ? UNITS[unit].plural : UNITS[unit].label;
}

/** "3 US cups". */
export function measureText(qty: ExactText, unit: UnitId, marks: Marks): string {
  return `${quantityText(qty, marks)} ${unitLabel(unit, exact(qty))}`;
}

// Fields hold no group marks, which is what makes their text parse back to the same value.

export function quantityFieldText(text: ExactText, decimal: DecimalMark): string {
  return quantityText(text, { decimal, group: '' });
}

export function moneyFieldText(cents: number, currency: string, decimal: DecimalMark): string {
  return amountText(cents, currency, { decimal, group: '' });
}
