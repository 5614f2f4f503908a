import { exact, type ExactText } from './exactText';
import { reduce, type Fraction } from './fraction';

export const DIMENSIONS = ['mass', 'volume', 'count', 'length', 'area', 'time'] as const;
export type Dimension = (typeof DIMENSIONS)[number];

type UnitRow = readonly [dimension: Dimension, size: ExactText, label: string, plural?: string];

/** Sizes are exact, in the dimension's base unit, which is its row of size 1. Pickers follow this order. */
const UNIT_ROWS = {
  g: ['mass', '1', 'g'],
  kg: ['mass', '1000', 'kg'],
  ml: ['volume', '1', 'ml'],
  l: ['volume', '1000', 'l'],
  unit: ['count', '1', 'unit', 'units'],
  dozen: ['count', '12', 'dozen'],
  cm: ['length', '1', 'cm'],
  m: ['length', '100', 'm'],

  mg: ['mass', '0.001', 'mg'],
  t: ['mass', '1000000', 'metric ton', 'metric tons'],
  oz: ['mass', '28.349523125', 'oz'],
  lb: ['mass', '453.59237', 'lb'],
  m3: ['volume', '1000000', 'm³'],
  tsp_metric: ['volume', '5', 'metric tsp'],
  tbsp_metric: ['volume', '15', 'metric tbsp'],
  cup_metric: ['volume', '250', 'metric cup', 'metric cups'],
  tsp_us: ['volume', '4.92892159375', 'US tsp'],
  tbsp_us: ['volume', '14.78676478125', 'US tbsp'],
  floz_us: ['volume', '29.5735295625', 'US fl oz'],
  cup_us: ['volume', '236.5882365', 'US cup', 'US cups'],
  pt_us: ['volume', '473.176473', 'US pint', 'US pints'],
  qt_us: ['volume', '946.352946', 'US quart', 'US quarts'],
  gal_us: ['volume', '3785.411784', 'US gallon', 'US gallons'],
  floz_uk: ['volume', '28.4130625', 'UK fl oz'],
  pt_uk: ['volume', '568.26125', 'UK pint', 'UK pints'],
  gal_uk: ['volume', '4546.09', 'UK gallon', 'UK gallons'],
  ft3: ['volume', '28316.846592', 'ft³'],
  yd3: ['volume', '764554.857984', 'yd³'],
  pair: ['count', '2', 'pair', 'pairs'],
  mm: ['length', '0.1', 'mm'],
  in: ['length', '2.54', 'in'],
  ft: ['length', '30.48', 'ft'],
  yd: ['length', '91.44', 'yd'],
  m2: ['area', '1', 'm²'],
  cm2: ['area', '0.0001', 'cm²'],
  in2: ['area', '0.00064516', 'in²'],
  ft2: ['area', '0.09290304', 'ft²'],
  yd2: ['area', '0.83612736', 'yd²'],
  h: ['time', '1', 'h'],
  min: ['time', '1/60', 'min'],
} as const satisfies Record<string, UnitRow>;

export type UnitId = keyof typeof UNIT_ROWS;

export interface Unit {
  dimension: Dimension;
  size: Fraction;
  label: string;
  plural: string;
}

export const UNIT_IDS = Object.keys(UNIT_ROWS) as UnitId[];
export const COMMON_UNIT_IDS = UNIT_IDS.slice(0, 8);

function toUnit([dimension, size, label, plural = label]: UnitRow): Unit {
  return { dimension, size: reduce(exact(size)), label, plural };
}

export const UNITS = Object.fromEntries(UNIT_IDS.map((id) => [id, toUnit(UNIT_ROWS[id])])) as Record<UnitId, Unit>;

const BASE_UNITS = Object.fromEntries(
  UNIT_IDS.filter((id) => UNIT_ROWS[id][1] === '1').map((id) => [UNITS[id].dimension, id]),
) as Record<Dimension, UnitId>;

export function baseUnitOf(unit: UnitId): UnitId {
  return BASE_UNITS[UNITS[unit].dimension];
}
