import { randomBytes, randomUUID } from 'node:crypto';
import { DEFAULT_PROFILE, headerOf } from '../../models/profile';
import { editTime } from '../../models/record';
import { recordsIn } from '../../models/rowBatches';
import { TABLE_NAMES, type PullRequest, type SyncApi, type SyncRecord, type TableName } from '../../models/wire';

type Of<Name extends TableName> = Extract<SyncRecord, { table: Name }>;

export const T0 = '2027-01-06T10:00:00.000Z';

const stamps = (ownerId: string) => ({
  id: randomUUID(),
  ownerId,
  createdAt: T0,
  updatedAt: T0,
  editId: randomUUID(),
  deleted: false,
});

export function profile(ownerId: string, changes: Partial<Of<'profiles'>> = {}): Of<'profiles'> {
  return { table: 'profiles', ...stamps(ownerId), id: ownerId, ...DEFAULT_PROFILE, ...changes };
}

export function material(ownerId: string, changes: Partial<Of<'materials'>> = {}): Of<'materials'> {
  const bought = { purchasePrice: 100000, packageQty: '1', packageUnit: 'kg' } as const;
  return {
    table: 'materials',
    ...stamps(ownerId),
    name: 'Flour',
    ...bought,
    equivalences: [],
    notes: null,
    ...changes,
  };
}

export function product(ownerId: string, changes: Partial<Of<'products'>> = {}): Of<'products'> {
  return {
    table: 'products',
    ...stamps(ownerId),
    name: 'Bread',
    kind: 'product',
    description: null,
    photoPath: null,
    overheadFixed: 2000,
    overheadPct: '10',
    marginPct: '50',
    lastPrice: null,
    lines: [{ id: randomUUID(), materialId: randomUUID(), qty: '250', unit: 'g' }],
    ...changes,
  };
}

export function line(changes: Partial<Of<'quotes'>['lines'][number]> = {}): Of<'quotes'>['lines'][number] {
  const snapshot = { productId: randomUUID(), nameSnapshot: 'Bread', photoSnapshot: null };
  return {
    id: randomUUID(),
    ...snapshot,
    qty: '2',
    unitPrice: 500,
    priceOverridden: false,
    lineTotal: 1000,
    ...changes,
  };
}

export function quote(ownerId: string, changes: Partial<Of<'quotes'>> = {}): Of<'quotes'> {
  return {
    table: 'quotes',
    ...stamps(ownerId),
    number: 1,
    customerName: 'Corner Café',
    customerContact: null,
    date: '2027-01-06',
    validDays: 30,
    notes: null,
    status: 'open',
    closed: false,
    closedAt: null,
    discountType: 'none',
    discountValue: '0',
    vatEnabled: false,
    vatRate: '0',
    currency: 'USD',
    subtotal: 1000,
    discount: 0,
    vat: 0,
    total: 1000,
    business: null,
    cost: null,
    lines: [line()],
    ...changes,
  };
}

/** The next version of a record. */
export function edited<Row extends SyncRecord>(record: Row, changes: Partial<Row> = {}): Row {
  return { ...record, updatedAt: editTime(0, record), editId: randomUUID(), ...changes };
}

export function closed(open: Of<'quotes'>, closedAt: string = T0): Of<'quotes'> {
  return edited(open, { closed: true, closedAt, updatedAt: closedAt, business: headerOf(DEFAULT_PROFILE), cost: 600 });
}

/** Random bytes behind a JPEG signature. */
export function jpeg(bytes: number = 2000): Buffer {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe0]), randomBytes(bytes - 4)]);
}

export function times<Item>(count: number, make: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

/** A device that only pulls: what it holds, and where it has got to. */
export class Replica {
  readonly records = new Map<string, SyncRecord>();
  private position: PullRequest = {};

  async catchUp(api: SyncApi): Promise<this> {
    for (;;) {
      const { rows, cursor, checkpoint, remaining } = await api.pullRows(this.position);
      for (const table of TABLE_NAMES) {
        const batch = rows[table];
        for (const record of batch ? recordsIn(table, batch) : []) this.records.set(record.id, record);
      }
      this.position = { since: cursor ?? undefined, checkpoint: checkpoint ?? undefined };
      if (remaining === 0) return this;
    }
  }
}

export function byId(records: SyncRecord[]): Map<string, SyncRecord> {
  return new Map(records.map((record) => [record.id, record]));
}
