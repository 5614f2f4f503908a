import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { decodeJwt, generateKeyPair, UnsecuredJWT } from 'jose';
import type { SessionReply } from '@/models/wire';
import { SERVER_LIMITS } from '../limits';
import { ENGINES, needing } from '../testing/databases';
import { clientFor, postJson } from '../testing/httpClient';
import { times } from '../testing/records';
import { CLIENT_ID, startApp } from '../testing/testApp';

const badToken = { status: 401, code: 'badToken' };
const ended = { status: 401, code: 'unauthorized' };
const notAllowed = { status: 401, code: 'notAllowed' };

const refresh = (url: string, { refreshToken }: SessionReply) =>
  postJson<SessionReply>(`${url}/auth/refresh`, { refreshToken });
const pullWith = (url: string, session: Pick<SessionReply, 'sessionToken'>) => clientFor(url, session).pull({});
const pairOf = ({ sessionToken, refreshToken }: SessionReply) => [sessionToken, refreshToken];

test('an ID token is refused when it has', async (t) => {
  const { tokenFor, redeem, store } = await startApp(t);
  const good = await tokenFor();
  const [header, , signature] = good.idToken.split('.');
  const other = await tokenFor({ sub: '2002' });
  const cases = {
    "another key's signature": await tokenFor({}, (await generateKeyPair('RS256')).privateKey),
    "another token's signature": { ...other, idToken: [header, other.idToken.split('.')[1], signature].join('.') },
    'no signature': { ...good, idToken: new UnsecuredJWT(decodeJwt(good.idToken)).encode() },
    'a shared-secret signature': await tokenFor({}, new Uint8Array(32), { alg: 'HS256' }),
    'an unknown key id': await tokenFor({}, undefined, { kid: 'second' }),
    'a wrong issuer': await tokenFor({ iss: 'https://accounts.example.com' }),
    'a wrong audience': await tokenFor({ aud: `other-${CLIENT_ID}` }),
    expired: await tokenFor({ exp: Math.floor(Date.now() / 1000) - 61 }),
    'no expiry': await tokenFor({ exp: undefined }),
    'no subject': await tokenFor({ sub: undefined }),
    'no nonce': await tokenFor({ nonce: undefined }),
    "another secret's nonce": { ...good, secret: other.secret },
    'its own nonce for a secret': { ...good, secret: decodeJwt(good.idToken).nonce as string },
    'no shape at all': { ...good, idToken: 'token' },
  };
  for (const [name, request] of Object.entries(cases))
    await t.test(name, () => assert.rejects(redeem(request), badToken));
  assert.deepEqual(await store.selectFrom('sessions').selectAll().execute(), []);
  await redeem(good);
});

test("the owner follows from the subject alone, on any server and under both of Google's names", async (t) => {
  const [first, second] = [await startApp(t), await startApp(t)];
  const { ownerId } = await first.signIn();
  assert.match(ownerId, /^[0-9a-f]{8}-[0-9a-f]{4}-8[0-9a-f]{3}-8[0-9a-f]{3}-[0-9a-f]{12}$/);
  assert.equal((await second.signIn({ iss: 'accounts.google.com', email: 'new@example.com' })).ownerId, ownerId);
  assert.notEqual((await first.signIn({ sub: '2002' })).ownerId, ownerId);
});

test('a key set that is down is a 503, and the token still works afterwards', async (t) => {
  const { keySet, tokenFor, redeem } = await startApp(t);
  const request = await tokenFor();
  keySet.isDown = true;
  await assert.rejects(redeem(request), { status: 503, code: 'signInUnavailable' });
  keySet.isDown = false;
  await redeem(request);
});

test('the list lets in only its verified addresses, and ends the session of one taken off it', async (t) => {
  const { url, signIn, settings } = await startApp(t, 'sqlite', {
    ALLOWED_EMAILS: 'Bakery@example.com, b@example.com',
  });
  const session = await signIn({ email: 'BAKERY@example.com' });
  await assert.rejects(signIn({ email: 'other@example.com' }), notAllowed);
  await assert.rejects(signIn({ email_verified: false }), notAllowed);
  await assert.rejects(signIn({ email: undefined }), notAllowed);
  await session.pull({});
  settings.allowedEmails = ['b@example.com'];
  await assert.rejects(session.pull({}), notAllowed);
  await assert.rejects(refresh(url, session), notAllowed);
});

describe('the sign-in rate', () => {
  const from = (address: string) => ({ 'x-forwarded-for': address });
  const junk = { idToken: 'token', secret: 'secret' };
  const tooMany = { status: 429, code: 'tooManyTries' };

  test('is limited for each address, whatever a caller says its address is', async (t) => {
    const { redeem, signIn } = await startApp(t, 'sqlite', { SIGN_INS_PER_MINUTE: '2' });
    const session = await signIn();
    await assert.rejects(redeem(junk, from('192.0.2.1')), badToken);
    await assert.rejects(redeem(junk, from('192.0.2.2')), tooMany);
    for (let call = 0; call < 5; call++) await session.pull({});
  });

  test('is counted behind a trusted proxy by the address that the proxy added', async (t) => {
    const { redeem } = await startApp(t, 'sqlite', { SIGN_INS_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.0/8' });
    await assert.rejects(redeem(junk, from('192.0.2.1')), badToken);
    await assert.rejects(redeem(junk, from('192.0.2.2')), badToken);
    await assert.rejects(redeem(junk, from('192.0.2.3, 192.0.2.1')), tooMany);
  });
});

for (const engine of ENGINES) {
  describe(`sessions on ${engine}`, needing(engine), () => {
    test('an ID token works once, even when sent twice at once or to its last second', async (t) => {
      const { tokenFor, redeem, clock, signIn } = await startApp(t, engine);
      const request = await tokenFor();
      const results = await Promise.allSettled(times(5, () => redeem(request)));
      assert.equal(results.filter(({ status }) => status === 'fulfilled').length, 1);
      clock.ahead = 3630_000;
      await signIn();
      await assert.rejects(redeem(request), badToken);
    });

    test('a session token expires, and a refresh gives a new pair', async (t) => {
      const { url, signIn, clock } = await startApp(t, engine);
      const first = await signIn();
      clock.ahead = SERVER_LIMITS.sessionMs;
      await assert.rejects(first.pull({}), ended);
      const second = await refresh(url, first);
      assert.deepEqual([second.ownerId, second.email], [first.ownerId, 'bakery@example.com']);
      assert.equal(new Set([...pairOf(first), ...pairOf(second)]).size, 4);
      await pullWith(url, second);
      clock.ahead += SERVER_LIMITS.refreshMs;
      await assert.rejects(refresh(url, second), ended);
    });

    test('a repeated refresh gives the same pair, until that pair is refreshed in turn', async (t) => {
      const { url, signIn, clock } = await startApp(t, engine);
      const first = await signIn();
      const [second, ...racers] = await Promise.all(times(5, () => refresh(url, first)));
      clock.ahead = 2 * SERVER_LIMITS.sessionMs;
      for (const repeat of [...racers, await refresh(url, first)]) assert.deepEqual(pairOf(repeat), pairOf(second));
      await pullWith(url, second);
      await refresh(url, second);
      await assert.rejects(refresh(url, first), ended);
      await assert.rejects(pullWith(url, second), ended);
    });

    test("signing out ends one device's session, even with the token from before a lost refresh", async (t) => {
      const { url, signIn } = await startApp(t, engine);
      const [phone, tablet] = [await signIn(), await signIn()];
      const lost = await refresh(url, phone);
      const signOut = () => postJson(`${url}/auth/sign-out`, { refreshToken: phone.refreshToken });
      await signOut();
      await signOut();
      await assert.rejects(pullWith(url, lost), ended);
      for (const session of [phone, lost]) await assert.rejects(refresh(url, session), ended);
      await tablet.pull({});
    });

    test('no token is stored, and neither kind stands for the other', async (t) => {
      const { url, signIn, store } = await startApp(t, engine);
      const first = await signIn();
      const session = await refresh(url, first);
      const stored = JSON.stringify(await store.selectFrom('sessions').selectAll().execute());
      for (const token of [...pairOf(first), ...pairOf(session)]) assert(!stored.includes(token));
      await assert.rejects(pullWith(url, { sessionToken: session.refreshToken }), ended);
      await assert.rejects(refresh(url, { ...session, refreshToken: session.sessionToken }), ended);
    });
  });
}
