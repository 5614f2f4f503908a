import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { RecordsByTable } from '@/models/wire';
import { readRecord } from '@/services/core/records';
import { useAccount } from './useAccount';
import { EDITORS } from './useCatalogList';

/** Opens an editor for a new record on top of this form, and hands the record over if it was saved. */
export function useCreateAndPick<Name extends 'materials' | 'products'>(
  table: Name,
  onCreated: (record: RecordsByTable[Name]) => void,
): (name: string) => void {
  const navigation = useNavigation();
  const { db, newId } = useAccount();
  const awaited = useRef<string | null>(null);
  const latest = useRef(onCreated);
  useEffect(() => {
    latest.current = onCreated;
  });

  useFocusEffect(
    useCallback(() => {
      const id = awaited.current;
      awaited.current = null;
      if (id) void db.read((sql) => readRecord(sql, table, id)).then((record) => record && latest.current(record));
    }, [db, table]),
  );

  return (name) => {
    const editor: 'MaterialEditor' | 'ProductEditor' = EDITORS[table];
    awaited.current = newId();
    navigation.navigate(editor, { id: awaited.current, edits: { name } });
  };
}
