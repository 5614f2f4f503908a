import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncStatus } from '@/services/core/sync/scheduler';
import { sessionChanging } from './session';

interface SyncState extends SyncStatus {
  /** Whether the first run since the app opened has got its records, or failed. */
  hasTried: boolean;
}

const initialState: SyncState = { running: false, problem: null, syncedAt: null, progress: null, hasTried: false };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncReported(state, { payload }: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state, payload);
      state.hasTried ||= state.syncedAt !== null || state.problem !== null;
    },
  },
  // An expiry that was left standing would hide the next one.
  extraReducers: (builder) => builder.addCase(sessionChanging, () => initialState),
});

export const { syncReported } = syncSlice.actions;
