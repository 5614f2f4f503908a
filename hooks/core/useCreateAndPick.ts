import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { RecordsByTable } from '@/models/wire';
import { readRecord } from '@/services/core/records';
import { useKeptDraft } from '../drafts/useKeptDraft';
import { useAccount } from './useAccount';
import { EDITORS } from './useCatalogList';

/** Opens an editor for a new record on top of this form, and hands the record over if it was saved. */
export function useCreateAndPick<Name extends 'materials' | 'products'>(
  table: Name,
  onCreated: (record: RecordsByTable[Name]) => void,
): (name: string) => void {
  const navigation = useNavigation();
  const inFront = useIsFocused();
  const { db, newId } = useAccount();
  const kept = useKeptDraft();
  const handOver = useEffectEvent(onCreated);

  useEffect(() => {
    const { awaitedId } = kept.read();
    if (!inFront || !awaitedId) return;
    kept.note({ awaitedId: undefined });
    void db.read((sql) => readRecord(sql, table, awaitedId)).then((record) => record && handOver(record));
  }, [inFront, kept, db, table]);

  return (name) => {
    const editor: 'MaterialEditor' | 'ProductEditor' = EDITORS[table];
    const id = newId();
    kept.note({ awaitedId: id });
    navigation.navigate(editor, { id, edits: { name } });
  };
}
