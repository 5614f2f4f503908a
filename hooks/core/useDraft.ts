import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { isSameValue } from '@/utils/sameValue';
import { useKeptDraft } from '../drafts/useKeptDraft';

export interface DraftState<Draft> {
  draft: Draft;
  /** Only the fields that the owner touched. */
  edits: Partial<Draft>;
  dirty: boolean;
  change: (changes: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;
  /** Lets go of edits that are now stored. Anything typed since then stays. */
  settle: (stored: Partial<Draft>) => void;
}

/**
 * Typed text laid over the stored record, so that fields left alone follow what another device changes. It starts from
 * the draft that was kept for this screen, or else from `initialEdits`.
 */
export function useDraft<Draft extends object>(
  recordId: string,
  stored: Draft,
  initialEdits: Partial<Draft> = {},
): DraftState<Draft> {
  const kept = useKeptDraft();
  const [edits, setEdits] = useState<Partial<Draft>>(() => {
    const unsaved = kept.read();
    return unsaved.recordId === recordId && unsaved.edits ? unsaved.edits : initialEdits;
  });
  const draft = useMemo(() => ({ ...stored, ...edits }), [stored, edits]);
  const dirty = !isSameValue(draft, stored);
  useLayoutEffect(() => kept.note({ recordId, edits, dirty }), [kept, recordId, edits, dirty]);

  const change = useCallback<DraftState<Draft>['change']>(
    (changes) =>
      setEdits((current) => ({
        ...current,
        ...(typeof changes === 'function' ? changes({ ...stored, ...current }) : changes),
      })),
    [stored],
  );
  const settle = (saved: Partial<Draft>): void => {
    kept.note({ dirty: false });
    setEdits((current) => {
      const unsaved = Object.entries(current).filter(([field, value]) => saved[field as keyof Draft] !== value);
      return Object.fromEntries(unsaved) as Partial<Draft>;
    });
  };

  return { draft, edits, dirty, change, settle };
}

export interface LineEdits<Line> {
  addLine: (line: Line) => void;
  changeLine: (id: string, changes: Partial<Line>) => void;
  removeLine: (id: string) => void;
}

/** Lines that are not touched keep their identity, which is what spares their tiles a render. */
export function useLineEdits<Field extends string, Line extends { id: string }>(
  field: Field,
  change: (changes: (draft: Record<Field, Line[]>) => Partial<Record<Field, Line[]>>) => void,
): LineEdits<Line> {
  return useMemo(() => {
    const edit = (next: (lines: Line[]) => Line[]): void =>
      change((draft) => ({ [field]: next(draft[field]) }) as Record<Field, Line[]>);
    return {
      addLine: (line) => edit((lines) => [...lines, line]),
      changeLine: (id, changes) =>
        edit((lines) => lines.map((line) => (line.id === id ? { ...line, ...changes } : line))),
      removeLine: (id) => edit((lines) => lines.filter((line) => line.id !== id)),
    };
  }, [field, change]);
}
