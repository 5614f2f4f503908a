import { useState, type ReactElement } from 'react';
import { Button } from '../buttons/Button';
import { PickSheet, type PickSheetProps } from '../dialogs/PickSheet';
import { FieldError } from './FieldError';

interface AddLinesProps<Row> extends Omit<PickSheetProps<Row>, 'onClose'> {
  title: string;
  /** About the lines as a whole. */
  error: string | null;
}

/** The dashed tile under a recipe's or a quote's lines, and the sheet that it opens. */
export function AddLines<Row extends { id: string }>({ title, error, ...sheet }: AddLinesProps<Row>): ReactElement {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Button title={title} kind="dashed" icon="add" onPress={() => setPicking(true)} />
      {error ? <FieldError message={error} /> : null}
      {picking ? <PickSheet {...sheet} onClose={() => setPicking(false)} /> : null}
    </>
  );
}
