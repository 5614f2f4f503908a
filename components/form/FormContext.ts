import { createContext } from 'react';
import type { View } from 'react-native';

export type InsertText = (text: string) => void;

export interface FormControls {
  /** How many times the owner has tried to submit. From the first on, every error shows. */
  attempt: number;
  /** Scrolls to the first view that asks in each attempt. */
  revealError(view: View): void;
  /** `insert` is given by a quantity field, for the keys that phone keypads lack. */
  fieldFocused(insert: InsertText | null): void;
  fieldBlurred(insert: InsertText | null): void;
}

const ignore = (): void => undefined;

export const FormContext = createContext<FormControls>({
  attempt: 0,
  revealError: ignore,
  fieldFocused: ignore,
  fieldBlurred: ignore,
});

/** From a refused submit to the next edit, when the form scrolls to an error and needs every true height above it. */
export const RefusedContext = createContext(false);
