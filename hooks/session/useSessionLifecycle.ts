import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { Session } from '@/services/core/backendApi';
import { openSession, type OpenSession } from '@/services/core/session/openSession';
import { forgetSession, keepSession, readSession } from '@/services/core/session/sessionStore';
import type { OpenAccount } from '@/services/media/types';
import { useAppDispatch, useAppSelector } from '@/store';
import { sessionChanging, sessionEnded, sessionFailed, sessionOpened } from '@/store/session';
import { syncReported } from '@/store/sync';
import { Refusal } from '@/utils/refusal';
import type { SessionActions } from './useSessionActions';

export interface SessionLifecycle {
  account: OpenAccount | null;
  actions: SessionActions;
  /** Opens a session that was just granted, or without one, whatever this device has kept. */
  start: (granted?: Session) => void;
}

const STORAGE_FAILED = 'Check that this device has free space, then try again.';

/** Takes the app from its kept session, or a new one, to an open account, and back when that ends. */
export function useSessionLifecycle(): SessionLifecycle {
  const dispatch = useAppDispatch();
  const [account, setAccount] = useState<OpenAccount | null>(null);
  const open = useRef<OpenSession | null>(null);
  const lastChange = useRef(Promise.resolve());

  // One change at a time, each with the screens out of the way, so that nothing reads a database that is closing.
  const change = useCallback(
    (work: (previous: OpenSession | null) => Promise<void>) => {
      dispatch(sessionChanging());
      lastChange.current = lastChange.current
        .then(() => {
          const previous = open.current;
          open.current = null;
          return work(previous);
        })
        .catch((error) => void dispatch(sessionFailed(error instanceof Refusal ? error.message : STORAGE_FAILED)));
    },
    [dispatch],
  );

  const start = useCallback(
    (granted?: Session) =>
      change(async (previous) => {
        await previous?.close();
        if (granted) await keepSession(granted);
        const session = granted ?? (await readSession());
        if (!session) return void dispatch(sessionEnded({ expired: false }));
        open.current = await openSession(session, (status) => dispatch(syncReported(status)));
        setAccount(open.current.account);
        dispatch(sessionOpened({ email: session.email, justSignedIn: granted !== undefined }));
      }),
    [change, dispatch],
  );

  useEffect(() => {
    start();
    return () => change(async (previous) => previous?.close());
  }, [start, change]);

  const expired = useAppSelector(({ sync }) => sync.problem?.kind === 'expired');
  useEffect(() => {
    if (!expired) return;
    change(async (previous) => {
      await previous?.close();
      await forgetSession();
      dispatch(sessionEnded({ expired: true }));
    });
  }, [expired, change, dispatch]);

  const actions = useMemo<SessionActions>(
    () => ({
      syncNow: () => open.current?.syncNow(),
      signOut: () =>
        change(async (previous) => {
          await previous?.signOut();
          dispatch(sessionEnded({ expired: previous === null }));
        }),
    }),
    [change, dispatch],
  );

  return { account, actions, start };
}
