import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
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
  const ask = useAsk();
  const leaving = useRef(false);

  useUnloadGuard(dirty);
  usePreventRemove(dirty, async ({ data }) => {
    if (leaving.current || (await ask(DISCARD))) navigation.dispatch(data.action);
  });

  return (action) => {
    // The screen can still be tapped while it slides away.
    if (leaving.current) return;
    leaving.current = true;
    if (action) navigation.dispatch(action);
    else navigation.goBack();
  };
}
