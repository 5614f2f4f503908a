import type { ReactElement } from 'react';
import { AddLines } from '@/components/form/AddLines';
import { Section } from '@/components/layout/Section';
import { Hint } from '@/components/ui/AppText';
import { useAccount } from '@/hooks/core/useAccount';
import { useCreateAndPick } from '@/hooks/core/useCreateAndPick';
import { useLineEdits } from '@/hooks/core/useDraft';
import { usualRecipeUnit, type RecipeLineDraft } from '@/hooks/products/productDraft';
import type { ProductEditor } from '@/hooks/products/useProductEditor';
import type { Material } from '@/models/material';
import { MATERIAL_CATALOG, materialFace } from '../materials/materialCatalog';
import { RecipeLineTile } from './RecipeLineTile';

interface RecipeSectionProps {
  editor: ProductEditor;
  currency: string;
}

export function RecipeSection({
  editor: { draft, change, materials, reading },
  currency,
}: RecipeSectionProps): ReactElement {
  const { newId } = useAccount();
  const edits = useLineEdits<'lines', RecipeLineDraft>('lines', change);
  const add = ({ id, packageUnit }: Pick<Material, 'id' | 'packageUnit'>): void =>
    edits.addLine({ id: newId(), materialId: id, qty: '', unit: usualRecipeUnit(packageUnit) });
  const create = useCreateAndPick('materials', add);

  return (
    <Section title="Recipe">
      {draft.lines.length === 0 ? (
        <Hint>
          {draft.kind === 'service'
            ? 'A service needs no materials: its fixed overhead can be the labour.'
            : 'Add what goes into one of these.'}
        </Hint>
      ) : null}
      {draft.lines.map((line) =>
        materials.sought.has(line.materialId) ? (
          <RecipeLineTile
            key={line.id}
            line={line}
            material={materials.found.get(line.materialId)}
            currency={currency}
            edits={edits}
          />
        ) : null,
      )}
      <AddLines
        title="Add recipe line"
        error={reading.linesError}
        noun="material"
        catalog={MATERIAL_CATALOG}
        faceOf={materialFace}
        onPick={(picked) => picked.forEach(add)}
        onCreate={create}
      />
    </Section>
  );
}
