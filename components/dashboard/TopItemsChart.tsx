import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { marked, quantityShown } from '@/pricing/format';
import { asPercent, roundHalfUp, ZERO } from '@/pricing/fraction';
import type { QuotedItem } from '@/services/entities/dashboardQueries';
import { palette, space } from '@/styles/tokens';
import { DEVICE_MARKS } from '@/utils/deviceMarks';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

const BAR = { height: space.md, rx: space.xs };

/** So that a small quantity beside a huge one still shows. */
const LEAST_PERCENT = 2;

interface TopItemsChartProps {
  /** The largest first. */
  items: QuotedItem[];
}

/** Bars lie flat under their names, which leaves long names the whole width. */
export function TopItemsChart({ items }: TopItemsChartProps): ReactElement {
  const largest = items[0]?.qty ?? ZERO;
  return (
    <Card title="Most quoted items">
      {items.map(({ name, qty }) => {
        const quantity = marked(quantityShown(qty, DEVICE_MARKS));
        const percent = Math.max(LEAST_PERCENT, Number(roundHalfUp(asPercent(qty, largest) ?? ZERO)));
        return (
          <View key={name} accessible role="img" aria-label={`${name}: ${quantity} quoted`} style={styles.item}>
            <Row spread>
              <AppText variant="small">{name}</AppText>
              <AppText variant="smallStrong" style={styles.quantity}>
                {quantity}
              </AppText>
            </Row>
            <Svg width="100%" height={BAR.height}>
              <Rect {...BAR} width="100%" fill={palette.muted} />
              <Rect {...BAR} width={`${percent}%`} fill={palette.accent} />
            </Svg>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.xs },
  quantity: { flexShrink: 0, maxWidth: '60%' },
});
