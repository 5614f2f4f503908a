import { QUOTE_LINE, type QuoteLineCells } from '@/models/packedLines';
import type { Quote, QuoteFigures, QuoteLine } from '@/models/quote';
import { followProduct, isPriced, totalsOf, type QuotedProduct } from '@/models/quoteRules';
import type { PriceProblem } from '@/pricing/limits';
import type { QuoteTerms } from '@/pricing/quote';
import { isSameValue } from '@/utils/sameValue';
import { idList, IN_LIST, jsonBoolean, jsonObject, selectObjects, updateRows, type Cell } from '../core/bulkSql';
import type { Transaction } from '../core/database';
import { byId } from '../core/records';
import { QUOTED_COLUMNS } from './repriceProducts';

/** What the chain update writes. */
interface Figures extends QuoteFigures {
  problem: PriceProblem | null;
  lines: QuoteLineCells[];
}

type StoredQuote = QuoteTerms & Pick<Quote, 'id' | 'number'> & Figures;

const AMOUNTS = ['currency', 'subtotal', 'discount', 'vat', 'total', 'problem'] as const;
const FIGURES = [...AMOUNTS, 'lines'] as const;
const STORED_QUOTE = jsonObject(['id', 'number', 'discountType', 'discountValue', 'vatRate', ...AMOUNTS], {
  lines: 'json(lines)',
  vatEnabled: jsonBoolean('vatEnabled'),
});

function figuresOf(
  terms: QuoteTerms,
  held: QuoteLine[],
  products: Map<string, QuotedProduct>,
  currency: string,
): Figures {
  const followed = held.map((line) => followProduct(line, products.get(line.productId ?? '')));
  const totals = totalsOf({ ...terms, lines: followed }, currency);
  const lines = followed.map((line, at) => QUOTE_LINE.pack({ ...line, lineTotal: totals?.lineTotals[at] ?? null }));
  if (totals) {
    const { subtotal, discount, vat, total } = totals;
    return { currency, subtotal, discount, vat, total, problem: null, lines };
  }
  const unpriced = followed.find((line) => !isPriced(line));
  const problem = unpriced ? (products.get(unpriced.productId ?? '')?.problem ?? 'missing') : 'tooLarge';
  return { currency, subtotal: null, discount: null, vat: null, total: null, problem, lines };
}

/** Closed quotes among `quoteIds` are left alone. `following` counts those that take a price from `productIds`. */
export async function repriceQuotes(
  sql: Transaction,
  quoteIds: ReadonlySet<string>,
  productIds: ReadonlySet<string>,
  currency: string,
): Promise<{ following: number; oversized: number[] }> {
  if (quoteIds.size === 0) return { following: 0, oversized: [] };
  const stored = await selectObjects<StoredQuote>(
    sql,
    STORED_QUOTE,
    `quotes WHERE id ${IN_LIST} AND closed = 0`,
    idList(quoteIds),
  );
  const quotes = stored.map((quote) => ({ quote, lines: quote.lines.map(QUOTE_LINE.unpack) }));
  const quoted = new Set(quotes.flatMap(({ lines }) => lines.flatMap((line) => line.productId ?? [])));
  const products = byId(
    await selectObjects<QuotedProduct>(sql, jsonObject(QUOTED_COLUMNS), `products WHERE id ${IN_LIST}`, idList(quoted)),
  );

  const changes: Cell[][] = [];
  const oversized: number[] = [];
  for (const { quote, lines } of quotes) {
    const figures = figuresOf(quote, lines, products, currency);
    if (FIGURES.every((column) => isSameValue(figures[column], quote[column]))) continue;
    changes.push([quote.id, ...FIGURES.map((column) => figures[column])]);
    const lostItsTotal = figures.problem !== null && quote.problem === null;
    if (lostItsTotal && figures.lines.map(QUOTE_LINE.unpack).every(isPriced)) oversized.push(quote.number);
  }
  await updateRows(sql, 'quotes', 'id', FIGURES, changes);

  const following = quotes.filter(({ lines }) =>
    lines.some((line) => !line.priceOverridden && productIds.has(line.productId ?? '')),
  );
  return { following: following.length, oversized };
}
