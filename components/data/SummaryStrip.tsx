import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radius, space } from '@/styles/tokens';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';

interface SummaryStripProps {
  text: string;
  aside: string;
}

export function SummaryStrip({ text, aside }: SummaryStripProps): ReactElement {
  return (
    <Row spread wrap style={styles.strip}>
      <AppText variant="smallStrong" color={palette.accentOnTint}>
        {text}
      </AppText>
      <AppText variant="small" color={palette.accentOnTint}>
        {aside}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    marginBottom: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: palette.accentTint,
  },
});
