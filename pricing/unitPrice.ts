import { inBaseUnits, type Measured } from './conversion';
import type { ExactText } from './exactText';
import { asPercent, divide, multiply, subtract, whole, type Fraction } from './fraction';
import { baseUnitOf, UNITS, type UnitId } from './units';

export interface Package {
  purchasePrice: number;
  packageQty: ExactText;
  packageUnit: UnitId;
}

export interface PricedMaterial extends Package, Measured {}

/** Cents for one base unit. */
export function unitPriceOf({ purchasePrice, packageQty, packageUnit }: Package): Fraction {
  return divide(whole(purchasePrice), inBaseUnits(packageQty, packageUnit));
}

/** Cents for one `unit` of the package's own dimension. */
export function pricePer(bought: Package, unit: UnitId): Fraction {
  return multiply(unitPriceOf(bought), UNITS[unit].size);
}

const SHELF_UNITS: Partial<Record<UnitId, UnitId>> = { g: 'kg', ml: 'l', cm: 'm' };

/** The unit that people compare in shops, or null when that is the base unit itself. */
export function shelfUnitOf(packageUnit: UnitId): UnitId | null {
  const unit = SHELF_UNITS[packageUnit] ?? packageUnit;
  return unit === baseUnitOf(unit) ? null : unit;
}

/** The change of unit price in percent. Null when the old one was zero or in another dimension. */
export function priceChangePct(before: Package, after: Package): Fraction | null {
  if (UNITS[before.packageUnit].dimension !== UNITS[after.packageUnit].dimension) return null;
  const old = unitPriceOf(before);
  return asPercent(subtract(unitPriceOf(after), old), old);
}
