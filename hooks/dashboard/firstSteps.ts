import { DEFAULT_PROFILE, type ProfileInput } from '@/models/profile';
import type { Reader } from '@/services/core/database';
import { listMaterials } from '@/services/entities/materialQueries';
import { listProducts } from '@/services/entities/productQueries';
import { listQuotes } from '@/services/entities/quoteQueries';

export type StepsDone = Record<'defaults' | 'material' | 'product', boolean>;

const DEFAULTS = ['currency', 'defaultVatRate', 'defaultMarginPct', 'defaultOverheadPct'] as const;

/** Null once the owner has a quote. */
export async function readStepsDone(sql: Reader, profile: ProfileInput): Promise<StepsDone | null> {
  if ((await listQuotes(sql, null, '', 1)).length > 0) return null;
  return {
    defaults: DEFAULTS.some((field) => profile[field] !== DEFAULT_PROFILE[field]),
    material: (await listMaterials(sql, '', 1)).length > 0,
    product: (await listProducts(sql, '', 1)).length > 0,
  };
}
