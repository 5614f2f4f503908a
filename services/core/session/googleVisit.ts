import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { APP_SIGN_IN_ADDRESS } from '@/models/wire';
import type { GoogleAttempt, GoogleReturn } from './googleAttempt';

/** Tells the backend's return page to send the answer to the phone app. */
export const STATE_PREFIX = 'app.';

/** Android can report the browser as dismissed just before it delivers the link that dismissed it. */
const LATE_LINK_MS = 1000;

/** Null when the owner closes the browser. */
export async function visitGoogle(address: string, attempt: GoogleAttempt): Promise<GoogleReturn | null> {
  let deliver: (url: string | null) => void;
  const link = new Promise<string | null>((resolve) => (deliver = resolve));
  const links = Linking.addEventListener('url', ({ url }) => url.startsWith(APP_SIGN_IN_ADDRESS) && deliver(url));
  try {
    // AuthRequest's own prompt would wait for the https return page, which is only a stop on the way back.
    const result = await openAuthSessionAsync(address, APP_SIGN_IN_ADDRESS);
    if (result.type === 'success') return { ...attempt, url: result.url };
    setTimeout(() => deliver(null), result.type === 'dismiss' ? LATE_LINK_MS : 0);
    const url = await link;
    return url ? { ...attempt, url } : null;
  } finally {
    links.remove();
  }
}

/** A phone gets its answer from `visitGoogle`. */
export function takeGoogleReturn(): GoogleReturn | null {
  return null;
}
