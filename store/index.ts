import { combineSlices, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { listsSlice } from './lists';
import { sessionEnded, sessionSlice } from './session';
import { syncSlice } from './sync';

// Screen state only: every record lives in the database.
const reducer = combineSlices(listsSlice, sessionSlice, syncSlice);

export type AppState = ReturnType<typeof reducer>;
export type AppStore = EnhancedStore<AppState>;

export function createAppStore(): AppStore {
  // Nothing that one owner typed or saw is left for the next.
  return configureStore<AppState>({
    reducer: (state, action) => reducer(sessionEnded.match(action) ? undefined : state, action),
  });
}

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<AppState>();
