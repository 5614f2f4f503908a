import { Refusal } from '@/utils/refusal';
import type { Transaction } from './database';

const STAMPS = `id TEXT PRIMARY KEY, ownerId TEXT NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL,
  editId TEXT NOT NULL, deleted INTEGER NOT NULL`;

// Each BLOB is JSONB.
// Names and quote numbers have no UNIQUE index, and lines no foreign key: a merge may break those rules, and must land.
const FIRST_SCHEMA = [
  `CREATE TABLE profiles (${STAMPS},
    name TEXT NOT NULL, logoPath TEXT, phone TEXT, email TEXT, address TEXT, taxId TEXT, currency TEXT NOT NULL,
    defaultVatRate TEXT NOT NULL, defaultMarginPct TEXT NOT NULL, defaultOverheadPct TEXT NOT NULL) STRICT`,

  `CREATE TABLE materials (${STAMPS},
    name TEXT NOT NULL, purchasePrice INTEGER NOT NULL, packageQty TEXT NOT NULL, packageUnit TEXT NOT NULL,
    equivalences BLOB NOT NULL, notes TEXT,
    dimension TEXT NOT NULL, unitPrice TEXT NOT NULL, nameKey TEXT NOT NULL, searchKey TEXT NOT NULL) STRICT`,
  'CREATE INDEX materials_listed ON materials (searchKey, id, deleted)',

  `CREATE TABLE products (${STAMPS},
    name TEXT NOT NULL, kind TEXT NOT NULL, description TEXT, photoPath TEXT, overheadFixed INTEGER NOT NULL,
    overheadPct TEXT NOT NULL, marginPct TEXT NOT NULL, lastPrice BLOB,
    materialsCost TEXT, totalCost TEXT, sellPrice INTEGER, problem TEXT, searchKey TEXT NOT NULL,
    lines BLOB NOT NULL) STRICT`,
  'CREATE INDEX products_listed ON products (searchKey, id) WHERE deleted = 0',

  // Lines are one value in their parent's row, and a view shows them as a table, with the parent's `rowid`. They are `live`
  // until the parent is deleted or closed, and only those are in the index of uses, which keeps history out of it.
  `CREATE VIEW recipe_lines (rowid, productId, live, id, materialId, qty, unit) AS
    SELECT products.rowid, products.id, deleted = 0, value ->> 0, value ->> 1, value ->> 2, value ->> 3
    FROM products, json_each(lines)`,
  `CREATE TABLE material_uses (materialId TEXT NOT NULL, productId TEXT NOT NULL,
    PRIMARY KEY (materialId, productId)) STRICT, WITHOUT ROWID`,

  `CREATE TABLE quotes (${STAMPS},
    number INTEGER NOT NULL, customerName TEXT NOT NULL, customerContact TEXT, date TEXT NOT NULL,
    validDays INTEGER NOT NULL, notes TEXT, status TEXT NOT NULL, closed INTEGER NOT NULL, closedAt TEXT,
    discountType TEXT NOT NULL, discountValue TEXT NOT NULL, vatEnabled INTEGER NOT NULL, vatRate TEXT NOT NULL,
    currency TEXT NOT NULL, subtotal INTEGER, discount INTEGER, vat INTEGER, total INTEGER,
    business BLOB, cost INTEGER, problem TEXT, searchKey TEXT NOT NULL,
    lines BLOB NOT NULL) STRICT`,
  'CREATE INDEX quotes_listed ON quotes (number, closed, status, searchKey, deleted)',
  'CREATE INDEX quotes_by_date ON quotes (date)',

  `CREATE VIEW quote_lines (rowid, quoteId, live,
      id, productId, nameSnapshot, photoSnapshot, qty, unitPrice, priceOverridden, lineTotal) AS
    SELECT quotes.rowid, quotes.id, deleted = 0 AND closed = 0,
      value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7
    FROM quotes, json_each(lines)`,
  `CREATE TABLE product_uses (productId TEXT NOT NULL, quoteId TEXT NOT NULL,
    PRIMARY KEY (productId, quoteId)) STRICT, WITHOUT ROWID`,

  // `resend` marks a record that is pending only because the server was restored, and holds no edit made here.
  `CREATE TABLE sync_state (recordId TEXT PRIMARY KEY, tableName TEXT NOT NULL, pending INTEGER NOT NULL,
    resend INTEGER NOT NULL DEFAULT 0, refusal TEXT, lastSyncedAt TEXT) STRICT`,
  'CREATE INDEX sync_state_pending ON sync_state (tableName) WHERE pending = 1',

  // Every media id that a record has named, and which way its file still has to travel: 'upload', 'download' or NULL.
  `CREATE TABLE media (id TEXT PRIMARY KEY, transfer TEXT, attempts INTEGER NOT NULL DEFAULT 0,
    retryAt INTEGER NOT NULL DEFAULT 0, refusal TEXT) STRICT`,
  'CREATE INDEX media_waiting ON media (retryAt) WHERE transfer IS NOT NULL',

  // Unsent edits that another device's version replaced, whole, until the owner takes them back or lets them go.
  'CREATE TABLE lost_edits (editId TEXT PRIMARY KEY, record BLOB NOT NULL) STRICT',

  // The open screens, bottom first, while an editor among them has unsaved changes. They never leave this device.
  'CREATE TABLE drafts (position INTEGER PRIMARY KEY, recordId TEXT, screen TEXT NOT NULL) STRICT',
  'CREATE INDEX drafts_by_record ON drafts (recordId)',

  `CREATE TABLE device_state (highestQuoteNumber INTEGER NOT NULL, clockOffset INTEGER NOT NULL,
    cursor TEXT, checkpoint TEXT) STRICT`,
  'INSERT INTO device_state (highestQuoteNumber, clockOffset) VALUES (0, 0)',
];

/** Migration N is at index N - 1, and `user_version` records the last one run. A released one is never edited. */
const MIGRATIONS: readonly string[][] = [FIRST_SCHEMA];

export async function migrate(sql: Transaction): Promise<void> {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Refusal('Your data was saved by a newer version of this app. Update the app to open it.');
  }
  if (version === MIGRATIONS.length) return;
  for (const statement of MIGRATIONS.slice(version).flat()) await sql.run(statement);
  await sql.run(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
