import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/form/ChoiceField';
import { NumberField } from '@/components/form/NumberField';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { QuoteForm } from '@/hooks/quotes/useQuoteForm';
import { percentShown } from '@/pricing/format';
import { asPercent, whole } from '@/pricing/fraction';
import type { DiscountType, QuoteTotals } from '@/pricing/quote';
import { DEVICE_MARKS } from '@/utils/deviceMarks';
import { amount, equalTo } from '@/utils/display';
import { SetTotal } from './SetTotal';

const TYPE_LABELS: Record<DiscountType, string> = { none: 'None', pct: 'Percent', amount: 'Fixed amount' };

/** The discount in the form that it was not typed in. */
function equivalent(type: DiscountType, { discount, subtotal }: QuoteTotals, currency: string): string | undefined {
  if (type === 'pct') return `= ${amount(discount, currency)} off`;
  const share = asPercent(whole(discount), whole(subtotal));
  return share ? `${equalTo(percentShown(share, DEVICE_MARKS))} off` : undefined;
}

interface DiscountCardProps {
  form: QuoteForm;
}

export function DiscountCard({ form }: DiscountCardProps): ReactElement {
  const { draft, change, reading, currency } = form;
  const { type, text } = draft.discount;
  const { totals } = reading;
  return (
    <Card title="Discount">
      <ChoiceField
        label="Discount type"
        value={type}
        choices={TYPE_LABELS}
        onChange={(chosen) => change({ discount: { type: chosen, text: '' } })}
      />
      {type === 'none' ? null : (
        <NumberField
          label={type === 'pct' ? 'Discount %' : 'Discount amount'}
          hint={totals ? equivalent(type, totals, currency) : undefined}
          placeholder="0"
          value={text}
          onChange={(typed) => change({ discount: { type, text: typed } })}
          reading={reading.discountValue}
        />
      )}
      {totals?.discountCapped ? (
        <Notice
          tint="warning"
          message={`Capped at ${type === 'pct' ? '100%' : `the subtotal, ${amount(totals.subtotal, currency)}`}: a discount cannot be more than the price.`}
        />
      ) : null}
      <SetTotal form={form} />
    </Card>
  );
}
