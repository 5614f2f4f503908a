import { useState, type ReactElement, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { createAppStore } from '@/store';
import { PhoneColumn } from './PhoneColumn';
import { ToastHost } from './ToastHost';

interface AppProvidersProps {
  children: ReactNode;
}

/** What every screen relies on, signed in or not. */
export function AppProviders({ children }: AppProvidersProps): ReactElement {
  const [store] = useState(createAppStore);
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ToastHost>
          <PhoneColumn>{children}</PhoneColumn>
        </ToastHost>
      </SafeAreaProvider>
    </Provider>
  );
}
