// node scripts/checkInstall.mjs [tarball | git]: installs the package in an empty folder, and runs its command there.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { chromium } from '@playwright/test';
import { findChromium } from './chromium.mjs';
import { ROOT, runNpm } from './commands.mjs';

const [kind = 'tarball'] = process.argv.slice(2);
const folder = mkdtempSync(join(tmpdir(), 'materials-quoting-install-'));
const command = join(folder, 'node_modules', '.bin', 'materials-quoting');
const options = { cwd: folder, env: { PATH: process.env.PATH, HOME: join(folder, 'home'), PORT: '0' } };

function packTarball() {
  assert(runNpm(['pack', '--loglevel', 'warn', '--pack-destination', folder]), 'npm pack failed');
  return `./${readdirSync(folder).find((name) => name.endsWith('.tgz'))}`;
}

async function addressOf(server) {
  for await (const line of createInterface(server.stdout)) {
    const [address] = /http:\S+/.exec(line) ?? [];
    if (address) return address;
  }
  assert.fail('The command printed no address');
}

async function signInAt(address) {
  const browser = await chromium.launch({ executablePath: await findChromium() });
  try {
    const page = await browser.newPage();
    await page.goto(address);
    await page.getByRole('button', { name: 'Use on this computer' }).click();
    await page.getByText('No quotes this month').waitFor();
  } finally {
    await browser.close();
  }
}

let server;
try {
  writeFileSync(join(folder, 'package.json'), '{ "private": true }');
  const source = kind === 'git' ? `git+${pathToFileURL(ROOT)}` : packTarball();
  assert(runNpm(['install', '--no-audit', '--no-fund', source], { cwd: folder }), 'npm install failed');

  assert.match(execFileSync(command, ['--help'], options).toString(), /materials-quoting serve/);
  assert.throws(() => execFileSync(command, ['serve'], { ...options, stdio: 'pipe' }), /needs GOOGLE_CLIENT_ID/);

  server = spawn(command, [], { ...options, stdio: ['ignore', 'pipe', 'inherit'] });
  await signInAt(await addressOf(server));
  server.kill();
  assert.deepEqual(await once(server, 'exit'), [0, null]);
  assert(existsSync(options.env.HOME), "The data is not in the user's folder");
  console.log(`The ${kind} install runs.`);
} finally {
  server?.kill('SIGKILL');
  rmSync(folder, { recursive: true, force: true });
}
