import { isRejected, type TypedStartListening } from '@reduxjs/toolkit';
import { router } from 'expo-router';

import i18next, { resolveLanguage } from '@/locales/i18n';
import type { AppServices } from '@/services/types';
import { getErrorCode } from '@/utils/errors';
import { showErrorToast } from '@/utils/toast';

import { expireSession, selectIsSignedIn } from './accountSlice';
import type { AppDispatch } from './createAppThunk';
import { registerPrinterListeners } from './printerListeners';
import { registerReminderListener } from './reminderListener';
import type { RootState } from './rootReducer';

export type StartListening = TypedStartListening<RootState, AppDispatch, AppServices>;

/** Registers the side effects that follow an action or a state change. */
export function registerListeners(startListening: StartListening): void {
  registerReminderListener(startListening);

  registerPrinterListeners(startListening);

  startListening({
    predicate: (_action, state, previousState) =>
      state.settings.language !== previousState.settings.language,
    effect: async (_action, listenerApi) => {
      await i18next.changeLanguage(resolveLanguage(listenerApi.getState().settings.language));
    },
  });

  // A 401 in any thunk ends the session and opens sign-in over the calling screen.
  startListening({
    matcher: isRejected,
    effect: async ({ error }, listenerApi) => {
      if (getErrorCode(error) !== 'unauthorized' || !selectIsSignedIn(listenerApi.getState()))
        return;
      await listenerApi.dispatch(expireSession());
      showErrorToast(error);
      router.navigate('/sign-in');
    },
  });
}
