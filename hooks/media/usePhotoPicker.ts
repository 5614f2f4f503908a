import { useEffect, useEffectEvent, useState } from 'react';
import { pickPhoto, takeInterruptedPhoto } from '@/services/media/photos';
import type { PhotoSource } from '@/services/media/types';
import { useAccount } from '../core/useAccount';
import { useSubmit } from '../core/useSubmit';
import { useKeptDraft } from '../drafts/useKeptDraft';

export interface PhotoPicker {
  busy: boolean;
  /** Why the last try gave no photo. */
  failure: string | null;
  /** Whether the camera and the gallery are on offer. */
  choosing: boolean;
  setChoosing: (choosing: boolean) => void;
  pick: (source: PhotoSource) => void;
}

export function usePhotoPicker(onPicked: (mediaId: string) => void): PhotoPicker {
  const account = useAccount();
  const kept = useKeptDraft();
  const { busy, failure, submit } = useSubmit();
  const [choosing, setChoosing] = useState(false);

  const receive = (photo: () => Promise<string | null>): void =>
    void submit(async () => {
      const mediaId = await photo().finally(() => kept.note({ picking: false }));
      setChoosing(false);
      if (mediaId) onPicked(mediaId);
    });

  const pick = (source: PhotoSource): void =>
    receive(() => {
      // Android may end the app to give the picker its memory.
      kept.note({ picking: true });
      kept.keeper.writeNow();
      return pickPhoto(account, source);
    });

  const resume = useEffectEvent(() => receive(() => takeInterruptedPhoto(account)));
  useEffect(() => {
    if (kept.read().picking) resume();
  }, [kept]);

  return { busy, failure: busy ? null : (failure?.message ?? null), choosing, setChoosing, pick };
}
