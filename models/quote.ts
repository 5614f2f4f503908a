import type { ExactText } from '@/pricing/exactText';
import type { QuoteTerms } from '@/pricing/quote';
import type { BusinessHeader } from './profile';
import type { Stamps } from './record';

export const QUOTE_STATUSES = ['open', 'accepted', 'rejected'] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

/** Until its quote is closed, a line follows its product's name, photo and, unless overridden, price. */
export interface QuoteLineInput {
  id: string;
  productId: string | null;
  nameSnapshot: string;
  /** A media id. */
  photoSnapshot: string | null;
  qty: ExactText;
  /** Null while the product cannot be priced. Never null when overridden. */
  unitPrice: number | null;
  priceOverridden: boolean;
}

export interface QuoteLine extends QuoteLineInput {
  lineTotal: number | null;
}

export interface QuoteInput extends QuoteTerms {
  /** May be empty until the quote is closed or exported. */
  customerName: string;
  customerContact: string | null;
  /** A local calendar day, YYYY-MM-DD. */
  date: string;
  validDays: number;
  notes: string | null;
  lines: QuoteLineInput[];
}

/** Derived on each device until the quote is closed, and null while it cannot be priced. Frozen from then on. */
export interface QuoteFigures {
  currency: string;
  subtotal: number | null;
  discount: number | null;
  vat: number | null;
  total: number | null;
}

export interface Quote extends Stamps, QuoteInput, QuoteFigures {
  number: number;
  status: QuoteStatus;
  lines: QuoteLine[];
  closed: boolean;
  closedAt: string | null;
  /** Set by closing. */
  business: BusinessHeader | null;
  /** The owner's cost in cents, set by closing unless a product had none. */
  cost: number | null;
}
