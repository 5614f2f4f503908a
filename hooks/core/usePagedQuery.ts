import { useCallback, useState } from 'react';
import type { Reader } from '@/services/core/database';
import { useLiveQuery, type LiveQuery } from './useLiveQuery';

const PAGE_ROWS = 40;

export interface Page<Row> {
  rows: Row[];
  /** Of all the matches, loaded or not. */
  count: number;
}

export interface PagedQuery<Data> extends LiveQuery<Data> {
  loadMore: () => void;
}

/** Reads only as many rows as the owner has scrolled to, so that a list opens as fast on any account. */
export function usePagedQuery<Data extends Page<unknown>>(
  query: (sql: Reader, limit: number) => Promise<Data>,
): PagedQuery<Data> {
  const [reach, setReach] = useState({ query, limit: PAGE_ROWS });
  const limit = reach.query === query ? reach.limit : PAGE_ROWS;
  const live = useLiveQuery(useCallback((sql: Reader) => query(sql, limit), [query, limit]));
  const loadMore = (): void => {
    if (live.data?.rows.length === limit) setReach({ query, limit: limit * 2 });
  };
  return { ...live, loadMore };
}
