import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { palette } from '@/styles/tokens';
import { dayOf, dayText, noonOf } from '@/utils/calendar';
import { Button } from '../buttons/Button';
import { Dialog } from '../dialogs/Dialog';
import type { DayFieldProps } from './DayField';
import { Field } from './Field';
import { PickerButton } from './PickerButton';

export function DayField({ label, value, onChange }: DayFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Field label={label}>
      <PickerButton label={label} text={dayText(value)} icon="event" onPress={() => setOpen(true)} />
      {open ? (
        <Dialog title={label} onDismiss={() => setOpen(false)}>
          <DateTimePicker
            accessibilityLabel={label}
            mode="date"
            display="inline"
            accentColor={palette.accent}
            value={noonOf(value)}
            onValueChange={(_, date) => onChange(dayOf(date))}
          />
          <Button title="Done" onPress={() => setOpen(false)} />
        </Dialog>
      ) : null}
    </Field>
  );
}
