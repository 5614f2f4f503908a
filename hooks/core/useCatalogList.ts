import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Reader } from '@/services/core/database';
import { readProfile } from '@/services/entities/profileQueries';
import { useAppDispatch, useAppSelector } from '@/store';
import { recordAdded, searchTyped, type ListName } from '@/store/lists';
import { usePagedQuery, type Page, type PagedQuery } from './usePagedQuery';

export interface Catalog<Row> {
  list: (sql: Reader, search: string, limit: number) => Promise<Row[]>;
  count: (sql: Reader, search: string) => Promise<number>;
}

export interface CatalogPage<Row> extends Page<Row> {
  currency: string;
  /** The search that these rows answer, which may lag the box. */
  search: string;
}

export function useCatalogSearch<Row>(catalog: Catalog<Row>, search: string): PagedQuery<CatalogPage<Row>> {
  return usePagedQuery(
    useCallback(
      async (sql: Reader, limit: number) => {
        const rows = await catalog.list(sql, search, limit);
        const count = rows.length < limit ? rows.length : await catalog.count(sql, search);
        return { rows, count, search, currency: (await readProfile(sql)).currency };
      },
      [catalog, search],
    ),
  );
}

export interface CatalogList<Row> {
  query: PagedQuery<CatalogPage<Row>>;
  search: string;
  setSearch: (text: string) => void;
  open: (id: string) => void;
  add: () => void;
}

export const EDITORS = { materials: 'MaterialEditor', products: 'ProductEditor', quotes: 'QuoteEditor' } as const;

/** The state behind one of the three list tabs. */
export function useCatalogList<Row>(list: ListName, catalog: Catalog<Row>): CatalogList<Row> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const search = useAppSelector((state) => state.lists.search[list]);
  return {
    query: useCatalogSearch(catalog, search),
    search,
    setSearch: (text) => dispatch(searchTyped({ list, text })),
    open: (id) => navigation.navigate(EDITORS[list], { id }),
    add: () => {
      dispatch(recordAdded(list));
      navigation.navigate(EDITORS[list]);
    },
  };
}
