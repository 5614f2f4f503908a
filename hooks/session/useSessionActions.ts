import { createContext, useContext } from 'react';

export interface SessionActions {
  syncNow: () => void;
  /** Wipes this device, without a question. */
  signOut: () => void;
}

export const SessionActionsContext = createContext<SessionActions | null>(null);

export function useSessionActions(): SessionActions {
  const actions = useContext(SessionActionsContext);
  if (!actions) throw new Error('This screen needs a signed-in account.');
  return actions;
}
