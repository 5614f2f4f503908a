import { RULES, type Rule } from '@/models/rules';
import { PROBLEM_TEXT } from '@/models/quoteRules';
import { exact, type ExactText } from '@/pricing/exactText';
import { moneyFieldText, quantityFieldText } from '@/pricing/format';
import { isMultipleOf, roundHalfUp } from '@/pricing/fraction';
import { isPastLimit, LIMITS } from '@/pricing/limits';
import { centsOf, parseNumber, type NumberFault, type NumberKind } from '@/pricing/parseNumber';
import { DEVICE_MARKS } from './deviceMarks';

/** What a field's text means, or why it means nothing. `choices` are the texts that would settle a doubt. */
export type Reading<Value> =
  { value: Value; error: null; choices?: undefined } | { value?: undefined; error: string; choices?: string[] };

export function ruled<Value>(value: Value, rule?: Rule<Value>): Reading<Value> {
  const error = rule?.(value) ?? null;
  return error === null ? { value, error } : { error };
}

function faultText(fault: NumberFault, kind: NumberKind): string {
  const messages: Record<NumberFault, string> = {
    empty: `Enter ${{ money: 'an amount', quantity: 'a quantity', percent: 'a percentage' }[kind]}.`,
    tooLong: `Use at most ${LIMITS.numberLength} characters.`,
    negative: "Can't be negative.",
    characters: 'Use digits only, without letters or symbols.',
    groups: 'A comma, point or space is out of place.',
    decimals: `Use at most ${kind === 'money' ? 2 : LIMITS.decimals} decimals.`,
    fractionNotAllowed: 'Only quantities can have / or ×.',
    badFraction: 'Write a fraction as 1/3, or as 1 1/2 with a part below 1.',
    zeroDivisor: "Can't divide by 0.",
  };
  return messages[fault];
}

/** A stored quantity or rate as a field's text. */
export function fieldText(text: ExactText): string {
  return quantityFieldText(text, DEVICE_MARKS.decimal);
}

export function amountFieldText(cents: number, currency: string): string {
  return moneyFieldText(cents, currency, DEVICE_MARKS.decimal);
}

function readNumber(text: string, kind: NumberKind, rule?: Rule<ExactText>): Reading<ExactText> {
  const parsed = parseNumber(text, kind, DEVICE_MARKS.decimal);
  if (parsed.fault === null) return ruled(parsed.text, rule);
  if (parsed.fault !== 'ambiguous') return { error: faultText(parsed.fault, kind) };
  const choices = parsed.readings.map(fieldText);
  return { error: `${choices.join(' or ')}?`, choices };
}

/** For a field where nothing typed means none: zero opens as empty, and empty reads as zero. */
export function blankIfZero(text: string): string {
  return /[1-9]/.test(text) ? text : '';
}

export function orZero(text: string): string {
  return text.trim() === '' ? '0' : text;
}

export function readQuantity(text: string, rule: Rule<ExactText> = RULES.quantity): Reading<ExactText> {
  return readNumber(text, 'quantity', rule);
}

export function readPercent(text: string, rule?: Rule<ExactText>): Reading<ExactText> {
  return readNumber(text, 'percent', rule);
}

/** In cents. */
export function readMoney(text: string): Reading<number> {
  const reading = readNumber(text, 'money');
  if (reading.error !== null) return reading;
  const cents = centsOf(reading.value);
  return isPastLimit(cents) ? { error: PROBLEM_TEXT.tooLarge } : ruled(Number(cents));
}

export function readDays(text: string): Reading<number> {
  const reading = readNumber(text, 'quantity');
  if (reading.error !== null) return text.trim() === '' ? { error: 'Enter a number of days.' } : reading;
  const days = exact(reading.value);
  return ruled(isMultipleOf(days, 1n) ? Number(roundHalfUp(days)) : NaN, RULES.validDays);
}

// Pasted text can hold control characters, which SQLite and a PDF would each treat their own way.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f]/g;

export function readText(text: string, rule: Rule<string> = RULES.freeText): Reading<string> {
  return ruled(text.replace(CONTROL_CHARACTERS, '').trim(), rule);
}

export function readOptionalText(text: string): Reading<string | null> {
  const reading = readText(text);
  return reading.value === '' ? ruled(null) : reading;
}

type ValuesOf<Readings> = { [Field in keyof Readings]: Readings[Field] extends Reading<infer Value> ? Value : never };

/** Every field's value, or null if any has an error. */
export function valuesOf<Readings extends Record<string, Reading<unknown>>>(
  readings: Readings,
): ValuesOf<Readings> | null {
  const entries = Object.entries(readings);
  if (entries.some(([, reading]) => reading.error !== null)) return null;
  return Object.fromEntries(entries.map(([field, reading]) => [field, reading.value])) as ValuesOf<Readings>;
}

/** The items, or null if any is null. */
export function allOf<Item>(items: (Item | null)[]): Item[] | null {
  return items.every((item) => item !== null) ? items : null;
}
