import { useCallback } from 'react';
import type { Reader } from '@/services/core/database';
import { useLiveQuery } from './useLiveQuery';

export interface RecordsById<Row> {
  found: ReadonlyMap<string, Row>;
  /** The ids that were looked for, which tells a record that is missing from one that is still loading. */
  sought: ReadonlySet<string>;
}

const NONE_YET: RecordsById<never> = { found: new Map<string, never>(), sought: new Set() };

/** The records that a form's lines point at, kept current while it is open. */
export function useRecordsById<Row>(
  ids: readonly string[],
  read: (sql: Reader, ids: Set<string>) => Promise<Map<string, Row>>,
): RecordsById<Row> {
  const key = ids.join();
  const query = useCallback(
    async (sql: Reader) => {
      const sought = new Set(key.split(','));
      return { sought, found: await read(sql, sought) };
    },
    [key, read],
  );
  return useLiveQuery(query).data ?? NONE_YET;
}
