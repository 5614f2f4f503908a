import { createContext } from 'react';
import { useProvided } from './useProvided';

export interface Question {
  title: string;
  message: string;
  /** The button that says yes. Without one, the dialog only informs. */
  confirm?: string;
  cancel?: string;
  destructive?: boolean;
}

/** Someone who edits and then taps Duplicate may have meant the edits for the copy alone. */
export const SAVE_BEFORE_COPY: Question = {
  title: 'Save your changes first?',
  message: 'They will be in both the original and the copy.',
  confirm: 'Save and duplicate',
};

export type Ask = (question: Question) => Promise<boolean>;

export const AskContext = createContext<Ask | null>(null);

/** Opens the app's own dialog, since `Alert.alert` does nothing in a browser. */
export function useAsk(): Ask {
  return useProvided(AskContext, 'a QuestionHost');
}
