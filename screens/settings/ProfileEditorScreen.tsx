import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { EditorActions } from '@/components/buttons/EditorActions';
import { PhotoField } from '@/components/form/PhotoField';
import { TextField } from '@/components/form/TextField';
import { EditorLayout } from '@/components/layout/EditorLayout';
import { Loaded } from '@/components/layout/Loaded';
import { Hint } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import { HEADER_PART, type HeaderDraft } from '@/hooks/settings/profileDrafts';
import { useProfileEditor } from '@/hooks/settings/useProfileEditor';
import type { ProfileInput } from '@/models/profile';
import { readProfile } from '@/services/entities/profileQueries';

export function ProfileEditorScreen(): ReactElement {
  const query = useLiveQuery(readProfile);
  return <Loaded query={query}>{(profile) => <ProfileForm profile={profile} />}</Loaded>;
}

interface ProfileFormProps {
  profile: ProfileInput;
}

type Binding = Pick<ComponentProps<typeof TextField>, 'value' | 'onChange' | 'error'>;

function ProfileForm({ profile }: ProfileFormProps): ReactElement {
  const navigation = useNavigation();
  const { draft, change, reading, submission, save } = useProfileEditor(HEADER_PART, profile);
  const bound = (field: Exclude<keyof HeaderDraft, 'logoPath'>): Binding => ({
    value: draft[field],
    onChange: (text) => change({ [field]: text }),
    error: reading[field].error,
  });

  return (
    <EditorLayout
      submission={submission}
      actions={<EditorActions busy={submission.busy} onCancel={navigation.goBack} onSave={save} />}
    >
      <Hint>What you fill in here heads your PDFs. Closed quotes keep the details they were closed with.</Hint>
      <Card>
        <TextField label="Business name" autoCapitalize="words" {...bound('name')} />
        <PhotoField kind="logo" mediaId={draft.logoPath} onChange={(logoPath) => change({ logoPath })} />
      </Card>
      <Card>
        <TextField label="Phone" inputMode="tel" autoComplete="tel" {...bound('phone')} />
        <TextField label="E-mail" inputMode="email" autoComplete="email" autoCapitalize="none" {...bound('email')} />
        <TextField label="Address" multiline autoComplete="street-address" {...bound('address')} />
        <TextField label="Tax ID" autoCapitalize="characters" {...bound('taxId')} />
      </Card>
    </EditorLayout>
  );
}
