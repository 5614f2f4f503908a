import type { NavigationAction } from '@react-navigation/native';
import { Refusal } from '@/utils/refusal';
import { useKeptDraft } from '../drafts/useKeptDraft';
import type { DraftState } from './useDraft';
import { useLeaveGuard } from './useLeaveGuard';
import { useSubmit, type Submission } from './useSubmit';

export interface FormActions {
  submission: Submission;
  /** Drops the draft and leaves without a question, back unless told otherwise. */
  leave: (action?: NavigationAction) => void;
}

/** How an editor runs what saves or deletes its record, and how it leaves afterwards. */
export function useFormActions({ draft, dirty }: Pick<DraftState<object>, 'draft' | 'dirty'>): FormActions {
  const { keeper, read, note } = useKeptDraft();
  const submission = useSubmit(draft);
  const leave = useLeaveGuard(dirty);
  const run = async (action: () => Promise<void>): Promise<void> => {
    if (read().picking) throw new Refusal('The image is still being prepared. Try again once it shows.');
    await keeper.around(action);
  };
  return {
    submission: { ...submission, submit: (action) => submission.submit(() => run(action)) },
    leave: (action) => {
      note({ dirty: false });
      leave(action);
    },
  };
}
