import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Where the app stands with its owner. The tokens stay out of the store. */
export type SessionState =
  | { stage: 'waiting' }
  | { stage: 'signedOut'; expired: boolean }
  | { stage: 'open'; email: string | null; justSignedIn: boolean }
  | { stage: 'failed'; message: string };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { stage: 'waiting' } as SessionState,
  reducers: {
    sessionChanging: (): SessionState => ({ stage: 'waiting' }),
    sessionOpened: (_, { payload }: PayloadAction<{ email: string | null; justSignedIn: boolean }>): SessionState => ({
      stage: 'open',
      ...payload,
    }),
    sessionFailed: (_, { payload }: PayloadAction<string>): SessionState => ({ stage: 'failed', message: payload }),
    sessionEnded: (_, { payload }: PayloadAction<{ expired: boolean }>): SessionState => ({
      stage: 'signedOut',
      ...payload,
    }),
  },
});

export const { sessionChanging, sessionOpened, sessionFailed, sessionEnded } = sessionSlice.actions;
