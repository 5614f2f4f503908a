import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/buttons/Button';
import { EditorActions } from '@/components/buttons/EditorActions';
import { NO_FIGURE } from '@/components/data/FigureRow';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Field } from '@/components/form/Field';
import { PhotoField } from '@/components/form/PhotoField';
import { TextField } from '@/components/form/TextField';
import { EditorLayout } from '@/components/layout/EditorLayout';
import { Loaded } from '@/components/layout/Loaded';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useEditorId } from '@/hooks/core/useEditorId';
import { useScreenTitle } from '@/hooks/core/useScreenTitle';
import type { ProductDraft } from '@/hooks/products/productDraft';
import { useProductEditor, useStoredProduct, type StoredProduct } from '@/hooks/products/useProductEditor';
import type { ScreenProps } from '@/navigation/routes';
import { amount } from '@/utils/display';
import { MarkupsCard } from './MarkupsCard';
import { PricePanel } from './PricePanel';
import { KIND_LABELS } from './productCatalog';
import { RecipeSection } from './RecipeSection';

export function ProductEditorScreen({ route }: ScreenProps<'ProductEditor'>): ReactElement {
  const query = useStoredProduct(useEditorId(route.params?.id));
  return (
    <Loaded query={query}>
      {(stored) => <ProductForm key={stored.id} stored={stored} edits={route.params?.edits} />}
    </Loaded>
  );
}

interface ProductFormProps {
  stored: StoredProduct;
  edits?: Partial<ProductDraft>;
}

function ProductForm({ stored, edits }: ProductFormProps): ReactElement {
  const navigation = useNavigation();
  const editor = useProductEditor(stored, edits);
  const { draft, change, reading, submission } = editor;
  const { product } = stored;
  const { currency } = stored.profile;
  const isLive = product !== null && !product.deleted;
  useScreenTitle(`${product ? 'Edit' : 'New'} ${draft.kind}`);

  return (
    <EditorLayout
      submission={submission}
      headline={{
        label: 'Selling price',
        value: reading.price?.problem === null ? amount(reading.price.sellPrice, currency) : NO_FIGURE,
      }}
      actions={
        <EditorActions
          busy={submission.busy}
          onCancel={navigation.goBack}
          onDelete={isLive ? editor.remove : undefined}
          onSave={editor.save}
        />
      }
    >
      {product?.deleted && !submission.busy ? (
        <Notice tint="warning" message="This product was deleted. Save to bring it back." />
      ) : null}
      <Card>
        <TextField label="Name" value={draft.name} onChange={(name) => change({ name })} error={reading.name.error} />
        <Field label="Type">
          <ChoiceField label="Type" value={draft.kind} choices={KIND_LABELS} onChange={(kind) => change({ kind })} />
        </Field>
      </Card>
      <RecipeSection editor={editor} currency={currency} />
      <MarkupsCard editor={editor} />
      <PricePanel reading={reading} currency={currency} />
      <Card>
        <PhotoField kind="photo" mediaId={draft.photoPath} onChange={(photoPath) => change({ photoPath })} />
        <TextField
          multiline
          label="Description"
          placeholder="Optional"
          value={draft.description}
          onChange={(description) => change({ description })}
          error={reading.description.error}
        />
      </Card>
      {isLive ? (
        <Button
          title="Duplicate"
          kind="outline"
          icon="content-copy"
          disabled={submission.busy}
          onPress={editor.duplicate}
        />
      ) : null}
    </EditorLayout>
  );
}
