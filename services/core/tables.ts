import type { RecipeLine } from '@/models/product';
import type { QuoteLine } from '@/models/quote';
import type { Stamps } from '@/models/record';
import type { RecordsByTable, TableName } from '@/models/wire';
import { exact, truncatedText } from '@/pricing/exactText';
import { unitPriceOf } from '@/pricing/unitPrice';
import { UNITS } from '@/pricing/units';
import { nameKey, searchKey } from '@/utils/textKeys';
import type { Cell } from './bulkSql';

export type ColumnKind = 'plain' | 'boolean' | 'json';

/** Names every field, so a field added to a model does not compile until it has a column. */
type Columns<Row> = Record<Exclude<keyof Row, 'lines'>, ColumnKind>;

export interface LineTable<Parent> {
  name: string;
  parentColumn: string;
  columns: Record<string, ColumnKind>;
  of(parent: Parent): readonly object[];
  /** Whether the chain update still reaches the parent's lines. */
  isLive(parent: Parent): boolean;
}

export interface RecordTable<Row> {
  columns: Columns<Row>;
  /** Columns that follow from the record alone, and never travel. */
  derived: Record<string, (row: Row) => Cell>;
  lines?: LineTable<Row>;
  mediaIds(row: Row): (string | null | undefined)[];
}

const STAMPS: Columns<Stamps> = {
  id: 'plain',
  ownerId: 'plain',
  createdAt: 'plain',
  updatedAt: 'plain',
  editId: 'plain',
  deleted: 'boolean',
};

export const TABLES: { [Name in TableName]: RecordTable<RecordsByTable[Name]> } = {
  profiles: {
    columns: {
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
    derived: {},
    mediaIds: (profile) => [profile.logoPath],
  },

  materials: {
    columns: {
      ...STAMPS,
      name: 'plain',
      purchasePrice: 'plain',
      packageQty: 'plain',
      packageUnit: 'plain',
      equivalences: 'json',
      notes: 'plain',
    },
    derived: {
      dimension: (material) => UNITS[material.packageUnit].dimension,
      unitPrice: (material) => truncatedText(unitPriceOf(material)),
      nameKey: (material) => nameKey(material.name),
      searchKey: (material) => searchKey(material.name),
    },
    mediaIds: () => [],
  },

  products: {
    columns: {
      ...STAMPS,
      name: 'plain',
      kind: 'plain',
      description: 'plain',
      photoPath: 'plain',
      overheadFixed: 'plain',
      overheadPct: 'plain',
      marginPct: 'plain',
      lastPrice: 'json',
    },
    // A tombstone prices itself. The chain update fills these in for every other product.
    derived: {
      sellPrice: ({ lastPrice }) => lastPrice && lastPrice.sellPrice,
      totalCost: ({ lastPrice }) => lastPrice && truncatedText(exact(lastPrice.totalCost)),
      problem: ({ deleted, lastPrice }) => (deleted && !lastPrice ? 'missing' : null),
      searchKey: (product) => searchKey(product.name),
    },
    lines: {
      name: 'recipe_lines',
      parentColumn: 'productId',
      columns: { id: 'plain', materialId: 'plain', qty: 'plain', unit: 'plain' } satisfies Columns<RecipeLine>,
      of: (product) => product.lines,
      isLive: (product) => !product.deleted,
    },
    mediaIds: (product) => [product.photoPath],
  },

  quotes: {
    columns: {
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
    },
    derived: { searchKey: (quote) => searchKey(`#${quote.number} ${quote.customerName}`) },
    lines: {
      name: 'quote_lines',
      parentColumn: 'quoteId',
      columns: {
        id: 'plain',
        productId: 'plain',
        nameSnapshot: 'plain',
        photoSnapshot: 'plain',
        qty: 'plain',
        unitPrice: 'plain',
        priceOverridden: 'boolean',
        lineTotal: 'plain',
      } satisfies Columns<QuoteLine>,
      of: (quote) => quote.lines,
      isLive: (quote) => !quote.closed && !quote.deleted,
    },
    mediaIds: (quote) => [quote.business?.logoPath, ...quote.lines.map((line) => line.photoSnapshot)],
  },
};
