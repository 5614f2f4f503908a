import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QuoteFilter } from '@/services/entities/quoteQueries';

export type ListName = 'materials' | 'products' | 'quotes';

interface ListsState {
  search: Record<ListName, string>;
  quoteFilter: QuoteFilter | null;
}

const initialState: ListsState = { search: { materials: '', products: '', quotes: '' }, quoteFilter: null };

export const listsSlice = createSlice({
  name: 'lists',
  initialState,
  reducers: {
    searchTyped(state, { payload }: PayloadAction<{ list: ListName; text: string }>) {
      state.search[payload.list] = payload.text;
    },
    quoteFilterToggled(state, { payload }: PayloadAction<QuoteFilter>) {
      state.quoteFilter = state.quoteFilter === payload ? null : payload;
    },
    /** So that a search or a chip cannot hide what was just made. */
    recordAdded(state, { payload }: PayloadAction<ListName>) {
      state.search[payload] = '';
      if (payload === 'quotes') state.quoteFilter = null;
    },
  },
});

export const { searchTyped, quoteFilterToggled, recordAdded } = listsSlice.actions;
