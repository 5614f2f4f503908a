import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { readCase } from './caseFile';
import { solveCase } from './solveCase';

function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function failureOf(line: string): string | null {
  try {
    const given = readCase(line);
    const got = solveCase(given);
    if (Object.entries(given.expect).every(([key, value]) => isDeepStrictEqual(got[key], value))) return null;
    return `${given.kind} ${JSON.stringify(given.name)}: expected ${JSON.stringify(given.expect)}, got ${JSON.stringify(got)}`;
  } catch (error) {
    return `not a case: ${messageOf(error)}`;
  }
}

function run([file, ...rest]: string[]): boolean {
  if (file === undefined || rest.length > 0) throw new Error('Usage: npm run -s cases -- FILE');
  // npm runs a script in the package's folder, and INIT_CWD is where the user was.
  const text = new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '.', file)));
  let passed = 0;
  let failed = 0;
  text.split(/\r\n?|\n/).forEach((line, index) => {
    if (line.trim() === '') return;
    const failure = failureOf(line);
    if (failure === null) {
      passed += 1;
    } else {
      failed += 1;
      console.log(`line ${index + 1}: ${failure}`);
    }
  });
  if (passed + failed === 0) throw new Error(`${file} holds no cases.`);
  console.log(`${passed} passed, ${failed} failed`);
  return failed === 0;
}

try {
  process.exitCode = run(process.argv.slice(2)) ? 0 : 1;
} catch (error) {
  console.error(messageOf(error));
  process.exitCode = 2;
}
