import type { Quote, QuoteStatus } from '@/models/quote';
import { searchKey } from '@/models/textKeys';
import type { PriceProblem } from '@/pricing/limits';
import { countRows, jsonBoolean, jsonObject, selectObjects } from '../core/bulkSql';
import type { Reader } from '../core/database';

/** A status shows its unclosed quotes, and `history` the closed ones. */
export type QuoteFilter = QuoteStatus | 'history';

export interface QuoteRow extends Pick<
  Quote,
  'id' | 'number' | 'customerName' | 'date' | 'status' | 'closed' | 'currency' | 'total'
> {
  problem: PriceProblem | null;
  /** Two devices that were offline can each give out the same number. */
  sharesNumber: boolean;
}

function hasTwin(quote: string): string {
  return `EXISTS (SELECT 1 FROM quotes AS twin WHERE twin.number = ${quote}.number AND twin.id <> ${quote}.id AND twin.deleted = 0)`;
}

const ROW = jsonObject(['id', 'number', 'customerName', 'date', 'status', 'currency', 'total', 'problem'], {
  closed: jsonBoolean('closed'),
  sharesNumber: jsonBoolean(hasTwin('page')),
});

const MATCHES = `quotes WHERE deleted = 0 AND (? IS NULL OR iif(closed, 'history', status) = ?)
  AND instr(searchKey, ?) > 0`;

/** The first `limit` matches, highest number first. */
export function listQuotes(
  sql: Reader,
  filter: QuoteFilter | null,
  search: string,
  limit: number,
): Promise<QuoteRow[]> {
  const page = `SELECT * FROM ${MATCHES} ORDER BY number DESC LIMIT ?`;
  return selectObjects(sql, ROW, `(${page}) AS page`, filter, filter, searchKey(search), limit);
}

export function countQuotes(sql: Reader, filter: QuoteFilter | null, search: string): Promise<number> {
  return countRows(sql, MATCHES, filter, filter, searchKey(search));
}

export async function sharesNumber(sql: Reader, quoteId: string): Promise<boolean> {
  return (await sql.all(`SELECT 1 FROM quotes WHERE id = ? AND ${hasTwin('quotes')}`, quoteId)).length > 0;
}
