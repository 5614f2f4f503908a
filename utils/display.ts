import {
  amountText,
  costShown,
  marked,
  measureText,
  percentShown,
  quantityShown,
  quantityText,
  unitLabel,
  unitPriceShown,
} from '@/pricing/format';
import type { ExactText } from '@/pricing/exactText';
import type { Fraction } from '@/pricing/fraction';
import { unitPriceOf, type Package } from '@/pricing/unitPrice';
import { baseUnitOf, type UnitId } from '@/pricing/units';
import { moneyText } from './currencies';
import { DEVICE_MARKS } from './deviceMarks';

// Figures as screens show them: in the device's marks, and with "≈" on those that were rounded for display.

export function amount(cents: number, currency: string): string {
  return amountText(cents, currency, DEVICE_MARKS);
}

/** With the currency's symbol. */
export function money(cents: number | bigint, currency: string): string {
  return moneyText(cents, currency, DEVICE_MARKS);
}

/** A rate as it was typed. */
export function rate(pct: ExactText): string {
  return `${quantityText(pct, DEVICE_MARKS)}%`;
}

export function cost(cents: Fraction, currency: string): string {
  return marked(costShown(cents, currency, DEVICE_MARKS));
}

export function percent(value: Fraction): string {
  return percentShown(value, DEVICE_MARKS).text;
}

export function measure(qty: ExactText, unit: UnitId): string {
  return measureText(qty, unit, DEVICE_MARKS);
}

/** "= 360 g" or "≈ 28.35 g": how a computed figure continues a line of working. */
export function equalTo({ text, rounded }: { text: string; rounded: boolean }): string {
  return `${rounded ? '≈' : '='} ${text}`;
}

export function equalToMeasure(value: Fraction, unit: UnitId): string {
  return `${equalTo(quantityShown(value, DEVICE_MARKS))} ${unitLabel(unit, value)}`;
}

/** "7.50 / ml". */
export function baseUnitPrice(bought: Package): string {
  return unitPriceShown(unitPriceOf(bought), baseUnitOf(bought.packageUnit), DEVICE_MARKS).text;
}

/** "200 ml for 1,500.00". */
export function packageSummary({ packageQty, packageUnit, purchasePrice }: Package, currency: string): string {
  return `${measure(packageQty, packageUnit)} for ${amount(purchasePrice, currency)}`;
}
