import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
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
  children: ReactNode;
}

/** Two equal columns, which stack when large text needs the room. */
export function Pair({ children }: PairProps): ReactElement {
  const flexBasis = size.halfRow * useWindowDimensions().fontScale;
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => child && <View style={[styles.half, { flexBasis }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm, rowGap: space.xs },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexShrink: 1 },
});
