import { useContext, type Context } from 'react';

/** The value of a context that has no sensible default. */
export function useProvided<Value>(context: Context<Value | null>, provider: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`This screen needs ${provider}.`);
  return value;
}
