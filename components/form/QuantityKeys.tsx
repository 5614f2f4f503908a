import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/styles/tokens';
import { Button } from '../buttons/Button';
import type { InsertText } from './FormContext';
import { keepFocus } from './focus';

interface QuantityKeysProps {
  insert: InsertText;
}

export function QuantityKeys({ insert }: QuantityKeysProps): ReactElement {
  return (
    <View style={styles.keys} {...keepFocus}>
      <Button title="/" label="Type a fraction bar" kind="neutral" style={styles.key} onPress={() => insert('/')} />
      <Button title="×" label="Type a times sign" kind="neutral" style={styles.key} onPress={() => insert(' × ')} />
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', gap: space.sm },
  key: { minHeight: size.tap },
});
