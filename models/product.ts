import type { ExactText } from '@/pricing/exactText';
import type { Markups } from '@/pricing/product';
import type { UnitId } from '@/pricing/units';
import type { Stamps } from './record';

export const PRODUCT_KINDS = ['product', 'service'] as const;
export type ProductKind = (typeof PRODUCT_KINDS)[number];

export interface RecipeLine {
  id: string;
  materialId: string;
  qty: ExactText;
  unit: UnitId;
}

export interface ProductInput extends Markups {
  name: string;
  kind: ProductKind;
  description: string | null;
  /** A media id. */
  photoPath: string | null;
  lines: RecipeLine[];
}

export interface LastPrice {
  sellPrice: number;
  /** Unrounded cents, as a whole number or a fraction of two, of any length. */
  totalCost: ExactText;
}

export interface Product extends Stamps, ProductInput {
  /** Set in a tombstone only. Quotes go on using it. */
  lastPrice: LastPrice | null;
}
