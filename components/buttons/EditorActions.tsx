import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout/Row';
import { Button } from './Button';

interface EditorActionsProps {
  busy: boolean;
  onCancel: () => void;
  /** Left out for something that is not saved yet. */
  onDelete?: () => void;
  onSave: () => void;
}

export function EditorActions({ busy, onCancel, onDelete, onSave }: EditorActionsProps): ReactElement {
  return (
    <Row wrap>
      <Button title="Cancel" kind="neutral" disabled={busy} onPress={onCancel} style={styles.narrow} />
      {onDelete ? (
        <Button title="Delete" kind="danger" disabled={busy} onPress={onDelete} style={styles.narrow} />
      ) : null}
      <Button title="Save" disabled={busy} onPress={onSave} style={styles.wide} />
    </Row>
  );
}

const styles = StyleSheet.create({
  narrow: { flexGrow: 1 },
  wide: { flexGrow: 8 },
});
