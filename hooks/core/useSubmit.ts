import { useRef, useState } from 'react';
import { Refusal } from '@/utils/refusal';

export interface Submission {
  /** Counts the tries that were turned down. */
  attempt: number;
  busy: boolean;
  failure: Refusal | null;
  /** Runs one action at a time, so a double tap acts once, and keeps whatever it throws as the failure. */
  submit: (action: () => Promise<void>) => Promise<void>;
}

const NOT_SAVED = "Couldn't save, so nothing was changed. Check that this device has free space, then try again.";

/** The value of a form, which is null while any field has an error. */
export function checked<Value>(value: Value | null): Value {
  if (value === null) throw new Refusal('Check the fields marked in red.');
  return value;
}

/** The message of a failure that belongs at this field. */
export function failureAt({ failure }: Submission, field: string): string | null {
  return failure?.field === field ? failure.message : null;
}

/** A failure is about the draft that caused it, and is dropped when `draft` changes. */
export function useSubmit(draft?: unknown): Submission {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [last, setLast] = useState<{ attempt: number; failure: Refusal | null; draft?: unknown }>({
    attempt: 0,
    failure: null,
  });

  const submit = async (action: () => Promise<void>): Promise<void> => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action();
      setLast({ attempt: 0, failure: null });
    } catch (error) {
      const failure = error instanceof Refusal ? error : new Refusal(NOT_SAVED);
      setLast(({ attempt }) => ({ attempt: attempt + 1, failure, draft }));
    }
    running.current = false;
    setBusy(false);
  };

  return { attempt: last.attempt, busy, failure: last.draft === draft ? last.failure : null, submit };
}
