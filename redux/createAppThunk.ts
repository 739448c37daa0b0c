import { createAsyncThunk, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';

import type { AppServices } from '@/services/types';

import type { RootState } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;

/** `createAsyncThunk` with the app's state, and its services as `extra`. */
export const createAppThunk = createAsyncThunk.withTypes<{
  state: RootState;
  dispatch: AppDispatch;
  extra: AppServices;
}>();
