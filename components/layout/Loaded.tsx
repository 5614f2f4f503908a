import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { LiveQuery } from '@/hooks/core/useLiveQuery';
import { palette, space } from '@/styles/tokens';
import { Button } from '../buttons/Button';
import { EmptyState } from '../ui/EmptyState';

interface LoadedProps<Data> {
  query: LiveQuery<Data>;
  children: (data: Data) => ReactNode;
}

/** Once there is data it stays on screen, so that a failed refresh cannot throw away a form. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactElement {
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (!query.failed) return <ActivityIndicator aria-label="Loading" color={palette.accent} style={styles.spinner} />;
  return (
    <EmptyState icon="error-outline" title="Couldn't read your data" hint="Nothing was changed.">
      <Button title="Try again" onPress={query.reload} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.xxxl },
});
