import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Button } from '../buttons/Button';
import { Dialog } from '../dialogs/Dialog';
import { Field, spokenLabel } from './Field';
import { PickerButton } from './PickerButton';
import { optionOf, pickerItems, type SelectFieldProps } from './selectOptions';

/** On iOS the picker is a tall wheel, so it opens in a dialog. */
export function SelectField<Value extends string>({
  value,
  groups,
  onChange,
  invalid,
  ...labels
}: SelectFieldProps<Value>): ReactElement {
  const [wheel, setWheel] = useState<string | null>(null);
  const label = spokenLabel(labels);
  const option = wheel === null ? undefined : optionOf(groups, wheel);
  const finish = (): void => {
    if (option) onChange(option.value);
    setWheel(null);
  };
  return (
    <Field {...labels}>
      <PickerButton
        label={label}
        text={optionOf(groups, value)?.label ?? value}
        icon="expand-more"
        invalid={invalid}
        onPress={() => setWheel(value)}
      />
      {wheel === null ? null : (
        <Dialog title={label} onDismiss={() => setWheel(null)}>
          <Picker<string> accessibilityLabel={label} selectedValue={wheel} onValueChange={setWheel}>
            {pickerItems(groups)}
          </Picker>
          <Button title="Done" disabled={!option} onPress={finish} />
        </Dialog>
      )}
    </Field>
  );
}
