import type { ReactElement } from 'react';
import { FigureRow } from '@/components/data/FigureRow';
import { AppText, Hint } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { StoredMaterial } from '@/hooks/materials/useMaterialEditor';
import { inBaseUnits } from '@/pricing/conversion';
import { marked, quantityShown, unitLabel, unitPriceShown } from '@/pricing/format';
import { compare, type Fraction } from '@/pricing/fraction';
import { priceChangePct, pricePer, shelfUnitOf, unitPriceOf, type Package } from '@/pricing/unitPrice';
import { baseUnitOf } from '@/pricing/units';
import { palette, tints } from '@/styles/tokens';
import { DEVICE_MARKS } from '@/utils/deviceMarks';
import { amount, baseUnitPrice, equalTo, equalToMeasure, measure, percent } from '@/utils/display';
import { namesText } from '@/utils/wording';

/** "1,500.00 ÷ 200 ml = 7.50 / ml". */
function working(bought: Package, currency: string): string {
  const baseUnit = baseUnitOf(bought.packageUnit);
  const size = inBaseUnits(bought.packageQty, bought.packageUnit);
  const divisor = `${quantityShown(size, DEVICE_MARKS).text} ${unitLabel(baseUnit, size)}`;
  return `${amount(bought.purchasePrice, currency)} ÷ ${divisor} ${equalTo(unitPriceShown(unitPriceOf(bought), baseUnit, DEVICE_MARKS))}`;
}

function hasChanged(before: Package, after: Package): boolean {
  return (
    before.purchasePrice !== after.purchasePrice ||
    baseUnitOf(before.packageUnit) !== baseUnitOf(after.packageUnit) ||
    compare(inBaseUnits(before.packageQty, before.packageUnit), inBaseUnits(after.packageQty, after.packageUnit)) !== 0
  );
}

function changeText(pct: Fraction): string {
  return pct.n > 0n ? `+${percent(pct)}` : percent(pct);
}

interface UnitPricePanelProps {
  bought: Package;
  stored: StoredMaterial;
}

export function UnitPricePanel({ bought, stored: { material, users, currency } }: UnitPricePanelProps): ReactElement {
  const { packageQty, packageUnit } = bought;
  const baseUnit = baseUnitOf(packageUnit);
  const shelfUnit = shelfUnitOf(packageUnit);
  const needsConverting = packageUnit !== baseUnit || /[x/]/.test(packageQty);
  const before = material && hasChanged(material, bought) ? material : null;
  const pct = before && priceChangePct(before, bought);

  return (
    <Card tinted title="How it works out">
      {needsConverting ? (
        <Hint>{`${measure(packageQty, packageUnit)} ${equalToMeasure(inBaseUnits(packageQty, packageUnit), baseUnit)}`}</Hint>
      ) : null}
      <AppText variant="label" color={palette.accentOnTint}>
        {working(bought, currency)}
      </AppText>
      {shelfUnit ? (
        <FigureRow
          label="To compare"
          value={marked(unitPriceShown(pricePer(bought, shelfUnit), shelfUnit, DEVICE_MARKS))}
        />
      ) : null}
      {before ? <FigureRow label="Was" value={baseUnitPrice(before)} /> : null}
      {before ? <FigureRow label="Now" value={baseUnitPrice(bought)} /> : null}
      {pct ? (
        <FigureRow label="Change" value={changeText(pct)} color={pct.n > 0n ? tints.danger.text : tints.success.text} />
      ) : null}
      {users.length > 0 ? <Hint>{`${before ? 'Saving recalculates' : 'Used by'} ${namesText(users)}.`}</Hint> : null}
    </Card>
  );
}
