import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import type { Quote, QuoteInput, QuoteStatus } from '@/models/quote';
import { gapsOf, type Gap } from '@/models/quoteRules';
import {
  closeQuote,
  duplicateQuote,
  renumberQuote,
  saveQuote,
  setQuoteStatus,
} from '@/services/entities/quoteCommands';
import { useAppDispatch } from '@/store';
import { recordAdded } from '@/store/lists';
import { money } from '@/utils/display';
import { Refusal } from '@/utils/refusal';
import { counted } from '@/utils/wording';
import { useAccount } from '../core/useAccount';
import { SAVE_BEFORE_COPY, useAsk } from '../core/useAsk';
import { useFormActions } from '../core/useFormActions';
import { useNotify } from '../core/useNotify';
import { checked, type Submission } from '../core/useSubmit';
import type { QuoteForm, StoredQuote } from './useQuoteForm';

export interface QuoteActions {
  submission: Submission;
  /** What stopped the last export or closing, and is still missing. */
  gaps: Gap[];
  save: () => void;
  mark: (status: QuoteStatus) => void;
  close: () => void;
  duplicate: () => void;
  exportPdf: () => void;
  renumber: () => void;
}

const DOUBLE_TAP_MS = 350;

function duplicateText({ number, lines }: Quote): string {
  const kept = lines.filter((line) => line.priceOverridden).length;
  return `Duplicated as quote #${number}, at current prices.${kept > 0 ? ` Kept ${counted(kept, 'overridden price')}.` : ''}`;
}

/** Every action stores what is typed first, so that it acts on the quote that the owner sees. */
export function useQuoteActions(
  { id, quote, profile }: StoredQuote,
  form: QuoteForm,
  reload: () => Promise<void>,
): QuoteActions {
  const account = useAccount();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const notify = useNotify();
  const { submission, leave } = useFormActions(form);
  const { reading, currency } = form;

  const storeAndStay = async (): Promise<void> => {
    if (quote && !form.dirty) return;
    await saveQuote(account, id, checked(reading.input));
    await reload();
    form.settle(form.edits);
    navigation.dispatch(CommonActions.setParams({ id }));
  };

  const requireComplete = (): void => {
    const [gap] = gapsOf(checked(reading.input), currency);
    if (gap) throw new Refusal(gap.message, gap.field);
  };

  const openCopyOf = async (source: QuoteInput): Promise<void> => {
    const copy = await duplicateQuote(account, source);
    dispatch(recordAdded('quotes'));
    notify(duplicateText(copy));
    leave(StackActions.replace('QuoteEditor', { id: copy.id }));
  };

  const save = async (): Promise<void> => {
    if (quote?.closed) return openCopyOf(checked(reading.input));
    if (form.dirty || !quote) notify(`Quote #${(await saveQuote(account, id, checked(reading.input))).number} saved.`);
    leave();
  };

  const mark = async (status: QuoteStatus): Promise<void> => {
    await storeAndStay();
    await setQuoteStatus(account, id, status);
    // The opposite button takes this one's place, and must not catch the second half of a double tap.
    await Promise.all([reload(), new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS))]);
  };

  const close = async (): Promise<void> => {
    requireComplete();
    const { total } = checked(reading.totals);
    const noHeader = profile.name === '' ? ' Its PDF will never show a business name: you have none in Settings.' : '';
    const message = `Its total stays at ${money(total, currency)} whatever your costs do, and it can no longer be edited or marked. This cannot be undone.${noHeader}`;
    if (!(await ask({ title: `Close quote #${quote?.number}?`, message, confirm: 'Close quote' }))) return;
    await storeAndStay();
    await closeQuote(account, id, total);
  };

  const duplicate = async (): Promise<void> => {
    if (quote && !form.dirty) return openCopyOf(quote);
    const input = checked(reading.input);
    if (!(await ask(SAVE_BEFORE_COPY))) return;
    await storeAndStay();
    await openCopyOf(input);
  };

  const exportPdf = async (): Promise<void> => {
    if (!quote?.closed) {
      requireComplete();
      await storeAndStay();
    }
    navigation.navigate('PdfPreview', { id });
  };

  const { submit, failure } = submission;
  return {
    submission,
    gaps: failure?.field && reading.input ? gapsOf(reading.input, currency) : [],
    save: () => submit(save),
    mark: (status) => submit(() => mark(status)),
    close: () => submit(close),
    duplicate: () => submit(duplicate),
    exportPdf: () => submit(exportPdf),
    renumber: () => submit(async () => notify(`This is now quote #${(await renumberQuote(account, id)).number}.`)),
  };
}
