import type { ProductKind } from '@/models/product';
import type { QuotedProduct } from '@/models/quoteRules';
import { searchKey } from '@/models/textKeys';
import { exact, type ExactText } from '@/pricing/exactText';
import type { Fraction } from '@/pricing/fraction';
import { countRows, jsonObject, selectObjects } from '../core/bulkSql';
import type { Reader } from '../core/database';
import { byId } from '../core/records';
import { readProfile } from './profileQueries';
import { priceRecipes, QUOTED_COLUMNS } from './repriceProducts';

export interface ProductRow extends QuotedProduct {
  kind: ProductKind;
  /** In cents, cut for display. */
  totalCost: ExactText | null;
}

const ROW = jsonObject([...QUOTED_COLUMNS, 'kind', 'totalCost']);

const MATCHES = 'products WHERE deleted = 0 AND instr(searchKey, ?) > 0';

export function listProducts(sql: Reader, search: string, limit: number): Promise<ProductRow[]> {
  return selectObjects(sql, ROW, `(SELECT * FROM ${MATCHES} ORDER BY searchKey, id LIMIT ?)`, searchKey(search), limit);
}

export function countProducts(sql: Reader, search: string): Promise<number> {
  return countRows(sql, MATCHES, searchKey(search));
}

export interface CostedProduct extends QuotedProduct {
  deleted: boolean;
  /** Exact, where the list's is cut. */
  unitCost: Fraction | null;
}

/** The products behind a quote's lines. A deleted one stands at its last price. */
export async function readCostedProducts(sql: Reader, ids: Iterable<string>): Promise<Map<string, CostedProduct>> {
  const { currency } = await readProfile(sql);
  const priced = await priceRecipes(sql, ids, currency);
  return byId(
    priced.map(({ recipe: { id, name, photoPath, sellPrice, problem, deleted, lastPrice }, price }) => {
      const unitCost = deleted ? lastPrice && exact(lastPrice.totalCost) : price.problem ? null : price.totalCost;
      return { id, name, photoPath, sellPrice, problem, deleted, unitCost };
    }),
  );
}
