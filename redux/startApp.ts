import { eraseStoredData, isErasurePending } from '@/services/eraseStoredData';
import type { AppServices } from '@/services/types';

import { selectIsSignedIn } from './accountSlice';
import { startPrinting } from './printerListeners';
import { createAppStore, type AppStore } from './store';
import { loadTemplates } from './templatesSlice';

/** Creates the store and does the work that must precede the first screen. */
export async function startApp(services: AppServices): Promise<AppStore> {
  if (await isErasurePending()) await eraseStoredData(services);
  const store = await createAppStore(services);
  // The iOS keychain outlives an uninstall.
  if (!selectIsSignedIn(store.getState())) await services.tokenStore.deleteToken();
  await startPrinting(store.dispatch, services.printerLink);
  await store.dispatch(loadTemplates()).unwrap();
  return store;
}
