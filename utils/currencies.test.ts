import { ENGLISH_MARKS } from '@/pricing/format';
import { CURRENCIES, moneyText } from './currencies';

test.each([
  [150000, 'USD', '$1,500.00'],
  [-500, 'USD', '−$5.00'],
  [150000, 'JPY', '¥1,500'],
  [-1250, 'CHF', '−CHF\u00a012.50'],
  [1250, 'PLN', 'zł\u00a012.50'],
  [1250, 'BRL', 'R$12.50'],
  [1250, 'QQQ', 'QQQ\u00a012.50'],
  [10n ** 19n + 1n, 'EUR', '€100,000,000,000,000,000.01'],
])('%s cents of %s show as %s', (cents, currency, text) => {
  expect(moneyText(cents, currency, ENGLISH_MARKS)).toBe(text);
});

test('every currency has a three-letter code and a name of its own', () => {
  expect(CURRENCIES.filter(({ code }) => !/^[A-Z]{3}$/.test(code))).toEqual([]);
  expect(new Set(CURRENCIES.map(({ name }) => name)).size).toBe(CURRENCIES.length);
});
