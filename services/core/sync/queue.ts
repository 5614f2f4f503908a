import type { Reader, Transaction } from '../database';

export interface Refused {
  id: string;
  /** What the owner knows it as: "Material Flour", "Quote #12", "A photo". */
  label: string;
  reason: string;
}

/** What this device holds that the server does not. The counts include the refused. */
export interface Unsynced {
  records: number;
  photos: number;
  refused: Refused[];
}

const REFUSED = `SELECT recordId AS id, refusal AS reason, CASE tableName
    WHEN 'materials' THEN (SELECT 'Material ' || name FROM materials WHERE id = recordId)
    WHEN 'products' THEN (SELECT 'Product ' || name FROM products WHERE id = recordId)
    WHEN 'quotes' THEN (SELECT 'Quote #' || number FROM quotes WHERE id = recordId)
    ELSE 'Business profile' END AS label
  FROM sync_state WHERE pending = 1 AND refusal IS NOT NULL
  UNION ALL SELECT id, refusal, 'A photo' FROM media WHERE transfer IS NOT NULL AND refusal IS NOT NULL`;

export async function readUnsynced(sql: Reader): Promise<Unsynced> {
  const [counts] = await sql.all<Omit<Unsynced, 'refused'>>(
    `SELECT (SELECT count(*) FROM sync_state WHERE pending = 1) AS records,
      (SELECT count(*) FROM media WHERE transfer = 'upload') AS photos`,
  );
  return { records: 0, photos: 0, ...counts, refused: await sql.all<Refused>(REFUSED) };
}

/** Refused records and images stay out of ordinary runs, so that they are not sent again every few seconds. */
export async function retryHeldBack(sql: Transaction): Promise<void> {
  await sql.run('UPDATE sync_state SET refusal = NULL WHERE pending = 1 AND refusal IS NOT NULL');
  await sql.run(
    'UPDATE media SET refusal = NULL, attempts = 0, retryAt = 0 WHERE transfer IS NOT NULL AND attempts > 0',
  );
}
