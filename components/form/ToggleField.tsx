import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, size, space } from '@/styles/tokens';
import { Tappable } from '../buttons/Tappable';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';

interface ToggleFieldProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, because the platform's own is shorter than a thumb. */
export function ToggleField({ label, value, onChange }: ToggleFieldProps): ReactElement {
  return (
    <Tappable role="switch" label={label} checked={value} onPress={() => onChange(!value)}>
      <Row spread>
        <AppText variant="title">{label}</AppText>
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: { width: size.addButton, padding: space.xs, borderRadius: radius.round, backgroundColor: palette.inputBorder },
  on: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: size.icon, height: size.icon, borderRadius: radius.round, backgroundColor: palette.onAccent },
});
