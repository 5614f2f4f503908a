import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';
import { controlStyles } from '@/styles/controls';
import { sizedText } from '@/styles/text';
import { palette, size } from '@/styles/tokens';
import type { DayFieldProps } from './DayField';
import { Field } from './Field';
import { useShownError } from './FieldError';

export function DayField({ label, value, onChange, error }: DayFieldProps): ReactElement {
  const shownError = useShownError(error, value);
  return (
    <Field label={label} error={shownError}>
      <View style={[controlStyles.box, shownError ? controlStyles.invalid : null]}>
        <input
          type="date"
          aria-label={label}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          style={input}
        />
      </View>
    </Field>
  );
}

const input: CSSProperties = {
  ...sizedText('body').style,
  flexGrow: 1,
  minHeight: size.tap,
  padding: 0,
  border: 0,
  background: 'none',
  color: palette.text,
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};
