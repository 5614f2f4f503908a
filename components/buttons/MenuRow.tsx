import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, size, space, tints } from '@/styles/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Tappable } from './Tappable';

interface MenuRowProps {
  icon: IconName;
  /** Takes the icon's place. */
  picture?: ReactNode;
  /** For a step, which a tick then marks. */
  done?: boolean;
  title: string;
  summary: string;
  onPress: () => void;
}

/** A tinted row that opens a screen, and says what is set there. */
export function MenuRow({ icon, picture, done, title, summary, onPress }: MenuRowProps): ReactElement {
  return (
    <Tappable label={`${title}, ${done ? 'done, ' : ''}${summary}`} onPress={onPress} style={styles.row}>
      <View style={styles.emblem}>
        {picture ?? (done ? <Icon name="check-circle" color={tints.success.text} /> : <Icon name={icon} />)}
      </View>
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="small" color={palette.secondaryOnTint} numberOfLines={3}>
          {summary}
        </AppText>
      </View>
      <Icon name="chevron-right" color={palette.secondaryOnTint} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: palette.accentTint,
  },
  emblem: { width: size.tap, alignItems: 'center' },
  text: { flex: 1 },
});
