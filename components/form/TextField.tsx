import { useContext, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { controlStyles, inputProps } from '@/styles/controls';
import { size, space } from '@/styles/tokens';
import { Field, spokenLabel, type Labelled } from './Field';
import { useShownError } from './FieldError';
import { FormContext } from './FormContext';

interface TextFieldProps
  extends
    Labelled,
    Pick<TextInputProps, 'placeholder' | 'multiline' | 'inputMode' | 'autoCapitalize' | 'autoComplete'> {
  value: string;
  onChange: (text: string) => void;
  error?: string | null;
}

export function TextField({ label, of, hint, value, onChange, error, ...input }: TextFieldProps): ReactElement {
  const { fieldFocused } = useContext(FormContext);
  const shownError = useShownError(error, value);
  return (
    <Field label={label} of={of} hint={hint} error={shownError}>
      <TextInput
        {...input}
        aria-label={spokenLabel({ label, of })}
        value={value}
        onChangeText={onChange}
        onFocus={() => fieldFocused(null)}
        {...inputProps}
        style={[
          controlStyles.box,
          controlStyles.text,
          input.multiline && styles.area,
          shownError ? controlStyles.invalid : null,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  area: { minHeight: size.textArea, paddingVertical: space.md, textAlignVertical: 'top' },
});
