import type { PickerDraft } from './types';

// Only Android ends an app while its picker is open, so elsewhere there is nothing to keep.

export function keepPickerDraft(_ownerId: string, _draft: PickerDraft): void {}

export function takePickerDraft(_ownerId: string): PickerDraft | null {
  return null;
}
