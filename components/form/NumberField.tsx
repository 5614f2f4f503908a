import { useCallback, useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { controlStyles, inputProps } from '@/styles/controls';
import { space } from '@/styles/tokens';
import type { Reading } from '@/utils/readings';
import { Button } from '../buttons/Button';
import { Row } from '../layout/Row';
import { Field, spokenLabel, type Labelled } from './Field';
import { useShownError } from './FieldError';
import { SELECTS_ON_FOCUS } from './focus';
import { FormContext } from './FormContext';

interface NumberFieldProps extends Labelled {
  value: string;
  onChange: (text: string) => void;
  reading: Reading<unknown>;
  /** Offers the / and × keys while it has the focus. */
  quantity?: boolean;
  placeholder?: string;
  autoFocus?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

export function NumberField({
  value,
  onChange,
  reading,
  quantity,
  placeholder,
  autoFocus,
  before,
  after,
  ...labels
}: NumberFieldProps): ReactElement {
  const { fieldFocused, fieldBlurred } = useContext(FormContext);
  const shownError = useShownError(reading.error, value);

  const latest = useRef({ value, onChange });
  useEffect(() => {
    latest.current = { value, onChange };
  });
  const append = useCallback((text: string) => latest.current.onChange(latest.current.value + text), []);
  const insert = quantity ? append : null;
  useEffect(() => () => fieldBlurred(insert), [fieldBlurred, insert]);

  const choices = shownError && reading.choices;

  return (
    <Field
      {...labels}
      error={shownError}
      answers={
        choices ? (
          <Row wrap>
            {choices.map((choice) => (
              <Button key={choice} title={choice} kind="outline" onPress={() => onChange(choice)} />
            ))}
          </Row>
        ) : null
      }
    >
      <Row style={styles.controls}>
        {before}
        <TextInput
          aria-label={spokenLabel(labels)}
          inputMode="decimal"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={autoFocus}
          selectTextOnFocus={SELECTS_ON_FOCUS}
          value={value}
          onChangeText={onChange}
          onFocus={() => fieldFocused(insert)}
          onBlur={() => fieldBlurred(insert)}
          placeholder={placeholder}
          {...inputProps}
          style={[
            controlStyles.box,
            controlStyles.text,
            styles.input,
            before ? styles.between : null,
            shownError ? controlStyles.invalid : null,
          ]}
        />
        {after}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  controls: { columnGap: space.xs },
  input: { flex: 1, minWidth: 0 },
  between: { paddingHorizontal: space.xs, textAlign: 'center' },
});
