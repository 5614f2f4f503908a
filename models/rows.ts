import { truncatedText } from '@/pricing/exactText';
import { unitPriceOf } from '@/pricing/unitPrice';
import { UNITS } from '@/pricing/units';
import { QUOTE_LINE, RECIPE_LINE, type LineFormat } from './packedLines';
import type { Stamps } from './record';
import { nameKey, searchKey } from './textKeys';
import type { RecordsByTable, TableName } from './wire';

// A row is a record as an array. The server stores and sends it in the order below, and a device hands that text to
// SQLite unread. So the order is a stored format: a new cell goes at the end, where older apps pass over it.

type FieldKind = 'plain' | 'boolean' | 'json' | LineFormat<object>;

/** Names every field, so a field added to a model does not compile until it has a cell. A function derives one. */
type Layout<Row> = Record<keyof Row, FieldKind> & Record<string, FieldKind | ((record: Row) => unknown)>;

const STAMPS: Record<keyof Stamps, FieldKind> = {
  id: 'plain',
  ownerId: 'plain',
  createdAt: 'plain',
  updatedAt: 'plain',
  editId: 'plain',
  deleted: 'boolean',
};

export const LAYOUTS: { [Name in TableName]: Layout<RecordsByTable[Name]> } = {
  profiles: {
    ...STAMPS,
    name: 'plain',
    logoPath: 'plain',
    phone: 'plain',
    email: 'plain',
    address: 'plain',
    taxId: 'plain',
    currency: 'plain',
    defaultVatRate: 'plain',
    defaultMarginPct: 'plain',
    defaultOverheadPct: 'plain',
  },

  materials: {
    ...STAMPS,
    name: 'plain',
    purchasePrice: 'plain',
    packageQty: 'plain',
    packageUnit: 'plain',
    equivalences: 'json',
    notes: 'plain',
    dimension: (material) => UNITS[material.packageUnit].dimension,
    unitPrice: (material) => truncatedText(unitPriceOf(material)),
    nameKey: (material) => nameKey(material.name),
    searchKey: (material) => searchKey(material.name),
  },

  products: {
    ...STAMPS,
    name: 'plain',
    kind: 'plain',
    description: 'plain',
    photoPath: 'plain',
    overheadFixed: 'plain',
    overheadPct: 'plain',
    marginPct: 'plain',
    lastPrice: 'json',
    lines: RECIPE_LINE,
    searchKey: (product) => searchKey(product.name),
  },

  quotes: {
    ...STAMPS,
    number: 'plain',
    customerName: 'plain',
    customerContact: 'plain',
    date: 'plain',
    validDays: 'plain',
    notes: 'plain',
    status: 'plain',
    closed: 'boolean',
    closedAt: 'plain',
    discountType: 'plain',
    discountValue: 'plain',
    vatEnabled: 'boolean',
    vatRate: 'plain',
    currency: 'plain',
    subtotal: 'plain',
    discount: 'plain',
    vat: 'plain',
    total: 'plain',
    business: 'json',
    cost: 'plain',
    lines: QUOTE_LINE,
    searchKey: (quote) => searchKey(`#${quote.number} ${quote.customerName}`),
  },
};

type Fields = Record<string, unknown>;

export function rowOf<Name extends TableName>(table: Name, record: RecordsByTable[Name]): unknown[] {
  return Object.entries(LAYOUTS[table]).map(([field, kind]) => {
    if (typeof kind === 'function') return kind(record);
    const value = (record as unknown as Fields)[field];
    return typeof kind === 'string' ? value : (value as object[]).map(kind.pack);
  });
}

function fieldOf(kind: FieldKind, cell: unknown): unknown {
  if (typeof kind === 'object') return (cell as unknown[]).map(kind.unpack);
  // SQLite has 0 and 1 for booleans.
  return kind === 'boolean' ? Boolean(cell) : cell;
}

export function recordOf<Name extends TableName>(table: Name, row: readonly unknown[]): RecordsByTable[Name] {
  const record: Fields = {};
  Object.entries(LAYOUTS[table]).forEach(([field, kind], at) => {
    if (typeof kind !== 'function') record[field] = fieldOf(kind, row[at]);
  });
  return record as unknown as RecordsByTable[Name];
}
