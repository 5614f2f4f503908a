import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT = join(__dirname, '../..');
const LINES = readFileSync(join(ROOT, 'testing/pricing-cases.jsonl'), 'utf8').trim().split('\n');
const folder = mkdtempSync(join(tmpdir(), 'cases-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** Runs the command from another folder, on a file that is named relative to that folder. */
function cases(content: string | null) {
  const name = content === null ? 'absent.jsonl' : 'my cases.jsonl';
  if (content !== null) writeFileSync(join(folder, name), content);
  const args = ['--prefix', ROOT, 'run', '-s', 'cases', '--', name];
  const { status, stdout, stderr } = spawnSync('npm', args, { cwd: folder, encoding: 'utf8' });
  return { status, lines: stdout.trim().split('\n'), stderr };
}

test('every case passes, from a file saved with a BOM, CRLF and blank lines', () => {
  expect(LINES).toHaveLength(451);
  const result = cases(`\ufeff${LINES.join('\r\n \r\n')}\r\n\r\n`);
  expect(result).toMatchObject({ status: 0, lines: ['451 passed, 0 failed'] });
});

test('a mismatch or a malformed line fails by its line number, and the rest still run', () => {
  const [first = ''] = LINES;
  const { status, lines } = cases(
    [
      first.replace('"750"', '"751"'),
      '',
      first.slice(0, -1),
      first.replace('"ml"', '"bucket"'),
      first.replace('"unitPrice"', '"other"'),
      first.replace('"200"', '"0"'),
      first.replace(/"expect".*/, '"expect":{}}'),
      'null',
      first,
    ].join('\n'),
  );
  expect(status).toBe(1);
  expect(lines).toEqual([
    expect.stringMatching(/^line 1: unitPrice "acceptance 1": expected .*"751".*, got .*"750"/),
    expect.stringMatching(/^line 3: not a case: .*JSON/),
    expect.stringMatching(/^line 4: not a case: input\.material\.packageUnit/),
    expect.stringMatching(/^line 5: not a case: kind/),
    expect.stringMatching(/^line 6: not a case: input\.material\.packageQty/),
    expect.stringMatching(/^line 7: not a case: expect/),
    expect.stringMatching(/^line 8: not a case/),
    '1 passed, 7 failed',
  ]);
});

test.each([
  ['a missing file', null, /absent\.jsonl/],
  ['an empty file', '\n', /holds no cases/],
])('%s is an error, not a pass', (_, content, message) => {
  expect(cases(content)).toMatchObject({ status: 2, stderr: expect.stringMatching(message) });
});
