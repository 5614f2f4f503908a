import { randomUUID } from 'node:crypto';
import type { MaterialInput } from '@/models/material';
import type { ProductInput, RecipeLine } from '@/models/product';
import type { QuoteInput, QuoteLineInput } from '@/models/quote';
import type { UnitId } from '@/pricing/units';
import type { Account } from '@/services/core/account';
import { Database, type Connection } from '@/services/core/database';
import { openNodeConnection } from './nodeSqlite';

export async function openTestAccount(
  overrides: Partial<Account> = {},
  connection: Connection = openNodeConnection(),
): Promise<Account> {
  return { ownerId: randomUUID(), now: Date.now, newId: randomUUID, db: await Database.open(connection), ...overrides };
}

/** Flour, 1 kg for 1,000.00, unless changed. */
export function materialInput(changes: Partial<MaterialInput> = {}): MaterialInput {
  return {
    name: 'Flour',
    purchasePrice: 100000,
    packageQty: '1',
    packageUnit: 'kg',
    equivalences: [],
    notes: null,
    ...changes,
  };
}

export function recipeLine(materialId: string, qty: string, unit: UnitId): RecipeLine {
  return { id: randomUUID(), materialId, qty, unit };
}

export function productInput(changes: Partial<ProductInput> = {}): ProductInput {
  const markups = { overheadFixed: 0, overheadPct: '0', marginPct: '0' };
  return { name: 'Bread', kind: 'product', description: null, photoPath: null, lines: [], ...markups, ...changes };
}

/** A price makes the line overridden. */
export function quoteLine(productId: string, qty: string = '1', unitPrice: number | null = null): QuoteLineInput {
  const snapshot = { nameSnapshot: 'Item', photoSnapshot: null };
  return { id: randomUUID(), productId, ...snapshot, qty, unitPrice, priceOverridden: unitPrice !== null };
}

export function quoteInput(changes: Partial<QuoteInput> = {}): QuoteInput {
  return {
    customerName: 'Corner Café',
    customerContact: null,
    date: '2027-01-06',
    validDays: 30,
    notes: null,
    discountType: 'none',
    discountValue: '0',
    vatEnabled: false,
    vatRate: '0',
    lines: [],
    ...changes,
  };
}
