import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { useTextScale } from '@/styles/text';
import { size, space } from '@/styles/tokens';

interface RowProps {
  /** Pushes the last child to the far end. */
  spread?: boolean;
  wrap?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Row({ spread, wrap, style, children }: RowProps): ReactElement {
  return <View style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}>{children}</View>;
}

interface PairProps {
  /** How the row is divided, if not in halves. */
  shares?: readonly [number, number];
  /** For buttons in a bar: with large text, they stack only if their titles do not fit side by side. */
  snug?: boolean;
  stacked?: boolean;
  children: ReactNode;
}

/** Two columns, which stack when large text needs the room. */
export function Pair({ shares = [1, 1], snug, stacked, children }: PairProps): ReactElement {
  const scale = useTextScale();
  const basisOf = (share: number): DimensionValue => {
    if (stacked) return '100%';
    return snug && scale > 1 ? 'auto' : (2 * size.halfRow * scale * share) / (shares[0] + shares[1]);
  };
  const columnOf = (share: number = 1): ViewStyle => ({
    flexGrow: share,
    flexShrink: 1,
    flexBasis: basisOf(share),
  });
  return (
    <View style={styles.pair}>
      {Children.map(children, (child, index) => child && <View style={columnOf(shares[index])}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm, rowGap: space.xs },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
