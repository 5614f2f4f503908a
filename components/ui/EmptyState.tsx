import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, size, space } from '@/styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={size.iconLarge} />
      <AppText variant="title" centered>
        {title}
      </AppText>
      {hint ? (
        <AppText color={palette.secondary} centered>
          {hint}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xxxl },
});
