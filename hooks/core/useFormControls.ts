import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { FormControls, InsertText } from '@/components/form/FormContext';
import { size } from '@/styles/tokens';
import type { FormScroll } from './useFormScroll';

// Room for the field that the error is about, and its label.
const ERROR_MARGIN = size.textArea + size.tap;

/** What a form offers its fields, and the quantity field that the / and × keys type into, if one has the focus. */
export function useFormControls(
  attempt: number,
  { reveal, followFocus }: FormScroll,
): { controls: FormControls; insert: InsertText | null } {
  const [keys, setKeys] = useState<{ insert: InsertText | null }>({ insert: null });
  const fieldBlurred = useCallback(
    (insert: InsertText | null) => setKeys((shown) => (insert && shown.insert === insert ? { insert: null } : shown)),
    [],
  );

  // Each error's effect runs before this one, in the form's order, so the first to ask is the topmost.
  const revealed = useRef(false);
  useEffect(() => {
    revealed.current = false;
  }, [attempt]);

  const controls = useMemo<FormControls>(
    () => ({
      attempt,
      revealError: (view) => {
        if (!revealed.current) reveal(view, ERROR_MARGIN);
        revealed.current = true;
      },
      fieldFocused: (insert) => {
        setKeys({ insert });
        followFocus();
      },
      fieldBlurred,
    }),
    [attempt, reveal, followFocus, fieldBlurred],
  );
  return { controls, insert: keys.insert };
}
