import { useState, type ReactElement } from 'react';
import { Button } from '@/components/buttons/Button';
import { NumberField } from '@/components/form/NumberField';
import { Notice } from '@/components/ui/Notice';
import { discountDraft } from '@/hooks/quotes/quoteDraft';
import type { QuoteForm } from '@/hooks/quotes/useQuoteForm';
import { discountForTotal } from '@/pricing/quote';
import { useTextScale } from '@/styles/text';
import { LARGE_TEXT, type Tint } from '@/styles/tokens';
import { amount } from '@/utils/display';
import { readMoney, ruled } from '@/utils/readings';

interface Outcome {
  wanted: number;
  discount: number;
  total: number;
}

function explain({ wanted, discount, total }: Outcome, currency: string): { tint: Tint; message: string } {
  const [asked, off, reached] = [wanted, discount, total].map((cents) => amount(cents, currency));
  if (discount === 0) {
    return wanted === total
      ? { tint: 'success', message: `The total is ${reached} with no discount.` }
      : { tint: 'warning', message: `${asked} is above the price of ${reached}, so there is no discount.` };
  }
  return wanted === total
    ? { tint: 'success', message: `A discount of ${off} makes the total ${reached}.` }
    : {
        tint: 'warning',
        message: `${asked} cannot be reached, because of rounding. A discount of ${off} makes the total ${reached}.`,
      };
}

interface SetTotalProps {
  form: QuoteForm;
}

/** Works out the fixed discount that gives the total a customer asked for. */
export function SetTotal({ form: { draft, change, reading, currency } }: SetTotalProps): ReactElement {
  const [text, setText] = useState('');
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const wanted = text.trim() === '' ? ruled(null) : readMoney(text);
  const { totals } = reading;
  const vatRate = reading.vatRate.value;
  const target = wanted.value;
  const canApply = totals !== null && vatRate !== undefined && typeof target === 'number';

  const apply = (): void => {
    if (!canApply) return;
    const found = discountForTotal(totals.subtotal, target, { vatEnabled: draft.vatEnabled, vatRate }, currency);
    const discountType = found.discount === 0 ? 'none' : 'amount';
    change({ discount: discountDraft({ discountType, discountValue: String(found.discount) }, currency) });
    setOutcome({ ...found, wanted: target });
  };
  const stillHolds = outcome !== null && outcome.total === totals?.total && outcome.discount === totals.discount;
  const button = <Button title="Set total" kind="outline" disabled={!canApply} onPress={apply} />;
  const hasRoom = useTextScale() < LARGE_TEXT.compactScale;

  return (
    <>
      <NumberField
        label="Wanted total"
        hint={stillHolds ? undefined : 'Agreed a price, VAT included? This finds the discount.'}
        value={text}
        onChange={setText}
        reading={wanted}
        after={hasRoom ? button : null}
      />
      {hasRoom ? null : button}
      {stillHolds ? <Notice {...explain(outcome, currency)} /> : null}
    </>
  );
}
