import { useRoute } from '@react-navigation/native';
import { createContext, useContext, useMemo } from 'react';
import type { DraftKeeper } from '@/services/drafts/draftKeeper';
import type { Unsaved } from '@/services/drafts/keptScreens';

export const DraftKeeperContext = createContext<DraftKeeper | null>(null);

export interface KeptDraft {
  keeper: DraftKeeper;
  /** On a reopened screen, this starts as what the last run left. */
  read: () => Unsaved;
  note: (changes: Unsaved) => void;
}

/** This screen's share of what outlives the app. */
export function useKeptDraft(): KeptDraft {
  const keeper = useContext(DraftKeeperContext);
  const { key } = useRoute();
  if (!keeper) throw new Error('This screen needs a DraftKeeper.');
  return useMemo(
    () => ({ keeper, read: () => keeper.unsavedOn(key), note: (changes) => keeper.note(key, changes) }),
    [keeper, key],
  );
}
