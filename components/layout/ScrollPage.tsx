import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/styles/tokens';

interface ScrollPageProps {
  children: ReactNode;
}

/** A tab that is neither a list nor a form. */
export function ScrollPage({ children }: ScrollPageProps): ReactElement {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.lg },
});
