import { combineReducers } from '@reduxjs/toolkit';

import account from './accountSlice';
import document from './documentSlice';
import capture from './captureSlice';
import drafts from './draftsSlice';
import materials from './materialsSlice';
import mistakes from './mistakesSlice';
import papers from './papersSlice';
import preview from './previewSlice';
import notes from './notesSlice';
import printer from './printerSlice';
import printQueue from './printQueueSlice';
import savedPrinters from './savedPrintersSlice';
import settings from './settingsSlice';
import templates from './templatesSlice';
import tools from './toolsSlice';
import wordPlan from './wordPlanSlice';

export const rootReducer = combineReducers({
  account,
  document,
  capture,
  drafts,
  materials,
  mistakes,
  papers,
  preview,
  notes,
  printer,
  printQueue,
  savedPrinters,
  settings,
  templates,
  tools,
  wordPlan,
});

export type RootState = ReturnType<typeof rootReducer>;

/** The slices that are kept in AsyncStorage between launches. */
export const PERSISTED_SLICES: (keyof RootState)[] = [
  'account',
  'document',
  'capture',
  'drafts',
  'papers',
  'savedPrinters',
  'settings',
  'tools',
];
