import { useContext, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { sizedText, TextScaleLimit, type TextVariant } from '@/styles/text';
import { palette } from '@/styles/tokens';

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
  const sized = sizedText(variant, useContext(TextScaleLimit));
  return (
    <Text {...rest} {...sized} style={[styles.text, sized.style, { color }, centered && styles.centered, style]} />
  );
}

interface HintProps {
  centered?: boolean;
  children: string;
}

/** Quiet help under a field or a figure. */
export function Hint({ centered, children }: HintProps): ReactElement {
  return (
    <AppText variant="small" color={palette.secondaryOnTint} centered={centered}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Without these, a long name or one long word in a row pushes its neighbours off the screen.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
