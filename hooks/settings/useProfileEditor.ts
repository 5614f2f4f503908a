import { useMemo } from 'react';
import type { ProfileInput } from '@/models/profile';
import { saveProfile } from '@/services/entities/profileCommands';
import { valuesOf } from '@/utils/readings';
import { useAccount } from '../core/useAccount';
import { useDraft, type DraftState } from '../core/useDraft';
import { useFormActions } from '../core/useFormActions';
import { useNotify } from '../core/useNotify';
import { checked, type Submission } from '../core/useSubmit';
import type { ProfilePart } from './profileDrafts';

export interface ProfileEditor<Draft> extends DraftState<Draft> {
  reading: ReturnType<ProfilePart<Draft>['read']>;
  submission: Submission;
  save: () => void;
}

export function useProfileEditor<Draft extends object>(
  { draftOf, read }: ProfilePart<Draft>,
  profile: ProfileInput,
): ProfileEditor<Draft> {
  const account = useAccount();
  const notify = useNotify();
  const form = useDraft(
    account.ownerId,
    useMemo(() => draftOf(profile), [draftOf, profile]),
  );
  const reading = read(form.draft);
  const { submission, leave } = useFormActions(form);

  const save = async (): Promise<void> => {
    await saveProfile(account, { ...profile, ...checked(valuesOf(reading)) });
    if (form.dirty) notify('Settings saved.');
    leave();
  };

  return { ...form, reading, submission, save: () => submission.submit(save) };
}
