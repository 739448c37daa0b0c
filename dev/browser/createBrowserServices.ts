import { createBankApi } from '@/api/bankApi';
import { openDatabase } from '@/db/openDatabase';
import type { AppServices } from '@/services/types';

import { createBrowserRasterContext } from '../createBrowserRasterContext';
import { browserSystem } from './browserSystem';
import { browserTokenStore } from './browserTokenStore';
import { createBrowserFileStore } from './createBrowserFileStore';
import { tesseractTextRecognizer } from './tesseractTextRecognizer';

export async function createBrowserServices(apiUrl: string): Promise<AppServices> {
  const fileStore = await createBrowserFileStore();
  return {
    bankApi: createBankApi(apiUrl, browserTokenStore.getToken),
    database: await openDatabase(),
    fileStore,
    raster: createBrowserRasterContext(fileStore.readBytes),
    system: browserSystem,
    textRecognizer: tesseractTextRecognizer,
    tokenStore: browserTokenStore,
  };
}
