import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { dayOf, dayText, noonOf } from '@/utils/calendar';
import { Field } from './Field';
import { PickerButton } from './PickerButton';

export interface DayFieldProps {
  label: string;
  /** YYYY-MM-DD. Only a browser's field can hold anything else. */
  value: string;
  onChange: (day: string) => void;
  error?: string | null;
}

export function DayField({ label, value, onChange }: DayFieldProps): ReactElement {
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: noonOf(value),
      onValueChange: (_, date) => onChange(dayOf(date)),
    });
  return (
    <Field label={label}>
      <PickerButton label={label} text={dayText(value)} icon="event" onPress={open} />
    </Field>
  );
}
