import { exact, type ExactText } from '@/pricing/exactText';
import { compare, whole } from '@/pricing/fraction';
import { LIMITS } from '@/pricing/limits';

/** Says what is wrong with a value, or null. Forms show the message, and the server refuses with it. */
export type Rule<Value> = (value: Value) => string | null;

function isAbove(text: ExactText, most: number): boolean {
  return compare(exact(text), whole(most)) > 0;
}

function percentUpTo(most: number): Rule<ExactText> {
  return (text) => (isAbove(text, most) ? `Must be from 0 to ${most}%.` : null);
}

function textUpTo(most: number): Rule<string> {
  // Counts code points, so that an emoji is one character.
  return (text) => (text.length > most && [...text].length > most ? `Use at most ${most} characters.` : null);
}

const quantity: Rule<ExactText> = (text) => (isAbove(text, 0) ? null : 'Must be greater than 0.');
const shortText = textUpTo(LIMITS.nameLength);

export const RULES = {
  name: (text: string): string | null => (text === '' ? 'Enter a name.' : shortText(text)),
  freeText: textUpTo(LIMITS.textLength),
  quantity,
  packageQty: (text: ExactText): string | null =>
    isAbove(text, LIMITS.packageQty) ? 'Must be at most 1 million.' : quantity(text),
  markupPct: percentUpTo(LIMITS.markupPct),
  vatRate: percentUpTo(LIMITS.vatPct),
  validDays: (days: number): string | null =>
    Number.isInteger(days) && days >= 0 && days <= LIMITS.validDays
      ? null
      : `Use a whole number from 0 to ${LIMITS.validDays}.`,
  lineCount: (count: number): string | null => (count > LIMITS.lines ? `Use at most ${LIMITS.lines} lines.` : null),
} as const;
