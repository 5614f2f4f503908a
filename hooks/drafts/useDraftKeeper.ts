import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';
import { DraftKeeper } from '@/services/drafts/draftKeeper';
import { readKeptScreens } from '@/services/drafts/keptScreens';
import { removeUnsavedPhotos } from '@/services/media/photos';
import { useAccount } from '../core/useAccount';
import { useNotify } from '../core/useNotify';

export interface DraftKeeping {
  /** Null until the drafts of the last run have been read. */
  keeper: DraftKeeper | null;
  /** Lets go of drafts that cannot be reopened. */
  giveUp: () => void;
}

export function useDraftKeeper(): DraftKeeping {
  const account = useAccount();
  const notify = useNotify();
  const [keeper, setKeeper] = useState<DraftKeeper | null>(null);

  const giveUp = (): void => {
    keeper?.follow([]);
    setKeeper(new DraftKeeper(account.db, []));
    notify("Couldn't restore your unsaved changes.");
  };
  const onUnreadable = useEffectEvent(giveUp);

  useEffect(() => {
    account.db.read(readKeptScreens).then(
      (screens) => setKeeper(new DraftKeeper(account.db, screens)),
      () => onUnreadable(),
    );
    // What is left now goes at the next start.
    removeUnsavedPhotos(account).catch(() => undefined);
  }, [account]);

  // A layout effect ends as the screens go, which is before an expired session closes the database.
  useLayoutEffect(() => {
    if (!keeper) return;
    const appState = AppState.addEventListener('change', (state) => state !== 'active' && keeper.writeNow());
    return () => {
      appState.remove();
      keeper.writeNow();
    };
  }, [keeper]);

  return { keeper, giveUp };
}
