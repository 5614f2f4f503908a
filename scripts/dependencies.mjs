import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { AS_PROGRESS, fail, readJson, ROOT, runNode, runNpm } from './commands.mjs';

function matchesLockFile() {
  // npm writes this last, so an interrupted install has none.
  if (!existsSync(join(ROOT, 'node_modules', '.package-lock.json'))) return false;
  return Object.entries(readJson('package-lock.json').packages).every(([path, { version, optional, link }]) => {
    if (!path.startsWith('node_modules/') || link) return true;
    return existsSync(join(ROOT, path, 'package.json')) ? readJson(path, 'package.json').version === version : optional;
  });
}

function sqliteLoads() {
  return runNode(['-e', "new (require('better-sqlite3'))(':memory:')"], { stdio: 'ignore' });
}

export function installDependencies() {
  // An install ends by running `prepare`, which comes back here and must not start another.
  if (process.env.MATERIALS_QUOTING_INSTALLING) return;
  const options = { ...AS_PROGRESS, env: { MATERIALS_QUOTING_INSTALLING: '1' } };
  if (!matchesLockFile()) {
    console.error('Installing dependencies. The first time takes a few minutes.');
    if (!runNpm(['ci', '--include=dev', '--no-audit', '--no-fund'], options)) fail('The install failed.');
  }
  if (!sqliteLoads()) {
    console.error('Building SQLite for this version of Node.');
    if (!runNpm(['rebuild', 'better-sqlite3'], options)) fail('SQLite could not be built.');
  }
}
