import { QUOTE_LINE, type QuoteLineCells } from '@/models/packedLines';
import type { Quote } from '@/models/quote';
import { exact, truncatedText, type ExactText } from '@/pricing/exactText';
import { asPercent, compare, roundHalfUp, sum, whole, ZERO, type Fraction } from '@/pricing/fraction';
import { jsonBoolean, jsonObject, selectObjects } from '../core/bulkSql';
import type { Reader } from '../core/database';

const TOP_ITEMS = 5;

export interface CurrencyTotals {
  currency: string;
  /** Cents of the quotes that are accepted or closed, and not rejected. */
  won: bigint;
  /** Cents of all that are not rejected. */
  quoted: bigint;
}

export interface QuotedItem {
  name: string;
  qty: Fraction;
}

export interface MonthFigures {
  issued: number;
  accepted: number;
  rejected: number;
  /** A whole percentage, or null while no quote has an answer. */
  acceptance: number | null;
  /** Quotes that belong in the totals and cannot be priced. */
  unpriced: number;
  /** One for each currency, since they are never added up. */
  totals: CurrencyTotals[];
  topItems: QuotedItem[];
}

type CountedQuote = Pick<Quote, 'status' | 'closed' | 'currency' | 'total'> & { lines: QuoteLineCells[] };

const COUNTED_QUOTE = jsonObject(['status', 'currency', 'total'], {
  closed: jsonBoolean('closed'),
  lines: 'json(lines)',
});

// Reads only the month's stretch of the index on dates.
const IN_MONTH = "date BETWEEN ? || '-01' AND ? || '-31' AND deleted = 0";

function totalsByCurrency(quotes: CountedQuote[]): CurrencyTotals[] {
  const totals = new Map<string, CurrencyTotals>();
  for (const { status, closed, currency, total } of quotes) {
    const sums = totals.get(currency) ?? { currency, won: 0n, quoted: 0n };
    sums.quoted += BigInt(total ?? 0);
    if (closed || status === 'accepted') sums.won += BigInt(total ?? 0);
    totals.set(currency, sums);
  }
  return [...totals.values()].sort((a, b) => a.currency.localeCompare(b.currency));
}

/** Exact, unless the fractions have no common denominator that can be held. Cut ones always have. */
function totalQuantity(quantities: ExactText[]): Fraction {
  const terms = quantities.map(exact);
  return sum(terms) ?? sum(terms.map((term) => exact(truncatedText(term)))) ?? ZERO;
}

function isAhead(item: QuotedItem, other: QuotedItem): boolean {
  const order = compare(item.qty, other.qty);
  return order === 0 ? item.name < other.name : order > 0;
}

function topItemsOf(quotes: CountedQuote[]): QuotedItem[] {
  const quantitiesByName = new Map<string, ExactText[]>();
  for (const { nameSnapshot, qty } of quotes.flatMap(({ lines }) => lines.map(QUOTE_LINE.unpack))) {
    const quantities = quantitiesByName.get(nameSnapshot);
    if (quantities) quantities.push(qty);
    else quantitiesByName.set(nameSnapshot, [qty]);
  }
  // A busy month has a thousand names, and sorting them all would be most of the work.
  const top: QuotedItem[] = [];
  quantitiesByName.forEach((quantities, name) => {
    const item = { name, qty: totalQuantity(quantities) };
    top.splice(top.findLastIndex((other) => isAhead(other, item)) + 1, 0, item);
    top.splice(TOP_ITEMS);
  });
  return top;
}

/** `month` is "YYYY-MM", and quotes count by their date. */
export async function readMonthFigures(sql: Reader, month: string): Promise<MonthFigures> {
  const quotes = await selectObjects<CountedQuote>(sql, COUNTED_QUOTE, `quotes WHERE ${IN_MONTH}`, month, month);
  const standing = quotes.filter(({ status }) => status !== 'rejected');
  const accepted = standing.filter(({ status }) => status === 'accepted').length;
  const rejected = quotes.length - standing.length;
  const rate = asPercent(whole(accepted), whole(accepted + rejected));
  return {
    issued: quotes.length,
    accepted,
    rejected,
    acceptance: rate && Number(roundHalfUp(rate)),
    unpriced: standing.filter(({ total }) => total === null).length,
    totals: totalsByCurrency(standing),
    topItems: topItemsOf(quotes),
  };
}
