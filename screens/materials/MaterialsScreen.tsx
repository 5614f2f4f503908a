import type { ReactElement } from 'react';
import { ListLayout } from '@/components/layout/ListLayout';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCatalogList } from '@/hooks/core/useCatalogList';
import { MATERIAL_CATALOG, materialFace } from './materialCatalog';

export function MaterialsScreen(): ReactElement {
  const list = useCatalogList('materials', MATERIAL_CATALOG);
  return (
    <ListLayout
      noun="material"
      list={list}
      faceOf={materialFace}
      namesCurrency
      empty={
        <EmptyState
          icon="inventory-2"
          title="Add your first material."
          hint="Tap + and enter what a package cost: a bag of flour, a box of tiles, an hour of your time."
        />
      }
    />
  );
}
