import type { ReactElement } from 'react';
import { ListLayout } from '@/components/layout/ListLayout';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCatalogList } from '@/hooks/core/useCatalogList';
import { PRODUCT_CATALOG, productFace } from './productCatalog';

export function ProductsScreen(): ReactElement {
  const list = useCatalogList('products', PRODUCT_CATALOG);
  return (
    <ListLayout
      noun="product"
      list={list}
      faceOf={productFace}
      namesCurrency
      empty={
        <EmptyState
          icon="sell"
          title="Add your first product."
          hint="Tap + and list the materials that go into it. Its cost and selling price follow."
        />
      }
    />
  );
}
