import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { Reader } from '@/services/core/database';
import { readRecord } from '@/services/core/records';
import { readProfile } from '@/services/entities/profileQueries';
import { countMissingImages, exportQuote } from '@/services/pdf/exportQuote';
import { quoteDocument, type QuoteDocument } from '@/services/pdf/quoteDocument';
import { DEVICE_MARKS } from '@/utils/deviceMarks';
import { Refusal } from '@/utils/refusal';
import { useAccount } from '../core/useAccount';
import { useLiveQuery, type LiveQuery } from '../core/useLiveQuery';
import { useSubmit, type Submission } from '../core/useSubmit';

export interface Printable {
  document: QuoteDocument;
  closed: boolean;
}

async function readPrintable(sql: Reader, id: string): Promise<Printable | Refusal> {
  const quote = await readRecord(sql, 'quotes', id);
  if (!quote || quote.deleted) return new Refusal('This quote no longer exists.');
  try {
    return { document: quoteDocument(quote, await readProfile(sql), DEVICE_MARKS), closed: quote.closed };
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** The document, or why there is none. Another device can change the quote while it is on show. */
export function usePrintable(id: string): LiveQuery<Printable | Refusal> {
  return useLiveQuery(useCallback((sql: Reader) => readPrintable(sql, id), [id]));
}

export function useMissingImages(document: QuoteDocument): number {
  const { db, media } = useAccount();
  const [missing, setMissing] = useState(0);
  useEffect(() => {
    const count = (): void => void countMissingImages(document, media).then(setMissing);
    count();
    return db.subscribe((topic) => topic === 'media' && count());
  }, [db, media, document]);
  return missing;
}

export interface PdfExport {
  submission: Submission;
  send: () => Promise<void>;
}

export function usePdfExport(document: QuoteDocument): PdfExport {
  const { media } = useAccount();
  const navigation = useNavigation();
  const submission = useSubmit();
  const send = (): Promise<void> =>
    submission.submit(async () => {
      await exportQuote(document, media).catch(() => {
        throw new Refusal("Couldn't make the PDF. Check that this device has free space, then try again.");
      });
      // The owner may have gone back while it was being made.
      if (navigation.isFocused()) navigation.goBack();
    });
  return { submission, send };
}
