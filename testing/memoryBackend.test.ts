import { randomUUID } from 'node:crypto';
import { material } from '@/server/testing/records';
import { MemoryBackend } from './memoryBackend';

// Its two calls are held to the server's in server/sync/contract.test.ts. These are what only the stand-in has.

const owner = randomUUID();

afterEach(() => jest.useRealTimers());

test('a delayed call arrives only after the delay', async () => {
  jest.useFakeTimers();
  const backend = new MemoryBackend(owner);
  backend.switches.delay = 5000;
  const push = backend.push({ records: [material(owner)] });
  await jest.advanceTimersByTimeAsync(4999);
  expect(backend.records()).toHaveLength(0);
  await jest.advanceTimersByTimeAsync(1);
  expect((await push).accepted).toHaveLength(1);
});

test.each([
  [{ failure: 'unreachable' }, null, 0],
  [{ failure: 'lostReply' }, null, 1],
  [{ failure: 'serverError' }, 500, 0],
  [{ refusal: 'session' }, 401, 0],
])('%j fails a push with status %s and stores %i', async (switches, status, stored) => {
  const backend = new MemoryBackend(owner);
  Object.assign(backend.switches, switches);
  await expect(backend.push({ records: [material(owner)] })).rejects.toMatchObject({ status });
  expect(backend.records()).toHaveLength(stored);
});

test('it refuses the chosen records only', async () => {
  const backend = new MemoryBackend(owner);
  const [kept, refused] = [material(owner), material(owner)];
  backend.switches.refusal = ({ id }) => (id === refused.id ? 'No.' : null);
  const reply = await backend.push({ records: [refused, kept] });
  expect(reply).toMatchObject({ accepted: [kept.id], refused: [{ id: refused.id, reason: 'No.' }] });
});

test('a restore is noticed even after other pushes', async () => {
  const backend = new MemoryBackend(owner);
  const backup = backend.snapshot();
  const { checkpoint } = await backend.push({ records: [material(owner)] });
  backend.restore(backup);
  const later = material(owner);
  await backend.push({ records: [later] });
  await expect(backend.pull({ checkpoint: checkpoint! })).rejects.toMatchObject({ status: 409, code: 'restored' });
  expect(backend.records()).toEqual([later]);
});
