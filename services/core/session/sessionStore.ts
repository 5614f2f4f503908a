import * as SecureStore from 'expo-secure-store';
import type { Session } from '../backendApi';

const KEY = 'session';
// A renewal may finish just after the phone locks, and the token that it replaces is already spent.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function readSession(): Promise<Session | null> {
  return JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? 'null') as Session | null;
}

export function keepSession(session: Session): Promise<void> {
  return SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS);
}

export function forgetSession(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY, OPTIONS);
}
