import type { TypedStartListening } from '@reduxjs/toolkit';

import i18next, { resolveLanguage } from '@/locales/i18n';
import type { AppServices } from '@/services/types';

import type { AppDispatch } from './createAppThunk';
import type { RootState } from './rootReducer';

export type StartListening = TypedStartListening<RootState, AppDispatch, AppServices>;

/** Registers the side effects that follow an action or a state change. */
export function registerListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) => state.settings.language !== previousState.settings.language,
    effect: async (_action, listenerApi) => {
      await i18next.changeLanguage(resolveLanguage(listenerApi.getState().settings.language));
    },
  });
}
