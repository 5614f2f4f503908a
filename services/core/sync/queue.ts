import type { SyncRecord, TableName } from '@/models/wire';
import type { Reader, Transaction } from '../database';
import { readSyncRecords } from './merge';

/** What this device holds that the server does not. */
export interface Unsynced {
  records: number;
  photos: number;
  /** How many of both the server has refused. */
  refused: number;
}

export async function readUnsynced(sql: Reader): Promise<Unsynced> {
  const [counts] = await sql.all<Unsynced>(
    `SELECT records, photos, refusedRecords + refusedPhotos AS refused FROM
      (SELECT count(*) AS records, count(refusal) AS refusedRecords FROM sync_state WHERE pending = 1),
      (SELECT count(*) AS photos, count(refusal) AS refusedPhotos FROM media WHERE transfer = 'upload')`,
  );
  return counts ?? { records: 0, photos: 0, refused: 0 };
}

export interface Refused {
  id: string;
  /** Null for a photo. */
  record: SyncRecord | null;
  reason: string;
}

export async function listRefused(sql: Reader, limit: number): Promise<Refused[]> {
  const rows = await sql.all<{ id: string; tableName: TableName | null; reason: string }>(
    `SELECT recordId AS id, tableName, refusal AS reason FROM sync_state WHERE pending = 1 AND refusal IS NOT NULL
      UNION ALL SELECT id, NULL, refusal FROM media WHERE transfer = 'upload' AND refusal IS NOT NULL LIMIT ?`,
    limit,
  );
  return Promise.all(
    rows.map(async ({ id, tableName, reason }) => {
      const [record = null] = tableName ? await readSyncRecords(sql, tableName, [id]) : [];
      return { id, record, reason };
    }),
  );
}

/** Refused records and images stay out of ordinary runs, so that they are not sent again every few seconds. */
export async function retryHeldBack(sql: Transaction): Promise<void> {
  await sql.run('UPDATE sync_state SET refusal = NULL WHERE pending = 1 AND refusal IS NOT NULL');
  await sql.run(
    'UPDATE media SET refusal = NULL, attempts = 0, retryAt = 0 WHERE transfer IS NOT NULL AND attempts > 0',
  );
}
