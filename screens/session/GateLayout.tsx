import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/styles/tokens';

interface GateLayoutProps {
  children: ReactNode;
}

/** For what is shown before the tabs: centred, clear of the system bars, and scrolling when large text needs it. */
export function GateLayout({ children }: GateLayoutProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.content}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center' },
  content: { gap: space.xxl, padding: space.xxl },
});
