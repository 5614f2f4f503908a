import { nameKey, searchKey } from './textKeys';

test('names match after trimming, composing and lower-casing, and accents still count', () => {
  expect(nameKey('  CAFE\u0301 ')).toBe(nameKey('café'));
  expect(nameKey('МУКА')).toBe(nameKey('мука'));
  expect(nameKey('Café')).not.toBe(nameKey('Cafe'));
});

test.each([
  ['Crème Brûlée', 'creme brulee'],
  ['Cre\u0300me', 'creme'],
  ['Weißmehl', 'weissmehl'],
  ['Żółty ser', 'zolty ser'],
  ['İNCİR', 'incir'],
  ['Bột mì', 'bot mi'],
  ['Èlùbọ́ iṣu', 'elubo isu'],
  ['Lǜdòu', 'ludou'],
  ['Baker’s yeast', "baker's yeast"],
  ['ΚΑΦΈΣ', 'καφες'],
  ['Свёкла', 'свекла'],
  ['أَرُز', 'ارز'],
])('%s is found by typing %s', (name, typed) => {
  expect(searchKey(name)).toBe(searchKey(typed));
});

test('every accented letter of the Latin script is found by the plain one', () => {
  const letters = Array.from({ length: 0x1f00 }, (_, code) => String.fromCharCode(code));
  const accented = letters.filter((letter) => /^[a-z][\u0300-\u036f]+$/i.test(letter.normalize('NFD')));
  expect(accented.filter((letter) => searchKey(letter) !== letter.normalize('NFD')[0]!.toLowerCase())).toEqual([]);
});

test('other scripts, emoji and signs stay as they are', () => {
  expect(searchKey('小麦粉 🌾 100%_')).toBe('小麦粉 🌾 100%_');
});
