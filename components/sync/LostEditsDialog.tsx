import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAccount } from '@/hooks/core/useAccount';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import { useNotify } from '@/hooks/core/useNotify';
import { useSubmit } from '@/hooks/core/useSubmit';
import { discardLostEdit, restoreLostEdit, type LostEdit } from '@/services/entities/lostEdits';
import { readProfile } from '@/services/entities/profileQueries';
import { space } from '@/styles/tokens';
import { momentText } from '@/utils/calendar';
import { capitalised } from '@/utils/wording';
import { Button } from '../buttons/Button';
import { Dialog } from '../dialogs/Dialog';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { recordGist, recordName } from './syncWording';

interface LostEditCardProps {
  edit: LostEdit;
  currency: string | undefined;
}

function LostEditCard({ edit: { record, closed }, currency }: LostEditCardProps): ReactElement {
  const account = useAccount();
  const notify = useNotify();
  const { busy, failure, submit } = useSubmit();
  const restore = async (): Promise<void> => {
    await restoreLostEdit(account, record);
    notify(closed ? 'Your version is now a new open quote.' : 'Your version is back.');
  };
  return (
    <Card title={capitalised(recordName(record))}>
      <AppText variant="small">
        {closed
          ? 'Another device closed this quote, so it cannot change any more.'
          : `Another device changed it after you ${record.deleted ? 'deleted' : 'edited'} it here, so its version is in use.`}
      </AppText>
      {currency && !record.deleted ? (
        <AppText variant="smallStrong">{`Yours: ${recordGist(record, currency)} (${momentText(record.updatedAt)})`}</AppText>
      ) : null}
      {failure ? <Notice tint="danger" message={failure.message} /> : null}
      <Button
        title={closed ? 'Duplicate my version' : record.deleted ? 'Delete it again' : 'Use my version'}
        disabled={busy}
        onPress={() => submit(restore)}
      />
      <Button
        title="Discard my version"
        kind="danger"
        disabled={busy}
        onPress={() => submit(() => discardLostEdit(account, record))}
      />
    </Card>
  );
}

const MOST_SHOWN = 20;

interface LostEditsDialogProps {
  edits: LostEdit[];
  onDismiss: () => void;
}

export function LostEditsDialog({ edits, onDismiss }: LostEditsDialogProps): ReactElement {
  const currency = useLiveQuery(readProfile).data?.currency;
  return (
    <Dialog title="Replaced changes" onDismiss={onDismiss}>
      <ScrollView contentContainerStyle={styles.cards}>
        {edits.slice(0, MOST_SHOWN).map((edit) => (
          <LostEditCard key={edit.record.editId} edit={edit} currency={currency} />
        ))}
      </ScrollView>
      <Button title="Decide later" kind="neutral" onPress={onDismiss} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
});
