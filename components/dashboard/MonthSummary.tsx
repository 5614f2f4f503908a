import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CurrencyTotals, MonthFigures } from '@/services/entities/dashboardQueries';
import { palette, radius, space } from '@/styles/tokens';
import { money } from '@/utils/display';
import { counted } from '@/utils/wording';
import { FigureRow, NO_FIGURE } from '../data/FigureRow';
import { FigureText } from '../data/FigureText';
import { Pair } from '../layout/Row';
import { Hint } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

interface FigureProps {
  label: string;
  value: string;
  detail?: string;
  /** The month's headline. The others are tinted tiles. */
  leading?: boolean;
}

function Figure({ label, value, detail, leading }: FigureProps): ReactElement {
  const spoken = `${label}: ${value}${detail ? `, ${detail}` : ''}`;
  return (
    <View accessible role="group" aria-label={spoken} style={!leading && styles.tile}>
      <Hint>{label}</Hint>
      <FigureText variant={leading ? 'hero' : 'figure'} color={leading ? palette.accent : palette.accentOnTint}>
        {value}
      </FigureText>
      {detail ? <Hint>{detail}</Hint> : null}
    </View>
  );
}

interface MonthSummaryProps {
  figures: MonthFigures;
  /** The owner's own. Any other is named, since many share a symbol. */
  currency: string;
}

export function MonthSummary({ figures, currency }: MonthSummaryProps): ReactElement {
  const { issued, accepted, rejected, acceptance, unpriced } = figures;
  const totals: CurrencyTotals[] = figures.totals.length > 0 ? figures.totals : [{ currency, won: 0n, quoted: 0n }];
  const named = totals.some((sums) => sums.currency !== currency);
  const answered = accepted + rejected;
  return (
    <>
      {totals.map(({ currency: code, won, quoted }) => (
        <Card key={code}>
          <Figure leading label={`Accepted and closed${named ? ` (${code})` : ''}`} value={money(won, code)} />
          <FigureRow label="Total quoted" value={money(quoted, code)} />
          {rejected > 0 ? <Hint>Rejected quotes are left out.</Hint> : null}
        </Card>
      ))}
      {unpriced > 0 ? (
        <Notice tint="warning" message={`The totals leave out ${counted(unpriced, 'quote')} with no price.`} />
      ) : null}
      <Pair>
        <Figure label="Quotes issued" value={String(issued)} detail={`${issued - answered} unanswered`} />
        <Figure
          label="Acceptance rate"
          value={acceptance === null ? NO_FIGURE : `${acceptance}%`}
          detail={answered > 0 ? `${accepted} of ${answered} answered` : 'No answers yet'}
        />
      </Pair>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: space.md, borderRadius: radius.tile, backgroundColor: palette.accentTint },
});
