import type { AppServices } from '@/services/types';

import { createAppStore, type AppStore } from './store';

/** Creates the store and does the work that must precede the first screen. */
export async function startApp(services: AppServices): Promise<AppStore> {
  const store = await createAppStore(services);
  return store;
}
