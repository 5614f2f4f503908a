import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './commands.mjs';
import { fingerprint, isFresh, stampIn } from './staleness.mjs';

const OUTPUT = join(ROOT, 'dist', 'server');
const INPUTS = ['server', 'models', 'pricing', 'utils', 'package-lock.json', 'tsconfig.json'];
const ENTRIES = ['local', 'production', 'backup'];

export async function buildServer() {
  const current = fingerprint((name) => INPUTS.includes(name), import.meta.url);
  if (isFresh(OUTPUT, current)) return;
  const { build } = await import('esbuild');
  // Each entry is a bundle of its own, so the production one holds no local issuer.
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: ENTRIES.map((name) => `server/entries/${name}.ts`),
    outdir: OUTPUT,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    write: false,
  });
  mkdirSync(OUTPUT, { recursive: true });
  for (const { path, contents } of outputFiles) {
    // Test files run side by side, and one may start a server while another builds it.
    writeFileSync(`${path}.${process.pid}`, contents);
    renameSync(`${path}.${process.pid}`, path);
  }
  writeFileSync(stampIn(OUTPUT), current);
}
