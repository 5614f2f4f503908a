import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { elevation, palette, radius, space } from '@/styles/tokens';
import { AppText } from './AppText';

interface CardProps {
  title?: string;
  tinted?: boolean;
  children: ReactNode;
}

export function Card({ title, tinted, children }: CardProps): ReactElement {
  return (
    <View style={[cardStyles.card, tinted && cardStyles.tinted]} role={title ? 'group' : undefined} aria-label={title}>
      {title ? (
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

export const cardStyles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    borderRadius: radius.control,
    backgroundColor: palette.page,
    ...elevation.card,
  },
  tinted: { borderColor: palette.accentTint, backgroundColor: palette.accentTint, boxShadow: 'none' },
});
