import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request, type OutgoingHttpHeaders } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { test, type TestContext } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { sqliteFileIn } from '../database/open';
import { readSettings } from '../settings';
import { clientFor, postJson, signIn } from '../testing/httpClient';
import { jpeg, material, quote } from '../testing/records';
import { builtCommand, startServer } from '../testing/serverProcess';

async function start(t: TestContext, ...args: Parameters<typeof startServer>) {
  const server = await startServer(...args);
  t.after(server.dispose);
  return server;
}

async function statusWith(url: string, headers: OutgoingHttpHeaders): Promise<number> {
  const [response] = await once(request(url, { headers }).end(), 'response');
  return response.resume().statusCode;
}

const configOf = async (url: string) => (await fetch(`${url}/auth/config`)).json();

test('local mode signs the same owner in after a restart, with the same data and session', async (t) => {
  const server = await start(t);
  assert.deepEqual(await configOf(server.url), { googleClientId: null, local: true });
  const session = await signIn(server.url);
  const records = [material(session.ownerId)];
  await clientFor(server.url, session).push({ records });
  await server.restart();
  assert.deepEqual((await clientFor(server.url, session).pull({})).records, records);
  assert.equal((await signIn(server.url)).ownerId, session.ownerId);
  assert.notEqual((await signIn(server.url, 'second')).ownerId, session.ownerId);
});

test('local mode listens on loopback whatever HOST says', () => {
  assert.equal(readSettings('local', { HOST: '0.0.0.0' } as never).host, '127.0.0.1');
});

for (const [name, env] of Object.entries({ 'by itself': {}, 'with Google': { GOOGLE_CLIENT_ID: 'client' } })) {
  test(`local mode ${name} refuses forwarded requests and foreign hosts and origins`, async (t) => {
    const { url } = await start(t, env);
    const { port } = new URL(url);
    const outsiders = [
      { host: `example.com:${port}` },
      { host: 'localhost.example.com' },
      { origin: 'https://example.com' },
      { origin: 'http://localhost:1' },
      { origin: 'null' },
      { 'x-forwarded-for': '192.0.2.1' },
      { 'x-forwarded-host': 'example.com' },
      { forwarded: 'for=192.0.2.1' },
    ];
    for (const headers of outsiders) {
      for (const path of ['/', '/health', '/auth/config', '/sync/pull']) {
        assert.equal(await statusWith(url + path, headers), 403, JSON.stringify([path, headers]));
      }
      assert.equal(await statusWith(`${url}/auth/local`, headers), 403);
    }
    assert.equal(
      await statusWith(`${url}/health`, { host: `localhost:${port}`, origin: `http://localhost:${port}` }),
      200,
    );
  });
}

for (const mode of ['local', 'production'] as const) {
  test(`${mode} mode with a Google client issues no token of its own`, async (t) => {
    const { url } = await start(t, { GOOGLE_CLIENT_ID: 'client' }, mode);
    assert.deepEqual(await configOf(url), { googleClientId: 'client', local: false });
    await assert.rejects(postJson(`${url}/auth/local`, { nonce: 'n' }), { status: 404 });
  });
}

test('the production bundle does not contain the local issuer', () => {
  const bundle = (name: string) => readFileSync(join(builtCommand(), '..', '..', 'dist', 'server', name), 'utf8');
  assert.match(bundle('local.js'), /SignJWT/);
  assert.doesNotMatch(bundle('production.js'), /SignJWT/);
});

test('it refuses to start, and says why', async (t) => {
  await assert.rejects(startServer({}, 'production'), /needs GOOGLE_CLIENT_ID/);
  await assert.rejects(startServer({ GOOGLE_CLIENT_ID: ' ' }, 'production'), /needs GOOGLE_CLIENT_ID/);
  await assert.rejects(startServer({ PORT: 'eighty' }), /PORT: /);
  await assert.rejects(startServer({ ALLOWED_EMAILS: ',' }), /ALLOWED_EMAILS: Name at least one/);
  await assert.rejects(startServer({ TRUSTED_PROXIES: 'true' }), /TRUSTED_PROXIES: Not an address/);
  const server = await start(t);
  await assert.rejects(startServer({ PORT: new URL(server.url).port }), /Port \d+ is in use/);
  await server.stop();
  new Sqlite(sqliteFileIn(server.dataDir)).exec('INSERT INTO migrations VALUES (999)').close();
  await assert.rejects(server.restart(), /newer version/);
});

test('a shutdown finishes the push that is under way, then exits cleanly', async (t) => {
  const server = await start(t);
  const session = await signIn(server.url);
  const record = material(session.ownerId);
  const headers = { authorization: `Bearer ${session.sessionToken}`, 'content-type': 'application/json' };
  const push = request(`${server.url}/sync/push`, { method: 'POST', headers: { ...headers, expect: '100-continue' } });
  await once(push, 'continue');
  const stopping = server.stop('SIGTERM');
  const isServing = () =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (await isServing()) await sleep(10);
  const [response] = await once(push.end(JSON.stringify({ records: [record] })), 'response');
  assert.deepEqual(((await json(response)) as { accepted: string[] }).accepted, [record.id]);
  assert.equal(await stopping, 0);
});

test('logs name routes and failures, and hold no token, id or customer data', async (t) => {
  const server = await start(t, { LOG_LEVEL: 'info' });
  const session = await signIn(server.url);
  const client = clientFor(server.url, session);
  const [customerName, photo] = ['Harbour Hotel', randomUUID()];
  await client.push({ records: [quote(session.ownerId, { customerName })] });
  await client.upload(photo, jpeg());
  await client.download(photo);
  await fetch(`${server.url}/auth/return?id_token=${session.refreshToken}`);
  await fetch(`${server.url}/quotes/${photo}`);
  // A database error whose message quotes the data, as PostgreSQL's can.
  const trigger = `CREATE TRIGGER broken BEFORE INSERT ON records BEGIN SELECT RAISE(ABORT, '${customerName}'); END`;
  new Sqlite(sqliteFileIn(server.dataDir)).exec(trigger).close();
  const failure = { status: 500, message: 'The server could not do this. Try again.' };
  await assert.rejects(client.push({ records: [quote(session.ownerId, { customerName })] }), failure);
  await server.stop();

  assert.match(server.output(), /"route":"\/media\/:id","status":200/);
  assert.match(server.output(), /"code":"SQLITE_CONSTRAINT_TRIGGER"/);
  for (const secret of [session.sessionToken, session.refreshToken, session.ownerId, customerName, photo]) {
    assert(!server.output().includes(secret), secret);
  }
});
