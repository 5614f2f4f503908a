import { transformSync } from '@babel/core';
import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT = join(__dirname, '..');
const BINARIES: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};
const PLATFORM = `${process.platform}-${process.arch}`;
const BINARY = BINARIES[PLATFORM];
const HERMES = join(ROOT, 'node_modules/hermes-engine-cli', BINARY ?? '');

/** Why Hermes cannot run here, or null when it can. */
export const NO_HERMES = BINARY ? null : `hermes-engine-cli ships no binary for ${PLATFORM}`;

/** A script from `source`, a module that reads the global `input` and calls `print` once, with JSON. */
export async function scriptOf(source: string, input: unknown): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents: source, resolveDir: ROOT, loader: 'ts' },
    tsconfig: join(ROOT, 'tsconfig.json'),
    bundle: true,
    write: false,
    target: 'es2020',
  });
  // This Hermes treats let and const as var, so closures in loops need the rewrite that React Native's build applies.
  const options = { babelrc: false, configFile: false, cwd: ROOT, plugins: ['@babel/plugin-transform-block-scoping'] };
  const code = transformSync(outputFiles.map(({ text }) => text).join(''), { ...options, compact: true })?.code;
  return `var input = JSON.parse(${JSON.stringify(JSON.stringify(input))});\n${code}`;
}

export type Engine = 'Node' | 'Hermes';

/** Runs the script in a new process, and returns what it printed. */
export function runScript<Result>(engine: Engine, script: string): Result {
  const folder = mkdtempSync(join(tmpdir(), 'script-'));
  const file = join(folder, 'script.js');
  const run = (command: string, ...flags: string[]): Result =>
    JSON.parse(execFileSync(command, [...flags, file], { encoding: 'utf8', maxBuffer: 1 << 28 })) as Result;
  try {
    writeFileSync(file, engine === 'Node' ? `var print = console.log;\n${script}` : script);
    return engine === 'Node' ? run(process.execPath, '--expose-gc') : run(HERMES, '-O', '-w');
  } finally {
    rmSync(folder, { recursive: true });
  }
}

export async function runOnHermes<Result>(source: string, input: unknown): Promise<Result> {
  return runScript('Hermes', await scriptOf(source, input));
}
