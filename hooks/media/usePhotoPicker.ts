import { useState } from 'react';
import { pickPhoto } from '@/services/media/photos';
import type { PhotoSource, PickerDraft } from '@/services/media/types';
import { useAccount } from '../core/useAccount';
import { useSubmit } from '../core/useSubmit';

export interface PhotoPicker {
  busy: boolean;
  /** Why the last try gave no photo. */
  failure: string | null;
  /** Whether the camera and the gallery are on offer. */
  choosing: boolean;
  setChoosing: (choosing: boolean) => void;
  pick: (source: PhotoSource) => void;
}

export function usePhotoPicker(draft: PickerDraft, onPicked: (mediaId: string) => void): PhotoPicker {
  const account = useAccount();
  const { busy, failure, submit } = useSubmit();
  const [choosing, setChoosing] = useState(false);

  const pick = (source: PhotoSource): void =>
    void submit(async () => {
      const mediaId = await pickPhoto(account, source, draft);
      setChoosing(false);
      if (mediaId) onPicked(mediaId);
    });

  return { busy, failure: busy ? null : (failure?.message ?? null), choosing, setChoosing, pick };
}
