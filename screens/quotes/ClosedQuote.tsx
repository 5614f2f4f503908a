import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { FigureRow, NO_FIGURE } from '@/components/data/FigureRow';
import { FigureText } from '@/components/data/FigureText';
import { EditorLayout } from '@/components/layout/EditorLayout';
import { Pair, Row } from '@/components/layout/Row';
import { AppText, Hint } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Thumbnail } from '@/components/ui/Thumbnail';
import type { QuoteActions } from '@/hooks/quotes/useQuoteActions';
import type { Quote } from '@/models/quote';
import { storedTotals } from '@/models/quoteRules';
import { quantityText } from '@/pricing/format';
import { palette, size, space } from '@/styles/tokens';
import { addDays, dayOf, dayText } from '@/utils/calendar';
import { DEVICE_MARKS } from '@/utils/deviceMarks';
import { amount, money } from '@/utils/display';
import { ProfitCard } from './ProfitCard';
import { quoteBadges } from './quoteBadges';
import { TotalsCard } from './TotalsCard';

interface ClosedQuoteProps {
  quote: Quote;
  sharesNumber: boolean;
  actions: QuoteActions;
}

/** Shows only what closing froze. */
export function ClosedQuote({ quote, sharesNumber, actions }: ClosedQuoteProps): ReactElement {
  const { currency } = quote;
  const totals = storedTotals(quote);
  const { busy } = actions.submission;
  return (
    <EditorLayout
      submission={actions.submission}
      actions={
        <Pair snug>
          <Button title="Duplicate" kind="outline" disabled={busy} onPress={actions.duplicate} />
          <Button title="Export PDF" disabled={busy} onPress={actions.exportPdf} />
        </Pair>
      }
    >
      {/* Nothing else here takes the focus, and a keyboard needs it to scroll. */}
      <View style={styles.hero} tabIndex={0}>
        <FigureText variant="hero" color={palette.accent} centered testID="headline">
          {totals ? money(totals.total, currency) : NO_FIGURE}
        </FigureText>
        <Row wrap style={styles.badges}>
          {quoteBadges(quote, sharesNumber).map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
        {quote.closedAt ? (
          <Hint centered>{`Prices fixed on ${dayText(dayOf(Date.parse(quote.closedAt)))}`}</Hint>
        ) : null}
      </View>
      <Card>
        <FigureRow label="Customer" value={quote.customerName} />
        {quote.customerContact ? <FigureRow label="Contact" value={quote.customerContact} /> : null}
        <FigureRow label="Date" value={dayText(quote.date)} />
        <FigureRow label="Valid until" value={dayText(addDays(quote.date, quote.validDays))} />
      </Card>
      <Card title="Items">
        {quote.lines.map((line) => (
          <Row key={line.id}>
            <Thumbnail mediaId={line.photoSnapshot} size={size.tap} />
            <View style={styles.line}>
              <AppText variant="strong">{line.nameSnapshot}</AppText>
              <FigureRow
                label={`${quantityText(line.qty, DEVICE_MARKS)} × ${amount(line.unitPrice ?? 0, currency)}`}
                value={amount(line.lineTotal ?? 0, currency)}
              />
            </View>
          </Row>
        ))}
      </Card>
      <TotalsCard totals={totals} terms={quote} currency={currency} />
      <ProfitCard net={totals?.net ?? null} cost={quote.cost} currency={currency} />
      {quote.notes ? (
        <Card title="Notes">
          <AppText>{quote.notes}</AppText>
        </Card>
      ) : null}
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  badges: { justifyContent: 'center' },
  line: { flex: 1 },
});
