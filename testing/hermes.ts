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

/** Why Hermes cannot run here, or null when it can. */
export const NO_HERMES = BINARY ? null : `hermes-engine-cli ships no binary for ${PLATFORM}`;

async function bundle(source: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents: source, resolveDir: ROOT, loader: 'ts' },
    tsconfig: join(ROOT, 'tsconfig.json'),
    bundle: true,
    write: false,
    target: 'es2020',
  });
  // This Hermes treats let and const as var, so closures in loops need the rewrite that React Native's build applies.
  const options = { babelrc: false, configFile: false, cwd: ROOT, plugins: ['@babel/plugin-transform-block-scoping'] };
  return transformSync(outputFiles.map(({ text }) => text).join(''), { ...options, compact: true })?.code ?? '';
}

/** Runs `source`, a module that reads the global `input` and calls `print` once with JSON, and returns what it printed. */
export async function runOnHermes<Result>(source: string, input: unknown): Promise<Result> {
  if (NO_HERMES) throw new Error(NO_HERMES);
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  try {
    const script = join(folder, 'script.js');
    writeFileSync(script, `var input = JSON.parse(${JSON.stringify(JSON.stringify(input))});\n${await bundle(source)}`);
    const hermes = join(ROOT, 'node_modules/hermes-engine-cli', BINARY ?? '');
    return JSON.parse(execFileSync(hermes, ['-O', '-w', script], { encoding: 'utf8', maxBuffer: 1 << 28 })) as Result;
  } finally {
    rmSync(folder, { recursive: true });
  }
}
