import { z } from 'zod';
import { exact, isExactText } from '@/pricing/exactText';
import { DISCOUNT_TYPES } from '@/pricing/quote';
import { UNIT_IDS } from '@/pricing/units';

const cents = z.int().nonnegative();
const number = z.string().refine(isExactText, 'Expected a number as text, such as "1.44" or "1/3"');
const size = number.pipe(z.string().refine((text) => exact(text).n > 0n, 'Expected a number above 0'));
const unit = z.enum(UNIT_IDS);
const currency = z.string();
const material = z.object({
  purchasePrice: cents,
  packageQty: size,
  packageUnit: unit,
  equivalences: z.array(z.object({ qty: size, unit, equalsQty: size, equalsUnit: unit })).default([]),
});
const ingredient = z.object({ material, qty: number, unit });
const quote = z.object({
  currency,
  lines: z.array(z.object({ qty: number, unitPrice: cents })),
  vatEnabled: z.boolean(),
  vatRate: number,
});

const named = z.object({
  name: z.string().default(''),
  expect: z.record(z.string(), z.unknown()).refine((values) => Object.keys(values).length > 0, 'Expected a value'),
});

const CASE = z.discriminatedUnion('kind', [
  named.extend({
    kind: z.literal('number'),
    input: z.object({
      field: z.enum(['money', 'quantity', 'percent']),
      decimalMark: z.enum(['.', ',']),
      text: z.string(),
    }),
  }),
  named.extend({ kind: z.literal('unitPrice'), input: z.object({ material }) }),
  named.extend({ kind: z.literal('convert'), input: ingredient }),
  named.extend({
    kind: z.literal('product'),
    input: z.object({
      currency,
      lines: z.array(ingredient),
      overheadPct: number,
      overheadFixed: cents,
      marginPct: number,
    }),
  }),
  named.extend({
    kind: z.literal('quote'),
    input: quote.extend({ discountType: z.enum(DISCOUNT_TYPES), discountValue: number }),
  }),
  named.extend({ kind: z.literal('setTotal'), input: quote.extend({ target: cents }) }),
]);

export type PricingCase = z.infer<typeof CASE>;

/** Throws, saying what is wrong, unless the line is a case. */
export function readCase(line: string): PricingCase {
  const { data, error } = CASE.safeParse(JSON.parse(line));
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join('.') || 'case'}: ${message}`).join('; '));
}
