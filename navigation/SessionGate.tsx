import { useCallback, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { AccountContext } from '@/hooks/core/useAccount';
import { SessionActionsContext } from '@/hooks/session/useSessionActions';
import { useSessionLifecycle } from '@/hooks/session/useSessionLifecycle';
import { GateLayout } from '@/screens/session/GateLayout';
import { SignInScreen } from '@/screens/session/SignInScreen';
import { WaitingScreen } from '@/screens/session/WaitingScreen';
import type { Session } from '@/services/core/backendApi';
import { useAppSelector } from '@/store';
import { forgetRoute } from './platformOptions';

interface SessionGateProps {
  children: ReactNode;
}

/** Shows its children only to a signed-in owner, with that owner's data. */
export function SessionGate({ children }: SessionGateProps): ReactElement {
  const { account, actions, start } = useSessionLifecycle();
  const session = useAppSelector((state) => state.session);
  const hasTried = useAppSelector(({ sync }) => sync.hasTried);
  const enter = useCallback(
    (granted: Session) => {
      forgetRoute();
      start(granted);
    },
    [start],
  );

  if (session.stage === 'signedOut') return <SignInScreen expired={session.expired} onSignedIn={enter} />;
  if (session.stage === 'failed') {
    return (
      <GateLayout>
        <EmptyState icon="error-outline" title="Couldn't open your data" hint={session.message}>
          <Button title="Try again" onPress={() => start()} />
        </EmptyState>
      </GateLayout>
    );
  }
  // A quote made before the first download would take a number that is already in use.
  if (session.stage === 'waiting' || (session.justSignedIn && !hasTried)) return <WaitingScreen />;
  return (
    <AccountContext value={account}>
      <SessionActionsContext value={actions}>{children}</SessionActionsContext>
    </AccountContext>
  );
}
