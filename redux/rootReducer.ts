import { combineReducers } from '@reduxjs/toolkit';

import drafts from './draftsSlice';
import settings from './settingsSlice';

export const rootReducer = combineReducers({
  drafts,
  settings,
});

export type RootState = ReturnType<typeof rootReducer>;

/** The slices that are kept in AsyncStorage between launches. */
export const PERSISTED_SLICES: (keyof RootState)[] = ['drafts', 'settings'];
