import type { ReactElement } from 'react';
import { useAccount } from '@/hooks/core/useAccount';
import { useAsk } from '@/hooks/core/useAsk';
import { useSubmit } from '@/hooks/core/useSubmit';
import { useSessionActions } from '@/hooks/session/useSessionActions';
import { readSyncBacklog, useSyncBacklog, type SyncBacklog } from '@/hooks/session/useSyncBacklog';
import type { SyncStatus } from '@/services/core/sync/scheduler';
import { useAppSelector } from '@/store';
import { momentText } from '@/utils/calendar';
import { counted } from '@/utils/wording';
import { Button } from '../buttons/Button';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { AppText, Hint } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { recordName, unsyncedText } from './syncWording';

function summaryOf({ running, problem, syncedAt }: SyncStatus, waiting: string | null): [IconName, string] {
  if (waiting) return ['cloud-upload', `${waiting} not synced yet`];
  if (running || !(problem || syncedAt)) return ['sync', 'Syncing…'];
  return problem ? ['cloud-off', 'Nothing waiting to be sent'] : ['cloud-done', 'Everything is synced'];
}

function signOutWarning({ unsynced, lostEdits }: SyncBacklog): string | null {
  const waiting = unsyncedText(unsynced);
  const losses = [
    waiting && `Not synced yet: ${waiting}.`,
    lostEdits.length > 0 && `Not reviewed yet: ${counted(lostEdits.length, 'replaced change')}.`,
  ].filter(Boolean);
  return losses.length > 0
    ? `${losses.join(' ')} Signing out erases this device's data, so that work will be lost.`
    : null;
}

export function SyncSection(): ReactElement {
  const { db } = useAccount();
  const { syncNow, signOut } = useSessionActions();
  const ask = useAsk();
  const { failure, submit } = useSubmit();
  const status = useAppSelector(({ sync }) => sync);
  const email = useAppSelector(({ session }) => (session.stage === 'open' ? session.email : null));
  const backlog = useSyncBacklog();
  const [icon, summary] = summaryOf(status, backlog ? unsyncedText(backlog.unsynced) : null);

  const confirmSignOut = async (): Promise<void> => {
    const warning = signOutWarning(await db.read(readSyncBacklog));
    const confirmed = await ask({
      title: 'Sign out?',
      message: warning ?? 'Everything is synced. Your data leaves this device, and comes back when you sign in again.',
      confirm: warning ? 'Erase anyway' : 'Yes, sign out',
      destructive: true,
    });
    if (confirmed) signOut();
  };

  return (
    <Section title="Sync">
      <Card tinted>
        <Row>
          <Icon name={icon} />
          <AppText variant="label">{summary}</AppText>
        </Row>
        {status.syncedAt ? <Hint>{`Last synced ${momentText(status.syncedAt)}`}</Hint> : null}
        {email ? <Hint>{`Signed in as ${email}`}</Hint> : null}
      </Card>
      {backlog?.refused.map(({ id, record, reason }) => (
        <Notice
          key={id}
          tint="danger"
          message={`The server refused ${record ? recordName(record) : 'a photo'}. ${reason}`}
        />
      ))}
      {backlog?.refused.length ? <Hint>Nothing is lost. Edit it or tap Sync now to send it again.</Hint> : null}
      {failure ? <Notice tint="danger" message={failure.message} /> : null}
      <Button title="Sync now" icon="sync" kind="outline" onPress={syncNow} />
      <Button title="Sign out" icon="logout" kind="danger" onPress={() => void submit(confirmSignOut)} />
    </Section>
  );
}
