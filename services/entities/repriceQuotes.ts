import { QUOTE_LINE, type QuoteLineCells } from '@/models/packedLines';
import type { Quote } from '@/models/quote';
import { followProduct, isPriced, totalsOf, type QuotedProduct } from '@/models/quoteRules';
import type { PriceProblem } from '@/pricing/limits';
import type { QuoteTerms } from '@/pricing/quote';
import { idList, IN_LIST, jsonBoolean, jsonObject, selectObjects, updateRows, type Cell } from '../core/bulkSql';
import type { Transaction } from '../core/database';
import { byId } from '../core/records';
import { QUOTED_COLUMNS } from './repriceProducts';

type StoredQuote = QuoteTerms &
  Pick<Quote, 'id' | 'number'> & { lines: QuoteLineCells[]; problem: PriceProblem | null };

const STORED_QUOTE = jsonObject(['id', 'number', 'discountType', 'discountValue', 'vatRate', 'problem'], {
  lines: 'json(lines)',
  vatEnabled: jsonBoolean('vatEnabled'),
});
const QUOTE_COLUMNS = ['currency', 'subtotal', 'discount', 'vat', 'total', 'problem', 'lines'];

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
  const quotes = stored.map((quote) => ({ ...quote, lines: quote.lines.map(QUOTE_LINE.unpack) }));
  const quoted = new Set(quotes.flatMap(({ lines }) => lines.flatMap((line) => line.productId ?? [])));
  const products = byId(
    await selectObjects<QuotedProduct>(sql, jsonObject(QUOTED_COLUMNS), `products WHERE id ${IN_LIST}`, idList(quoted)),
  );

  const quoteRows: Cell[][] = [];
  const oversized: number[] = [];
  for (const quote of quotes) {
    const lines = quote.lines.map((line) => followProduct(line, products.get(line.productId ?? '')));
    const totals = totalsOf({ ...quote, lines }, currency);
    const packed = lines.map((line, at) => QUOTE_LINE.pack({ ...line, lineTotal: totals?.lineTotals[at] ?? null }));
    if (totals) {
      quoteRows.push([quote.id, currency, totals.subtotal, totals.discount, totals.vat, totals.total, null, packed]);
      continue;
    }
    const unpriced = lines.find((line) => !isPriced(line));
    const problem = unpriced ? (products.get(unpriced.productId ?? '')?.problem ?? 'missing') : 'tooLarge';
    quoteRows.push([quote.id, currency, null, null, null, null, problem, packed]);
    if (!unpriced && !quote.problem) oversized.push(quote.number);
  }
  await updateRows(sql, 'quotes', 'id', QUOTE_COLUMNS, quoteRows);

  const following = quotes.filter(({ lines }) =>
    lines.some((line) => !line.priceOverridden && productIds.has(line.productId ?? '')),
  );
  return { following: following.length, oversized };
}
