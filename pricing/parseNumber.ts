import { exact, type ExactText } from './exactText';
import { compare, ONE } from './fraction';
import { quantityFieldText, type DecimalMark } from './format';
import { LIMITS } from './limits';

export type NumberKind = 'money' | 'quantity' | 'percent';

export type NumberFault =
  | 'empty'
  | 'tooLong'
  | 'negative'
  | 'characters'
  | 'groups'
  | 'decimals'
  | 'fractionNotAllowed'
  | 'badFraction'
  | 'zeroDivisor';

export type ParsedNumber =
  | { fault: null; text: ExactText }
  | { fault: NumberFault }
  | { fault: 'ambiguous'; readings: [asThousands: ExactText, asDecimal: ExactText] };

/** How to read "1,500" when its mark is not the device's decimal mark. */
type Doubt = 'thousands' | 'decimal';
type Step = { fault: null; text: ExactText } | { fault: NumberFault };

const FRACTION_SIGNS = '¼½¾⅐⅑⅒⅓⅔⅕⅖⅗⅘⅙⅚⅛⅜⅝⅞';
const FRACTION_VALUES = '1/4 1/2 3/4 1/7 1/9 1/10 1/3 2/3 1/5 2/5 3/5 4/5 1/6 5/6 1/8 3/8 5/8 7/8'.split(' ');
// The cent sign is left out on purpose: "50¢" is not 50.00.
const CURRENCY_SIGN = '(?:[A-Z]{0,3}\\$|[£¤¥֏؋৳฿៛\\u20a0-\\u20c0﷼￡￥￦円元])';
const SIGNS: Record<NumberKind, RegExp | null> = {
  money: new RegExp(`^${CURRENCY_SIGN} ?| ?${CURRENCY_SIGN}$`),
  percent: /^[%٪] ?| ?[%٪]$/,
  quantity: null,
};

/** Digits and marks of other scripts as their ASCII twins. */
export function toAsciiDigits(text: string, decimalMark: DecimalMark): string {
  return text
    .replace(/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(/[०-९০-৯]/g, (digit) => String((digit.charCodeAt(0) & 0xf) - 6))
    .replace(/[\u200b-\u200f\u061c\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/٫/g, decimalMark)
    .replace(/٬/g, "'");
}

function tidy(typed: string, kind: NumberKind, decimalMark: DecimalMark): string {
  const text = toAsciiDigits(typed, decimalMark)
    .replace(/[¼-¾⅐-⅞]/g, (sign) => ` ${FRACTION_VALUES[FRACTION_SIGNS.indexOf(sign)]} `)
    .replace(/[’‘ʼ]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
  const sign = SIGNS[kind];
  return (sign ? text.replace(sign, '') : text).replace(/ ?[/⁄∕÷] ?/g, '/').replace(/ ?[xX×*] ?/g, 'x');
}

const WESTERN_GROUPS = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/;
const INDIAN_GROUPS = /^[1-9]\d?([., '])(?:\d{2}\1)+\d{3}$/;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;

function readDecimal(text: string, decimalMark: DecimalMark, doubt: Doubt, mostDecimals: number): Step {
  if (!/\d/.test(text)) return { fault: 'characters' };
  const last = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const mark = text.charAt(last);
  const isGroupMark =
    text.indexOf(mark) < last || (doubt === 'thousands' && mark !== decimalMark && THOUSANDS_OR_DECIMAL.test(text));
  const point = last < 0 || isGroupMark ? text.length : last;
  const units = text.slice(0, point);
  const decimals = text.slice(point + 1);
  const isWellGrouped = /^\d*$/.test(units) || WESTERN_GROUPS.test(units) || INDIAN_GROUPS.test(units);
  if (!isWellGrouped || /\D/.test(decimals)) return { fault: 'groups' };
  if (decimals.length > mostDecimals) return { fault: 'decimals' };
  const digits = units.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const kept = decimals.replace(/0+$/, '');
  return { fault: null, text: kept ? `${digits}.${kept}` : digits };
}

function joinSteps(steps: Step[], operator: string): Step {
  const texts: ExactText[] = [];
  for (const step of steps) {
    if (step.fault) return step;
    texts.push(step.text);
  }
  return { fault: null, text: texts.join(operator) };
}

function readFactor(text: string, readPart: (part: string) => Step): Step {
  const parts = text.split('/');
  if (parts.length === 1) return readPart(text);
  if (parts.length > 2 || parts.includes('')) return { fault: 'badFraction' };
  if (/\/[0.,]+$/.test(text)) return { fault: 'zeroDivisor' };
  if (!text.includes(' ')) return joinSteps(parts.map(readPart), '/');
  // "1 500/24" could be 1500/24 or 1 + 500/24, so a mixed number's fraction must be below 1.
  const fraction = /^\d+ (\d+\/\d+)$/.exec(text)?.[1];
  return fraction && compare(exact(fraction), ONE) < 0 ? { fault: null, text } : { fault: 'badFraction' };
}

function read(text: string, kind: NumberKind, decimalMark: DecimalMark, doubt: Doubt): Step {
  const readPart = (part: string): Step =>
    readDecimal(part, decimalMark, doubt, kind === 'money' ? 2 : LIMITS.decimals);
  const factors = text.split('x').map((factor) => readFactor(factor, readPart));
  return joinSteps(factors, 'x');
}

/** The one reader of every numeric field. Money comes back in whole units, as "12.5". */
export function parseNumber(typed: string, kind: NumberKind, decimalMark: DecimalMark): ParsedNumber {
  if (typed.trim().length > LIMITS.numberLength) return { fault: 'tooLong' };
  const text = tidy(typed, kind, decimalMark);
  if (text === '') return { fault: typed.trim() === '' ? 'empty' : 'characters' };
  if (/^[-−–]/.test(text)) return { fault: 'negative' };
  if (/[^\d., '/x]/.test(text)) return { fault: 'characters' };
  if (kind !== 'quantity' && /[/x]/.test(text)) return { fault: 'fractionNotAllowed' };

  const asThousands = read(text, kind, decimalMark, 'thousands');
  if (asThousands.fault || kind === 'money') return asThousands;
  // What reopens in the field has to fit it again.
  if (quantityFieldText(asThousands.text, decimalMark).length > LIMITS.numberLength) return { fault: 'tooLong' };
  const asDecimal = read(text, kind, decimalMark, 'decimal');
  if (asDecimal.fault || asDecimal.text === asThousands.text) return asThousands;
  return { fault: 'ambiguous', readings: [asThousands.text, asDecimal.text] };
}

/** The cents of a parsed amount of money, which has at most two decimals. */
export function centsOf(text: ExactText): bigint {
  const { n, d } = exact(text);
  return (n * 100n) / d;
}
