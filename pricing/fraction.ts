/** An exact number. `d` is positive. Terms stay unreduced, because reducing at every step is most of the cost. */
export interface Fraction {
  readonly n: bigint;
  readonly d: bigint;
}

export const ZERO: Fraction = { n: 0n, d: 1n };
export const ONE: Fraction = { n: 1n, d: 1n };
export const HUNDRED: Fraction = { n: 100n, d: 1n };

export function whole(value: number | bigint): Fraction {
  return { n: BigInt(value), d: 1n };
}

const SHORT_DENOMINATOR = 1n << 2048n;
// Hermes throws on a BigInt past 65,536 bits. Stopping short of it gives every device the same answer.
const LONGEST_DENOMINATOR = 1n << 60000n;
const HALF_AS_LONG = 1n << 30000n;

/** Over the least common denominator once the terms are long, and without the cost of finding it until then. */
export function add(a: Fraction, b: Fraction): Fraction {
  if (a.d === b.d) return { n: a.n + b.n, d: a.d };
  if (a.d < SHORT_DENOMINATOR && b.d < SHORT_DENOMINATOR) return { n: a.n * b.d + b.n * a.d, d: a.d * b.d };
  const common = gcd(a.d, b.d);
  const growth = b.d / common;
  return { n: a.n * growth + b.n * (a.d / common), d: a.d * growth };
}

export function subtract(a: Fraction, b: Fraction): Fraction {
  return add(a, { n: -b.n, d: b.d });
}

export function multiply(a: Fraction, b: Fraction): Fraction {
  return { n: a.n * b.n, d: a.d * b.d };
}

/** `b` must be above zero. */
export function divide(a: Fraction, b: Fraction): Fraction {
  return { n: a.n * b.d, d: a.d * b.n };
}

export function percentOf(value: Fraction, percent: Fraction): Fraction {
  return { n: value.n * percent.n, d: value.d * percent.d * 100n };
}

export function plusPercent(value: Fraction, percent: Fraction): Fraction {
  const hundred = percent.d * 100n;
  return { n: value.n * (hundred + percent.n), d: value.d * hundred };
}

/** What percentage `part` is of `base`, or null when there is no base. */
export function asPercent(part: Fraction, base: Fraction): Fraction | null {
  return base.n === 0n ? null : multiply(divide(part, base), HUNDRED);
}

export function compare(a: Fraction, b: Fraction): number {
  const difference = subtract(a, b).n;
  return difference === 0n ? 0 : difference < 0n ? -1 : 1;
}

function gcd(first: bigint, second: bigint): bigint {
  let a = first;
  let b = second;
  while (b !== 0n) {
    const rest = a % b;
    a = b;
    b = rest;
  }
  return a < 0n ? -a : a;
}

export function reduce(value: Fraction): Fraction {
  const common = gcd(value.n, value.d);
  return { n: value.n / common, d: value.d / common };
}

function outgrowsLimit(a: bigint, b: bigint): boolean {
  return (a > HALF_AS_LONG || b > HALF_AS_LONG) && a > LONGEST_DENOMINATOR / (b / gcd(a, b));
}

// By halves, because Hermes divides bit by bit: adding 1,000 awkward terms in a row would take it a minute.
function sumBetween(terms: readonly Fraction[], from: number, to: number): Fraction | null {
  if (to - from < 2) return terms[from] ?? ZERO;
  const middle = (from + to) >> 1;
  const left = sumBetween(terms, from, middle);
  const right = left && sumBetween(terms, middle, to);
  return left && right && !outgrowsLimit(left.d, right.d) ? add(left, right) : null;
}

/** Null when the least common denominator is too long to hold. */
export function sum(terms: readonly Fraction[]): Fraction | null {
  return sumBetween(terms, 0, terms.length);
}

/** The nearest multiple of `step`. A half goes up, and away from zero below it. */
export function roundHalfUp(value: Fraction, step: bigint = 1n): bigint {
  if (value.n < 0n) return -roundHalfUp({ n: -value.n, d: value.d }, step);
  if (step === 1n) return value.d === 1n ? value.n : (value.n + (value.d >> 1n)) / value.d;
  return roundHalfUp({ n: value.n, d: value.d * step }) * step;
}

const FINE = 1n << 32n;

/**
 * `roundHalfUp` of the sum of terms that are not negative. The exact sum lies between that of the terms cut to 32 binary
 * places and that plus one place each, so its long denominator is needed only if those two round apart.
 */
export function roundedSum(terms: readonly Fraction[], step: bigint): bigint | null {
  const least = terms.reduce((total, { n, d }) => total + (n * FINE) / d, 0n);
  const rounded = roundHalfUp({ n: least, d: FINE }, step);
  if (rounded === roundHalfUp({ n: least + BigInt(terms.length), d: FINE }, step)) return rounded;
  const total = sum(terms);
  return total && roundHalfUp(total, step);
}

export function isMultipleOf(value: Fraction, step: bigint): boolean {
  return value.n % (value.d * step) === 0n;
}
