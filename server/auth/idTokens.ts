import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { SignInRequest } from '@/models/wire';
import { ReplyError } from '../replyError';
import { ownerIdOf, sha256 } from './hashing';

/** Whose ID tokens the server takes. */
export interface Issuer {
  names: string[];
  audience: string;
  keys: JWTVerifyGetKey;
}

export interface Identity {
  ownerId: string;
  /** Null unless the issuer has verified it. */
  email: string | null;
  /** Names the token, however its signature is spelled. */
  tokenHash: string;
  tokenExpires: number;
}

const GOOGLE_KEYS = new URL('https://www.googleapis.com/oauth2/v3/certs');
const CLOCK_TOLERANCE_SECONDS = 60;

export function googleIssuer(clientId: string, keySet: URL = GOOGLE_KEYS): Issuer {
  const remote = createRemoteJWKSet(keySet);
  return {
    names: ['https://accounts.google.com', 'accounts.google.com'],
    audience: clientId,
    keys: (header, token) =>
      remote(header, token).catch((error: unknown) => {
        if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
        throw new ReplyError(503, 'signInUnavailable', "The server can't reach Google. Try again.");
      }),
  };
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: z.string().optional(),
  email_verified: z.unknown().optional(),
});

export function tokenRefusal(): ReplyError {
  return new ReplyError(401, 'badToken', 'The sign-in was not accepted. Try again.');
}

async function signedClaims(issuer: Issuer, idToken: string, now: number): Promise<JWTPayload> {
  try {
    const { payload } = await jwtVerify(idToken, issuer.keys, {
      algorithms: ['RS256'],
      issuer: issuer.names,
      audience: issuer.audience,
      currentDate: new Date(now),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return payload;
  } catch (error) {
    throw error instanceof errors.JOSEError ? tokenRefusal() : error;
  }
}

export async function verifyIdToken(issuer: Issuer, request: SignInRequest, now: number): Promise<Identity> {
  const { idToken, secret } = request;
  const { data: claims } = claimsSchema.safeParse(await signedClaims(issuer, idToken, now));
  if (claims?.nonce !== sha256(secret)) throw tokenRefusal();
  return {
    ownerId: ownerIdOf(claims.sub),
    email: claims.email_verified === true ? (claims.email?.toLowerCase() ?? null) : null,
    tokenHash: sha256(idToken.slice(0, idToken.lastIndexOf('.'))),
    // Twice the tolerance, for instances whose clocks differ.
    tokenExpires: Math.ceil(claims.exp + 2 * CLOCK_TOLERANCE_SECONDS) * 1000,
  };
}
