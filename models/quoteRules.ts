import { AMOUNT_LIMIT_TEXT, type PriceProblem } from '@/pricing/limits';
import { priceQuote, type PricedLine, type QuoteTerms, type QuoteTotals } from '@/pricing/quote';
import type { QuoteFigures, QuoteInput, QuoteLineInput, QuoteStatus } from './quote';

/** What a quote line takes from its product. */
export interface QuotedProduct {
  id: string;
  name: string;
  photoPath: string | null;
  sellPrice: number | null;
  problem: PriceProblem | null;
}

/** A line whose product has not reached this device keeps what it came with. */
export function followProduct(line: QuoteLineInput, product: QuotedProduct | undefined): QuoteLineInput {
  if (!product) return line;
  const unitPrice = line.priceOverridden ? line.unitPrice : product.sellPrice;
  return { ...line, nameSnapshot: product.name, photoSnapshot: product.photoPath, unitPrice };
}

export function isPriced<Line extends { qty: string; unitPrice: number | null }>(
  line: Line,
): line is Line & PricedLine {
  return line.unitPrice !== null;
}

/** Null while a line has no price, or past the limit. */
export function totalsOf(quote: QuoteTerms & Pick<QuoteInput, 'lines'>, currency: string): QuoteTotals | null {
  const { lines } = quote;
  return lines.every(isPriced) ? priceQuote(lines, quote, currency) : null;
}

export type StoredTotals = Pick<QuoteTotals, 'subtotal' | 'discount' | 'net' | 'vat' | 'total'>;

/** The figures as they were stored, which for a closed quote is the only way to read them. */
export function storedTotals({ subtotal, discount, vat, total }: QuoteFigures): StoredTotals | null {
  if (subtotal === null || discount === null || vat === null || total === null) return null;
  return { subtotal, discount, net: subtotal - discount, vat, total };
}

export function canMove(from: QuoteStatus, to: QuoteStatus): boolean {
  return (from === 'open') !== (to === 'open');
}

export interface Gap {
  field: 'customerName' | 'lines';
  message: string;
}

/** What a quote still needs before it can be exported or closed. */
export function gapsOf(quote: QuoteInput, currency: string): Gap[] {
  const gaps: Gap[] = [];
  const unpriced = quote.lines.find((line) => !isPriced(line));
  if (quote.customerName === '') gaps.push({ field: 'customerName', message: "Enter the customer's name first." });
  if (quote.lines.length === 0) {
    gaps.push({ field: 'lines', message: 'Add at least one item first.' });
  } else if (unpriced) {
    gaps.push({ field: 'lines', message: `${unpriced.nameSnapshot} has no price. Mend the product or type a price.` });
  } else if (!totalsOf(quote, currency)) {
    gaps.push({ field: 'lines', message: PROBLEM_TEXT.tooLarge });
  }
  return gaps;
}

export const PROBLEM_TEXT: Record<PriceProblem, string> = {
  mismatch: "Unit doesn't match material.",
  tooLarge: `The amount is past ${AMOUNT_LIMIT_TEXT}.`,
  missing: 'Something it is priced from is missing.',
};
