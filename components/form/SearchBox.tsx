import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { controlStyles, inputProps } from '@/styles/controls';
import { palette, radius, size, space } from '@/styles/tokens';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Row';
import { Icon } from '../ui/Icon';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactElement {
  return (
    <Row style={styles.box}>
      <Icon name="search" color={palette.secondary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        {...inputProps}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        style={[controlStyles.text, styles.input]}
      />
      {value === '' ? null : <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    borderRadius: radius.control,
    backgroundColor: palette.search,
  },
  input: { flex: 1, minWidth: 0, minHeight: size.tap },
});
