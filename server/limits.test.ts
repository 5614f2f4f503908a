import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { WIRE_LIMITS } from '@/models/wire';
import { SERVER_LIMITS } from './limits';
import { ENGINES, needing } from './testing/databases';
import { edited, jpeg, material, times } from './testing/records';
import { startApp } from './testing/testApp';

const full = { status: 413, code: 'storageFull' };

test('a body past its limit is refused before it is sent', async (t) => {
  const { url, signIn } = await startApp(t);
  const { sessionToken } = await signIn();
  for (const [path, limit, type] of [
    ['/sync/push', WIRE_LIMITS.pushBytes, 'application/json'],
    ['/auth/google', SERVER_LIMITS.smallBodyBytes, 'application/json'],
    [`/media?id=${randomUUID()}`, 2 * WIRE_LIMITS.imageBytes, 'multipart/form-data; boundary=b'],
  ] as const) {
    const headers = { authorization: `Bearer ${sessionToken}`, 'content-type': type, 'content-length': limit + 1 };
    const call = request(url + path, { method: 'POST', headers });
    call.flushHeaders();
    const [response] = await once(call, 'response');
    assert.equal(response.statusCode, 413);
    assert.match(((await json(response)) as { message: string }).message, /at most/);
    call.destroy();
  }
});

test('broken JSON, a wrong type and a broken address each get a 4xx in the usual form', async (t) => {
  const { url } = await startApp(t);
  const post = (type: string, body: string) =>
    fetch(`${url}/auth/google`, { method: 'POST', headers: { 'content-type': type }, body });
  const responses = [
    await post('application/json', '{'),
    await post('text/xml', '<a/>'),
    await fetch(`${url}/media/%E0`),
  ];
  assert.deepEqual(
    responses.map(({ status }) => status),
    [400, 415, 400],
  );
  for (const response of responses) assert.deepEqual(Object.keys(await response.json()), ['error', 'message']);
});

for (const engine of ENGINES) {
  test(`records and images share each owner's storage on ${engine}`, needing(engine), async (t) => {
    const { signIn } = await startApp(t, engine, { OWNER_STORAGE_MB: '0.1' });
    const owner = await signIn();
    const wordy = () => material(owner.ownerId, { notes: 'x'.repeat(10_000) });
    const first = wordy();
    await owner.push({ records: [first] });

    const uploads = await Promise.allSettled(times(6, () => owner.upload(randomUUID(), jpeg(30_000))));
    assert.equal(uploads.filter(({ status }) => status === 'fulfilled').length, 3);
    await assert.rejects(owner.upload(randomUUID(), jpeg(30_000)), full);
    await assert.rejects(owner.push({ records: [wordy()] }), full);
    assert.deepEqual((await owner.pull({})).records, [first]);

    await owner.push({ records: [edited(first, { notes: null })] });
    assert.equal((await owner.push({ records: [wordy()] })).accepted.length, 1);
    await (await signIn({ sub: '2' })).upload(randomUUID(), jpeg(30_000));
  });
}
