import type { ReactElement } from 'react';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';
import { usePhotoPicker } from '@/hooks/media/usePhotoPicker';
import { OFFERS_CAMERA } from '@/services/media/offersCamera';
import { ALLOW_ACCESS } from '@/services/media/photos';
import type { PhotoKind } from '@/services/media/types';
import { palette, size, space } from '@/styles/tokens';
import { capitalised } from '@/utils/wording';
import { Button } from '../buttons/Button';
import { Pair, Row } from '../layout/Row';
import { Notice } from '../ui/Notice';
import { Thumbnail } from '../ui/Thumbnail';
import { Field } from './Field';

interface PhotoFieldProps {
  kind: PhotoKind;
  mediaId: string | null;
  onChange: (mediaId: string | null) => void;
}

export function PhotoField({ kind, mediaId, onChange }: PhotoFieldProps): ReactElement {
  const { busy, failure, choosing, setChoosing, pick } = usePhotoPicker(onChange);
  const start = (): void => (OFFERS_CAMERA ? setChoosing(!choosing) : pick('gallery'));

  return (
    <Field label={capitalised(kind)}>
      <View style={styles.parts}>
        {mediaId ? (
          <Row wrap>
            <Thumbnail mediaId={mediaId} size={size.textArea} whole={kind === 'logo'} />
            <Button
              title="Change"
              label={`Change ${kind}`}
              kind="outline"
              disabled={busy}
              onPress={start}
              style={styles.grow}
            />
            <Button
              title="Remove"
              label={`Remove ${kind}`}
              kind="neutral"
              disabled={busy}
              onPress={() => onChange(null)}
              style={styles.grow}
            />
          </Row>
        ) : (
          <Button title={`Add ${kind}`} icon="add-a-photo" kind="dashed" disabled={busy} onPress={start} />
        )}
        {/* In the form and not in a dialog, since iOS drops a picker that opens while a dialog is closing. */}
        {choosing ? (
          <Pair>
            <Button title="Camera" icon="photo-camera" kind="outline" disabled={busy} onPress={() => pick('camera')} />
            <Button
              title="Gallery"
              icon="photo-library"
              kind="outline"
              disabled={busy}
              onPress={() => pick('gallery')}
            />
          </Pair>
        ) : null}
        {busy ? <ActivityIndicator aria-label={`Preparing the ${kind}`} color={palette.accent} /> : null}
        {failure ? (
          <Notice tint="danger" message={failure}>
            {failure === ALLOW_ACCESS ? (
              <Button title="Open Settings" kind="outline" onPress={() => Linking.openSettings()} />
            ) : null}
          </Notice>
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.sm },
  grow: { flexGrow: 1 },
});
