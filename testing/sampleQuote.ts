import { randomUUID } from 'node:crypto';
import { DEFAULT_PROFILE, type ProfileInput } from '@/models/profile';
import type { Quote, QuoteInput } from '@/models/quote';
import type { Account } from '@/services/core/account';
import { saveProduct } from '@/services/entities/productCommands';
import { saveQuote } from '@/services/entities/quoteCommands';
import { productInput, quoteInput, quoteLine } from './accounts';

export const BAKERY: ProfileInput = {
  ...DEFAULT_PROFILE,
  name: 'Harbour Bakery',
  phone: '+1 555 0100',
  email: 'orders@bakery.example',
  address: '12 Quay Street\nPortside',
  taxId: '12-3456789',
};

export type Item = [name: string, qty: string, cents: number, photoPath?: string | null];

/** Saves a product for each item, and a quote for them all. */
export async function saveQuoteOf(account: Account, items: Item[], changes: Partial<QuoteInput> = {}): Promise<Quote> {
  const lines = [];
  for (const [name, qty, overheadFixed, photoPath = null] of items) {
    const id = randomUUID();
    await saveProduct(account, id, productInput({ name, overheadFixed, photoPath }));
    lines.push(quoteLine(id, qty));
  }
  return saveQuote(account, randomUUID(), quoteInput({ lines, ...changes }));
}
