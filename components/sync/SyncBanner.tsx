import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSyncBacklog } from '@/hooks/session/useSyncBacklog';
import type { LostEdit } from '@/services/entities/lostEdits';
import { useAppSelector } from '@/store';
import { size, space, tints, type Tint } from '@/styles/tokens';
import { counted } from '@/utils/wording';
import { Tappable } from '../buttons/Tappable';
import { Compact } from '../layout/Compact';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { LostEditsDialog } from './LostEditsDialog';
import { problemText, progressText, recordName } from './syncWording';

interface StripProps {
  tint: Tint;
  icon: IconName;
  message: string;
  /** Leads to the whole story, so the message may be cut short. */
  children?: ReactNode;
}

function Strip({ tint, icon, message, children }: StripProps): ReactElement {
  const { text, ground } = tints[tint];
  return (
    <Row style={[styles.strip, { backgroundColor: ground }]}>
      <Icon name={icon} size={size.iconSmall} color={text} />
      <Compact>
        <AppText
          variant="small"
          color={text}
          role="status"
          aria-live="polite"
          numberOfLines={children ? 3 : undefined}
          style={styles.message}
        >
          {message}
        </AppText>
        {children}
      </Compact>
    </Row>
  );
}

interface LostEditsStripProps {
  first: LostEdit;
  edits: LostEdit[];
}

function LostEditsStrip({ first, edits }: LostEditsStripProps): ReactElement {
  const [reviewing, setReviewing] = useState(false);
  const others = edits.length > 1 ? `, and ${edits.length - 1} more` : '';
  return (
    <>
      <Strip
        tint="info"
        icon="history"
        message={`Another device replaced your change to ${recordName(first.record)}${others}.`}
      >
        <Tappable label="Review replaced changes" onPress={() => setReviewing(true)}>
          <AppText variant="smallStrong" color={tints.info.text} style={styles.action}>
            Review
          </AppText>
        </Tappable>
      </Strip>
      {reviewing ? <LostEditsDialog edits={edits} onDismiss={() => setReviewing(false)} /> : null}
    </>
  );
}

/** Under a screen's header: whatever the owner should know about sync, and nothing when all is well. */
export function SyncBanner(): ReactElement {
  const problem = useAppSelector(({ sync }) => sync.problem);
  const progress = useAppSelector(({ sync }) => sync.progress);
  const backlog = useSyncBacklog();
  const refused = backlog?.unsynced.refused ?? 0;
  const lostEdits = backlog?.lostEdits ?? [];
  return (
    <>
      {problem ? (
        <Strip
          tint={problem.kind === 'failed' ? 'danger' : 'warning'}
          icon="cloud-off"
          message={problemText(problem)}
        />
      ) : null}
      {progress ? <Strip tint="accent" icon="cloud-download" message={progressText(progress)} /> : null}
      {refused > 0 ? (
        <Strip
          tint="danger"
          icon="sync-problem"
          message={`The server refused ${counted(refused, 'change')}. See Settings.`}
        />
      ) : null}
      {lostEdits[0] ? <LostEditsStrip first={lostEdits[0]} edits={lostEdits} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg },
  message: { flex: 1, marginVertical: space.sm },
  action: { textDecorationLine: 'underline' },
});
