import type { Material } from '@/models/material';
import type { Product, ProductInput, ProductKind, RecipeLine } from '@/models/product';
import type { ProfileInput } from '@/models/profile';
import { RULES } from '@/models/rules';
import type { ExactText } from '@/pricing/exactText';
import { priceProduct, type ProductPrice } from '@/pricing/product';
import { baseUnitOf, UNITS, type UnitId } from '@/pricing/units';
import {
  allOf,
  amountFieldText,
  blankIfZero,
  fieldText,
  orZero,
  readMoney,
  readOptionalText,
  readPercent,
  readQuantity,
  readText,
  valuesOf,
  type Reading,
} from '@/utils/readings';

/** Its `qty` is the field's text. */
export type RecipeLineDraft = RecipeLine;

export interface ProductDraft {
  name: string;
  kind: ProductKind;
  description: string;
  photoPath: string | null;
  lines: RecipeLineDraft[];
  overheadFixed: string;
  overheadPct: string;
  marginPct: string;
}

export function draftOfProduct(product: Product | null, profile: ProfileInput): ProductDraft {
  return {
    name: product?.name ?? '',
    kind: product?.kind ?? 'product',
    description: product?.description ?? '',
    photoPath: product?.photoPath ?? null,
    lines: product?.lines.map((line) => ({ ...line, qty: fieldText(line.qty) })) ?? [],
    overheadFixed: blankIfZero(amountFieldText(product?.overheadFixed ?? 0, profile.currency)),
    overheadPct: blankIfZero(fieldText(product?.overheadPct ?? profile.defaultOverheadPct)),
    marginPct: blankIfZero(fieldText(product?.marginPct ?? profile.defaultMarginPct)),
  };
}

/** What is bought by the kg, litre or dozen is mostly used by the g, ml or piece. Anything else, as it is bought. */
export function usualRecipeUnit(packageUnit: UnitId): UnitId {
  const isBulk = packageUnit === 'kg' || packageUnit === 'l' || UNITS[packageUnit].dimension === 'count';
  return isBulk ? baseUnitOf(packageUnit) : packageUnit;
}

export interface ProductReading {
  name: Reading<string>;
  description: Reading<string | null>;
  overheadFixed: Reading<number>;
  overheadPct: Reading<ExactText>;
  marginPct: Reading<ExactText>;
  linesError: string | null;
  /** Null while a number cannot be read. */
  price: ProductPrice | null;
  input: ProductInput | null;
}

export function readProductDraft(
  draft: ProductDraft,
  materials: ReadonlyMap<string, Material>,
  currency: string,
): ProductReading {
  const texts = { name: readText(draft.name, RULES.name), description: readOptionalText(draft.description) };
  const numbers = {
    overheadFixed: readMoney(orZero(draft.overheadFixed)),
    overheadPct: readPercent(orZero(draft.overheadPct), RULES.markupPct),
    marginPct: readPercent(orZero(draft.marginPct), RULES.markupPct),
  };
  const linesError = RULES.lineCount(draft.lines.length);
  const lines = allOf(
    draft.lines.map((line) => {
      const qty = readQuantity(line.qty).value;
      return qty === undefined ? null : { ...line, qty };
    }),
  );

  const markups = valuesOf(numbers);
  const textValues = valuesOf(texts);
  const ingredients = lines?.map(({ materialId, qty, unit }) => ({ material: materials.get(materialId), qty, unit }));
  const price = ingredients && markups ? priceProduct(ingredients, markups, currency) : null;
  const isSound = price?.problem === null && linesError === null;
  const input =
    isSound && textValues && markups && lines
      ? { ...textValues, ...markups, kind: draft.kind, photoPath: draft.photoPath, lines }
      : null;
  return { ...texts, ...numbers, linesError, price, input };
}
