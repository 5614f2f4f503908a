import type { Material, MaterialInput } from '@/models/material';
import { RULES } from '@/models/rules';
import { equivalenceFaults, openedDimension, type Equivalence, type EquivalenceFault } from '@/pricing/conversion';
import type { ExactText } from '@/pricing/exactText';
import type { Package } from '@/pricing/unitPrice';
import { baseUnitOf, UNITS, type UnitId } from '@/pricing/units';
import {
  allOf,
  fieldText,
  amountFieldText,
  readMoney,
  readOptionalText,
  readQuantity,
  readText,
  valuesOf,
  type Reading,
} from '@/utils/readings';

export interface EquivalenceDraft extends Equivalence {
  id: string;
}

export interface MaterialDraft {
  name: string;
  purchasePrice: string;
  packageQty: string;
  packageUnit: UnitId;
  equivalences: EquivalenceDraft[];
  notes: string;
}

export function draftOfMaterial(material: Material | null, currency: string): MaterialDraft {
  if (!material) return { name: '', purchasePrice: '', packageQty: '', packageUnit: 'g', equivalences: [], notes: '' };
  return {
    name: material.name,
    purchasePrice: amountFieldText(material.purchasePrice, currency),
    packageQty: fieldText(material.packageQty),
    packageUnit: material.packageUnit,
    equivalences: material.equivalences.map((link, index) => ({
      ...link,
      id: String(index),
      qty: fieldText(link.qty),
      equalsQty: fieldText(link.equalsQty),
    })),
    notes: material.notes ?? '',
  };
}

/** The blank to fill so that a material accepts `wanted`, put the way people say it: "1 cup = _ g", "1 l = _ m²". */
export function blankEquivalence(id: string, packageUnit: UnitId, wanted: UnitId): EquivalenceDraft {
  const { dimension } = UNITS[wanted];
  const own = UNITS[packageUnit].dimension === 'count' ? 'unit' : packageUnit;
  return dimension === 'mass' || dimension === 'area'
    ? { id, qty: '1', unit: own, equalsQty: '', equalsUnit: wanted }
    : { id, qty: '1', unit: wanted, equalsQty: '', equalsUnit: own === 'kg' ? baseUnitOf(own) : own };
}

const USUAL_UNITS: UnitId[] = ['g', 'ml', 'unit', 'm2', 'm', 'h'];

/** A unit of a dimension that the material does not have yet, if any is left. */
export function unopenedUnit({ packageUnit, equivalences }: MaterialDraft): UnitId | undefined {
  const taken = [UNITS[packageUnit].dimension, ...equivalences.map((link) => openedDimension(link, packageUnit))];
  return USUAL_UNITS.find((unit) => !taken.includes(UNITS[unit].dimension));
}

export interface EquivalenceReading {
  link: EquivalenceDraft;
  qty: Reading<ExactText>;
  equalsQty: Reading<ExactText>;
  unitError: string | null;
}

export interface MaterialReading {
  name: Reading<string>;
  purchasePrice: Reading<number>;
  packageQty: Reading<ExactText>;
  notes: Reading<string | null>;
  equivalences: EquivalenceReading[];
  /** As soon as the price and the quantity can be read, whatever else is missing. */
  bought: Package | null;
  input: MaterialInput | null;
}

function faultText(fault: EquivalenceFault, packageUnit: UnitId): string {
  return fault === 'repeated'
    ? 'There is already an equivalence for that kind of unit.'
    : `One side must be a unit of ${UNITS[packageUnit].dimension}, like the package, and the other of another kind.`;
}

export function readMaterialDraft(draft: MaterialDraft): MaterialReading {
  const { packageUnit } = draft;
  const price = {
    purchasePrice: readMoney(draft.purchasePrice),
    packageQty: readQuantity(draft.packageQty, RULES.packageQty),
  };
  const texts = { name: readText(draft.name, RULES.name), notes: readOptionalText(draft.notes) };
  const faults = equivalenceFaults(draft.equivalences, packageUnit);
  const equivalences = draft.equivalences.map((link, index) => {
    const fault = faults[index];
    return {
      link,
      qty: readQuantity(link.qty),
      equalsQty: readQuantity(link.equalsQty),
      unitError: fault ? faultText(fault, packageUnit) : null,
    };
  });

  const priceValues = valuesOf(price);
  const textValues = valuesOf(texts);
  const bought = priceValues && { ...priceValues, packageUnit };
  const links = allOf(
    equivalences.map(({ link: { unit, equalsUnit }, qty, equalsQty, unitError }) => {
      const amounts = unitError ? null : valuesOf({ qty, equalsQty });
      return amounts && { ...amounts, unit, equalsUnit };
    }),
  );
  const input = bought && textValues && links && { ...textValues, ...bought, equivalences: links };
  return { ...price, ...texts, equivalences, bought, input };
}
