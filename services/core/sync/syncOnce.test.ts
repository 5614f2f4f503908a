import { randomUUID } from 'node:crypto';
import { DEFAULT_PROFILE } from '@/models/profile';
import { WIRE_LIMITS, type PushRequest } from '@/models/wire';
import { listLostEdits } from '@/services/entities/lostEdits';
import { saveMaterial } from '@/services/entities/materialCommands';
import { saveProfile } from '@/services/entities/profileCommands';
import { materialInput, openTestAccount } from '@/testing/accounts';
import { addBakery, twoDevices } from '@/testing/twoDevices';
import type { Account } from '../account';
import { BackendError } from '../backendError';
import { readDeviceState } from '../deviceState';
import { readRecord } from '../records';
import { listRefused, readUnsynced, retryHeldBack } from './queue';
import { syncOnce } from './syncOnce';

const read = ({ db }: Account, table, id: string) => db.read((sql) => readRecord(sql, table, id));
const unsynced = ({ db }: Account) => db.read(readUnsynced);
const materialCount = async ({ db }: Account) => (await db.read((sql) => sql.all('SELECT id FROM materials'))).length;

async function addMaterials(account: Account, count: number, notes: string | null = null) {
  for (let index = 0; index < count; index++) {
    await saveMaterial(account, randomUUID(), materialInput({ name: `Material ${index}`, notes }));
  }
}

test("a pulled price reprices the other device's quote, which is not an edit", async () => {
  const { phone, tablet, sync } = await twoDevices();
  const { flour, quote } = await addBakery(phone);
  await sync(phone, tablet);
  const before = await read(tablet, 'quotes', quote);

  await saveMaterial(phone, flour, materialInput({ purchasePrice: 200000 }));
  expect((await unsynced(phone)).records).toBe(1);
  await sync(phone, tablet);

  expect(before.total).toBe(50000);
  expect(await read(tablet, 'quotes', quote)).toMatchObject({ total: 100000, updatedAt: before.updatedAt });
  expect((await unsynced(tablet)).records).toBe(0);
});

test('a pulled currency without cents rounds open quotes anew', async () => {
  const { phone, tablet, sync } = await twoDevices();
  const { flour, quote } = await addBakery(phone);
  await saveMaterial(phone, flour, materialInput({ purchasePrice: 100200 }));
  await sync(phone, tablet);
  await saveProfile(phone, { ...DEFAULT_PROFILE, currency: 'JPY' });
  await sync(phone, tablet);
  expect(await read(tablet, 'quotes', quote)).toMatchObject({ currency: 'JPY', total: 50200 });
});

test.each([
  ['count', 620, null],
  ['bytes', 200, '€'.repeat(10_000)],
])('pushes go in batches bounded by %s', async (_, count, notes) => {
  const { server, phone } = await twoDevices();
  await addMaterials(phone, count, notes);
  const push = jest.fn(server.push);
  await syncOnce(phone, { push, pullRows: server.pullRows });

  for (const [request] of push.mock.calls) {
    expect(request.records.length).toBeLessThanOrEqual(WIRE_LIMITS.pushRecords);
    expect(Buffer.byteLength(JSON.stringify(request))).toBeLessThan(WIRE_LIMITS.pushBytes);
  }
  expect(server.records()).toHaveLength(count);
  expect((await unsynced(phone)).records).toBe(0);
});

test('an edit made during its own push stays pending', async () => {
  const { server, phone, sync } = await twoDevices();
  const id = randomUUID();
  await saveMaterial(phone, id, materialInput());
  const push = async (request: PushRequest) => {
    await saveMaterial(phone, id, materialInput({ purchasePrice: 1 }));
    return server.push(request);
  };
  await syncOnce(phone, { push, pullRows: server.pullRows });
  expect((await unsynced(phone)).records).toBe(1);
  await sync(phone);
  expect(server.records()).toMatchObject([{ purchasePrice: 1 }]);
});

test.each(['unreachable', 'lostReply', 'serverError'] as const)('%s keeps the queue', async (failure) => {
  const { server, phone, sync } = await twoDevices();
  await addBakery(phone);
  server.switches.failure = failure;
  await expect(sync(phone)).rejects.toMatchObject({ isPassing: true });
  expect((await unsynced(phone)).records).toBe(3);

  server.switches.failure = null;
  await sync(phone);
  expect(server.records()).toHaveLength(3);
  expect((await unsynced(phone)).records).toBe(0);
  expect(await phone.db.read(listLostEdits)).toEqual([]);
});

describe('a refused record', () => {
  async function refuseFlour() {
    const world = await twoDevices();
    const ids = await addBakery(world.phone);
    world.server.switches.refusal = (record) => (record.table === 'materials' ? 'Not today.' : null);
    await world.sync(world.phone);
    world.server.switches.refusal = null;
    return { ...world, ...ids };
  }

  test('is reported by itself, blocks nothing and is not sent again and again', async () => {
    const { server, phone, sync } = await refuseFlour();
    await sync(phone);
    expect(server.records().map(({ table }) => table)).toEqual(['products', 'quotes']);
    expect(await unsynced(phone)).toEqual({ records: 1, photos: 0, refused: 1 });
    expect(await phone.db.read((sql) => listRefused(sql, 9))).toMatchObject([
      { record: { name: 'Flour' }, reason: 'Not today.' },
    ]);
  });

  test.each(['an edit', 'Sync now'])('gets another try after %s', async (cause) => {
    const { server, phone, sync, flour } = await refuseFlour();
    await (cause === 'an edit' ? saveMaterial(phone, flour, materialInput()) : phone.db.write(retryHeldBack));
    await sync(phone);
    expect(server.records()).toHaveLength(3);
    expect(await unsynced(phone)).toEqual({ records: 0, photos: 0, refused: 0 });
  });
});

test('full storage holds the batch back and still lets the device pull', async () => {
  const { server, phone, tablet, sync } = await twoDevices();
  await addMaterials(tablet, 2);
  await sync(tablet);
  await addBakery(phone);
  const push = () => Promise.reject(new BackendError('Storage is full.', 413, 'storageFull'));
  await syncOnce(phone, { push, pullRows: server.pullRows });
  expect(await unsynced(phone)).toMatchObject({ records: 3, refused: 3 });
  expect(await materialCount(phone)).toBe(3);
});

test('a download that breaks off goes on from its last whole page, and reports progress', async () => {
  const { server, phone, tablet, sync } = await twoDevices(4);
  await addMaterials(phone, 18);
  await sync(phone);
  const pull = jest.fn(server.pullRows);
  pull
    .mockImplementationOnce(server.pullRows)
    .mockImplementationOnce(server.pullRows)
    .mockRejectedValueOnce(new Error('Cut'));
  await expect(syncOnce(tablet, { push: server.push, pullRows: pull })).rejects.toThrow('Cut');
  expect(await materialCount(tablet)).toBe(8);

  const progress = jest.fn();
  await syncOnce(tablet, server, progress);
  expect(progress.mock.calls.flat()).toEqual([
    { received: 0, remaining: 10 },
    { received: 4, remaining: 6 },
  ]);
  expect(await materialCount(tablet)).toBe(18);
});

test('a page that cannot be stored leaves the cursor where it was', async () => {
  const { phone, tablet, sync } = await twoDevices();
  await addBakery(phone);
  await sync(phone);
  const full = "CREATE TRIGGER no_room BEFORE INSERT ON product_uses BEGIN SELECT RAISE(ABORT, 'Disk full'); END";
  await tablet.db.write((sql) => sql.run(full));
  await expect(sync(tablet)).rejects.toMatchObject({ message: 'Disk full' });
  expect(await tablet.db.read(readDeviceState)).toMatchObject({ cursor: null, checkpoint: null });
  expect(await materialCount(tablet)).toBe(0);
});

test('an idle sync is one pull and no write', async () => {
  const { server, phone, sync } = await twoDevices();
  await addBakery(phone);
  await sync(phone);
  const [write, push, pull] = [jest.spyOn(phone.db, 'write'), jest.fn(), jest.fn(server.pullRows)];
  await syncOnce(phone, { push, pullRows: pull });
  expect([write, push, pull].map(({ mock }) => mock.calls.length)).toEqual([0, 0, 1]);
});

test('a clock that is a day fast does not beat a later edit', async () => {
  const { server, phone, sync } = await twoDevices();
  const fast = await openTestAccount({ ownerId: phone.ownerId, now: () => phone.now() + 86_400_000 });
  const { flour } = await addBakery(phone);
  await sync(phone, fast);
  await saveMaterial(fast, flour, materialInput({ purchasePrice: 1 }));
  for (let tick = 0; tick < 100; tick++) phone.now();
  await saveMaterial(phone, flour, materialInput({ purchasePrice: 2 }));
  await sync(fast, phone);
  expect(server.records().find(({ id }) => id === flour)).toMatchObject({ purchasePrice: 2 });
});

test('after a restore each device sends back what it holds, and only real edits get a notice', async () => {
  const { server, phone, tablet, sync } = await twoDevices();
  const backup = server.snapshot();
  const { flour, quote } = await addBakery(phone);
  await sync(phone, tablet);
  await saveMaterial(phone, flour, materialInput({ purchasePrice: 200000 }));
  await sync(phone);

  server.restore(backup);
  await sync(phone, tablet);
  expect(server.records()).toHaveLength(3);
  expect((await read(tablet, 'quotes', quote)).total).toBe(100000);
  expect(await tablet.db.read(listLostEdits)).toEqual([]);
  expect((await unsynced(tablet)).records).toBe(0);
});
