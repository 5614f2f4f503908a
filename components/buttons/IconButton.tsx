import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radius, size } from '@/styles/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Round and teal. */
  filled?: boolean;
  color?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, filled, color = palette.secondary, style, ...rest }: IconButtonProps): ReactElement {
  return (
    <Tappable {...rest} style={[styles.button, filled && styles.filled, style]}>
      <Icon name={icon} color={filled ? palette.onAccent : color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: size.tap, height: size.tap, alignItems: 'center', borderRadius: radius.round },
  filled: { backgroundColor: palette.accent },
});
