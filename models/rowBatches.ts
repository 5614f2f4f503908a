import { recordOf, rowOf } from './rows';
import type { SyncRecord, TableName } from './wire';

/** A record as the server keeps it. */
export interface StoredRow {
  table: TableName;
  json: string;
  /** The media ids that it names, with a space between them. */
  media: string;
}

/** Rows of one table. */
export interface RowBatch {
  count: number;
  /** The text of a JSON array, which a device hands to SQLite unread. */
  json: string;
  /** Each media id that the rows name. */
  media: string[];
}

export type RowBatches = Partial<Record<TableName, RowBatch>>;

function mediaIdsOf(record: SyncRecord): (string | null | undefined)[] {
  switch (record.table) {
    case 'profiles':
      return [record.logoPath];
    case 'materials':
      return [];
    case 'products':
      return [record.photoPath];
    case 'quotes':
      return [record.business?.logoPath, ...record.lines.map((line) => line.photoSnapshot)];
  }
}

/** One character past ASCII would make a whole page slower to decode. */
function asciiJson(row: unknown[]): string {
  return JSON.stringify(row).replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

export function storedRowOf(record: SyncRecord): StoredRow {
  const { table } = record;
  return { table, json: asciiJson(rowOf(table, record)), media: mediaIdsOf(record).filter(Boolean).join(' ') };
}

function named(table: TableName, row: unknown[]): SyncRecord {
  return { table, ...recordOf(table, row) } as SyncRecord;
}

export function syncRecordOf({ table, json }: StoredRow): SyncRecord {
  return named(table, JSON.parse(json) as unknown[]);
}

/** Joins the rows' texts without reading them. */
export function batchOf(rows: readonly StoredRow[]): RowBatch {
  const media = new Set(rows.flatMap((row) => (row.media ? row.media.split(' ') : [])));
  return { count: rows.length, json: `[${rows.map((row) => row.json).join(',')}]`, media: [...media] };
}

export function batchesOf(rows: readonly StoredRow[]): RowBatches {
  const tables = [...new Set(rows.map((row) => row.table))];
  return Object.fromEntries(tables.map((table) => [table, batchOf(rows.filter((row) => row.table === table))]));
}

export function recordsIn(table: TableName, { json }: RowBatch): SyncRecord[] {
  return (JSON.parse(json) as unknown[][]).map((row) => named(table, row));
}
