import { createContext } from 'react';
import { useProvided } from '../core/useProvided';

export interface SessionActions {
  syncNow: () => void;
  /** Wipes this device, without a question. */
  signOut: () => void;
}

export const SessionActionsContext = createContext<SessionActions | null>(null);

export function useSessionActions(): SessionActions {
  return useProvided(SessionActionsContext, 'a signed-in account');
}
