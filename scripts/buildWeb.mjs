import { readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { AS_PROGRESS, fail, ROOT, runTool } from './commands.mjs';
import { fingerprint, isFresh, stampIn } from './staleness.mjs';

const OUTPUT = join(ROOT, 'dist', 'web');
const NOT_INPUTS =
  /^(android|bench|bin|dist|docs|e2e|ios|scripts|server|test-results|playwright.*|(jest|eslint)\.config\.js)$/;
const COMPRESSIBLE = /\.(js|css|html|json|wasm|ttf|svg|ico)$/;

async function compress(path) {
  const content = readFileSync(path);
  // The top quality takes ten times as long, for a few percent.
  writeFileSync(
    `${path}.br`,
    await promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
  writeFileSync(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** Tells the service worker which files the app needs in order to open offline. */
function nameRelease(folder, name) {
  const paths = readdirSync(folder, { recursive: true }).map((path) => `/${path.replaceAll(sep, '/')}`);
  const files = paths.filter((path) => /^\/(_expo|assets)\//.test(path) && statSync(join(folder, path)).isFile());
  const worker = join(folder, 'service-worker.js');
  writeFileSync(worker, `const RELEASE = ${JSON.stringify({ name, files })};\n${readFileSync(worker, 'utf8')}`);
}

export async function buildWeb() {
  const current = fingerprint((name) => !NOT_INPUTS.test(name), import.meta.url);
  if (isFresh(OUTPUT, current)) return;
  console.error('Building the web app.');
  // Built aside, so that a failed build leaves the last good one.
  const draft = `${OUTPUT}-draft`;
  const args = ['export', '--platform', 'web', '--output-dir', draft];
  // The shell may be set up for a phone build, and the web app has no variants.
  const env = { EXPO_OFFLINE: '1', APP_VARIANT: '' };
  if (!runTool('expo', args, { ...AS_PROGRESS, env })) fail('The web build failed.');
  nameRelease(draft, current);
  const files = readdirSync(draft, { recursive: true }).filter((path) => COMPRESSIBLE.test(path));
  await Promise.all(files.map((path) => compress(join(draft, path))));
  writeFileSync(stampIn(draft), current);
  rmSync(OUTPUT, { recursive: true, force: true });
  renameSync(draft, OUTPUT);
}
