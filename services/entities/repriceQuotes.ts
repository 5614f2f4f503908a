import type { Quote } from '@/models/quote';
import { followProduct, isPriced, totalsOf, type QuotedProduct } from '@/models/quoteRules';
import type { PriceProblem } from '@/pricing/limits';
import type { QuoteTerms } from '@/pricing/quote';
import { idList, IN_LIST, jsonBoolean, jsonObject, selectObjects, updateRows, type Cell } from '../core/bulkSql';
import type { Transaction } from '../core/database';
import { byId, linesExpression } from '../core/records';
import { QUOTED_COLUMNS } from './repriceProducts';

type StoredQuote = QuoteTerms & Pick<Quote, 'id' | 'number' | 'lines'> & { problem: PriceProblem | null };

const STORED_QUOTE = jsonObject(['id', 'number', 'discountType', 'discountValue', 'vatRate', 'problem'], {
  ...linesExpression('quotes'),
  vatEnabled: jsonBoolean('vatEnabled'),
});
const LINE_COLUMNS = ['nameSnapshot', 'photoSnapshot', 'unitPrice', 'lineTotal'] as const;
const QUOTE_COLUMNS = ['currency', 'subtotal', 'discount', 'vat', 'total', 'problem'];

/** Closed quotes among `quoteIds` are left alone. `following` counts those that take a price from `productIds`. */
export async function repriceQuotes(
  sql: Transaction,
  quoteIds: ReadonlySet<string>,
  productIds: ReadonlySet<string>,
  currency: string,
): Promise<{ following: number; oversized: number[] }> {
  if (quoteIds.size === 0) return { following: 0, oversized: [] };
  const quotes = await selectObjects<StoredQuote>(
    sql,
    STORED_QUOTE,
    `quotes WHERE id ${IN_LIST} AND closed = 0`,
    idList(quoteIds),
  );
  const quoted = new Set(quotes.flatMap(({ lines }) => lines.flatMap((line) => line.productId ?? [])));
  const products = byId(
    await selectObjects<QuotedProduct>(sql, jsonObject(QUOTED_COLUMNS), `products WHERE id ${IN_LIST}`, idList(quoted)),
  );

  const lineRows: Cell[][] = [];
  const quoteRows: Cell[][] = [];
  const oversized: number[] = [];
  for (const quote of quotes) {
    const lines = quote.lines.map((line) => followProduct(line, products.get(line.productId ?? '')));
    const totals = totalsOf({ ...quote, lines }, currency);
    lines.forEach((line, position) => {
      const next = { ...line, lineTotal: totals?.lineTotals[position] ?? null };
      if (LINE_COLUMNS.some((column) => next[column] !== quote.lines[position]?.[column])) {
        lineRows.push([quote.id, position, ...LINE_COLUMNS.map((column) => next[column])]);
      }
    });
    if (totals) {
      quoteRows.push([quote.id, currency, totals.subtotal, totals.discount, totals.vat, totals.total, null]);
      continue;
    }
    const unpriced = lines.find((line) => !isPriced(line));
    const problem = unpriced ? (products.get(unpriced.productId ?? '')?.problem ?? 'missing') : 'tooLarge';
    quoteRows.push([quote.id, currency, null, null, null, null, problem]);
    if (!unpriced && !quote.problem) oversized.push(quote.number);
  }
  await updateRows(sql, 'quote_lines', ['quoteId', 'position'], LINE_COLUMNS, lineRows);
  await updateRows(sql, 'quotes', ['id'], QUOTE_COLUMNS, quoteRows);

  const following = quotes.filter(({ lines }) =>
    lines.some((line) => !line.priceOverridden && productIds.has(line.productId ?? '')),
  );
  return { following: following.length, oversized };
}
