import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import { Button } from '@/components/buttons/Button';
import { FigureText } from '@/components/data/FigureText';
import { LineTile } from '@/components/data/LineTile';
import { FieldError } from '@/components/form/FieldError';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { ALL_UNIT_GROUPS, recipeUnitGroups } from '@/components/form/unitGroups';
import { Pair } from '@/components/layout/Row';
import type { LineEdits } from '@/hooks/core/useDraft';
import { blankEquivalence, draftOfMaterial } from '@/hooks/materials/materialDraft';
import type { RecipeLineDraft } from '@/hooks/products/productDraft';
import type { Material } from '@/models/material';
import { PROBLEM_TEXT } from '@/models/quoteRules';
import { acceptsUnit, convert } from '@/pricing/conversion';
import type { ExactText } from '@/pricing/exactText';
import { ingredientCost } from '@/pricing/product';
import { baseUnitOf, type UnitId } from '@/pricing/units';
import { palette } from '@/styles/tokens';
import { baseUnitPrice, cost, equalToMeasure, measure } from '@/utils/display';
import { readQuantity } from '@/utils/readings';
import { DELETED_STILL_USED } from '../materials/materialCatalog';

/** "3 US cups = 360 g · 432.00". */
function working(material: Material, qty: ExactText, unit: UnitId, currency: string): string | null {
  const baseQty = convert(material, qty, unit);
  const cents = ingredientCost(material, qty, unit);
  if (!baseQty || !cents) return null;
  const baseUnit = baseUnitOf(material.packageUnit);
  const conversion = unit === baseUnit && !/[x/]/.test(qty) ? '' : ` ${equalToMeasure(baseQty, baseUnit)}`;
  return `${measure(qty, unit)}${conversion} · ${cost(cents, currency)}`;
}

interface RecipeLineTileProps {
  line: RecipeLineDraft;
  /** Undefined for one that has not reached this device yet. */
  material: Material | undefined;
  currency: string;
  edits: LineEdits<RecipeLineDraft>;
}

export const RecipeLineTile = memo(function RecipeLineTile({
  line,
  material,
  currency,
  edits,
}: RecipeLineTileProps): ReactElement {
  const navigation = useNavigation();
  const unitGroups = useMemo(() => (material ? recipeUnitGroups(material) : ALL_UNIT_GROUPS), [material]);
  const name = material?.name ?? 'Missing material';
  const qty = readQuantity(line.qty);
  const mismatched = material !== undefined && !acceptsUnit(material, line.unit);
  const result = material && qty.value ? working(material, qty.value, line.unit, currency) : null;

  const addEquivalence = (to: Material): void => {
    const equivalences = [
      blankEquivalence('wanted', to.packageUnit, line.unit),
      ...draftOfMaterial(to, currency).equivalences,
    ];
    navigation.navigate('MaterialEditor', { id: to.id, edits: { equivalences } });
  };

  return (
    <LineTile
      name={name}
      caption={material && baseUnitPrice(material)}
      flag={material?.deleted ? DELETED_STILL_USED : undefined}
      onRemove={() => edits.removeLine(line.id)}
    >
      <Pair>
        <NumberField
          quantity
          label="Quantity"
          of={name}
          value={line.qty}
          onChange={(text) => edits.changeLine(line.id, { qty: text })}
          reading={qty}
        />
        <SelectField
          label="Unit"
          of={name}
          value={line.unit}
          groups={unitGroups}
          invalid={mismatched}
          onChange={(unit) => edits.changeLine(line.id, { unit })}
        />
      </Pair>
      {result ? (
        <FigureText variant="smallStrong" color={palette.accent}>
          {result}
        </FigureText>
      ) : null}
      {material ? null : (
        <FieldError message="This material has not reached this device. Wait for the next sync, or remove the line." />
      )}
      {mismatched ? <FieldError message={PROBLEM_TEXT.mismatch} /> : null}
      {mismatched ? (
        <Button
          title="Add equivalence"
          label={`Add equivalence to ${name}`}
          kind="outline"
          icon="swap-horiz"
          onPress={() => addEquivalence(material)}
        />
      ) : null}
    </LineTile>
  );
});
