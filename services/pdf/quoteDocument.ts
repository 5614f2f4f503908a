import type { BusinessHeader } from '@/models/profile';
import type { Quote } from '@/models/quote';
import { gapsOf } from '@/models/quoteRules';
import { exact } from '@/pricing/exactText';
import { quantityText, type Marks } from '@/pricing/format';
import { compare, HUNDRED } from '@/pricing/fraction';
import { addDays, dayText } from '@/utils/calendar';
import { moneyText } from '@/utils/currencies';
import { Refusal } from '@/utils/refusal';

export interface Labelled {
  label: string;
  value: string;
}

export interface DocumentLine {
  name: string;
  /** A media id. */
  photo: string | null;
  qty: string;
  unitPrice: string;
  amount: string;
}

/** All that the customer sees, as finished text. It has no place for a cost or a margin. */
export interface QuoteDocument {
  /** "Quote-12", without the extension. */
  fileName: string;
  title: string;
  businessName: string;
  /** A media id. */
  logo: string | null;
  businessDetails: string[];
  customerName: string;
  customerContact: string | null;
  dates: Labelled[];
  lines: DocumentLine[];
  /** What leads to the total. Empty when the lines add up to it by themselves. */
  steps: Labelled[];
  total: Labelled;
  notes: string | null;
}

function detailsOf({ address, phone, email, taxId }: BusinessHeader): string[] {
  return [address, phone, email, taxId && `Tax ID: ${taxId}`].filter((detail): detail is string => Boolean(detail));
}

function discountLabel({ discountType, discountValue }: Quote, marks: Marks): string {
  if (discountType !== 'pct') return 'Discount';
  const applied = compare(exact(discountValue), HUNDRED) > 0 ? '100' : discountValue;
  return `Discount (${quantityText(applied, marks)}%)`;
}

/** Every figure is the stored one. A closed quote keeps its own header, and any other takes `profile`'s. */
export function quoteDocument(quote: Quote, profile: BusinessHeader, marks: Marks): QuoteDocument {
  const [gap] = gapsOf(quote, quote.currency);
  if (gap) throw new Refusal(gap.message, gap.field);

  const money = (cents: number | null): string => {
    if (cents === null) throw new Refusal('This quote has no total yet. Open it and save it again.');
    return moneyText(cents, quote.currency, marks);
  };
  const adjustments: Labelled[] = [];
  if (quote.discount) adjustments.push({ label: discountLabel(quote, marks), value: money(-quote.discount) });
  if (quote.vatEnabled)
    adjustments.push({ label: `VAT (${quantityText(quote.vatRate, marks)}%)`, value: money(quote.vat) });

  const business = quote.business ?? profile;
  return {
    fileName: `Quote-${quote.number}`,
    title: `Quote #${quote.number}`,
    businessName: business.name,
    logo: business.logoPath,
    businessDetails: detailsOf(business),
    customerName: quote.customerName,
    customerContact: quote.customerContact,
    dates: [
      { label: 'Date', value: dayText(quote.date) },
      { label: 'Valid until', value: dayText(addDays(quote.date, quote.validDays)) },
    ],
    lines: quote.lines.map((line) => ({
      name: line.nameSnapshot,
      photo: line.photoSnapshot,
      qty: quantityText(line.qty, marks),
      unitPrice: money(line.unitPrice),
      amount: money(line.lineTotal),
    })),
    steps: adjustments.length > 0 ? [{ label: 'Subtotal', value: money(quote.subtotal) }, ...adjustments] : [],
    // Many currencies share a symbol, so the code stands once.
    total: { label: `Total (${quote.currency})`, value: money(quote.total) },
    notes: quote.notes,
  };
}

export function hasHeader({ businessName, logo, businessDetails }: QuoteDocument): boolean {
  return businessName !== '' || logo !== null || businessDetails.length > 0;
}

export function photosOf({ lines }: QuoteDocument): string[] {
  return [...new Set(lines.flatMap((line) => line.photo ?? []))];
}
