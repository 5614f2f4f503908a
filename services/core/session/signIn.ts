import { AuthRequest, Prompt, ResponseType } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { AuthConfig, SessionReply, SignInRequest } from '@/models/wire';
import { Refusal } from '@/utils/refusal';
import type { Session } from '../backendApi';
import { BackendError } from '../backendError';
import { createHttp } from '../http';
import { backendAddress } from './backendAddress';
import type { GoogleAttempt, GoogleReturn } from './googleAttempt';
import { STATE_PREFIX, visitGoogle } from './googleVisit';

const GOOGLE = { authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth' };
const TIMEOUT_MS = 15_000;

async function call<Reply>(url: string, data?: object): Promise<Reply> {
  const http = createHttp(backendAddress(), TIMEOUT_MS);
  return (await http.request<Reply>({ method: data ? 'POST' : 'GET', url, data })).data;
}

export function readAuthConfig(): Promise<AuthConfig> {
  return call('/auth/config');
}

function newSecret(): string {
  return randomUUID() + randomUUID();
}

/** The token holds only the hash, so whoever intercepts it on the way back cannot sign in with it. */
function nonceOf(secret: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, secret);
}

function exchange(request: SignInRequest): Promise<Session> {
  return call<SessionReply>('/auth/google', request);
}

async function requestFor({ clientId, state, secret }: GoogleAttempt): Promise<AuthRequest> {
  return new AuthRequest({
    clientId,
    state,
    redirectUri: `${backendAddress()}/auth/return`,
    responseType: ResponseType.IdToken,
    usePKCE: false,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: await nonceOf(secret) },
  });
}

/** Null when the owner said no on Google's page. */
export async function finishGoogleSignIn(returned: GoogleReturn): Promise<Session | null> {
  const answer = (await requestFor(returned)).parseReturnUrl(returned.url);
  const idToken = answer.type === 'success' && answer.params.id_token;
  if (idToken) return exchange({ idToken, secret: returned.secret });
  if (answer.type === 'error' && answer.error?.code === 'access_denied') return null;
  throw new Refusal('Google did not sign you in. Try again.');
}

/** Null when the owner cancels. */
export async function signInWithGoogle(): Promise<Session | null> {
  const { googleClientId: clientId } = await readAuthConfig();
  if (!clientId) throw new Refusal('Google sign-in is not set up on this server.');
  const attempt = { clientId, state: STATE_PREFIX + randomUUID(), secret: newSecret() };
  const returned = await visitGoogle(await (await requestFor(attempt)).makeAuthUrlAsync(GOOGLE), attempt);
  return returned && finishGoogleSignIn(returned);
}

/** Local mode's own issuer stands in for Google, and its token is verified in the same way. */
export async function signInLocally(): Promise<Session> {
  const secret = newSecret();
  const { idToken } = await call<{ idToken: string }>('/auth/local', { nonce: await nonceOf(secret) });
  return exchange({ idToken, secret });
}

/** A server that cannot be reached lets the session run out by itself, and the device forgets it either way. */
export function revokeSession({ refreshToken }: Session): void {
  call('/auth/sign-out', { refreshToken }).catch(() => undefined);
}

export function signInFailureText(error: unknown): string {
  if (error instanceof BackendError) {
    return error.isPassing && error.status !== 429 ? "Can't reach sign-in, try again." : error.message;
  }
  return error instanceof Refusal ? error.message : 'Sign-in did not work. Try again.';
}
