import { exact, type ExactText } from './exactText';
import { divide, multiply, type Fraction } from './fraction';
import { UNITS, type Dimension, type UnitId } from './units';

/** "1 cup = 120 g", in either direction. One side is in the material's own dimension. */
export interface Equivalence {
  qty: ExactText;
  unit: UnitId;
  equalsQty: ExactText;
  equalsUnit: UnitId;
}

export interface Measured {
  packageUnit: UnitId;
  equivalences: readonly Equivalence[];
}

type Sides = Pick<Equivalence, 'unit' | 'equalsUnit'>;

export function inBaseUnits(qty: ExactText, unit: UnitId): Fraction {
  return multiply(exact(qty), UNITS[unit].size);
}

/** The dimension that an equivalence opens to a material, or null unless exactly one side is the material's own. */
export function openedDimension({ unit, equalsUnit }: Sides, packageUnit: UnitId): Dimension | null {
  const own = UNITS[packageUnit].dimension;
  const left = UNITS[unit].dimension;
  const right = UNITS[equalsUnit].dimension;
  if (left === right) return null;
  return left === own ? right : right === own ? left : null;
}

export type EquivalenceFault = 'unrelated' | 'repeated';

export function equivalenceFaults(equivalences: readonly Sides[], packageUnit: UnitId): (EquivalenceFault | null)[] {
  const opened = equivalences.map((sides) => openedDimension(sides, packageUnit));
  return opened.map((dimension, index) =>
    dimension === null ? 'unrelated' : opened.indexOf(dimension) < index ? 'repeated' : null,
  );
}

/** How many of the material's base units one `unit` is. Null when nothing that its owner stated links the two. */
export function unitSizeFor(material: Measured, unit: UnitId): Fraction | null {
  const { dimension, size } = UNITS[unit];
  if (dimension === UNITS[material.packageUnit].dimension) return size;
  const link = material.equivalences.find((sides) => openedDimension(sides, material.packageUnit) === dimension);
  if (!link) return null;
  const left = inBaseUnits(link.qty, link.unit);
  const right = inBaseUnits(link.equalsQty, link.equalsUnit);
  return multiply(size, UNITS[link.unit].dimension === dimension ? divide(right, left) : divide(left, right));
}

export function acceptsUnit(material: Measured, unit: UnitId): boolean {
  return unitSizeFor(material, unit) !== null;
}

export function convert(material: Measured, qty: ExactText, unit: UnitId): Fraction | null {
  const size = unitSizeFor(material, unit);
  return size && multiply(exact(qty), size);
}
