import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { elevation, palette, size } from '@/styles/tokens';

interface PhoneColumnProps {
  children: ReactNode;
}

/** In a wide window, the app is a centred column at phone width. */
export function PhoneColumn({ children }: PhoneColumnProps): ReactElement {
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.muted },
  column: { flex: 1, width: '100%', maxWidth: size.column, backgroundColor: palette.page, ...elevation.card },
});
