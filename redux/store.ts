import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createListenerMiddleware, type UnknownAction } from '@reduxjs/toolkit';
import {
  REMEMBER_REHYDRATED,
  RehydrateError,
  rememberEnhancer,
  rememberReducer,
  type Driver,
} from 'redux-remember';

import type { AppServices } from '@/services/types';
import { AppError } from '@/utils/errors';
import { showErrorToast } from '@/utils/toast';

import { resetAppState } from './actions';
import type { AppDispatch } from './createAppThunk';
import { registerListeners } from './listeners';
import { PERSISTED_SLICES, rootReducer, type RootState } from './rootReducer';

const STORAGE_KEY_PREFIX = 'slipwise:';

/** Android writes a row that exceeds its 2 MiB cursor window, and then fails every read of it. */
const MAX_SLICE_BYTE_COUNT = 2_000_000;

export type AppStore = ReturnType<typeof configureStore<RootState>> & { dispatch: AppDispatch };

function reduceAppState(state: RootState | undefined, action: UnknownAction): RootState {
  return rootReducer(resetAppState.match(action) ? undefined : state, action);
}

function getInitialSlice(sliceName: string): object {
  return rootReducer(undefined, resetAppState())[sliceName as keyof RootState];
}

/** A slice in its initial state has no entry, so an erasure leaves AsyncStorage empty. */
async function writeSlice(sliceName: string, json: string): Promise<void> {
  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount > MAX_SLICE_BYTE_COUNT) {
    throw new AppError(
      'draft_too_large',
      `byteCount ${byteCount} of slice ${sliceName} exceeds ${MAX_SLICE_BYTE_COUNT}`,
    );
  }
  const key = STORAGE_KEY_PREFIX + sliceName;
  if (json === JSON.stringify(getInitialSlice(sliceName))) await AsyncStorage.removeItem(key);
  else await AsyncStorage.setItem(key, json);
}

const sliceStorage: Driver = {
  getItem: (sliceName: string) => AsyncStorage.getItem(STORAGE_KEY_PREFIX + sliceName),
  setItem: writeSlice,
};

/** Parses a stored slice; a field that was added after it was stored gets its initial value. */
function parseStoredSlice(json: string, sliceName: string): object {
  return { ...getInitialSlice(sliceName), ...(JSON.parse(json) as object) };
}

/** Creates the store, and resolves once its persisted slices have been read. */
export function createAppStore(services: AppServices): Promise<AppStore> {
  return new Promise((resolve, reject) => {
    const listeners = createListenerMiddleware<RootState, AppDispatch, AppServices>({
      extra: services,
    });
    registerListeners(listeners.startListening);
    listeners.startListening({ type: REMEMBER_REHYDRATED, effect: () => resolve(store) });

    const persistence = rememberEnhancer(sliceStorage, PERSISTED_SLICES, {
      prefix: '',
      unserialize: parseStoredSlice,
      errorHandler: (error) =>
        error instanceof RehydrateError ? reject(error) : showErrorToast(error.originalError),
    });

    const store = configureStore({
      reducer: rememberReducer(reduceAppState),
      middleware: (getDefaultMiddleware) =>
        getDefaultMiddleware({ thunk: { extraArgument: services } }).prepend(listeners.middleware),
      // Prepended, so that its actions pass through the middleware.
      enhancers: (getDefaultEnhancers) => getDefaultEnhancers().prepend(persistence),
    });
  });
}
