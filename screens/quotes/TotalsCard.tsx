import type { ReactElement } from 'react';
import { FigureRow, NO_FIGURE } from '@/components/data/FigureRow';
import { Card } from '@/components/ui/Card';
import type { StoredTotals } from '@/models/quoteRules';
import { appliedDiscountPct, type QuoteTerms } from '@/pricing/quote';
import { amount, money, rate } from '@/utils/display';

interface TotalsCardProps {
  totals: StoredTotals | null;
  /** A rate is left out while its field cannot be read. */
  terms: Partial<QuoteTerms>;
  currency: string;
}

export function TotalsCard({ totals, terms, currency }: TotalsCardProps): ReactElement {
  const shown = (cents: number | undefined): string => (cents === undefined ? NO_FIGURE : amount(cents, currency));
  const discountPct = terms.discountType === 'pct' && terms.discountValue && appliedDiscountPct(terms.discountValue);
  return (
    <Card title="Totals">
      <FigureRow label="Subtotal" value={shown(totals?.subtotal)} />
      <FigureRow
        label={discountPct ? `Discount (${rate(discountPct)})` : 'Discount'}
        value={shown(totals ? -totals.discount : undefined)}
      />
      {terms.vatEnabled ? <FigureRow label="Before VAT" value={shown(totals?.net)} /> : null}
      <FigureRow
        label={terms.vatEnabled && terms.vatRate ? `VAT (${rate(terms.vatRate)})` : 'VAT'}
        value={terms.vatEnabled ? shown(totals?.vat) : 'None'}
      />
      <FigureRow total label="Total" value={totals ? money(totals.total, currency) : NO_FIGURE} />
    </Card>
  );
}
