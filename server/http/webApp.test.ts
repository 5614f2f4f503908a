import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { runInNewContext } from 'node:vm';
import { brotliCompressSync } from 'node:zlib';
import { startApp } from '../testing/testApp';

const BUNDLE = `index-${'a'.repeat(32)}.js`;

async function startSite(t: TestContext) {
  const { url, webRoot } = await startApp(t);
  mkdirSync(webRoot);
  const files = { 'index.html': 'app', 'sw.js': 'worker', '.fingerprint': 'stamp', [BUNDLE]: 'code' };
  for (const [name, text] of Object.entries(files)) {
    writeFileSync(join(webRoot, name), text);
    writeFileSync(join(webRoot, `${name}.br`), brotliCompressSync(text));
  }
  return (path: string, encoding = 'br') => fetch(url + path, { headers: { 'accept-encoding': encoding } });
}

test("the app's paths all open its page, which is checked on each visit and carries the policy", async (t) => {
  const get = await startSite(t);
  for (const path of ['/', '/dashboard', '/quotes/new', '/materials/0b6f?from=a.b', '/settings']) {
    const response = await get(path);
    assert.deepEqual([response.status, await response.text()], [200, 'app'], path);
    assert.match(response.headers.get('content-type')!, /^text\/html/);
    assert.equal(response.headers.get('cache-control'), 'no-cache');
    assert.match(response.headers.get('content-security-policy')!, /script-src 'self' 'wasm-unsafe-eval';/);
    assert.equal(response.headers.get('x-content-type-options'), 'nosniff');
  }
});

test('a missing file or API route is a 404, never the page and never cached', async (t) => {
  const get = await startSite(t);
  for (const path of [`/old-${BUNDLE}`, '/auth/local', '/sync/other', '/media', '/.fingerprint']) {
    const response = await get(path);
    assert.deepEqual([response.status, response.headers.get('cache-control')], [404, 'no-store'], path);
  }
});

test('a hashed file is cached for good, and compressed for whoever accepts it', async (t) => {
  const get = await startSite(t);
  for (const [accepted, used] of [
    ['br', 'br'],
    ['identity', null],
  ]) {
    const response = await get(`/${BUNDLE}`, accepted!);
    assert.deepEqual([await response.text(), response.headers.get('content-encoding')], ['code', used]);
    assert.match(response.headers.get('cache-control')!, /immutable/);
    assert.equal(response.headers.get('vary'), 'accept-encoding');
  }
  assert.equal((await get('/sw.js')).headers.get('cache-control'), 'no-cache');
});

test("the return page hands Google's answer to the web app or the phone app, and nowhere else", async (t) => {
  const page = await (await (await startSite(t))('/auth/return')).text();
  const script = /<script>(.*)<\/script>/s.exec(page)![1];
  for (const [hash, address] of [
    ['#state=web.1&id_token=t', '/'],
    ['#state=1&id_token=t', 'materialsquoting://sign-in'],
    ['#state=https://example.com&error=access_denied', 'materialsquoting://sign-in'],
  ]) {
    const [link, visited] = [{ href: '' }, [] as string[]];
    runInNewContext(script, {
      URLSearchParams,
      location: { hash, replace: (to: string) => visited.push(to) },
      history: { replaceState() {} },
      document: { querySelector: () => link },
    });
    assert.deepEqual([link.href, ...visited], [address + hash, address + hash]);
  }
});
