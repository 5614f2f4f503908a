import type { BadgeSpec, CardFace } from '@/components/data/ListCard';
import type { Catalog } from '@/hooks/core/useCatalogList';
import { countMaterials, listMaterials, type MaterialRow } from '@/services/entities/materialQueries';
import { baseUnitPrice, packageSummary } from '@/utils/display';

export const MATERIAL_CATALOG: Catalog<MaterialRow> = { list: listMaterials, count: countMaterials };

export const DELETED_STILL_USED = 'Deleted, still used';

export function materialFace(material: MaterialRow, currency: string): CardFace {
  const badges: BadgeSpec[] = [];
  if (material.deleted) badges.push({ label: DELETED_STILL_USED, tint: 'warning' });
  if (material.sharesName) badges.push({ label: 'Duplicate name', tint: 'warning' });
  return {
    title: material.name,
    badges,
    detail: { icon: 'inventory-2', text: packageSummary(material, currency) },
    figure: { text: baseUnitPrice(material) },
  };
}
