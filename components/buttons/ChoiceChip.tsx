import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radius, space } from '@/styles/tokens';
import { AppText } from '../ui/AppText';
import { Tappable } from './Tappable';

interface ChoiceChipProps {
  label: string;
  selected: boolean;
  /** A checkbox can be switched off again, and a radio cannot. */
  role: 'radio' | 'checkbox';
  onPress: () => void;
}

export function ChoiceChip({ label, selected, role, onPress }: ChoiceChipProps): ReactElement {
  return (
    <Tappable
      label={label}
      role={role}
      checked={selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      <AppText variant="smallStrong" color={selected ? palette.accentOnTint : palette.secondaryOnTint} centered>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    borderRadius: radius.round,
    backgroundColor: palette.muted,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accentTint },
});
