import type { ReactElement } from 'react';
import { Button } from '@/components/buttons/Button';
import { NO_FIGURE } from '@/components/data/FigureRow';
import { FieldError } from '@/components/form/FieldError';
import { EditorLayout } from '@/components/layout/EditorLayout';
import { Loaded } from '@/components/layout/Loaded';
import { Pair } from '@/components/layout/Row';
import { Notice } from '@/components/ui/Notice';
import { useEditorId } from '@/hooks/core/useEditorId';
import { useScreenTitle } from '@/hooks/core/useScreenTitle';
import { useQuoteActions } from '@/hooks/quotes/useQuoteActions';
import { useQuoteForm, useStoredQuote, type StoredQuote } from '@/hooks/quotes/useQuoteForm';
import { PROBLEM_TEXT, type Gap } from '@/models/quoteRules';
import type { ScreenProps } from '@/navigation/routes';
import { money } from '@/utils/display';
import { ClosedQuote } from './ClosedQuote';
import { CustomerCard, TermsCard } from './DetailCards';
import { DiscountCard } from './DiscountCard';
import { ItemsSection } from './ItemsSection';
import { ProfitCard } from './ProfitCard';
import { StatusCard } from './StatusCard';
import { TotalsCard } from './TotalsCard';
import { VatCard } from './VatCard';

export function QuoteEditorScreen({ route }: ScreenProps<'QuoteEditor'>): ReactElement {
  const query = useStoredQuote(useEditorId(route.params?.id));
  return (
    <Loaded query={query}>{(stored) => <QuoteEditor key={stored.id} stored={stored} reload={query.reload} />}</Loaded>
  );
}

interface QuoteEditorProps {
  stored: StoredQuote;
  reload: () => Promise<void>;
}

function QuoteEditor({ stored, reload }: QuoteEditorProps): ReactElement {
  const form = useQuoteForm(stored);
  const actions = useQuoteActions(stored, form, reload);
  const { quote, sharesNumber } = stored;
  const { reading, draft, currency } = form;
  const { totals } = reading;
  const { busy } = actions.submission;
  const gapAt = (field: Gap['field']): string | null =>
    actions.gaps.find((gap) => gap.field === field)?.message ?? null;
  useScreenTitle(quote ? `Quote #${quote.number}` : 'New quote');

  if (quote?.closed && !form.dirty) return <ClosedQuote quote={quote} sharesNumber={sharesNumber} actions={actions} />;

  return (
    <EditorLayout
      submission={actions.submission}
      headline={{ label: 'Total', value: totals ? money(totals.total, currency) : NO_FIGURE }}
      actions={
        quote?.closed ? (
          <>
            <Notice
              tint="warning"
              message="Another device has just closed this quote. What you typed can go on a new one."
            />
            <Button title="Save as a new quote" disabled={busy} onPress={actions.save} />
          </>
        ) : (
          <Pair snug>
            <Button title="Export PDF" kind="outline" disabled={busy} onPress={actions.exportPdf} />
            <Button title="Save" disabled={busy} onPress={actions.save} />
          </Pair>
        )
      }
    >
      {quote && !quote.closed ? <StatusCard quote={quote} sharesNumber={sharesNumber} actions={actions} /> : null}
      <CustomerCard form={form} gap={gapAt('customerName')} />
      <ItemsSection form={form} gap={gapAt('lines')} />
      <VatCard form={form} />
      <DiscountCard form={form} />
      <TotalsCard
        totals={totals}
        terms={{
          discountType: draft.discount.type,
          discountValue: reading.discountValue.value,
          vatEnabled: draft.vatEnabled,
          vatRate: reading.vatRate.value,
        }}
        currency={currency}
      />
      {reading.tooLarge ? <FieldError message={PROBLEM_TEXT.tooLarge} /> : null}
      {draft.lines.length > 0 ? <ProfitCard net={totals?.net ?? null} cost={reading.cost} currency={currency} /> : null}
      <TermsCard form={form} />
    </EditorLayout>
  );
}
