import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { generateKeyPair, SignJWT } from 'jose';
import { z } from 'zod';
import { readInput } from '../input';
import type { Issuer } from './idTokens';

const NAME = 'materials-quoting-local';
const tokenRequest = z.object({ nonce: z.string().min(1).max(200), account: z.string().max(200).default('') });

export interface LocalIssuer extends Issuer {
  addRoute(app: FastifyInstance): void;
}

/** Stands where Google does, for whoever can reach the server. Its key lasts as long as the process. */
export function localIssuer(): LocalIssuer {
  const keyPair = generateKeyPair('RS256');
  return {
    names: [NAME],
    audience: NAME,
    keys: async () => (await keyPair).publicKey,
    addRoute: (app) =>
      app.post('/auth/local', async ({ body }) => {
        const { nonce, account } = readInput(tokenRequest, body);
        // No Google subject has a space in it.
        const token = new SignJWT({ nonce, iss: NAME, aud: NAME, sub: `local ${account}`, jti: randomUUID() })
          .setProtectedHeader({ alg: 'RS256' })
          .setExpirationTime('5m');
        return { idToken: await token.sign((await keyPair).privateKey) };
      }),
  };
}
