import { File } from 'expo-file-system';
import { created, ownerFolder } from './folders';
import type { PickerDraft } from './types';

const FILE_NAME = 'picker-draft.json';

/** Android may end the app to give the camera its memory, and the open form would go with it. */
export function keepPickerDraft(ownerId: string, draft: PickerDraft): void {
  new File(created(ownerFolder(ownerId)), FILE_NAME).write(JSON.stringify(draft));
}

/** Gives the draft once, so that one which cannot be reopened does not spoil every start. */
export function takePickerDraft(ownerId: string): PickerDraft | null {
  const file = new File(ownerFolder(ownerId), FILE_NAME);
  if (!file.exists) return null;
  const text = file.textSync();
  file.delete();
  return JSON.parse(text) as PickerDraft;
}
