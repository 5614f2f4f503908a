import type { ProfileInput } from '@/models/profile';
import type { Quote, QuoteInput, QuoteLineInput } from '@/models/quote';
import { followProduct, totalsOf } from '@/models/quoteRules';
import { RULES } from '@/models/rules';
import type { ExactText } from '@/pricing/exactText';
import { quoteCost, type DiscountType, type QuoteTerms, type QuoteTotals } from '@/pricing/quote';
import type { CostedProduct } from '@/services/entities/productQueries';
import { isDay } from '@/utils/calendar';
import {
  allOf,
  amountFieldText,
  blankIfZero,
  fieldText,
  orZero,
  readDays,
  readMoney,
  readOptionalText,
  readPercent,
  readQuantity,
  readText,
  ruled,
  valuesOf,
  type Reading,
} from '@/utils/readings';

export interface QuoteLineDraft extends Omit<QuoteLineInput, 'priceOverridden'> {
  /** The price field's text once the owner has typed in it. Null while the line follows its product. */
  override: string | null;
}

export interface QuoteDraft {
  customerName: string;
  customerContact: string;
  date: string;
  validDays: string;
  notes: string;
  lines: QuoteLineDraft[];
  /** One field, so that a type from another device is never paired with a value typed here. */
  discount: { type: DiscountType; text: string };
  vatEnabled: boolean;
  vatRate: string;
}

const USUAL_VALID_DAYS = 30;

export function discountDraft(
  { discountType: type, discountValue }: Pick<QuoteTerms, 'discountType' | 'discountValue'>,
  currency: string,
): QuoteDraft['discount'] {
  return {
    type,
    text: blankIfZero(type === 'amount' ? amountFieldText(Number(discountValue), currency) : fieldText(discountValue)),
  };
}

export function draftOfQuote(quote: Quote | null, profile: ProfileInput, today: string): QuoteDraft {
  const lines = quote?.lines.map(({ id, productId, nameSnapshot, photoSnapshot, qty, unitPrice, priceOverridden }) => {
    const override = priceOverridden && unitPrice !== null ? amountFieldText(unitPrice, profile.currency) : null;
    return { id, productId, nameSnapshot, photoSnapshot, qty: fieldText(qty), unitPrice, override };
  });
  const vatRate = fieldText(quote?.vatRate ?? profile.defaultVatRate);
  return {
    customerName: quote?.customerName ?? '',
    customerContact: quote?.customerContact ?? '',
    date: quote?.date ?? today,
    validDays: String(quote?.validDays ?? USUAL_VALID_DAYS),
    notes: quote?.notes ?? '',
    lines: lines ?? [],
    discount: quote ? discountDraft(quote, profile.currency) : { type: 'none', text: '' },
    vatEnabled: quote?.vatEnabled ?? false,
    // With no default to start from, the rate is asked for: VAT at 0% by oversight would be a wrong total.
    vatRate: quote?.vatEnabled ? vatRate : blankIfZero(vatRate),
  };
}

export interface QuoteLineReading {
  draft: QuoteLineDraft;
  product: CostedProduct | undefined;
  qty: Reading<ExactText>;
  /** Null while the line follows its product. */
  override: Reading<number> | null;
  input: QuoteLineInput | null;
}

// A keystroke changes one line. The others keep their reading, so neither they nor their tiles are worked out again.
const lineReadings = new WeakMap<QuoteLineDraft, QuoteLineReading>();

function readLine(draft: QuoteLineDraft, product: CostedProduct | undefined): QuoteLineReading {
  const known = lineReadings.get(draft);
  if (known && known.product === product) return known;
  const { override: overrideText, ...line } = draft;
  const qty = readQuantity(line.qty);
  const override = overrideText === null ? null : readMoney(overrideText);
  const values = valuesOf({ qty, unitPrice: override ?? ruled(line.unitPrice) });
  const input = values && followProduct({ ...line, ...values, priceOverridden: override !== null }, product);
  const reading = { draft, product, qty, override, input };
  lineReadings.set(draft, reading);
  return reading;
}

function readDiscount({ type, text }: QuoteDraft['discount']): Reading<ExactText> {
  if (type !== 'amount') return readPercent(orZero(text));
  const cents = readMoney(orZero(text));
  return cents.error === null ? ruled(String(cents.value)) : cents;
}

function readVatRate({ vatEnabled, vatRate }: QuoteDraft): Reading<ExactText> {
  const reading = readPercent(vatRate, RULES.vatRate);
  // With VAT off the field is hidden, so what it holds cannot stand in the way.
  return reading.error !== null && !vatEnabled ? ruled('0') : reading;
}

export interface QuoteReading {
  customerName: Reading<string>;
  customerContact: Reading<string | null>;
  date: Reading<string>;
  validDays: Reading<number>;
  notes: Reading<string | null>;
  discountValue: Reading<ExactText>;
  vatRate: Reading<ExactText>;
  lines: QuoteLineReading[];
  linesError: string | null;
  totals: QuoteTotals | null;
  /** Every line has a price, and still there are no totals. */
  tooLarge: boolean;
  cost: number | null;
  input: QuoteInput | null;
}

export function readQuoteDraft(
  draft: QuoteDraft,
  products: ReadonlyMap<string, CostedProduct>,
  currency: string,
): QuoteReading {
  const details = {
    customerName: readText(draft.customerName),
    customerContact: readOptionalText(draft.customerContact),
    date: ruled(draft.date, (day) => (isDay(day) ? null : 'Enter a whole date.')),
    validDays: readDays(draft.validDays),
    notes: readOptionalText(draft.notes),
  };
  const rates = { discountValue: readDiscount(draft.discount), vatRate: readVatRate(draft) };
  const lines = draft.lines.map((line) => readLine(line, products.get(line.productId ?? '')));
  const linesError = RULES.lineCount(lines.length);

  const inputs = allOf(lines.map((line) => line.input));
  const rateValues = valuesOf(rates);
  const priceable = inputs &&
    rateValues && { ...rateValues, discountType: draft.discount.type, vatEnabled: draft.vatEnabled, lines: inputs };
  const totals = priceable && totalsOf(priceable, currency);
  const tooLarge = priceable !== null && totals === null && priceable.lines.every((line) => line.unitPrice !== null);
  const cost =
    inputs &&
    quoteCost(
      inputs.map(({ qty }, index) => ({ qty, unitCost: lines[index]?.product?.unitCost ?? null })),
      currency,
    );

  const detailValues = valuesOf(details);
  const input = priceable && detailValues && !tooLarge && !linesError ? { ...detailValues, ...priceable } : null;
  return { ...details, ...rates, lines, linesError, totals, tooLarge, cost, input };
}
