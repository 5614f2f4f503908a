import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { ENGINES, needing } from './testing/databases';
import { clientFor } from './testing/httpClient';
import { edited, jpeg, material, profile } from './testing/records';
import { startApp } from './testing/testApp';

const bytesOf = async (response: Response) => Buffer.from(await response.arrayBuffer());

for (const engine of ENGINES) {
  describe(`two owners on ${engine}`, needing(engine), () => {
    test("one can neither read nor change the other's records, by any id", async (t) => {
      const { url, signIn } = await startApp(t, engine);
      const [baker, tiler] = [await signIn({ sub: '1' }), await signIn({ sub: '2' })];
      const flour = edited(material(baker.ownerId));
      const owned = [flour, profile(baker.ownerId)];
      const { checkpoint } = await baker.push({ records: owned });

      const asBaker = await tiler.push({ records: owned.map((record) => edited(record, { deleted: true })) });
      assert.deepEqual([asBaker.accepted, asBaker.refused.length], [[], 2]);
      const bakersProfile = await tiler.push({ records: [edited(profile(tiler.ownerId, { id: baker.ownerId }))] });
      assert.deepEqual(bakersProfile.accepted, []);

      // An older version under the same id would draw the stored one out as "superseded", and a newer would replace it.
      const older = material(tiler.ownerId, { id: flour.id, name: 'Grout' });
      const newer = edited(edited(older));
      for (const record of [older, newer]) assert.deepEqual((await tiler.push({ records: [record] })).superseded, []);
      assert.deepEqual((await tiler.push({ records: [older] })).superseded, [newer]);

      const headers = { authorization: `Bearer ${tiler.sessionToken}` };
      const named = await fetch(`${url}/sync/pull?ownerId=${baker.ownerId}`, { headers });
      assert.deepEqual((await named.json()).records, [newer]);
      await assert.rejects(tiler.pull({ checkpoint: checkpoint! }), { code: 'restored' });
      assert.deepEqual((await baker.pull({})).records, owned);
    });

    test("one can neither read, replace nor detect the other's photo", async (t) => {
      const { signIn } = await startApp(t, engine);
      const [baker, tiler] = [await signIn({ sub: '1' }), await signIn({ sub: '2' })];
      const [id, cake, tile] = [randomUUID(), jpeg(), jpeg()];
      await baker.upload(id, cake);
      const [taken, unused] = [await tiler.download(id), await tiler.download(randomUUID())];
      assert.deepEqual([taken.status, await taken.text()], [404, await unused.text()]);
      await tiler.upload(id, tile);
      assert.deepEqual(await bytesOf(await baker.download(id)), cake);
      assert.deepEqual(await bytesOf(await tiler.download(id)), tile);
    });
  });
}

test('every data route needs a session', async (t) => {
  const { url, signIn } = await startApp(t);
  const owner = await signIn();
  const id = randomUUID();
  await owner.upload(id, jpeg());
  for (const sessionToken of ['', 'guess', owner.ownerId]) {
    const stranger = clientFor(url, { sessionToken });
    await assert.rejects(stranger.pull({}), { status: 401 });
    await assert.rejects(stranger.push({ records: [material(owner.ownerId)] }), { status: 401 });
    await assert.rejects(stranger.upload(randomUUID(), jpeg()), { status: 401 });
    assert.equal((await stranger.download(id)).status, 401);
  }
  for (const method of ['GET', 'HEAD']) assert.equal((await fetch(`${url}/media/${id}`, { method })).status, 401);
});
