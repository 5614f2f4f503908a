import { counted, namesText } from './wording';

test('counts agree with their noun', () => {
  expect([0, 1, 2].map((count) => counted(count, 'product'))).toEqual(['0 products', '1 product', '2 products']);
});

test('names are listed up to ten, and the rest counted', () => {
  expect(namesText(['Bread'])).toBe('Bread');
  expect(namesText(['Bread', 'Cake', 'Pie'])).toBe('Bread, Cake and Pie');
  expect(namesText([...'ABCDEFGHIJKLM'])).toBe('A, B, C, D, E, F, G, H, I, J and 3 more');
});
