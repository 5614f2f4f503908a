import type { ReactElement } from 'react';
import { FigureRow, NO_FIGURE } from '@/components/data/FigureRow';
import { Hint } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { tints } from '@/styles/tokens';
import { amount } from '@/utils/display';

interface ProfitCardProps {
  /** The subtotal less the discount. */
  net: number | null;
  cost: number | null;
  currency: string;
}

export function ProfitCard({ net, cost, currency }: ProfitCardProps): ReactElement {
  const profit = net === null || cost === null ? null : net - cost;
  const isLoss = profit !== null && profit < 0;
  return (
    <Card tinted title="For your eyes only">
      <FigureRow label="Your cost" value={cost === null ? NO_FIGURE : amount(cost, currency)} />
      <FigureRow
        label="Your profit"
        value={profit === null ? NO_FIGURE : amount(profit, currency)}
        color={isLoss ? tints.danger.text : tints.success.text}
      />
      {isLoss ? (
        <Notice tint="danger" message={`Below cost: you lose ${amount(-profit, currency)} on this quote.`} />
      ) : null}
      <Hint>After the discount and before VAT. Never on the PDF.</Hint>
    </Card>
  );
}
