import type { Material } from '@/models/material';
import { searchKey } from '@/models/textKeys';
import { countRows, jsonBoolean, jsonObject, selectObjects } from '../core/bulkSql';
import type { Reader } from '../core/database';

export interface MaterialRow extends Pick<Material, 'id' | 'name' | 'purchasePrice' | 'packageQty' | 'packageUnit'> {
  /** A merge can leave a deleted material in a recipe, or two materials with one name. */
  deleted: boolean;
  sharesName: boolean;
}

/** Follows FROM, with `twin` for each live material that has the given name under another id. */
function twinsOf(keys: string, id: string): string {
  return `materials AS twin WHERE (twin.searchKey, twin.nameKey) = (${keys}) AND twin.id <> ${id} AND twin.deleted = 0`;
}

export const TWINS_OF_PARAMS = twinsOf('?, ?', '?');

const ROW = jsonObject(['id', 'name', 'purchasePrice', 'packageQty', 'packageUnit'], {
  deleted: jsonBoolean('deleted'),
  sharesName: jsonBoolean(
    `deleted = 0 AND EXISTS (SELECT 1 FROM ${twinsOf('page.searchKey, page.nameKey', 'page.id')})`,
  ),
});

const MATCHES = `materials WHERE instr(searchKey, ?) > 0
  AND (deleted = 0 OR EXISTS (SELECT 1 FROM material_uses WHERE materialId = materials.id))`;

/** The first `limit` matches by name, with deleted materials that a recipe still uses. */
export function listMaterials(sql: Reader, search: string, limit: number): Promise<MaterialRow[]> {
  return selectObjects(
    sql,
    ROW,
    `(SELECT * FROM ${MATCHES} ORDER BY searchKey, id LIMIT ?) AS page`,
    searchKey(search),
    limit,
  );
}

export function countMaterials(sql: Reader, search: string): Promise<number> {
  return countRows(sql, MATCHES, searchKey(search));
}

export function namesOfProductsUsing(sql: Reader, materialId: string): Promise<string[]> {
  const users = `SELECT name FROM products
    WHERE id IN (SELECT productId FROM material_uses WHERE materialId = ?) ORDER BY searchKey`;
  return selectObjects(sql, 'name', `(${users})`, materialId);
}
