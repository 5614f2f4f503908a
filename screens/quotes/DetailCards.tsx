import type { ReactElement } from 'react';
import { DayField } from '@/components/form/DayField';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { Pair } from '@/components/layout/Row';
import { Hint } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { QuoteForm } from '@/hooks/quotes/useQuoteForm';
import { addDays, dayText } from '@/utils/calendar';

interface TermsCardProps {
  form: QuoteForm;
}

interface CustomerCardProps extends TermsCardProps {
  gap: string | null;
}

export function CustomerCard({ form: { draft, change, reading }, gap }: CustomerCardProps): ReactElement {
  return (
    <Card>
      <TextField
        label="Customer name"
        autoCapitalize="words"
        value={draft.customerName}
        onChange={(customerName) => change({ customerName })}
        error={reading.customerName.error ?? gap}
      />
      <TextField
        label="Customer contact"
        placeholder="Phone or e-mail"
        autoCapitalize="none"
        value={draft.customerContact}
        onChange={(customerContact) => change({ customerContact })}
        error={reading.customerContact.error}
      />
    </Card>
  );
}

export function TermsCard({ form: { draft, change, reading } }: TermsCardProps): ReactElement {
  const { date, validDays } = reading;
  return (
    <Card>
      <Pair>
        <DayField label="Date" value={draft.date} onChange={(day) => change({ date: day })} error={date.error} />
        <NumberField
          label="Validity days"
          value={draft.validDays}
          onChange={(text) => change({ validDays: text })}
          reading={validDays}
        />
      </Pair>
      {date.error === null && validDays.error === null ? (
        <Hint>{`Valid until ${dayText(addDays(date.value, validDays.value))}`}</Hint>
      ) : null}
      <TextField
        multiline
        label="Notes"
        placeholder="Shown on the PDF"
        value={draft.notes}
        onChange={(notes) => change({ notes })}
        error={reading.notes.error}
      />
    </Card>
  );
}
