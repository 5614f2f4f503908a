import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test, type TestContext } from 'node:test';
import { WIRE_LIMITS, type SyncApi } from '@/models/wire';
import { MemoryBackend } from '@/testing/memoryBackend';
import { SERVER_LIMITS } from '../limits';
import { ENGINES, needing } from '../testing/databases';
import type { HttpClient } from '../testing/httpClient';
import { byId, closed, edited, line, material, product, profile, quote, Replica, times } from '../testing/records';
import { startApp } from '../testing/testApp';

interface Subject {
  api: Pick<HttpClient, 'push' | 'pull' | 'pullRows'>;
  owner: string;
  clock: { ahead: number };
}

const DAY = 86_400_000;
const everything = async (api: SyncApi) => (await new Replica().catchUp(api)).records;

function contract(open: (t: TestContext) => Promise<Subject>) {
  const holds = (name: string, check: (subject: Subject) => Promise<void>) =>
    test(name, async (t) => check(await open(t)));

  holds('an empty account has no records, cursor or checkpoint', async ({ api }) => {
    const { serverTime, ...reply } = await api.pull({});
    assert.deepEqual(reply, { records: [], cursor: null, remaining: 0, checkpoint: null });
    assert.equal(new Date(serverTime).toISOString(), serverTime);
    assert.equal((await api.push({ records: [] })).checkpoint, null);
  });

  holds('every kind of record comes back as it was sent, whatever its text', async ({ api, owner }) => {
    const notes = `\u0000 \ud800 "],"cursor":null} '; DROP TABLE records; -- $& 🥐 \u2028 \\`;
    const records = [profile(owner), material(owner, { notes }), product(owner), closed(quote(owner, { notes }))];
    const reply = await api.push({ records });
    assert.deepEqual([reply.accepted, reply.refused, reply.superseded], [records.map(({ id }) => id), [], []]);
    assert.deepEqual((await api.pull({})).records, records);
    assert.deepEqual(await everything(api), byId(records));
  });

  holds('a pull returns only what changed after its cursor, tombstones included', async ({ api, owner }) => {
    const [flour, sugar] = [material(owner), material(owner)];
    await api.push({ records: [flour, sugar] });
    const { cursor } = await api.pull({});
    const idle = await api.pull({ since: cursor! });
    assert.deepEqual([idle.records, idle.cursor, idle.remaining], [[], cursor, 0]);
    const tombstone = edited(flour, { deleted: true });
    await api.push({ records: [tombstone] });
    assert.deepEqual((await api.pull({ since: cursor! })).records, [tombstone]);
  });

  holds("no clock hides a record: neither a device's nor the server's own", async ({ api, owner, clock }) => {
    await api.push({ records: [material(owner, { updatedAt: '2099-01-01T00:00:00.000Z' })] });
    const { cursor } = await api.pull({});
    clock.ahead = -DAY;
    const late = material(owner, { updatedAt: '1999-01-01T00:00:00.000Z' });
    await api.push({ records: [late] });
    const reply = await api.pull({ since: cursor! });
    assert.deepEqual(reply.records, [late]);
    assert(reply.cursor! > cursor!);
  });

  holds('the later edit wins, and the loser is accepted and told', async ({ api, owner }) => {
    const older = material(owner);
    const newer = edited(older, { purchasePrice: 200000 });
    await api.push({ records: [newer] });
    const reply = await api.push({ records: [older] });
    assert.deepEqual([reply.accepted, reply.superseded], [[older.id], [newer]]);
    assert.deepEqual(await everything(api), byId([newer]));
  });

  holds('a tie goes the same way in either order, and within one batch', async ({ api, owner }) => {
    const tie = () => {
      const low = material(owner, { editId: `0${randomUUID().slice(1)}` });
      return [low, { ...low, editId: `f${randomUUID().slice(1)}`, name: 'Winner' }] as const;
    };
    const [a, b, c, d] = [tie(), tie(), tie(), tie()];
    await api.push({ records: [a[0], b[1], c[0], c[1], d[1], d[0]] });
    await api.push({ records: [a[1], b[0]] });
    assert.deepEqual(await everything(api), byId([a[1], b[1], c[1], d[1]]));
  });

  holds('a repeated push is accepted and changes nothing', async ({ api, owner }) => {
    const records = [material(owner)];
    const first = await api.push({ records });
    const { cursor } = await api.pull({});
    const again = await api.push({ records });
    assert.deepEqual([again.accepted, again.superseded, again.checkpoint], [first.accepted, [], first.checkpoint]);
    assert.deepEqual((await api.pull({ since: cursor! })).records, []);
  });

  holds('a closed quote yields only to an earlier closing', async ({ api, owner }) => {
    const open = quote(owner);
    const laterEdit = edited(open, { updatedAt: '2028-01-01T00:00:00.000Z' });
    const [first, second, third] = ['01', '02', '03'].map((day) => closed(open, `2027-02-${day}T00:00:00.000Z`));
    await api.push({ records: [laterEdit] });
    await api.push({ records: [second] });
    for (const loser of [laterEdit, edited(laterEdit, { deleted: true }), third]) {
      assert.deepEqual((await api.push({ records: [loser] })).superseded, [second]);
    }
    await api.push({ records: [first] });
    assert.deepEqual(await everything(api), byId([first]));
  });

  holds('a refused record is reported by itself, and the rest land', async ({ api, owner }) => {
    const [held, good] = [material(owner), material(owner)];
    await api.push({ records: [held] });
    const bad = [edited(held, { packageQty: '0' }), material(randomUUID()), edited(product(owner, { id: held.id }))];
    const reply = await api.push({ records: [...bad, good] });
    assert.deepEqual(reply.accepted, [good.id]);
    assert.deepEqual(reply.refused, [
      { id: held.id, reason: 'packageQty: Must be greater than 0.' },
      { id: bad[1].id, reason: 'It belongs to another account.' },
      { id: held.id, reason: 'A record of another kind has this id.' },
    ]);
    assert.deepEqual(await everything(api), byId([held, good]));
  });

  holds('pages end by count, and an edit between two of them is not missed', async ({ api, owner }) => {
    const batches = times(7, () => times(WIRE_LIMITS.pushRecords, () => material(owner)));
    for (const records of batches) await api.push({ records });
    const all = batches.flat();
    const first = await api.pull({});
    assert.deepEqual([first.records.length, first.remaining], [SERVER_LIMITS.pageRecords, 500]);
    const edits = [edited(all[0]), edited(all[3400])];
    await api.push({ records: edits });
    const second = await api.pull({ since: first.cursor!, checkpoint: first.checkpoint! });
    assert.deepEqual([second.records.length, second.remaining], [501, 0]);
    assert.deepEqual(byId([...first.records, ...second.records]), byId([...all, ...edits]));
  });

  holds('pages end by size too', async ({ api, owner }) => {
    const records = times(400, () => material(owner, { notes: 'x'.repeat(10_000) }));
    await api.push({ records });
    const page = await api.pullRows({});
    assert(page.remaining > 0 && JSON.stringify(page).length < SERVER_LIMITS.pageBytes * 1.01);
    assert.deepEqual(await everything(api), byId(records));
  });

  holds('losers that would make a huge reply are answered over several pushes', async ({ api, owner }) => {
    let pending = times(45, () => quote(owner));
    const winners = pending.map((loser) => edited(loser, { lines: times(1000, () => line()) }));
    for (const from of [0, 15, 30]) await api.push({ records: winners.slice(from, from + 15) });
    const told = [];
    for (let round = 0; round < 2; round++) {
      assert(pending.length > 0);
      const { accepted, superseded } = await api.push({ records: pending });
      assert.deepEqual(new Set(accepted), new Set(byId(superseded).keys()));
      told.push(...superseded);
      pending = pending.filter(({ id }) => !accepted.includes(id));
    }
    assert.deepEqual(byId(told), byId(winners));
  });

  holds('every checkpoint that was issued stays known, and any other is a restore', async ({ api, owner }) => {
    const first = await api.push({ records: [material(owner)] });
    const second = await api.push({ records: [material(owner)], checkpoint: first.checkpoint });
    assert.notEqual(second.checkpoint, first.checkpoint);
    assert.equal((await api.pull({ checkpoint: first.checkpoint! })).checkpoint, second.checkpoint);
    const restored = { status: 409, code: 'restored' };
    await assert.rejects(api.pull({ checkpoint: randomUUID() }), restored);
    await assert.rejects(api.push({ records: [material(owner)], checkpoint: randomUUID() }), restored);
    assert.equal((await everything(api)).size, 2);
  });

  holds('a malformed or oversized request is refused whole', async ({ api, owner }) => {
    await assert.rejects(api.pull({ since: 'yesterday' }), { status: 400, message: /^since/ });
    await assert.rejects(api.push({} as never), { status: 400, message: /^records/ });
    const records = times(WIRE_LIMITS.pushRecords + 1, () => material(owner));
    await assert.rejects(api.push({ records }), { status: 413, code: 'tooManyRecords' });
    assert.equal((await everything(api)).size, 0);
  });
}

describe('the sync contract in memory', () =>
  contract(async () => {
    const [owner, clock] = [randomUUID(), { ahead: 0 }];
    return { api: new MemoryBackend(owner, { now: () => Date.now() + clock.ahead }), owner, clock };
  }));

for (const engine of ENGINES) {
  describe(`the sync contract on ${engine}`, needing(engine), () =>
    contract(async (t) => {
      const { signIn, clock } = await startApp(t, engine);
      const api = await signIn();
      return { api, owner: api.ownerId, clock };
    }),
  );
}
