import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radius, size, space } from '@/styles/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Tappable } from './Tappable';

const KINDS = {
  primary: { text: palette.onAccent, backgroundColor: palette.accent, borderColor: palette.accent },
  destructive: { text: palette.onAccent, backgroundColor: palette.error, borderColor: palette.error },
  outline: { text: palette.accent, backgroundColor: palette.page, borderColor: palette.accent },
  danger: { text: palette.error, backgroundColor: palette.page, borderColor: palette.error },
  neutral: { text: palette.text, backgroundColor: palette.muted, borderColor: palette.cardBorder },
  dashed: { text: palette.accentOnTint, backgroundColor: palette.accentWash, borderColor: palette.accent },
} as const;

interface ButtonProps {
  title: string;
  /** For a screen reader, where the title alone does not say what the button acts on. */
  label?: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  label = title,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const { text, ...colors } = KINDS[kind];
  return (
    <Tappable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, colors, kind === 'dashed' && styles.dashed, style]}
    >
      {icon ? <Icon name={icon} size={space.xl} color={text} /> : null}
      <AppText variant="label" color={text} centered>
        {title}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  dashed: { minHeight: size.addButton, borderStyle: 'dashed', borderRadius: radius.tile },
});
