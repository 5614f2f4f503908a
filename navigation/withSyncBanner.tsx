import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { SyncBanner } from '@/components/sync/SyncBanner';

/** Screens behind the front one stay mounted, and a screen reader should hear the banner once. */
function FrontScreenBanner(): ReactElement | null {
  return useIsFocused() ? <SyncBanner /> : null;
}

/** A navigator's `screenLayout`. Under the header, the banner needs no care for the status bar. */
export function withSyncBanner({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <FrontScreenBanner />
      {children}
    </>
  );
}
