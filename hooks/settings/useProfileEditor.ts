import { useMemo } from 'react';
import type { ProfileInput } from '@/models/profile';
import { saveProfile } from '@/services/entities/profileCommands';
import { valuesOf } from '@/utils/readings';
import { useAccount } from '../core/useAccount';
import { useDraft, type DraftState } from '../core/useDraft';
import { useLeaveGuard } from '../core/useLeaveGuard';
import { useNotify } from '../core/useNotify';
import { checked, useSubmit, type Submission } from '../core/useSubmit';
import type { ProfilePart } from './profileDrafts';

export interface ProfileEditor<Draft> extends DraftState<Draft> {
  reading: ReturnType<ProfilePart<Draft>['read']>;
  submission: Submission;
  save: () => void;
}

export function useProfileEditor<Draft extends object>(
  { draftOf, read }: ProfilePart<Draft>,
  profile: ProfileInput,
  edits?: Partial<Draft>,
): ProfileEditor<Draft> {
  const account = useAccount();
  const notify = useNotify();
  const form = useDraft(
    useMemo(() => draftOf(profile), [draftOf, profile]),
    edits,
  );
  const reading = read(form.draft);
  const submission = useSubmit(form.draft);
  const leave = useLeaveGuard(form.dirty);

  const save = async (): Promise<void> => {
    await saveProfile(account, { ...profile, ...checked(valuesOf(reading)) });
    if (form.dirty) notify('Settings saved.');
    leave();
  };

  return { ...form, reading, submission, save: () => submission.submit(save) };
}
