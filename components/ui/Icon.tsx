import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import { palette, size as sizes } from '@/styles/tokens';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: whatever holds it carries the label. */
export function Icon({ name, size = sizes.icon, color = palette.accent }: IconProps): ReactElement {
  return <MaterialIcons name={name} size={size} color={color} aria-hidden />;
}
