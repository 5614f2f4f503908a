import { useCallback, useMemo } from 'react';
import type { Material } from '@/models/material';
import type { Reader } from '@/services/core/database';
import { readRecord } from '@/services/core/records';
import { chainReportText } from '@/services/entities/chainUpdate';
import { deleteMaterial, saveMaterial, usedByText } from '@/services/entities/materialCommands';
import { namesOfProductsUsing } from '@/services/entities/materialQueries';
import { readProfile } from '@/services/entities/profileQueries';
import { useAccount } from '../core/useAccount';
import { useAsk } from '../core/useAsk';
import { useDraft, type DraftState } from '../core/useDraft';
import { useFormActions } from '../core/useFormActions';
import { useLiveQuery, type LiveQuery } from '../core/useLiveQuery';
import { useNotify } from '../core/useNotify';
import { checked, type Submission } from '../core/useSubmit';
import { draftOfMaterial, readMaterialDraft, type MaterialDraft, type MaterialReading } from './materialDraft';

export interface StoredMaterial {
  id: string;
  material: Material | null;
  /** The names of the products that use it. */
  users: string[];
  currency: string;
}

export function useStoredMaterial(id: string): LiveQuery<StoredMaterial> {
  return useLiveQuery(
    useCallback(
      async (sql: Reader) => ({
        id,
        material: await readRecord(sql, 'materials', id),
        users: await namesOfProductsUsing(sql, id),
        currency: (await readProfile(sql)).currency,
      }),
      [id],
    ),
  );
}

export interface MaterialEditor extends DraftState<MaterialDraft> {
  reading: MaterialReading;
  submission: Submission;
  save: () => void;
  remove: () => void;
}

export function useMaterialEditor(
  { id, material, users, currency }: StoredMaterial,
  edits?: Partial<MaterialDraft>,
): MaterialEditor {
  const account = useAccount();
  const ask = useAsk();
  const notify = useNotify();
  const form = useDraft(
    id,
    useMemo(() => draftOfMaterial(material, currency), [material, currency]),
    edits,
  );
  const reading = readMaterialDraft(form.draft);
  const { submission, leave } = useFormActions(form);

  const save = async (): Promise<void> => {
    if (form.dirty || !material || material.deleted) {
      const input = checked(reading.input);
      const report = await saveMaterial(account, id, input);
      const isNews = report && (report.products > 0 || input.purchasePrice !== material?.purchasePrice);
      notify(isNews ? chainReportText(report) : 'Material saved.');
    }
    leave();
  };

  const remove = async (): Promise<void> => {
    const name = material?.name ?? '';
    if (users.length > 0) return void (await ask({ title: `Can't delete ${name}`, message: usedByText(users) }));
    if (
      !(await ask({ title: `Delete ${name}?`, message: 'No product uses it.', confirm: 'Delete', destructive: true }))
    )
      return;
    await deleteMaterial(account, id);
    notify('Material deleted.');
    leave();
  };

  return { ...form, reading, submission, save: () => submission.submit(save), remove: () => submission.submit(remove) };
}
