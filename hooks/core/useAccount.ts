import { createContext, useContext } from 'react';
import type { Account } from '@/services/core/account';
import type { MediaFiles } from '@/services/media/types';

export interface OpenAccount extends Account {
  media: MediaFiles;
}

export const AccountContext = createContext<OpenAccount | null>(null);

/** The signed-in owner's database and files. */
export function useAccount(): OpenAccount {
  const account = useContext(AccountContext);
  if (!account) throw new Error('This screen needs a signed-in account.');
  return account;
}
