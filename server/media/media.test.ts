import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { WIRE_LIMITS } from '@/models/wire';
import { ENGINES, needing } from '../testing/databases';
import { jpeg, times } from '../testing/records';
import { startApp } from '../testing/testApp';

const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

for (const engine of ENGINES) {
  describe(`images on ${engine}`, needing(engine), () => {
    test('an image comes back byte for byte, typed by its content, and is kept out of caches', async (t) => {
      const owner = await (await startApp(t, engine)).signIn();
      for (const [content, type] of [
        [jpeg(WIRE_LIMITS.imageBytes), 'image/jpeg'],
        [PNG, 'image/png'],
      ] as const) {
        const id = randomUUID();
        assert.equal((await owner.download(id)).status, 404);
        assert.deepEqual(await owner.upload(id, content), { id, url: `/media/${id}` });
        const response = await owner.download(id);
        assert.deepEqual(
          [response.headers.get('content-type'), response.headers.get('cache-control')],
          [type, 'no-store'],
        );
        assert(content.equals(Buffer.from(await response.arrayBuffer())));
      }
    });

    test('an upload can be repeated, is one commit, is counted once, and never replaces an image', async (t) => {
      const { signIn, store } = await startApp(t, engine);
      const owner = await signIn();
      const [id, content] = [randomUUID(), jpeg(5000)];
      await Promise.all(times(4, () => owner.upload(id, content)));
      await assert.rejects(owner.upload(id, jpeg(5000)), { status: 409, code: 'idTaken' });
      assert.deepEqual(Buffer.from(await (await owner.download(id)).arrayBuffer()), content);
      const [{ stored_bytes }] = await store.selectFrom('owners').select('stored_bytes').execute();
      assert(stored_bytes >= 5000 && stored_bytes < 6000);
      const commits = await store.selectFrom('commits').select('checkpoint').execute();
      assert.deepEqual(commits, [{ checkpoint: (await owner.pull({})).checkpoint }]);
    });
  });
}

test('a PNG is known by its content even behind a long colour profile', async (t) => {
  const owner = await (await startApp(t)).signIn();
  const chunk = Buffer.alloc(12 + 9000);
  chunk.writeUInt32BE(9000);
  chunk.write('iCCP', 4);
  const id = randomUUID();
  await owner.upload(id, Buffer.concat([PNG.subarray(0, 33), chunk, PNG.subarray(33)]));
  assert.equal((await owner.download(id)).headers.get('content-type'), 'image/png');
});

test('what is not an image, or is too large, is refused and not stored', async (t) => {
  const owner = await (await startApp(t)).signIn();
  const id = randomUUID();
  for (const text of ['', '<svg xmlns="http://www.w3.org/2000/svg"/>', '<!doctype html>', '%PDF-1.7', 'GIF89a']) {
    await assert.rejects(owner.upload(id, Buffer.from(text)), { status: 415, code: 'notAnImage' });
  }
  for (const bytes of [WIRE_LIMITS.imageBytes + 1, 5 * WIRE_LIMITS.imageBytes]) {
    await assert.rejects(owner.upload(id, jpeg(bytes)), { status: 413, message: /at most 2 MB/ });
  }
  await assert.rejects(owner.upload('photo', jpeg()), { status: 400, message: /^id/ });
  assert.equal((await owner.download(id)).status, 404);
});

test('a body that is not one whole file part is a 400', async (t) => {
  const { url, signIn } = await startApp(t);
  const owner = await signIn();
  const id = randomUUID();
  const formWith = (name: string, value: string | Blob) => {
    const form = new FormData();
    form.append(name, value);
    return form;
  };
  const cutShort = Buffer.concat([
    Buffer.from('--b\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'),
    jpeg(),
  ]);
  const requests = [
    { body: '{}', type: 'application/json' },
    { body: new FormData() },
    { body: formWith('file', 'text') },
    { body: formWith('photo', new Blob([jpeg()])) },
    { body: cutShort, type: 'multipart/form-data; boundary=b' },
    { body: cutShort, type: 'multipart/form-data' },
  ];
  for (const { body, type } of requests) {
    const headers = { authorization: `Bearer ${owner.sessionToken}`, ...(type && { 'content-type': type }) };
    assert.equal((await fetch(`${url}/media?id=${id}`, { method: 'POST', headers, body })).status, 400);
  }
  assert.equal((await owner.download(id)).status, 404);
});
