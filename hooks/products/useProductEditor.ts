import { StackActions } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import type { Material } from '@/models/material';
import type { Product } from '@/models/product';
import type { ProfileInput } from '@/models/profile';
import type { Reader } from '@/services/core/database';
import { byId, readRecord, readRecords } from '@/services/core/records';
import { chainReportText } from '@/services/entities/chainUpdate';
import { deleteProduct, duplicateProduct, saveProduct } from '@/services/entities/productCommands';
import { readProfile } from '@/services/entities/profileQueries';
import { useAccount } from '../core/useAccount';
import { SAVE_BEFORE_COPY, useAsk } from '../core/useAsk';
import { useDraft, type DraftState } from '../core/useDraft';
import { useFormActions } from '../core/useFormActions';
import { useLiveQuery, type LiveQuery } from '../core/useLiveQuery';
import { useNotify } from '../core/useNotify';
import { useRecordsById, type RecordsById } from '../core/useRecordsById';
import { checked, type Submission } from '../core/useSubmit';
import { draftOfProduct, readProductDraft, type ProductDraft, type ProductReading } from './productDraft';

export interface StoredProduct {
  id: string;
  product: Product | null;
  profile: ProfileInput;
}

export function useStoredProduct(id: string): LiveQuery<StoredProduct> {
  return useLiveQuery(
    useCallback(
      async (sql: Reader) => ({ id, product: await readRecord(sql, 'products', id), profile: await readProfile(sql) }),
      [id],
    ),
  );
}

async function readMaterials(sql: Reader, ids: Set<string>): Promise<Map<string, Material>> {
  return byId(await readRecords(sql, 'materials', ids));
}

export interface ProductEditor extends DraftState<ProductDraft> {
  materials: RecordsById<Material>;
  reading: ProductReading;
  submission: Submission;
  save: () => void;
  duplicate: () => void;
  remove: () => void;
}

export function useProductEditor(
  { id, product, profile }: StoredProduct,
  edits?: Partial<ProductDraft>,
): ProductEditor {
  const account = useAccount();
  const ask = useAsk();
  const notify = useNotify();
  const form = useDraft(
    id,
    useMemo(() => draftOfProduct(product, profile), [product, profile]),
    edits,
  );
  const materials = useRecordsById(
    form.draft.lines.map((line) => line.materialId),
    readMaterials,
  );
  const reading = readProductDraft(form.draft, materials.found, profile.currency);
  const { submission, leave } = useFormActions(form);

  const save = async (): Promise<void> => {
    if (form.dirty || !product || product.deleted) {
      const report = await saveProduct(account, id, checked(reading.input));
      notify(report.quotes > 0 ? chainReportText(report) : 'Product saved.');
    }
    leave();
  };

  const duplicate = async (): Promise<void> => {
    if (form.dirty) {
      const input = checked(reading.input);
      if (!(await ask(SAVE_BEFORE_COPY))) return;
      await saveProduct(account, id, input);
    }
    const copyId = await duplicateProduct(account, id);
    notify('Product duplicated. This is the copy.');
    leave(StackActions.replace('ProductEditor', { id: copyId }));
  };

  const remove = async (): Promise<void> => {
    const message = 'Quotes that have it keep its name and its last price.';
    if (!(await ask({ title: `Delete ${product?.name}?`, message, confirm: 'Delete', destructive: true }))) return;
    await deleteProduct(account, id);
    notify('Product deleted.');
    leave();
  };

  const { submit } = submission;
  return {
    ...form,
    materials,
    reading,
    submission,
    save: () => submit(save),
    duplicate: () => submit(duplicate),
    remove: () => submit(remove),
  };
}
