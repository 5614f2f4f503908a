import type { ReactElement } from 'react';
import { AddLines } from '@/components/form/AddLines';
import { Section } from '@/components/layout/Section';
import { useAccount } from '@/hooks/core/useAccount';
import { useCreateAndPick } from '@/hooks/core/useCreateAndPick';
import { useLineEdits } from '@/hooks/core/useDraft';
import type { QuoteLineDraft } from '@/hooks/quotes/quoteDraft';
import type { QuoteForm } from '@/hooks/quotes/useQuoteForm';
import type { QuotedProduct } from '@/models/quoteRules';
import { PRODUCT_CATALOG, productFace } from '../products/productCatalog';
import { QuoteLineTile } from './QuoteLineTile';

interface ItemsSectionProps {
  form: QuoteForm;
  gap: string | null;
}

export function ItemsSection({ form: { change, reading, currency }, gap }: ItemsSectionProps): ReactElement {
  const { newId } = useAccount();
  const edits = useLineEdits<'lines', QuoteLineDraft>('lines', change);
  const add = ({
    id,
    name,
    photoPath,
    sellPrice = null,
  }: Pick<QuotedProduct, 'id' | 'name' | 'photoPath'> & Partial<QuotedProduct>): void =>
    edits.addLine({
      id: newId(),
      productId: id,
      nameSnapshot: name,
      photoSnapshot: photoPath,
      qty: '1',
      unitPrice: sellPrice,
      override: null,
    });
  const create = useCreateAndPick('products', add);

  return (
    <Section title="Items">
      {reading.lines.map((line) => (
        <QuoteLineTile key={line.draft.id} reading={line} currency={currency} edits={edits} />
      ))}
      <AddLines
        title="Add items"
        error={reading.linesError ?? gap}
        noun="product"
        catalog={PRODUCT_CATALOG}
        faceOf={productFace}
        onPick={(picked) => picked.forEach(add)}
        onCreate={create}
      />
    </Section>
  );
}
