import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { progressText } from '@/components/sync/syncWording';
import { AppText } from '@/components/ui/AppText';
import { useAppSelector } from '@/store';
import { palette } from '@/styles/tokens';
import { GateLayout } from './GateLayout';

export function WaitingScreen(): ReactElement {
  const progress = useAppSelector(({ sync }) => sync.progress);
  return (
    <GateLayout>
      <ActivityIndicator aria-label="Loading" size="large" color={palette.accent} />
      {progress ? (
        <AppText color={palette.secondary} role="status" centered>
          {progressText(progress)}
        </AppText>
      ) : null}
    </GateLayout>
  );
}
