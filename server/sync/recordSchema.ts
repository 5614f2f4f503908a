import { z } from 'zod';
import { PRODUCT_KINDS } from '@/models/product';
import { QUOTE_STATUSES, type Quote } from '@/models/quote';
import { RULES, type Rule } from '@/models/rules';
import type { SyncRecord } from '@/models/wire';
import { equivalenceFaults } from '@/pricing/conversion';
import { isExactText } from '@/pricing/exactText';
import { isPastLimit, LIMITS } from '@/pricing/limits';
import { DISCOUNT_TYPES } from '@/pricing/quote';
import { UNIT_IDS } from '@/pricing/units';
import { isDay } from '@/utils/calendar';

function obeying<Value>(schema: z.ZodType<Value>, rule: Rule<Value>): z.ZodType<Value> {
  return schema.check(({ value, issues }) => {
    const message = rule(value);
    if (message) issues.push({ code: 'custom', message, input: value });
  });
}

/** Counts before it reads, so that a huge list is refused at once. */
function listOf<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return obeying(z.array(z.unknown()), (items) => RULES.lineCount(items.length)).pipe(z.array(item));
}

export const uuid = z.guid();
const instant = z.iso.datetime({ precision: 3 }).regex(/^[12]/, 'Must be in the years 1000 to 2999.');
const cents = z.int().min(0).max(LIMITS.amount);
const name = obeying(z.string(), RULES.name);
const text = obeying(z.string(), RULES.freeText);
const unit = z.enum(UNIT_IDS, 'Not a known unit.');
const currency = z.string().regex(/^[A-Z]{3}$/, 'Not a currency code.');

// The stored form can be longer than what was typed: "½" is kept as "1/2".
const exactText = obeying(z.string(), (value) =>
  value.length <= 2 * LIMITS.numberLength && isExactText(value) ? null : 'Not an exact number.',
);
const quantity = obeying(exactText, RULES.quantity);
const markupPct = obeying(exactText, RULES.markupPct);
const vatRate = obeying(exactText, RULES.vatRate);

// Hermes throws on a BigInt of about 19,700 digits, and pricing stops short of 18,500.
const LONG_FRACTION = /^(\d{1,19000})(?:\/([1-9]\d{0,18999}))?$/;
const unroundedCents = obeying(z.string(), (value) => {
  const [, numerator, denominator = '1'] = LONG_FRACTION.exec(value) ?? [];
  // Halved, because a cost just past the limit can round down to a price within it.
  return numerator && !isPastLimit(BigInt(numerator) / BigInt(denominator) / 2n) ? null : 'Not an amount.';
});

const stamps = { id: uuid, ownerId: uuid, createdAt: instant, updatedAt: instant, editId: uuid, deleted: z.boolean() };

const header = {
  name: text,
  logoPath: uuid.nullable(),
  phone: text.nullable(),
  email: text.nullable(),
  address: text.nullable(),
  taxId: text.nullable(),
};

const profile = z.object({
  table: z.literal('profiles'),
  ...stamps,
  ...header,
  currency,
  defaultVatRate: vatRate,
  defaultMarginPct: markupPct,
  defaultOverheadPct: markupPct,
});

const material = z.object({
  table: z.literal('materials'),
  ...stamps,
  name,
  purchasePrice: cents,
  packageQty: obeying(exactText, RULES.packageQty),
  packageUnit: unit,
  equivalences: listOf(z.object({ qty: quantity, unit, equalsQty: quantity, equalsUnit: unit })),
  notes: text.nullable(),
});

const product = z.object({
  table: z.literal('products'),
  ...stamps,
  name,
  kind: z.enum(PRODUCT_KINDS),
  description: text.nullable(),
  photoPath: uuid.nullable(),
  overheadFixed: cents,
  overheadPct: markupPct,
  marginPct: markupPct,
  lastPrice: z.object({ sellPrice: cents, totalCost: unroundedCents }).nullable(),
  lines: listOf(z.object({ id: uuid, materialId: uuid, qty: quantity, unit })),
});

const quoteLine = z.object({
  id: uuid,
  productId: uuid.nullable(),
  nameSnapshot: text,
  photoSnapshot: uuid.nullable(),
  qty: quantity,
  unitPrice: cents.nullable(),
  priceOverridden: z.boolean(),
  lineTotal: cents.nullable(),
});

const quote = z.object({
  table: z.literal('quotes'),
  ...stamps,
  number: z.int().min(1).max(LIMITS.amount),
  customerName: text,
  customerContact: text.nullable(),
  date: z.string().refine(isDay, 'Not a calendar day.'),
  validDays: obeying(z.number(), RULES.validDays),
  notes: text.nullable(),
  status: z.enum(QUOTE_STATUSES),
  closed: z.boolean(),
  closedAt: instant.nullable(),
  discountType: z.enum(DISCOUNT_TYPES),
  discountValue: exactText,
  vatEnabled: z.boolean(),
  vatRate,
  currency,
  subtotal: cents.nullable(),
  discount: cents.nullable(),
  vat: cents.nullable(),
  total: cents.nullable(),
  business: z.object(header).nullable(),
  cost: cents.nullable(),
  lines: listOf(quoteLine),
});

function quoteFault(record: Quote): string | null {
  const { closed, lines, discountValue } = record;
  if (closed !== (record.closedAt !== null)) return 'A quote has a closing time if, and only if, it is closed.';
  if (lines.some((line) => line.priceOverridden && line.unitPrice === null)) return 'An overridden line needs a price.';
  if (record.discountType === 'amount' && (/\D/.test(discountValue) || isPastLimit(BigInt(discountValue)))) {
    return 'A fixed discount is a whole number of cents.';
  }
  if (!closed) return null;
  const frozen = [record.subtotal, record.discount, record.vat, record.total, record.business];
  const isWhole = !frozen.includes(null) && lines.every((line) => line.unitPrice !== null && line.lineTotal !== null);
  return isWhole ? null : 'A closed quote carries all of its figures and its header.';
}

/** The rules that span fields. Those that span records are the devices' to tolerate. */
function recordFault(record: SyncRecord): string | null {
  if ((record.table === 'profiles') !== (record.id === record.ownerId)) return "Only the profile has the owner's id.";
  if (record.table === 'materials' && equivalenceFaults(record.equivalences, record.packageUnit).some(Boolean)) {
    return "Each equivalence links the material's dimension to a different one.";
  }
  if (record.table === 'products' && record.lastPrice && !record.deleted) return 'Only a tombstone has a last price.';
  return record.table === 'quotes' ? quoteFault(record) : null;
}

/** Takes all that the app can save, and nothing that another device could not store or price. Drops unknown fields. */
export const recordSchema: z.ZodType<SyncRecord> = obeying<SyncRecord>(
  z.discriminatedUnion('table', [profile, material, product, quote]).transform((record) => record),
  recordFault,
);
