import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type Role, type StyleProp, type ViewStyle } from 'react-native';
import { opacity, size } from '@/styles/tokens';

interface TappableProps {
  label: string;
  onPress: () => void;
  role?: Role;
  checked?: boolean;
  expanded?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Under every control: it cannot be built without a label, is large enough for a thumb, and shows a press. */
export function Tappable({
  label,
  onPress,
  role = 'button',
  checked,
  expanded,
  disabled,
  style,
  children,
}: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.tap, minHeight: size.tap, justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
