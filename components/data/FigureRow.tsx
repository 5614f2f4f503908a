import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '@/styles/tokens';
import { FigureText } from './FigureText';

/** In place of a figure that cannot be worked out yet. */
export const NO_FIGURE = '—';

interface FigureRowProps {
  label: string;
  value: string;
  /** The ruled last line of a sum, with its large teal figure. */
  total?: boolean;
  color?: string;
}

/** A screen reader hears the label and the value as one. */
export function FigureRow({ label, value, total, color }: FigureRowProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={[styles.row, total && styles.total]}>
      <FigureText variant={total ? 'title' : 'body'} color={total ? palette.text : palette.secondaryOnTint}>
        {label}
      </FigureText>
      <FigureText
        variant={total ? 'figure' : 'label'}
        color={color ?? (total ? palette.accent : palette.text)}
        style={styles.value}
      >
        {value}
      </FigureText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  total: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: palette.cardBorder },
  value: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
