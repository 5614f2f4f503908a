import { useRoute } from '@react-navigation/native';
import { createContext, useMemo } from 'react';
import type { DraftKeeper } from '@/services/drafts/draftKeeper';
import type { Unsaved } from '@/services/drafts/keptScreens';
import { useProvided } from '../core/useProvided';

export const DraftKeeperContext = createContext<DraftKeeper | null>(null);

export interface KeptDraft {
  keeper: DraftKeeper;
  /** On a reopened screen, this starts as what the last run left. */
  read: () => Unsaved;
  note: (changes: Unsaved) => void;
}

/** This screen's share of what outlives the app. */
export function useKeptDraft(): KeptDraft {
  const keeper = useProvided(DraftKeeperContext, 'a ReopeningContainer');
  const { key } = useRoute();
  return useMemo(
    () => ({ keeper, read: () => keeper.unsavedOn(key), note: (changes) => keeper.note(key, changes) }),
    [keeper, key],
  );
}
