import type { Marks } from '@/pricing/format';
import { toAsciiDigits } from '@/pricing/parseNumber';

/** Reads the marks from a formatted sample, since iOS has no `formatToParts` and Intl throws on BigInt. */
export function marksOf(locale?: string): Marks {
  const sample = toAsciiDigits(new Intl.NumberFormat(locale).format(1234567.5), '.');
  const decimal = sample.charAt(sample.length - 2) === ',' ? ',' : '.';
  const group = /[.,'’\s]/.exec(sample.slice(0, -2))?.[0] ?? '';
  return { decimal, group };
}

export const DEVICE_MARKS = marksOf();
