import {
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useNavigationContainerRef,
  type Route,
  type Theme,
} from '@react-navigation/native';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useNotify } from '@/hooks/core/useNotify';
import { useDraftKeeper } from '@/hooks/drafts/useDraftKeeper';
import { DraftKeeperContext } from '@/hooks/drafts/useKeptDraft';
import type { KeptRoute } from '@/services/drafts/keptScreens';
import { linking } from './platformOptions';
import type { StackRoutes } from './routes';

function keptRoute(route: Route<string>): KeptRoute {
  const { key, name, params } = route;
  const tab = getFocusedRouteNameFromRoute(route);
  return tab ? { key, name, state: { routes: [{ name: tab }] } } : { key, name, params };
}

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

class ErrorBoundary extends Component<ErrorBoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.failed ? null : this.props.children;
  }
}

interface ReopeningContainerProps {
  theme: Theme;
  children: ReactNode;
}

/** A navigation container that starts on the editors which the last run left unsaved. */
export function ReopeningContainer({ theme, children }: ReopeningContainerProps): ReactElement | null {
  const navigation = useNavigationContainerRef<StackRoutes>();
  const notify = useNotify();
  const { keeper, giveUp } = useDraftKeeper();
  if (!keeper) return null;

  const routes = keeper.reopened.map(({ route }) => route);
  const follow = (): void => keeper.follow(navigation.getRootState()?.routes.map(keptRoute) ?? routes);
  const onReady = (): void => {
    follow();
    if (keeper.reopened.some(({ dirty }) => dirty)) notify('Your unsaved changes were restored.');
  };
  // A draft that breaks its form would do so at every start.
  const onError = (error: Error): void => {
    if (!keeper.isAsReopened) throw error;
    giveUp();
  };

  return (
    <ErrorBoundary key={routes.length} onError={onError}>
      <DraftKeeperContext value={keeper}>
        <NavigationContainer
          ref={navigation}
          theme={theme}
          linking={linking}
          initialState={routes.length > 0 ? { routes } : undefined}
          onReady={onReady}
          onStateChange={follow}
        >
          {children}
        </NavigationContainer>
      </DraftKeeperContext>
    </ErrorBoundary>
  );
}
