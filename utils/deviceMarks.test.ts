import { amountText } from '@/pricing/format';
import { centsOf, parseNumber } from '@/pricing/parseNumber';
import { marksOf } from './deviceMarks';

test.each([
  ['en-US', '.', ','],
  ['en-IN', '.', ','],
  ['ja-JP', '.', ','],
  ['es-MX', '.', ','],
  ['de-DE', ',', '.'],
  ['es-ES', ',', '.'],
  ['pt-BR', ',', '.'],
  ['tr-TR', ',', '.'],
  ['fr-FR', ',', expect.stringMatching(/^\s$/)],
  ['sv-SE', ',', expect.stringMatching(/^\s$/)],
  ['de-CH', '.', expect.stringMatching(/^['’]$/)],
  ['ar-EG', '.', "'"],
  ['fa-IR', '.', "'"],
  ['bn-BD', '.', ','],
])('%s has the decimal mark "%s"', (locale, decimal, group) => {
  expect(marksOf(locale)).toEqual({ decimal, group });
});

const LOCALES = `af am ar ar-MA ar-SA az be bg bn ca cs da de de-AT de-CH el en en-ZA es et fa fi fr fr-CA fr-CH he hi hr
  hu hy id is it ja ka kk km ko lo lt lv mk mr ms my nb ne nl pl ps pt pt-PT ro ru sk sl sq sr sv sw ta th tr uk ur uz vi zh`;

test.each(LOCALES.split(/\s+/))('an amount shown in %s reads back as itself', (locale) => {
  const marks = marksOf(locale);
  const parsed = parseNumber(amountText(123456789, 'USD', marks), 'money', marks.decimal);
  expect(parsed.fault ?? centsOf(parsed.text)).toBe(123456789n);
});
