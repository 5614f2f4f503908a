import { randomUUID } from 'node:crypto';
import { saveMaterial } from '@/services/entities/materialCommands';
import { saveProduct } from '@/services/entities/productCommands';
import { materialInput, openTestAccount, productInput } from '@/testing/accounts';
import { MemoryBackend } from '@/testing/memoryBackend';
import { memoryMedia } from '@/testing/memoryMedia';
import { SessionExpired } from '../backendError';
import { readUnsynced } from './queue';
import { startSync, type SyncStatus } from './scheduler';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function start() {
  const account = { ...(await openTestAccount()), media: memoryMedia() };
  const server = new MemoryBackend(account.ownerId);
  const api = {
    push: jest.fn(server.push),
    pullRows: jest.fn(server.pullRows),
    upload: jest.fn(),
    download: jest.fn(),
  };
  const status: Partial<SyncStatus> = {};
  const scheduler = startSync(account, api, (change) => Object.assign(status, change));
  await pass(0);
  const save = (name = 'Flour') => saveMaterial(account, randomUUID(), materialInput({ name }));
  return { account, server, api, status, scheduler, save };
}

test('runs at the start, every 30 seconds and after each save, until stopped', async () => {
  const { server, api, status, scheduler, save } = await start();
  expect(status).toMatchObject({ running: false, problem: null, syncedAt: Date.now() });
  await pass(29);
  expect(api.pullRows).toHaveBeenCalledTimes(1);
  await pass(61);
  expect(api.pullRows).toHaveBeenCalledTimes(4);

  await save();
  await pass(0);
  expect(server.records()).toHaveLength(1);

  await scheduler.stop();
  await save('Sugar');
  await pass(600);
  expect(api.pullRows).toHaveBeenCalledTimes(5);
});

test('saves during a slow run start no second one, and go out together straight after it', async () => {
  const { server, api, save } = await start();
  server.switches.delay = 5000;
  for (const name of ['Flour', 'Sugar', 'Salt']) {
    await save(name);
    await pass(1);
  }
  expect(api.push).toHaveBeenCalledTimes(1);
  await pass(17);
  expect(api.push.mock.calls.map(([{ records }]) => records.length)).toEqual([1, 2]);
});

test('says offline, backs off up to 30 seconds, and recovers at once on a reconnect', async () => {
  const { server, api, status, scheduler, save } = await start();
  const times: number[] = [];
  api.push.mockImplementation((request) => (times.push(Date.now()), server.push(request)));
  server.switches.failure = 'unreachable';
  await save();
  await pass(125);
  expect(status.problem).toEqual({ kind: 'offline' });
  [2, 4, 8, 16, 30, 30].forEach((most, index) => {
    const waited = (times[index + 1] - times[index]) / 1000;
    expect(waited).toBeLessThanOrEqual(most);
    expect(waited).toBeGreaterThan(most * 0.7);
  });

  server.switches.failure = null;
  scheduler.request();
  await pass(0);
  expect(status.problem).toBeNull();
  expect(server.records()).toHaveLength(1);
});

test('a fault on the device is not called offline', async () => {
  const { account, status, scheduler } = await start();
  jest.spyOn(account.db, 'read').mockRejectedValueOnce(new Error('disk I/O error'));
  scheduler.request();
  await pass(0);
  expect(status.problem).toEqual({ kind: 'failed', message: 'disk I/O error' });
});

test('an expired session ends the runs and keeps the queue', async () => {
  const { account, api, status, save } = await start();
  api.push.mockRejectedValue(new SessionExpired());
  await save();
  await pass(600);
  expect(status.problem).toEqual({ kind: 'expired' });
  expect(api.push).toHaveBeenCalledTimes(1);
  expect((await account.db.read(readUnsynced)).records).toBe(1);
});

test('a save goes ahead of a long queue of photos', async () => {
  const { account, server, api, save } = await start();
  api.upload.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000)));
  for (let count = 0; count < 10; count++) {
    const photoPath = randomUUID();
    await account.media.save(photoPath, new Uint8Array(1));
    await saveProduct(account, randomUUID(), productInput({ photoPath }));
  }
  await pass(11);
  await save();
  await pass(5);
  expect(server.records()).toHaveLength(11);
  expect((await account.db.read(readUnsynced)).photos).toBeGreaterThan(5);
  await pass(40);
  expect(api.upload).toHaveBeenCalledTimes(10);
});
