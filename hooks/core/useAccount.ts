import { createContext } from 'react';
import type { OpenAccount } from '@/services/media/types';
import { useProvided } from './useProvided';

export const AccountContext = createContext<OpenAccount | null>(null);

/** The signed-in owner's database and files. */
export function useAccount(): OpenAccount {
  return useProvided(AccountContext, 'a signed-in account');
}
