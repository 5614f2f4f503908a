import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo would poll a Google address. Only a request to our own backend tells whether that can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `wake` when the connection comes or goes, and when the app returns to the front. */
export function onWakeUp(wake: () => void): () => void {
  let connected: boolean | null = null;
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (connected !== null && connected !== isConnected) wake();
    connected = isConnected;
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && wake());
  return () => {
    stopNetwork();
    appState.remove();
  };
}
