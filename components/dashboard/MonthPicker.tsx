import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '@/styles/tokens';
import { addMonths, monthText, thisMonth } from '@/utils/calendar';
import { IconButton } from '../buttons/IconButton';
import { Compact } from '../layout/Compact';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';

interface MonthPickerProps {
  month: string;
  onChange: (month: string) => void;
}

export function MonthPicker({ month, onChange }: MonthPickerProps): ReactElement {
  const color = palette.accentOnTint;
  return (
    <View style={styles.panel}>
      <Row style={styles.row}>
        <Compact>
          <AppText variant="title" role="heading" aria-live="polite" color={color} style={styles.month}>
            {monthText(month)}
          </AppText>
        </Compact>
        {month === thisMonth() ? null : (
          <IconButton icon="today" label="Back to this month" color={color} onPress={() => onChange(thisMonth())} />
        )}
        <IconButton
          icon="chevron-left"
          label="Previous month"
          color={color}
          onPress={() => onChange(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          color={color}
          onPress={() => onChange(addMonths(month, 1))}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.control,
    backgroundColor: palette.accentTint,
  },
  row: { columnGap: 0 },
  month: { flexGrow: 1 },
});
