import { combineSlices, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { listsSlice } from './lists';

// Screen state only: every record lives in the database.
const reducer = combineSlices(listsSlice);

export type AppState = ReturnType<typeof reducer>;
export type AppStore = EnhancedStore<AppState>;

export function createAppStore(): AppStore {
  return configureStore({ reducer });
}

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<AppState>();
