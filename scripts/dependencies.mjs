import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { AS_PROGRESS, fail, readJson, ROOT, runNode, runNpm } from './commands.mjs';

function matchesLockFile(folder) {
  // npm writes this last, so an interrupted install has none.
  if (!existsSync(join(ROOT, folder, 'node_modules', '.package-lock.json'))) return false;
  return Object.entries(readJson(folder, 'package-lock.json').packages).every(([path, { version, optional, link }]) => {
    if (!path.startsWith('node_modules/') || link) return true;
    const manifest = join(folder, path, 'package.json');
    return existsSync(join(ROOT, manifest)) ? readJson(manifest).version === version : optional;
  });
}

function sqliteLoads() {
  return runNode(['-e', "new (require('better-sqlite3'))(':memory:')"], { stdio: 'ignore' });
}

// An install ends by running `prepare`, which comes back here and must not start another.
const INSTALLING = { ...AS_PROGRESS, env: { MATERIALS_QUOTING_INSTALLING: '1' } };

/** Installs what the lock file in this folder of the project names, unless it is there. */
export function installPackagesOf(folder) {
  if (matchesLockFile(folder)) return;
  console.error('Installing dependencies. The first time takes a few minutes.');
  const options = { ...INSTALLING, cwd: join(ROOT, folder) };
  if (!runNpm(['ci', '--include=dev', '--no-audit', '--no-fund'], options)) fail('The install failed.');
}

export function installDependencies() {
  if (process.env.MATERIALS_QUOTING_INSTALLING) return;
  installPackagesOf('.');
  if (!sqliteLoads()) {
    console.error('Building SQLite for this version of Node.');
    if (!runNpm(['rebuild', 'better-sqlite3'], INSTALLING)) fail('SQLite could not be built.');
  }
}
