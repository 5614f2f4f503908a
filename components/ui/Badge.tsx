import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tints, type Tint } from '@/styles/tokens';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tint: Tint;
}

export function Badge({ label, tint }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: tints[tint].ground }]}>
      <AppText variant="caption" color={tints[tint].text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.tile },
  label: { fontWeight: '600' },
});
