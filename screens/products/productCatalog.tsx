import type { CardFace } from '@/components/data/ListCard';
import { NO_FIGURE } from '@/components/data/FigureRow';
import { Thumbnail } from '@/components/ui/Thumbnail';
import type { Catalog } from '@/hooks/core/useCatalogList';
import type { ProductKind } from '@/models/product';
import { PROBLEM_TEXT } from '@/models/quoteRules';
import { exact } from '@/pricing/exactText';
import { countProducts, listProducts, type ProductRow } from '@/services/entities/productQueries';
import { size } from '@/styles/tokens';
import { amount, cost } from '@/utils/display';

export const PRODUCT_CATALOG: Catalog<ProductRow> = { list: listProducts, count: countProducts };

export const KIND_LABELS: Record<ProductKind, string> = { product: 'Product', service: 'Service' };

export function productFace(product: ProductRow, currency: string): CardFace {
  const { sellPrice, totalCost, problem } = product;
  return {
    title: product.name,
    badges: [{ label: KIND_LABELS[product.kind], tint: product.kind === 'product' ? 'accent' : 'info' }],
    detail: { icon: 'calculate', text: `Cost ${totalCost === null ? NO_FIGURE : cost(exact(totalCost), currency)}` },
    figure:
      sellPrice === null
        ? { text: PROBLEM_TEXT[problem ?? 'missing'], problem: true }
        : { text: amount(sellPrice, currency) },
    picture: <Thumbnail mediaId={product.photoPath} size={size.thumbnail} />,
  };
}
