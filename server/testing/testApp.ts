import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestContext } from 'node:test';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import type { SessionReply, SignInRequest } from '../../models/wire';
import { buildApp } from '../app';
import { sha256 } from '../auth/hashing';
import { googleIssuer } from '../auth/idTokens';
import type { Engine } from '../database/migrations';
import { openStore } from '../database/open';
import { readSettings } from '../settings';
import { scratchDatabase } from './databases';
import { clientFor, postJson } from './httpClient';

export const CLIENT_ID = 'test-client.apps.googleusercontent.com';
const keyPair = generateKeyPair('RS256');

/** Serves a key set on loopback, in the form that Google does. */
async function serveKeySet(t: TestContext) {
  const key = { ...(await exportJWK((await keyPair).publicKey)), kid: 'first', alg: 'RS256', use: 'sig' };
  const keySet = { isDown: false };
  const server = createServer((_, response) =>
    response.writeHead(keySet.isDown ? 500 : 200, { connection: 'close' }).end(JSON.stringify({ keys: [key] })),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  return Object.assign(keySet, { url: new URL(`http://127.0.0.1:${(server.address() as AddressInfo).port}`) });
}

/** The production app in this process, over real HTTP, with a clock to move and a local issuer in Google's place. */
export async function startApp(t: TestContext, engine: Engine = 'sqlite', env: Record<string, string> = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'materials-quoting-'));
  const database = await scratchDatabase(engine);
  const settings = readSettings('production', {
    DATA_DIR: join(folder, 'data'),
    GOOGLE_CLIENT_ID: CLIENT_ID,
    LOG_LEVEL: 'silent',
    ...database.env,
    ...env,
  } as unknown as NodeJS.ProcessEnv);
  const clock = { ahead: 0 };
  const now = () => Date.now() + clock.ahead;
  const store = await openStore(settings);
  const keySet = await serveKeySet(t);
  const webRoot = join(folder, 'web');
  const app = await buildApp({ store, settings, now }, { issuer: googleIssuer(CLIENT_ID, keySet.url), webRoot });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  t.after(async () => {
    app.server.closeAllConnections();
    await app.close();
    await store.destroy();
    await database.drop();
    rmSync(folder, { recursive: true, force: true });
  });

  async function tokenFor(claims: JWTPayload = {}, key?: CryptoKey | Uint8Array, header = {}): Promise<SignInRequest> {
    const secret = randomUUID();
    const payload = {
      iss: 'https://accounts.google.com',
      aud: CLIENT_ID,
      sub: '1001',
      exp: Math.floor(now() / 1000) + 3600,
      nonce: sha256(secret),
      email: 'bakery@example.com',
      email_verified: true,
      ...claims,
    };
    const token = new SignJWT(payload).setProtectedHeader({ alg: 'RS256', kid: 'first', ...header });
    return { idToken: await token.sign(key ?? (await keyPair).privateKey), secret };
  }

  const redeem = (request: SignInRequest, headers?: Record<string, string>) =>
    postJson<SessionReply>(`${url}/auth/google`, request, headers);

  async function signIn(claims?: JWTPayload) {
    const session = await redeem(await tokenFor(claims));
    return { ...session, ...clientFor(url, session) };
  }

  return { url, store, settings, clock, keySet, webRoot, tokenFor, redeem, signIn };
}
