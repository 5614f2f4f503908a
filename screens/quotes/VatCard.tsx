import type { ReactElement } from 'react';
import { NumberField } from '@/components/form/NumberField';
import { ToggleField } from '@/components/form/ToggleField';
import { Card } from '@/components/ui/Card';
import type { QuoteForm } from '@/hooks/quotes/useQuoteForm';

interface VatCardProps {
  form: QuoteForm;
}

export function VatCard({ form: { draft, change, reading } }: VatCardProps): ReactElement {
  return (
    <Card>
      <ToggleField label="VAT" value={draft.vatEnabled} onChange={(vatEnabled) => change({ vatEnabled })} />
      {draft.vatEnabled ? (
        <NumberField
          label="VAT rate %"
          hint="Charged on the subtotal less the discount."
          autoFocus={draft.vatRate === ''}
          value={draft.vatRate}
          onChange={(vatRate) => change({ vatRate })}
          reading={reading.vatRate}
        />
      ) : null}
    </Card>
  );
}
