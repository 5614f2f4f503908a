import { exact } from './exactText';
import {
  amountText,
  costShown,
  ENGLISH_MARKS as EN,
  marked,
  measureText,
  moneyFieldText,
  percentShown,
  quantityFieldText,
  quantityShown,
  quantityText,
  unitPriceShown,
  type Marks,
} from './format';
import { marginOfPrice } from './product';

const DE: Marks = { decimal: ',', group: '.' };
const FR: Marks = { decimal: ',', group: ' ' };

test.each<[number, string, Marks, string]>([
  [150000, 'USD', EN, '1,500.00'],
  [150000, 'EUR', DE, '1.500,00'],
  [5, 'USD', EN, '0.05'],
  [0, 'USD', EN, '0.00'],
  [-123456, 'USD', EN, '−1,234.56'],
  [999999999999999, 'USD', EN, '9,999,999,999,999.99'],
  [150000, 'JPY', EN, '1,500'],
  [0, 'JPY', EN, '0'],
  [150050, 'JPY', EN, '1,500.50'],
])('%d cents of %s', (cents, currency, marks, text) => {
  expect(amountText(cents, currency, marks)).toBe(text);
});

test.each([
  ['750', '7.50 / g'],
  ['1000/3', '≈ 3.333 / g'],
  ['0.089', '0.00089 / g'],
  ['123456.7', '≈ 1,234.57 / g'],
  ['999.96', '≈ 10.00 / g'],
  ['1/1000000000000', '0.00000000000001 / g'],
  ['0', '0.00 / g'],
])('a unit price of %s cents shows as %s', (cents, text) => {
  expect(marked(unitPriceShown(exact(cents), 'g', EN))).toBe(text);
});

test.each([
  ['43200', '432.00'],
  ['1000/3', '≈ 3.33'],
  ['0.5', '≈ 0.01'],
  ['0.049', '0.00049'],
  ['1/3', '≈ 0.0033'],
])('a cost of %s cents shows as %s', (cents, text) => {
  expect(marked(costShown(exact(cents), 'USD', EN))).toBe(text);
});

test('percentages keep one decimal, and more rather than show 0', () => {
  expect(marked(percentShown(marginOfPrice('50'), EN))).toBe('≈ 33.3%');
  expect(marked(percentShown(marginOfPrice('100'), EN))).toBe('50%');
  expect(marked(percentShown(marginOfPrice('0'), EN))).toBe('0%');
  expect(marked(percentShown(exact('0.004'), DE))).toBe('0,004%');
  expect(marked(percentShown({ n: -25n, d: 2n }, EN))).toBe('−12.5%');
});

test('computed quantities say when they are rounded', () => {
  expect(marked(quantityShown(exact('360'), EN))).toBe('360');
  expect(marked(quantityShown(exact('4546.09'), DE))).toBe('4.546,09');
  expect(marked(quantityShown(exact('1/60'), EN))).toBe('≈ 0.01667');
});

test('stored quantities keep their shape', () => {
  expect(['1500.25', '1/3', '1 1/2', '12x1330'].map((text) => quantityText(text, DE))).toEqual([
    '1.500,25',
    '1/3',
    '1 1/2',
    '12 × 1.330',
  ]);
  // "1 500/24" would read as a mixed number.
  expect(quantityText('1500/24', FR)).toBe('1500/24');
  expect(['3', '1', '1/2'].map((qty) => measureText(qty, 'cup_us', EN))).toEqual([
    '3 US cups',
    '1 US cup',
    '1/2 US cup',
  ]);
});

test('fields hold no group marks', () => {
  expect(quantityFieldText('1500.5', ',')).toBe('1500,5');
  expect(moneyFieldText(150000, 'EUR', ',')).toBe('1500,00');
  expect(moneyFieldText(150000, 'JPY', '.')).toBe('1500');
});
