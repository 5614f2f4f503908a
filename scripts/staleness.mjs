import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './commands.mjs';

const NEVER_BUILT = /^\.|^(node_modules|testing)$|\.(test|spec)\.\w+$/;
const SOURCE = /\.([cm]?js|tsx?|json|html|css|png|jpg|svg|ico|ttf|webmanifest)$/;

function sourcesAt(folder, isWanted = () => true) {
  return readdirSync(join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => !NEVER_BUILT.test(name) && isWanted(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? sourcesAt(path) : SOURCE.test(path) ? [path] : [];
    });
}

/** A hash of the build script at `scriptUrl`, and of the sources under those entries of the project's root that `isWanted` picks. */
export function fingerprint(isWanted, scriptUrl) {
  const hash = createHash('sha256').update(readFileSync(new URL(scriptUrl)));
  for (const path of sourcesAt('', isWanted).sort()) hash.update(`\0${path}\0`).update(readFileSync(join(ROOT, path)));
  return hash.digest('hex');
}

export function stampIn(folder) {
  return join(folder, '.fingerprint');
}

export function isFresh(folder, expected) {
  return existsSync(stampIn(folder)) && readFileSync(stampIn(folder), 'utf8') === expected;
}
