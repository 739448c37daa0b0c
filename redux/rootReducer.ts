import { combineReducers } from '@reduxjs/toolkit';

import account from './accountSlice';
import drafts from './draftsSlice';
import settings from './settingsSlice';

export const rootReducer = combineReducers({
  account,
  drafts,
  settings,
});

export type RootState = ReturnType<typeof rootReducer>;

/** The slices that are kept in AsyncStorage between launches. */
export const PERSISTED_SLICES: (keyof RootState)[] = ['account', 'drafts', 'settings'];
