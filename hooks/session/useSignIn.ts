import { useCallback, useEffect, useRef, useState } from 'react';
import type { Session } from '@/services/core/backendApi';
import { takeGoogleReturn } from '@/services/core/session/googleVisit';
import {
  finishGoogleSignIn,
  readAuthConfig,
  signInFailureText,
  signInLocally,
  signInWithGoogle,
} from '@/services/core/session/signIn';

export interface SignIn {
  busy: boolean;
  failure: string | null;
  withGoogle: () => void;
  /** Only when the backend runs in local mode. */
  locally: (() => void) | null;
}

export function useSignIn(onSignedIn: (session: Session) => void): SignIn {
  const [{ busy, failure }, setState] = useState({ busy: false, failure: null as string | null });
  const [isLocal, setIsLocal] = useState(false);
  const running = useRef(false);

  // A backend that is down now is reported when a button is pressed, and asked again then.
  const askForMode = useCallback(() => {
    readAuthConfig().then(
      ({ local }) => setIsLocal(local),
      () => undefined,
    );
  }, []);

  const attempt = useCallback(
    async (signIn: () => Promise<Session | null>) => {
      if (running.current) return;
      running.current = true;
      setState({ busy: true, failure: null });
      try {
        const session = await signIn();
        setState({ busy: false, failure: null });
        if (session) onSignedIn(session);
      } catch (error) {
        setState({ busy: false, failure: signInFailureText(error) });
        askForMode();
      }
      running.current = false;
    },
    [onSignedIn, askForMode],
  );

  useEffect(() => {
    askForMode();
    const returned = takeGoogleReturn();
    if (returned) queueMicrotask(() => attempt(() => finishGoogleSignIn(returned)));
  }, [attempt, askForMode]);

  return {
    busy,
    failure,
    withGoogle: () => attempt(signInWithGoogle),
    locally: isLocal ? () => attempt(signInLocally) : null,
  };
}
