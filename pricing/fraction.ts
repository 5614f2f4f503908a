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

export function add(a: Fraction, b: Fraction): Fraction {
  return a.d === b.d ? { n: a.n + b.n, d: a.d } : { n: a.n * b.d + b.n * a.d, d: a.d * b.d };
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
  const difference = a.n * b.d - b.n * a.d;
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

const SHORT_DENOMINATOR = 1n << 512n;
// Hermes throws on a BigInt past 65,536 bits. Stopping short of it gives every device the same answer.
const LONGEST_DENOMINATOR = 1n << 60000n;

/** Adds over the least common denominator once terms grow long. Null when even that cannot be held. */
export function sum(terms: readonly Fraction[]): Fraction | null {
  let total = ZERO;
  for (const term of terms) {
    if (total.d < SHORT_DENOMINATOR && term.d < SHORT_DENOMINATOR) {
      total = add(total, term);
      continue;
    }
    const common = gcd(total.d, term.d);
    const growth = term.d / common;
    if (growth > 1n && total.d > LONGEST_DENOMINATOR / growth) return null;
    total = { n: total.n * growth + term.n * (total.d / common), d: total.d * growth };
  }
  return total;
}

/** The nearest multiple of `step`. A half goes up, and away from zero below it. */
export function roundHalfUp(value: Fraction, step: bigint = 1n): bigint {
  if (value.n < 0n) return -roundHalfUp({ n: -value.n, d: value.d }, step);
  if (step === 1n) return value.d === 1n ? value.n : (value.n + (value.d >> 1n)) / value.d;
  return roundHalfUp({ n: value.n, d: value.d * step }) * step;
}

export function isMultipleOf(value: Fraction, step: bigint): boolean {
  return value.n % (value.d * step) === 0n;
}
