import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { EditorActions } from '@/components/buttons/EditorActions';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { EditorLayout } from '@/components/layout/EditorLayout';
import { Loaded } from '@/components/layout/Loaded';
import { Pair } from '@/components/layout/Row';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import { DEFAULTS_PART, type DefaultsDraft } from '@/hooks/settings/profileDrafts';
import { useProfileEditor } from '@/hooks/settings/useProfileEditor';
import type { ProfileInput } from '@/models/profile';
import { roundingStep } from '@/pricing/currency';
import { readProfile } from '@/services/entities/profileQueries';
import { CURRENCIES } from '@/utils/currencies';

const OPTIONS = CURRENCIES.map(({ code, name, symbol }) => ({
  value: code,
  label: `${code} · ${name}${symbol === code ? '' : ` (${symbol})`}`,
}));

// A phone's picker has no search, and these would be a long way down.
const FIRST = new Set(['EUR', 'GBP', 'USD']);
const CURRENCY_GROUPS = [
  { options: OPTIONS.filter(({ value }) => FIRST.has(value)) },
  { title: 'Other currencies', options: OPTIONS.filter(({ value }) => !FIRST.has(value)) },
];

export function DefaultsEditorScreen(): ReactElement {
  const query = useLiveQuery(readProfile);
  return <Loaded query={query}>{(profile) => <DefaultsForm profile={profile} />}</Loaded>;
}

interface DefaultsFormProps {
  profile: ProfileInput;
}

type Binding = Pick<ComponentProps<typeof NumberField>, 'value' | 'onChange' | 'reading' | 'placeholder'>;

function DefaultsForm({ profile }: DefaultsFormProps): ReactElement {
  const navigation = useNavigation();
  const { draft, change, reading, submission, save } = useProfileEditor(DEFAULTS_PART, profile);
  const bound = (field: Exclude<keyof DefaultsDraft, 'currency'>): Binding => ({
    value: draft[field],
    onChange: (text) => change({ [field]: text }),
    reading: reading[field],
    placeholder: '0',
  });

  return (
    <EditorLayout
      submission={submission}
      actions={<EditorActions busy={submission.busy} onCancel={navigation.goBack} onSave={save} />}
    >
      <Card>
        <SelectField
          label="Currency"
          hint="Changing it relabels your amounts and converts nothing. Closed quotes keep their currency."
          value={draft.currency}
          groups={CURRENCY_GROUPS}
          onChange={(currency) => change({ currency })}
        />
        {roundingStep(draft.currency) > 1n ? (
          <Notice
            tint="accent"
            message={`${draft.currency} has no cents, so prices and totals round to whole units.`}
          />
        ) : null}
      </Card>
      <Card title="New quotes start with">
        <NumberField label="VAT rate %" hint="Used when you switch VAT on for a quote." {...bound('defaultVatRate')} />
      </Card>
      <Card title="New products start with">
        <Pair>
          <NumberField label="Overhead %" hint="On materials" {...bound('defaultOverheadPct')} />
          <NumberField label="Margin %" hint="On total cost" {...bound('defaultMarginPct')} />
        </Pair>
      </Card>
    </EditorLayout>
  );
}
