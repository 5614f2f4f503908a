import type { GoogleAttempt, GoogleReturn } from './googleAttempt';

/** Tells the backend's return page to send the answer to the web app. */
export const STATE_PREFIX = 'web.';

const KEY = 'google-attempt';

/** Leaves the page, since browsers block a pop-up that opens after a wait. The answer comes with the next load. */
export async function visitGoogle(address: string, attempt: GoogleAttempt): Promise<GoogleReturn | null> {
  sessionStorage.setItem(KEY, JSON.stringify(attempt));
  window.location.assign(address);
  return null;
}

/** The answer that this page was loaded with, once. It is taken out of the address bar and the history. */
export function takeGoogleReturn(): GoogleReturn | null {
  const { href, hash, pathname } = window.location;
  if (!new URLSearchParams(hash.slice(1)).has('state')) return null;
  window.history.replaceState(null, '', pathname);
  const attempt = JSON.parse(sessionStorage.getItem(KEY) ?? 'null') as GoogleAttempt | null;
  sessionStorage.removeItem(KEY);
  return attempt && { ...attempt, url: href };
}
