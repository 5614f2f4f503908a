import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '@/styles/tokens';
import { AppText } from '../ui/AppText';

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** A ruled title over cards, tiles or rows. */
export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section} role="group" aria-label={title}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  title: { paddingBottom: space.sm, borderBottomWidth: 1, borderBottomColor: palette.cardBorder },
});
