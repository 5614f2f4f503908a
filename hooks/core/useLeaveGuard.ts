import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useAsk } from './useAsk';
import { useUnloadGuard } from './useUnloadGuard';

const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you typed here has not been saved.',
  confirm: 'Discard',
  cancel: 'Keep editing',
  destructive: true,
};

/** Asks before a changed form is left. Returns a way to leave without the question, back unless told otherwise. */
export function useLeaveGuard(dirty: boolean): (action?: NavigationAction) => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  const ask = useAsk();
  const leaving = useRef(false);

  useUnloadGuard(dirty);
  usePreventRemove(dirty, async ({ data }) => {
    const routes = navigation.getState()?.routes ?? [];
    const covering = routes.length - 1 - routes.findIndex((route) => route.key === key);
    // A browser's Back can reach past the front screen, and the question would seem to be about that one. So it stops
    // here. The action carries the answers that were already given.
    if (covering > 0) navigation.dispatch({ ...data.action, ...StackActions.pop(covering), target: undefined });
    else if (leaving.current || (await ask(DISCARD))) navigation.dispatch(data.action);
  });

  return (action) => {
    // The screen can still be tapped while it slides away.
    if (leaving.current) return;
    leaving.current = true;
    if (action) navigation.dispatch(action);
    else navigation.goBack();
  };
}
