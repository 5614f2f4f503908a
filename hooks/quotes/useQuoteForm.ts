import { useCallback, useMemo, useState } from 'react';
import type { ProfileInput } from '@/models/profile';
import type { Quote } from '@/models/quote';
import type { Reader } from '@/services/core/database';
import { readRecord } from '@/services/core/records';
import { readCostedProducts } from '@/services/entities/productQueries';
import { readProfile } from '@/services/entities/profileQueries';
import { sharesNumber } from '@/services/entities/quoteQueries';
import { today } from '@/utils/calendar';
import { useDraft, type DraftState } from '../core/useDraft';
import { useLiveQuery, type LiveQuery } from '../core/useLiveQuery';
import { useRecordsById } from '../core/useRecordsById';
import { draftOfQuote, readQuoteDraft, type QuoteDraft, type QuoteReading } from './quoteDraft';

export interface StoredQuote {
  id: string;
  quote: Quote | null;
  profile: ProfileInput;
  sharesNumber: boolean;
}

export function useStoredQuote(id: string): LiveQuery<StoredQuote> {
  return useLiveQuery(
    useCallback(
      async (sql: Reader) => ({
        id,
        quote: await readRecord(sql, 'quotes', id),
        profile: await readProfile(sql),
        sharesNumber: await sharesNumber(sql, id),
      }),
      [id],
    ),
  );
}

export interface QuoteForm extends DraftState<QuoteDraft> {
  reading: QuoteReading;
  currency: string;
}

/** What is typed, priced from the products as they are now. */
export function useQuoteForm({ id, quote, profile }: StoredQuote): QuoteForm {
  const [openedOn] = useState(today);
  const form = useDraft(
    id,
    useMemo(() => draftOfQuote(quote, profile, openedOn), [quote, profile, openedOn]),
  );
  const products = useRecordsById(
    form.draft.lines.flatMap((line) => line.productId ?? []),
    readCostedProducts,
  );
  const { currency } = profile;
  const reading = useMemo(() => readQuoteDraft(form.draft, products.found, currency), [form.draft, products, currency]);
  return { ...form, reading, currency };
}
