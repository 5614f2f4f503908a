import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceChip } from '../buttons/ChoiceChip';
import { Row } from '../layout/Row';

interface ChoiceFieldProps<Value extends string> {
  label: string;
  value: Value;
  /** Each value's label, in order. */
  choices: Record<Value, string>;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value extends string>({
  label,
  value,
  choices,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <Row wrap>
        {(Object.keys(choices) as Value[]).map((choice) => (
          <ChoiceChip
            key={choice}
            role="radio"
            label={choices[choice]}
            selected={choice === value}
            onPress={() => choice !== value && onChange(choice)}
          />
        ))}
      </Row>
    </View>
  );
}
