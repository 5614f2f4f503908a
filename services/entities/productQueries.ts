import type { ProductKind } from '@/models/product';
import type { QuotedProduct } from '@/models/quoteRules';
import { exact, type ExactText } from '@/pricing/exactText';
import type { Fraction } from '@/pricing/fraction';
import { searchKey } from '@/utils/textKeys';
import { jsonObject, selectObjects } from '../core/bulkSql';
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

export function listProducts(sql: Reader, search: string, limit: number): Promise<ProductRow[]> {
  const page = 'SELECT * FROM products WHERE deleted = 0 AND instr(searchKey, ?) > 0 ORDER BY searchKey, id LIMIT ?';
  return selectObjects(sql, ROW, `(${page})`, searchKey(search), limit);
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
