import { headerOf } from '@/models/profile';
import type { Quote, QuoteInput, QuoteStatus } from '@/models/quote';
import { canMove, gapsOf } from '@/models/quoteRules';
import { quoteCost } from '@/pricing/quote';
import { dayOf } from '@/utils/calendar';
import { Refusal } from '@/utils/refusal';
import type { Account } from '../core/account';
import type { Reader, Transaction } from '../core/database';
import { readDeviceState } from '../core/deviceState';
import { commitEdit, mustExist } from '../core/edits';
import { readRecord } from '../core/records';
import { runChainUpdate, runCheckedChainUpdate } from './chainUpdate';
import { readCostedProducts } from './productQueries';
import { readProfile } from './profileQueries';

async function nextQuoteNumber(sql: Reader): Promise<number> {
  return (await readDeviceState(sql)).highestQuoteNumber + 1;
}

/** The prices in `input` count only where overridden: the chain update reads the rest from the products. */
async function writeQuote(sql: Transaction, account: Account, id: string, input: QuoteInput): Promise<Quote> {
  await commitEdit(sql, account, 'quotes', id, async (previous) => ({
    ...input,
    lines: input.lines.map((line) => ({ ...line, lineTotal: null })),
    number: previous?.number ?? (await nextQuoteNumber(sql)),
    status: previous?.status ?? 'open',
    closed: false,
    closedAt: null,
    business: null,
    cost: null,
    currency: (await readProfile(sql)).currency,
    subtotal: null,
    discount: null,
    vat: null,
    total: null,
    deleted: false,
  }));
  await runCheckedChainUpdate(sql, { quotes: [id] });
  return mustExist(await readRecord(sql, 'quotes', id));
}

/** Creates or changes a quote, and returns it as stored. */
export function saveQuote(account: Account, id: string, input: QuoteInput): Promise<Quote> {
  return account.db.write((sql) => writeQuote(sql, account, id, input));
}

/** A new open quote with the next number, today's date and current prices, except where overridden. */
export function duplicateQuote(account: Account, source: QuoteInput): Promise<Quote> {
  const lines = source.lines.map((line) => ({ ...line, id: account.newId() }));
  return saveQuote(account, account.newId(), { ...source, date: dayOf(account.now()), lines });
}

function amendQuote(
  account: Account,
  id: string,
  amend: (quote: Quote, sql: Reader, time: string) => Promise<Partial<Quote>> | Partial<Quote>,
): Promise<Quote> {
  return account.db.write(async (sql) => {
    const amended = await commitEdit(sql, account, 'quotes', id, async (previous, time) => ({
      ...mustExist(previous),
      ...(await amend(mustExist(previous), sql, time)),
    }));
    await runChainUpdate(sql, { quotes: [id] });
    return amended;
  });
}

export function setQuoteStatus(account: Account, id: string, status: QuoteStatus): Promise<Quote> {
  return amendQuote(account, id, (quote) => {
    if (!canMove(quote.status, status)) throw new Refusal(`This quote is already ${quote.status}.`);
    return { status };
  });
}

export function renumberQuote(account: Account, id: string): Promise<Quote> {
  return amendQuote(account, id, async (_, sql) => ({ number: await nextQuoteNumber(sql) }));
}

/** Puts back an earlier, unclosed version whole, with its status and number. */
export function reinstateQuote(account: Account, version: Quote): Promise<Quote> {
  return amendQuote(account, version.id, () => version);
}

/** Freezes all that the quote and its PDF show. `agreedTotal` is the total that the owner was shown when confirming. */
export function closeQuote(account: Account, id: string, agreedTotal: number | null): Promise<Quote> {
  return amendQuote(account, id, async (quote, sql, time) => {
    const [gap] = gapsOf(quote, quote.currency);
    if (gap) throw new Refusal(gap.message, gap.field);
    if (quote.total !== agreedTotal) throw new Refusal('A price changed just now. Check the new total, then close it.');
    const products = await readCostedProducts(
      sql,
      quote.lines.flatMap((line) => line.productId ?? []),
    );
    const lines = quote.lines.map(({ qty, productId }) => ({
      qty,
      unitCost: products.get(productId ?? '')?.unitCost ?? null,
    }));
    return {
      closed: true,
      closedAt: time,
      business: headerOf(await readProfile(sql)),
      cost: quoteCost(lines, quote.currency),
    };
  });
}
