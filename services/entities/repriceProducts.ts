import { RECIPE_LINE, type RecipeLineCells } from '@/models/packedLines';
import type { LastPrice, RecipeLine } from '@/models/product';
import type { QuotedProduct } from '@/models/quoteRules';
import { exact, truncatedText } from '@/pricing/exactText';
import type { PriceProblem } from '@/pricing/limits';
import { priceProduct, type Markups, type ProductPrice } from '@/pricing/product';
import type { PricedMaterial } from '@/pricing/unitPrice';
import { idList, IN_LIST, jsonBoolean, jsonObject, selectObjects, updateRows, type Cell } from '../core/bulkSql';
import type { Reader, Transaction } from '../core/database';
import { byId } from '../core/records';

export interface Recipe extends Markups, QuotedProduct {
  lines: RecipeLine[];
  deleted: boolean;
  lastPrice: LastPrice | null;
}

type StoredRecipe = Omit<Recipe, 'lines'> & { lines: RecipeLineCells[] };

export const QUOTED_COLUMNS = ['id', 'name', 'photoPath', 'sellPrice', 'problem'];

const RECIPE = jsonObject([...QUOTED_COLUMNS, 'overheadFixed', 'overheadPct', 'marginPct'], {
  lines: 'json(lines)',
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
  const stored = await selectObjects<StoredRecipe>(sql, RECIPE, `products WHERE id ${IN_LIST}`, idList(productIds));
  const recipes = stored.map((recipe) => ({ ...recipe, lines: recipe.lines.map(RECIPE_LINE.unpack) }));
  const materialIds = new Set<string>();
  for (const { lines } of recipes) for (const { materialId } of lines) materialIds.add(materialId);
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

const PRICE_COLUMNS = ['materialsCost', 'totalCost', 'sellPrice', 'problem'];

/** A deleted product stands at its last price, whatever its materials cost now. */
function priceCells({ deleted, lastPrice }: Recipe, price: ProductPrice): Cell[] {
  if (lastPrice) return [null, truncatedText(exact(lastPrice.totalCost)), lastPrice.sellPrice, null];
  if (deleted) return [null, null, null, 'missing'];
  if (price.problem) return [null, null, null, price.problem];
  return [truncatedText(price.materialsCost), truncatedText(price.totalCost), price.sellPrice, null];
}

/** The count and the list leave out deleted products. */
export async function repriceProducts(
  sql: Transaction,
  productIds: ReadonlySet<string>,
  currency: string,
): Promise<{ count: number; broken: { name: string; problem: PriceProblem }[] }> {
  if (productIds.size === 0) return { count: 0, broken: [] };
  const priced = await priceRecipes(sql, productIds, currency);
  const rows = priced.map(({ recipe, price }) => [recipe.id, ...priceCells(recipe, price)]);
  await updateRows(sql, 'products', 'id', PRICE_COLUMNS, rows);
  const live = priced.filter(({ recipe }) => !recipe.deleted);
  const broken = live.flatMap(({ recipe, price: { problem } }) =>
    problem && !recipe.problem ? [{ name: recipe.name, problem }] : [],
  );
  return { count: live.length, broken };
}
