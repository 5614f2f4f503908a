import type { ReactElement } from 'react';
import { FigureRow, NO_FIGURE } from '@/components/data/FigureRow';
import { FieldError } from '@/components/form/FieldError';
import { Hint } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { ProductReading } from '@/hooks/products/productDraft';
import { PROBLEM_TEXT } from '@/models/quoteRules';
import type { ExactText } from '@/pricing/exactText';
import { isMultipleOf, subtract, type Fraction } from '@/pricing/fraction';
import { marginOfPrice } from '@/pricing/product';
import { amount, cost, percent, rate } from '@/utils/display';

function marginText(marginPct: ExactText): string {
  return `${rate(marginPct)} on cost = ${percent(marginOfPrice(marginPct))} of price`;
}

interface PricePanelProps {
  reading: ProductReading;
  currency: string;
}

export function PricePanel({ reading: { price, marginPct }, currency }: PricePanelProps): ReactElement {
  const known = price?.problem === null ? price : null;
  const shown = (cents: Fraction | undefined): string => (cents ? cost(cents, currency) : NO_FIGURE);
  const isRounded = known && !(isMultipleOf(known.materialsCost, 1n) && isMultipleOf(known.totalCost, 1n));
  return (
    <Card title="Cost and price">
      <FigureRow label="Materials cost" value={shown(known?.materialsCost)} />
      <FigureRow label="Overhead" value={shown(known ? subtract(known.totalCost, known.materialsCost) : undefined)} />
      <FigureRow label="Total cost" value={shown(known?.totalCost)} />
      <FigureRow total label="Selling price" value={known ? amount(known.sellPrice, currency) : NO_FIGURE} />
      {marginPct.value ? <Hint>{marginText(marginPct.value)}</Hint> : null}
      {isRounded ? <Hint>≈ is rounded for display only. The price comes from the exact cost.</Hint> : null}
      {price?.problem === 'tooLarge' ? <FieldError message={PROBLEM_TEXT.tooLarge} /> : null}
    </Card>
  );
}
