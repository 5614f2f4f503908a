import { add, divide, multiply, reduce, type Fraction } from './fraction';

/**
 * A quantity or rate as it is stored and sent: "1.44", "1/3", "1 1/2" or "12x330".
 * It keeps the shape that its owner typed, so that it reopens in that shape.
 */
export type ExactText = string;

const DECIMAL = '\\d+(?:\\.\\d{1,6})?';
const NOT_ZERO = '(?=[0.]*[1-9])';
const FACTOR = `(?:\\d+ \\d+/${NOT_ZERO}\\d+|${DECIMAL}(?:/${NOT_ZERO}${DECIMAL})?)`;
const EXACT_TEXT = new RegExp(`^${FACTOR}(?:x${FACTOR})*$`);

export function isExactText(text: string): boolean {
  return EXACT_TEXT.test(text);
}

function evaluate(text: ExactText): Fraction {
  if (text.includes('x')) return text.split('x').map(evaluate).reduce(multiply);
  if (text.includes(' ')) return text.split(' ').map(evaluate).reduce(add);
  if (text.includes('/')) return text.split('/').map(evaluate).reduce(divide);
  const [units = '', decimals = ''] = text.split('.');
  return { n: BigInt(units + decimals), d: 10n ** BigInt(decimals.length) };
}

// An account repeats a few quantities many times, and reading one costs more than pricing with it.
const known = new Map<ExactText, Fraction>();
const MOST_KNOWN = 20_000;

export function exact(text: ExactText): Fraction {
  let value = known.get(text);
  if (value === undefined) {
    if (known.size >= MOST_KNOWN) known.clear();
    value = evaluate(text);
    known.set(text, value);
  }
  return value;
}

/** Lowest terms: "125/6", "750". */
export function fractionText(value: Fraction): ExactText {
  const { n, d } = reduce(value);
  return d === 1n ? `${n}` : `${n}/${d}`;
}

/** Writes a count of 10^-places as a decimal, dropping the zeros past `keep` decimals. */
export function decimalText(scaled: bigint, places: number, keep: number = 0): string {
  const digits = scaled.toString().padStart(places + 1, '0');
  const point = digits.length - places;
  const decimals = digits.slice(point).replace(/0+$/, '').padEnd(keep, '0');
  return decimals ? `${digits.slice(0, point)}.${decimals}` : digits.slice(0, point);
}

/** For columns kept only for display. Cutting, unlike rounding, cannot change how the value later rounds to cents. */
export function truncatedText(value: Fraction): ExactText {
  return decimalText((value.n * 1_000_000n) / value.d, 6);
}

/** One more or one fewer, in the same shape. Null when that would not be above zero. */
export function stepped(text: ExactText, by: 1 | -1): ExactText | null {
  const next = reduce(add(exact(text), { n: BigInt(by), d: 1n }));
  if (next.n <= 0n) return null;
  const isDecimal = next.d === 1n || (!text.includes('/') && 1_000_000n % next.d === 0n);
  if (isDecimal) return truncatedText(next);
  const rest = `${next.n % next.d}/${next.d}`;
  return next.n > next.d ? `${next.n / next.d} ${rest}` : rest;
}
