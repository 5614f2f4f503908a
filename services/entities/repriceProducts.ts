import type { LastPrice, RecipeLine } from '@/models/product';
import type { QuotedProduct } from '@/models/quoteRules';
import { truncatedText } from '@/pricing/exactText';
import type { PriceProblem } from '@/pricing/limits';
import { priceProduct, type Markups, type ProductPrice } from '@/pricing/product';
import type { PricedMaterial } from '@/pricing/unitPrice';
import { idList, IN_LIST, jsonBoolean, jsonObject, selectObjects, updateRows } from '../core/bulkSql';
import type { Reader, Transaction } from '../core/database';
import { byId, linesExpression } from '../core/records';

export interface Recipe extends Markups, QuotedProduct {
  lines: RecipeLine[];
  deleted: boolean;
  lastPrice: LastPrice | null;
}

export const QUOTED_COLUMNS = ['id', 'name', 'photoPath', 'sellPrice', 'problem'];

const RECIPE = jsonObject([...QUOTED_COLUMNS, 'overheadFixed', 'overheadPct', 'marginPct'], {
  ...linesExpression('products'),
  deleted: jsonBoolean('deleted'),
  lastPrice: 'json(lastPrice)',
});
const PRICED_MATERIAL = jsonObject(['id', 'purchasePrice', 'packageQty', 'packageUnit'], {
  equivalences: 'json(equivalences)',
});

/** Prices each product from its materials' packages, never from a stored unit price. */
export async function priceRecipes(
  sql: Reader,
  productIds: Iterable<string>,
  currency: string,
): Promise<{ recipe: Recipe; price: ProductPrice }[]> {
  const recipes = await selectObjects<Recipe>(sql, RECIPE, `products WHERE id ${IN_LIST}`, idList(productIds));
  const materialIds = new Set(recipes.flatMap(({ lines }) => lines.map((line) => line.materialId)));
  const materials = byId(
    await selectObjects<PricedMaterial & { id: string }>(
      sql,
      PRICED_MATERIAL,
      `materials WHERE id ${IN_LIST}`,
      idList(materialIds),
    ),
  );
  return recipes.map((recipe) => {
    const ingredients = recipe.lines.map(({ materialId, qty, unit }) => ({
      material: materials.get(materialId),
      qty,
      unit,
    }));
    return { recipe, price: priceProduct(ingredients, recipe, currency) };
  });
}

export async function repriceProducts(
  sql: Transaction,
  productIds: ReadonlySet<string>,
  currency: string,
): Promise<{ count: number; broken: { name: string; problem: PriceProblem }[] }> {
  if (productIds.size === 0) return { count: 0, broken: [] };
  const priced = (await priceRecipes(sql, productIds, currency)).filter(({ recipe }) => !recipe.deleted);
  const rows = priced.map(({ recipe, price }) =>
    price.problem
      ? [recipe.id, null, null, null, price.problem]
      : [recipe.id, truncatedText(price.materialsCost), truncatedText(price.totalCost), price.sellPrice, null],
  );
  await updateRows(sql, 'products', ['id'], ['materialsCost', 'totalCost', 'sellPrice', 'problem'], rows);
  const broken = priced.flatMap(({ recipe, price: { problem } }) =>
    problem && !recipe.problem ? [{ name: recipe.name, problem }] : [],
  );
  return { count: priced.length, broken };
}
