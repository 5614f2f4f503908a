import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { palette } from '@/styles/tokens';
import type { Labelled } from './Field';

export interface OptionGroup<Value extends string> {
  title?: string;
  options: readonly { value: Value; label: string }[];
}

export interface SelectFieldProps<Value extends string> extends Labelled {
  value: Value;
  groups: readonly OptionGroup<Value>[];
  onChange: (value: Value) => void;
  invalid?: boolean;
}

/** The picker has no groups, so a group's title is an item that cannot be chosen. */
export function pickerItems(groups: readonly OptionGroup<string>[]): ReactElement[] {
  return groups.flatMap(({ title, options }) => [
    ...(title
      ? [<Picker.Item key={title} value={title} label={`— ${title} —`} enabled={false} color={palette.secondary} />]
      : []),
    ...options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} color={palette.text} />),
  ]);
}

/** Nothing for a group's title, on which the iOS wheel can come to rest. */
export function optionOf<Value extends string>(
  groups: readonly OptionGroup<Value>[],
  value: string,
): { value: Value; label: string } | undefined {
  return groups.flatMap(({ options }) => options).find((option) => option.value === value);
}
