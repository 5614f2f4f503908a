import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { AppProviders } from '@/components/layout/AppProviders';
import { AppNavigator } from '@/navigation/AppNavigator';
import { SessionGate } from '@/navigation/SessionGate';

export function App(): ReactElement {
  return (
    <AppProviders>
      <StatusBar style="dark" />
      <SessionGate>
        <AppNavigator />
      </SessionGate>
    </AppProviders>
  );
}
