import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/styles/tokens';
import { AppText, Hint } from '../ui/AppText';
import { FieldError } from './FieldError';

export interface Labelled {
  label: string;
  /** What the field belongs to, where a form repeats it: a screen reader hears "Quantity of Flour". */
  of?: string;
  hint?: string;
}

export function spokenLabel({ label, of }: Labelled): string {
  return of ? `${label} of ${of}` : label;
}

interface FieldProps extends Labelled {
  error?: string | null;
  /** For an error that is a question. */
  answers?: ReactNode;
  children: ReactNode;
}

/** A label above a control, with its error or hint below. */
export function Field({ label, of, hint, error, answers, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant={of ? 'smallStrong' : 'label'}>{label}</AppText>
      {children}
      {error ? <FieldError message={error} /> : hint ? <Hint>{hint}</Hint> : null}
      {answers}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});
