import { Picker } from '@react-native-picker/picker';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { controlStyles } from '@/styles/controls';
import { radius, size, space } from '@/styles/tokens';
import { Field, spokenLabel } from './Field';
import { optionOf, pickerItems, type SelectFieldProps } from './selectOptions';

/** A dialog on Android, and a select in a browser. */
export function SelectField<Value extends string>({
  value,
  groups,
  onChange,
  invalid,
  ...labels
}: SelectFieldProps<Value>): ReactElement {
  const items = useMemo(() => pickerItems(groups), [groups]);
  const choose = (picked: string): void => {
    const option = optionOf(groups, picked);
    if (option) onChange(option.value);
  };
  return (
    <Field {...labels}>
      <View style={[controlStyles.box, styles.box, invalid && controlStyles.invalid]}>
        <Picker<string>
          accessibilityLabel={spokenLabel(labels)}
          prompt={spokenLabel(labels)}
          selectedValue={value}
          onValueChange={choose}
          style={[controlStyles.text, styles.picker]}
        >
          {items}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center', paddingHorizontal: space.sm },
  picker: {
    minHeight: size.tap,
    width: '100%',
    borderWidth: 0,
    borderRadius: radius.control,
    backgroundColor: 'transparent',
  },
});
