import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

// These scripts run on a fresh clone, so they import nothing from node_modules until it is installed.

export const ROOT = dirname(dirname(fileURLToPath(import.meta.url)));

export function readJson(...path) {
  return JSON.parse(readFileSync(join(ROOT, ...path), 'utf8'));
}

/** Sends a step's output to stderr, which leaves stdout to whatever called for the step, such as `npm pack`. */
export const AS_PROGRESS = { stdio: ['ignore', 2, 2] };

/** Returns whether the program succeeded. */
function run(program, args, { env, ...options } = {}) {
  const settings = { ...process.env, EXPO_NO_TELEMETRY: '1', ...env };
  return spawnSync(program, args, { cwd: ROOT, stdio: 'inherit', env: settings, ...options }).status === 0;
}

export function runNode(args, options) {
  return run(process.execPath, args, options);
}

export function runNpm(args, options) {
  // On Windows npm is a batch file, which only a shell can start.
  return process.platform === 'win32'
    ? run(`npm ${args.join(' ')}`, [], { ...options, shell: true })
    : run('npm', args, options);
}

/** Runs the command that an installed package provides. */
export function runTool(packageName, args, options) {
  const { bin } = readJson('node_modules', packageName, 'package.json');
  const script = typeof bin === 'string' ? bin : (bin[packageName] ?? Object.values(bin)[0]);
  return runNode([join(ROOT, 'node_modules', packageName, script), ...args], options);
}

export function fail(message) {
  console.error(message);
  process.exit(1);
}
