import { acceptsUnit, type Measured } from '@/pricing/conversion';
import { COMMON_UNIT_IDS, DIMENSIONS, UNIT_IDS, UNITS, type UnitId } from '@/pricing/units';
import { capitalised } from '@/utils/wording';
import type { OptionGroup } from './selectOptions';

function groupsOf(units: readonly UnitId[], suffix: string = ''): OptionGroup<UnitId>[] {
  const groupOf = (unit: UnitId): string => (COMMON_UNIT_IDS.includes(unit) ? 'common' : UNITS[unit].dimension);
  return ['common', ...DIMENSIONS]
    .map((group) => ({
      title: capitalised(group) + suffix,
      options: units.filter((unit) => groupOf(unit) === group).map((value) => ({ value, label: UNITS[value].label })),
    }))
    .filter(({ options }) => options.length > 0);
}

/** The eight common units, then the rest by dimension. */
export const ALL_UNIT_GROUPS = groupsOf(UNIT_IDS);

/** The units that a material can be measured in come first. The rest stay on offer, and lead to an equivalence. */
export function recipeUnitGroups(material: Measured): OptionGroup<UnitId>[] {
  const usable = UNIT_IDS.filter((unit) => acceptsUnit(material, unit));
  const others = UNIT_IDS.filter((unit) => !usable.includes(unit));
  return [...groupsOf(usable), ...groupsOf(others, ', needs an equivalence')];
}
