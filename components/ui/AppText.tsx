import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { palette, typography } from '@/styles/tokens';

export type TextVariant = keyof typeof typography;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = palette.text,
  centered,
  style,
  ...rest
}: AppTextProps): ReactElement {
  return <Text {...rest} style={[styles.text, typography[variant], { color }, centered && styles.centered, style]} />;
}

interface HintProps {
  children: string;
}

/** Quiet help under a field or a figure. */
export function Hint({ children }: HintProps): ReactElement {
  return (
    <AppText variant="small" color={palette.secondaryOnTint}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Without this, a long name in a row pushes its neighbours off the screen.
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
