import { useCallback, useMemo, useState } from 'react';

export interface DraftState<Draft> {
  draft: Draft;
  /** Only the fields that the owner touched. */
  edits: Partial<Draft>;
  dirty: boolean;
  change: (changes: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;
  /** Lets go of edits that are now stored. Anything typed since then stays. */
  settle: (stored: Partial<Draft>) => void;
}

/** Typed text laid over the stored record, so that fields left alone follow what another device changes. */
export function useDraft<Draft extends object>(stored: Draft, initialEdits: Partial<Draft> = {}): DraftState<Draft> {
  const [edits, setEdits] = useState(initialEdits);
  const draft = useMemo(() => ({ ...stored, ...edits }), [stored, edits]);
  const dirty = (Object.keys(edits) as (keyof Draft)[]).some(
    (field) => JSON.stringify(edits[field]) !== JSON.stringify(stored[field]),
  );

  const change = useCallback<DraftState<Draft>['change']>(
    (changes) =>
      setEdits((current) => ({
        ...current,
        ...(typeof changes === 'function' ? changes({ ...stored, ...current }) : changes),
      })),
    [stored],
  );
  const settle = useCallback((saved: Partial<Draft>) => {
    setEdits((current) => {
      const unsaved = Object.entries(current).filter(([field, value]) => saved[field as keyof Draft] !== value);
      return Object.fromEntries(unsaved) as Partial<Draft>;
    });
  }, []);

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
