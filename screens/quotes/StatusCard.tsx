import type { ReactElement } from 'react';
import { Button } from '@/components/buttons/Button';
import { Pair, Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { QuoteActions } from '@/hooks/quotes/useQuoteActions';
import type { Quote } from '@/models/quote';
import { quoteBadges } from './quoteBadges';

interface StatusCardProps {
  quote: Quote;
  sharesNumber: boolean;
  actions: QuoteActions;
}

export function StatusCard({ quote, sharesNumber, actions }: StatusCardProps): ReactElement {
  const button = { kind: 'outline', disabled: actions.submission.busy } as const;
  return (
    <Card>
      <Row spread wrap>
        <AppText variant="title">Status</AppText>
        {quoteBadges(quote, false).map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
      {sharesNumber ? (
        <Notice
          tint="warning"
          message={`Another quote is also #${quote.number}. Renumber the one that no customer holds yet.`}
        >
          <Button {...button} title="Renumber" onPress={actions.renumber} />
        </Notice>
      ) : null}
      {quote.status === 'open' ? (
        <Pair>
          <Button {...button} title="Mark accepted" onPress={() => actions.mark('accepted')} />
          <Button {...button} title="Mark rejected" kind="danger" onPress={() => actions.mark('rejected')} />
        </Pair>
      ) : (
        <Button {...button} title="Back to open" onPress={() => actions.mark('open')} />
      )}
      <Pair>
        <Button {...button} title="Duplicate" kind="neutral" onPress={actions.duplicate} />
        <Button {...button} title="Close quote" kind="neutral" onPress={actions.close} />
      </Pair>
    </Card>
  );
}
