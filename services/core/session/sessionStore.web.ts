import type { Session } from '../backendApi';

// A browser has no secure store. The session is as safe as the database beside it: both belong to the page's origin.
const KEY = 'session';

export async function readSession(): Promise<Session | null> {
  return JSON.parse(localStorage.getItem(KEY) ?? 'null') as Session | null;
}

export async function keepSession(session: Session): Promise<void> {
  localStorage.setItem(KEY, JSON.stringify(session));
}

export async function forgetSession(): Promise<void> {
  localStorage.removeItem(KEY);
}
