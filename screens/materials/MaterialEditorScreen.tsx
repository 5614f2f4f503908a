import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EditorActions } from '@/components/buttons/EditorActions';
import { NO_FIGURE } from '@/components/data/FigureRow';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { ALL_UNIT_GROUPS } from '@/components/form/unitGroups';
import { EditorLayout } from '@/components/layout/EditorLayout';
import { Loaded } from '@/components/layout/Loaded';
import { Pair } from '@/components/layout/Row';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useEditorId } from '@/hooks/core/useEditorId';
import { useScreenTitle } from '@/hooks/core/useScreenTitle';
import { failureAt } from '@/hooks/core/useSubmit';
import type { MaterialDraft } from '@/hooks/materials/materialDraft';
import { useMaterialEditor, useStoredMaterial, type StoredMaterial } from '@/hooks/materials/useMaterialEditor';
import type { ScreenProps } from '@/navigation/routes';
import { baseUnitPrice } from '@/utils/display';
import { EquivalencesCard } from './EquivalencesCard';
import { UnitPricePanel } from './UnitPricePanel';

export function MaterialEditorScreen({ route }: ScreenProps<'MaterialEditor'>): ReactElement {
  const query = useStoredMaterial(useEditorId(route.params?.id));
  return (
    <Loaded query={query}>
      {(stored) => <MaterialForm key={stored.id} stored={stored} edits={route.params?.edits} />}
    </Loaded>
  );
}

interface MaterialFormProps {
  stored: StoredMaterial;
  edits?: Partial<MaterialDraft>;
}

function MaterialForm({ stored, edits }: MaterialFormProps): ReactElement {
  const navigation = useNavigation();
  const editor = useMaterialEditor(stored, edits);
  const { draft, change, reading, submission } = editor;
  const { material } = stored;
  useScreenTitle(material ? 'Edit material' : 'New material');

  // A recipe line sent the owner here for one number, so that comes first.
  const cameForEquivalence = edits?.equivalences !== undefined;
  const equivalences = <EquivalencesCard editor={editor} focusBlank={cameForEquivalence} />;

  return (
    <EditorLayout
      submission={submission}
      headline={{ label: 'Unit price', value: reading.bought ? baseUnitPrice(reading.bought) : NO_FIGURE }}
      actions={
        <EditorActions
          busy={submission.busy}
          onCancel={navigation.goBack}
          onDelete={material && !material.deleted ? editor.remove : undefined}
          onSave={editor.save}
        />
      }
    >
      {material?.deleted && !submission.busy ? (
        <Notice tint="warning" message="This material was deleted on another device. Save to bring it back." />
      ) : null}
      {cameForEquivalence ? equivalences : null}
      <Card>
        <TextField
          label="Name"
          value={draft.name}
          onChange={(name) => change({ name })}
          error={reading.name.error ?? failureAt(submission, 'name')}
        />
        <NumberField
          label="Purchase price"
          hint={`What one package cost you, in ${stored.currency}.`}
          value={draft.purchasePrice}
          onChange={(purchasePrice) => change({ purchasePrice })}
          reading={reading.purchasePrice}
        />
        <Pair>
          <NumberField
            quantity
            label="Package quantity"
            hint="Like 500 or 6 × 330"
            value={draft.packageQty}
            onChange={(packageQty) => change({ packageQty })}
            reading={reading.packageQty}
          />
          <SelectField
            label="Package unit"
            value={draft.packageUnit}
            groups={ALL_UNIT_GROUPS}
            onChange={(packageUnit) => change({ packageUnit })}
          />
        </Pair>
      </Card>
      {reading.bought ? <UnitPricePanel bought={reading.bought} stored={stored} /> : null}
      {cameForEquivalence ? null : equivalences}
      <Card>
        <TextField
          multiline
          label="Notes"
          placeholder="Optional"
          value={draft.notes}
          onChange={(notes) => change({ notes })}
          error={reading.notes.error}
        />
      </Card>
    </EditorLayout>
  );
}
