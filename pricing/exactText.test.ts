import { exact, fractionText, isExactText, stepped, truncatedText } from './exactText';

test.each([
  ['1.44', '36/25'],
  ['1 1/2', '3/2'],
  ['2.5/4', '5/8'],
  ['12x330', '3960'],
  ['2x1 1/4x1/3', '5/6'],
  ['0', '0'],
])('%s is stored text worth %s', (text, value) => {
  expect(isExactText(text)).toBe(true);
  expect(fractionText(exact(text))).toBe(value);
});

test.each([
  '',
  '-1',
  '1,5',
  '1.',
  '.5',
  '1e3',
  '0.1234567',
  '1/0',
  '1/0.00',
  '1 1/0',
  '1/0x2',
  '1/2/3',
  '1 x 2',
  '1\n',
])('%j is not stored text', (text) => expect(isExactText(text)).toBe(false));

test('display columns are cut, so that a hair under half a cent stays under it', () => {
  expect(truncatedText({ n: 4999999999n, d: 10000000000n })).toBe('0.499999');
  expect(truncatedText(exact('750'))).toBe('750');
});

test.each<[string, 1 | -1, string | null]>([
  ['1', 1, '2'],
  ['9.999999', 1, '10.999999'],
  ['1.5', -1, '0.5'],
  ['1/3', 1, '1 1/3'],
  ['1/2', 1, '1 1/2'],
  ['1 1/3', -1, '1/3'],
  ['500/24', -1, '19 5/6'],
  ['4/2', 1, '3'],
  ['12x330', 1, '3961'],
  ['0.001x0.0001', 1, '1 1/10000000'],
  ['1', -1, null],
  ['1/3', -1, null],
])('stepping %s by %d gives %s', (text, by, next) => {
  expect(stepped(text, by)).toBe(next);
});
