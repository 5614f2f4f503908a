import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { outranks } from '@/models/record';
import type { SyncRecord } from '@/models/wire';
import { startInstances } from './testing/cluster';
import { ENGINES, needing, runOnPostgres } from './testing/databases';
import { clientFor, postJson, signIn } from './testing/httpClient';
import { byId, edited, jpeg, material, quote, Replica, times } from './testing/records';
import { startApp } from './testing/testApp';

for (const engine of ENGINES) {
  test(`20 kills during pushes lose no acknowledged record on ${engine}`, needing(engine), async (t) => {
    const [server] = (await startInstances(t, engine)).servers;
    const session = await signIn(server.url);
    const client = clientFor(server.url, session);
    const acknowledged = new Map<string, SyncRecord>();
    const unanswered: SyncRecord[][] = [];
    // It keeps its cursor and checkpoint across the kills, so a commit that it saw and the server lost would fail it.
    const follower = new Replica();

    for (let kill = 0; kill < 20; kill++) {
      let onAcknowledged: () => void;
      const underWay = new Promise<void>((resolve) => (onAcknowledged = resolve));
      const pushUntilKilled = async () => {
        let records: SyncRecord[] = [];
        for (;;) {
          records = [...times(20, () => quote(session.ownerId)), ...records.slice(0, 5).map((old) => edited(old))];
          const reply = await client.push({ records }).catch((error) => assert.equal(error.status, undefined));
          if (!reply) return unanswered.push(records);
          assert.equal(reply.accepted.length, records.length);
          for (const record of records) acknowledged.set(record.id, record);
          onAcknowledged();
        }
      };
      const pushers = Promise.all(times(4, pushUntilKilled));
      await Promise.race([underWay, pushers]);
      await sleep(kill * 3);
      await server.stop('SIGKILL');
      await pushers;
      await server.restart();
      await follower.catchUp(client);
    }

    const { records: stored } = await new Replica().catchUp(client);
    assert.deepEqual(follower.records, stored);
    assert(acknowledged.size >= 400);
    for (const [id, record] of acknowledged) assert(stored.has(id) && !outranks(record, stored.get(id)!), id);
    for (const batch of unanswered) {
      const landed = batch.filter(({ id, editId }) => stored.get(id)?.editId === editId);
      assert([0, batch.length].includes(landed.length), 'a batch lands whole or not at all');
    }
  });
}

test('SQLite flushes each commit to disk, which a kill alone would not show', async (t) => {
  const { store } = await startApp(t);
  assert.deepEqual((await sql`PRAGMA synchronous`.execute(store)).rows, [{ synchronous: 2 }]);
});

test('two instances on one PostgreSQL never let a pull skip a record', needing('postgres'), async (t) => {
  const { servers } = await startInstances(t, 'postgres', 2);
  const session = await signIn(servers[0].url);
  const clients = servers.map(({ url }) => clientFor(url, session));
  const contested = material(session.ownerId);
  const sent: SyncRecord[] = [];
  let isPushing = true;

  // Large and small batches, so that commits would finish out of order if they could.
  const pushers = times(8, async (pusher) => {
    for (let round = 0; round < 25; round++) {
      const records = [...times(pusher % 4 === 0 ? 60 : 1, () => material(session.ownerId)), edited(contested)];
      sent.push(...records);
      await clients[(pusher + round) % 2].push({ records });
    }
  });
  const followers = times(4, async (follower) => {
    const replica = new Replica();
    for (let round = follower; isPushing; round++) await replica.catchUp(clients[round % 2]);
    return replica.catchUp(clients[0]);
  });
  await Promise.all(pushers).finally(() => (isPushing = false));

  const winners = byId(sent.sort((a, b) => (outranks(a, b) ? 1 : -1)));
  for (const { records } of await Promise.all(followers)) assert.deepEqual(records, winners);
});

test('instances share images, refreshes and sign-outs', needing('postgres'), async (t) => {
  const [first, second] = (await startInstances(t, 'postgres', 2)).servers;
  const { refreshToken } = await signIn(first.url);
  const session = await postJson<{ sessionToken: string }>(`${second.url}/auth/refresh`, { refreshToken });
  const [id, photo] = [randomUUID(), jpeg()];
  await clientFor(first.url, session).upload(id, photo);
  assert.deepEqual(Buffer.from(await (await clientFor(second.url, session).download(id)).arrayBuffer()), photo);
  await postJson(`${first.url}/auth/sign-out`, { refreshToken });
  await assert.rejects(clientFor(second.url, session).pull({}), { status: 401 });
});

test(
  'an instance outlives the loss of PostgreSQL, and says so on /health meanwhile',
  needing('postgres'),
  async (t) => {
    const { servers, env } = await startInstances(t, 'postgres');
    const [{ url }] = servers;
    const session = await signIn(url);
    const client = clientFor(url, session);
    const name = new URL(env.DATABASE_URL).pathname.slice(1);
    const records = [material(session.ownerId)];

    await runOnPostgres(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await runOnPostgres(`SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity WHERE datname = '${name}'`);
    assert.equal((await fetch(`${url}/health`)).status, 500);
    // Not a 401, which would send the owner back to sign-in.
    await assert.rejects(client.push({ records }), { status: 500 });

    await runOnPostgres(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    assert.equal((await fetch(`${url}/health`)).status, 200);
    assert.equal((await client.push({ records })).accepted.length, 1);
  },
);
