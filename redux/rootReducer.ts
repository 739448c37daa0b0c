import { combineReducers } from '@reduxjs/toolkit';

import account from './accountSlice';
import drafts from './draftsSlice';
import materials from './materialsSlice';
import mistakes from './mistakesSlice';
import preview from './previewSlice';
import printer from './printerSlice';
import printQueue from './printQueueSlice';
import savedPrinters from './savedPrintersSlice';
import settings from './settingsSlice';
import templates from './templatesSlice';
import tools from './toolsSlice';

export const rootReducer = combineReducers({
  account,
  drafts,
  materials,
  mistakes,
  preview,
  printer,
  printQueue,
  savedPrinters,
  settings,
  templates,
  tools,
});

export type RootState = ReturnType<typeof rootReducer>;

/** The slices that are kept in AsyncStorage between launches. */
export const PERSISTED_SLICES: (keyof RootState)[] = [
  'account',
  'drafts',
  'savedPrinters',
  'settings',
  'tools',
];
