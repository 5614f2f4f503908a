import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccountContext, type OpenAccount } from '@/hooks/core/useAccount';
import { openOwnerDatabase } from '@/services/core/deviceDatabase';
import { openMediaFiles } from '@/services/media/mediaFiles';

const ownerId = '00000000-0000-4000-8000-000000000000';

interface SessionGateProps {
  children: ReactNode;
}

export function SessionGate({ children }: SessionGateProps): ReactElement | null {
  const [account, setAccount] = useState<OpenAccount | null>(null);
  useEffect(() => {
    void openOwnerDatabase(ownerId).then((db) =>
      setAccount({ ownerId, db, now: Date.now, newId: randomUUID, media: openMediaFiles(ownerId) }),
    );
  }, []);
  return account && <AccountContext value={account}>{children}</AccountContext>;
}
