import { AMOUNT_LIMIT_TEXT, type PriceProblem } from '@/pricing/limits';
import { counted, namesText } from '@/utils/wording';
import { Refusal } from '@/utils/refusal';
import { idList, IN_LIST, selectObjects } from '../core/bulkSql';
import type { Reader, SqlValue, Transaction } from '../core/database';
import { readProfile } from './profileQueries';
import { repriceProducts } from './repriceProducts';
import { repriceQuotes } from './repriceQuotes';

/** The ids of the records that were just written. */
export interface Changed {
  materials?: readonly string[];
  products?: readonly string[];
  quotes?: readonly string[];
  /** A new currency may round every price another way. */
  currency?: boolean;
}

export interface ChainReport {
  products: number;
  /** Unclosed quotes with a line whose price follows one of those products. */
  quotes: number;
  /** What had a price before this change, and has none now. */
  brokenProducts: { name: string; problem: PriceProblem }[];
  oversizedQuotes: number[];
}

async function reached(
  sql: Reader,
  own: readonly string[],
  column: string,
  source: string,
  ...params: SqlValue[]
): Promise<Set<string>> {
  return new Set([...own, ...(await selectObjects<string>(sql, `DISTINCT ${column}`, source, ...params))]);
}

/** Brings every derived value in line with what changed. It stamps nothing and marks nothing pending. */
export async function runChainUpdate(sql: Transaction, changed: Changed): Promise<ChainReport> {
  const { materials = [], products = [], quotes = [] } = changed;
  const { currency } = await readProfile(sql);

  const productIds = changed.currency
    ? await reached(sql, products, 'id', 'products WHERE deleted = 0')
    : await reached(sql, products, 'productId', `material_uses WHERE materialId ${IN_LIST}`, idList(materials));
  const repriced = await repriceProducts(sql, productIds, currency);

  const quoteIds = changed.currency
    ? await reached(sql, [], 'id', 'quotes WHERE closed = 0')
    : await reached(sql, quotes, 'quoteId', `product_uses WHERE productId ${IN_LIST}`, idList(productIds));
  const { following, oversized } = await repriceQuotes(sql, quoteIds, productIds, currency);

  return { products: repriced.count, quotes: following, brokenProducts: repriced.broken, oversizedQuotes: oversized };
}

/** The chain update of the owner's own edit. A merge may leave something without a price, but an edit may not. */
export async function runCheckedChainUpdate(sql: Transaction, changed: Changed): Promise<ChainReport> {
  const report = await runChainUpdate(sql, changed);
  const namesWith = (wanted: PriceProblem): string[] =>
    report.brokenProducts.filter(({ problem }) => problem === wanted).map(({ name }) => name);

  const stranded = namesWith('mismatch').sort();
  if (stranded.length > 0) {
    throw new Refusal(
      `A unit in the recipe of ${namesText(stranded)} would no longer match its material. ` +
        'Keep an equivalence for that unit, or change the recipe first.',
    );
  }
  const oversized = [...namesWith('tooLarge'), ...report.oversizedQuotes.map((number) => `quote #${number}`)];
  if (oversized.length > 0) throw new Refusal(`This would put ${namesText(oversized)} past ${AMOUNT_LIMIT_TEXT}.`);
  return report;
}

export function chainReportText({ products, quotes }: ChainReport): string {
  return `Recalculated ${counted(products, 'product')}, ${counted(quotes, 'open quote')}.`;
}
