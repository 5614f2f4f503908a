import { useContext, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { palette } from '@/styles/tokens';
import { AppText } from '../ui/AppText';
import { FormContext } from './FormContext';

const TYPING_PAUSE_MS = 700;

/** An error waits for a pause in typing, since "1/" is on its way to "1/3". An empty field waits for a submit. */
export function useShownError(error: string | null | undefined, text: string): string | null {
  const { attempt } = useContext(FormContext);
  const [pausedOn, setPausedOn] = useState<string | null>(null);
  useEffect(() => {
    if (!error || text === '') return;
    const timer = setTimeout(() => setPausedOn(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [error, text]);
  return error && (attempt > 0 || pausedOn === text) ? error : null;
}

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactElement {
  const { attempt, revealError } = useContext(FormContext);
  const view = useRef<View>(null);
  const reveal = useEffectEvent(() => view.current && revealError(view.current));
  useEffect(() => {
    if (attempt > 0) reveal();
  }, [attempt]);
  return (
    <View ref={view} collapsable={false}>
      <AppText variant="small" color={palette.error} role="alert" aria-live="polite">
        {message}
      </AppText>
    </View>
  );
}
