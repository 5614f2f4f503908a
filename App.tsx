import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { QuestionHost } from '@/components/dialogs/QuestionHost';
import { PhoneColumn } from '@/components/layout/PhoneColumn';
import { ToastHost } from '@/components/layout/ToastHost';
import { AppNavigator } from '@/navigation/AppNavigator';
import { SessionGate } from '@/navigation/SessionGate';
import { createAppStore } from '@/store';

export function App(): ReactElement {
  const [store] = useState(createAppStore);
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <ToastHost>
          <QuestionHost>
            <PhoneColumn>
              <SessionGate>
                <AppNavigator />
              </SessionGate>
            </PhoneColumn>
          </QuestionHost>
        </ToastHost>
      </SafeAreaProvider>
    </Provider>
  );
}
