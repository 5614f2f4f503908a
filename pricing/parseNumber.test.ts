import { centsOf, parseNumber, type NumberKind } from './parseNumber';

const MARKS = ['.', ','] as const;
const KINDS: NumberKind[] = ['money', 'quantity', 'percent'];

describe.each(MARKS)('on a device whose decimal mark is "%s"', (mark) => {
  const other = mark === '.' ? ',' : '.';

  test.each([
    ['12,50', '12.5'],
    ['12.50', '12.5'],
    ['.5', '0.5'],
    [',5', '0.5'],
    ['12.', '12'],
    ['007', '7'],
    ['0', '0'],
    ['1,500.00', '1500'],
    ['1.500,00', '1500'],
    ['1 500,5', '1500.5'],
    ['1\u202f500,5', '1500.5'],
    ["1'500.50", '1500.5'],
    ['1’500.50', '1500.5'],
    ['1,23,456.00', '123456'],
    ['1.234.567', '1234567'],
    ['  12\u00a0', '12'],
    ['١٢٫٥', '12.5'],
    ['١٬٥٠٠٫٥', '1500.5'],
    ['\u200f۱۲', '12'],
    ['१२.५', '12.5'],
    ['１２．５', '12.5'],
  ])('every field reads %j as %s', (typed, text) => {
    for (const kind of KINDS) expect(parseNumber(typed, kind, mark)).toEqual({ fault: null, text });
  });

  test('three digits after the own mark are decimals', () => {
    expect(parseNumber(`1${mark}500`, 'quantity', mark)).toEqual({ fault: null, text: '1.5' });
    expect(parseNumber(`1${mark}500`, 'percent', mark)).toEqual({ fault: null, text: '1.5' });
    expect(parseNumber(`1${mark}500`, 'money', mark)).toEqual({ fault: 'decimals' });
  });

  test('three digits after the other mark are thousands in money, and a question elsewhere', () => {
    const question = { fault: 'ambiguous', readings: ['1500', '1.5'] };
    expect(parseNumber(`1${other}500`, 'money', mark)).toEqual({ fault: null, text: '1500' });
    expect(parseNumber(`1${other}500`, 'quantity', mark)).toEqual(question);
    expect(parseNumber(`1${other}500`, 'percent', mark)).toEqual(question);
    expect(parseNumber(`6 x 1${other}500`, 'quantity', mark)).toEqual({ ...question, readings: ['6x1500', '6x1.5'] });
  });

  test('there is no question when the number cannot be thousands', () => {
    expect(parseNumber(`0${other}125`, 'quantity', mark)).toEqual({ fault: null, text: '0.125' });
    expect(parseNumber(`1250${other}125`, 'quantity', mark)).toEqual({ fault: null, text: '1250.125' });
  });

  test.each([
    ['1/3', '1/3'],
    ['1 / 3', '1/3'],
    ['1 1/2', '1 1/2'],
    ['½', '1/2'],
    ['⅞', '7/8'],
    ['2¾', '2 3/4'],
    ['1 ⅓', '1 1/3'],
    ['500/24', '500/24'],
    ['2,5/4', '2.5/4'],
    ['12 x 330', '12x330'],
    ['6×1,5', '6x1.5'],
    ['2 * 6 X ½', '2x6x1/2'],
    ['½x3', '1/2x3'],
  ])('only a quantity reads %j, and keeps it as %s', (typed, text) => {
    expect(parseNumber(typed, 'quantity', mark)).toEqual({ fault: null, text });
    expect(parseNumber(typed, 'money', mark)).toEqual({ fault: 'fractionNotAllowed' });
    expect(parseNumber(typed, 'percent', mark)).toEqual({ fault: 'fractionNotAllowed' });
  });

  test.each<[string, NumberKind]>([
    ['$ 12', 'money'],
    ['12 €', 'money'],
    ['R$12', 'money'],
    ['₹12', 'money'],
    ['12円', 'money'],
    ['12%', 'percent'],
    ['% 12', 'percent'],
  ])('the sign of %j is dropped from %s', (typed, kind) => {
    expect(parseNumber(typed, kind, mark)).toEqual({ fault: null, text: '12' });
  });

  test.each<[string, NumberKind, string]>([
    ['', 'money', 'empty'],
    ['  ', 'quantity', 'empty'],
    ['1'.repeat(41), 'quantity', 'tooLong'],
    ['1x'.repeat(15) + '1', 'quantity', 'tooLong'],
    ['-5', 'quantity', 'negative'],
    ['−5', 'percent', 'negative'],
    ['$-5', 'money', 'negative'],
    ['-$5', 'money', 'negative'],
    ['1e3', 'money', 'characters'],
    ['12abc', 'quantity', 'characters'],
    ['Infinity', 'quantity', 'characters'],
    ['.', 'money', 'characters'],
    ['$', 'money', 'characters'],
    ['50¢', 'money', 'characters'],
    ['12%', 'money', 'characters'],
    ['$12', 'quantity', 'characters'],
    ['12 x', 'quantity', 'characters'],
    ['2²', 'quantity', 'characters'],
    ['1,5,0', 'money', 'groups'],
    ['12 5', 'quantity', 'groups'],
    ['1,50.00', 'money', 'groups'],
    ['1,500.000,5', 'quantity', 'groups'],
    ['0.125', 'money', 'decimals'],
    ['1,500.125', 'money', 'decimals'],
    ['0.1234567', 'quantity', 'decimals'],
    ['0.1234567', 'percent', 'decimals'],
    ['1/', 'quantity', 'badFraction'],
    ['1/2/3', 'quantity', 'badFraction'],
    ['1 500/24', 'quantity', 'badFraction'],
    ['1 2/2', 'quantity', 'badFraction'],
    ['1.5 1/2', 'quantity', 'badFraction'],
    ['½3', 'quantity', 'badFraction'],
    ['½.5', 'quantity', 'badFraction'],
    ['1/0', 'quantity', 'zeroDivisor'],
    ['1 1/00', 'quantity', 'zeroDivisor'],
    ['1/0,0', 'quantity', 'zeroDivisor'],
  ])('%j as %s is refused: %s', (typed, kind, fault) => {
    expect(parseNumber(typed, kind, mark)).toEqual({ fault });
  });
});

test('the longest number is read whole', () => {
  expect(parseNumber('9'.repeat(40), 'quantity', '.')).toEqual({ fault: null, text: '9'.repeat(40) });
});

test('cents are exact where a float would slip', () => {
  expect(['1.15', '8.2', '19.99', '9999999999999.99'].map(centsOf)).toEqual([115n, 820n, 1999n, 999999999999999n]);
});
