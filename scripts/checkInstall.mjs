// node scripts/checkInstall.mjs [tarball | git]: installs the package in an empty folder, and runs its command there.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { findChromium } from './chromium.mjs';
import { fail, ROOT, runNpm, runTool } from './commands.mjs';
import { installDependencies } from './dependencies.mjs';

const SOURCES = {
  tarball(folder) {
    assert(runNpm(['pack', '--loglevel', 'warn', '--pack-destination', folder]), 'npm pack failed');
    return `./${readdirSync(folder).find((name) => name.endsWith('.tgz'))}`;
  },
  // npm clones, so this is the last commit and not the files as they stand.
  git: () => `git+${pathToFileURL(ROOT)}`,
};

const [kind = 'tarball'] = process.argv.slice(2);
if (!Object.hasOwn(SOURCES, kind)) fail(`The installs are ${Object.keys(SOURCES).join(', ')}.`);
installDependencies();
const CHROMIUM_PATH = await findChromium();

// Named with a dot, like the folders that nvm and npx install into.
const folder = mkdtempSync(join(tmpdir(), '.materials-quoting-install-'));
const command = join(folder, 'node_modules', '.bin', 'materials-quoting');
try {
  writeFileSync(join(folder, 'package.json'), '{ "private": true }');
  assert(runNpm(['install', '--no-audit', '--no-fund', SOURCES[kind](folder)], { cwd: folder }), 'npm install failed');
  assert.match(execFileSync(command, ['--help'], { cwd: folder }).toString(), /materials-quoting serve/);
  const env = { INSTALLED_COMMAND: command, CHROMIUM_PATH };
  assert(runTool('@playwright/test', ['test', 'e2e/command.spec.ts'], { env }), 'The installed command failed');
  console.log(`The ${kind} install runs.`);
} finally {
  rmSync(folder, { recursive: true, force: true });
}
