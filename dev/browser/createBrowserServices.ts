import { createBankApi } from '@/api/bankApi';
import { openDatabase } from '@/db/openDatabase';
import { BlePrinterLink } from '@/printer/BlePrinterLink';
import type { AppServices } from '@/services/types';

import { createBrowserRasterContext } from './createBrowserRasterContext';
import { devTransport } from '../printer/devTransport';
import { scaledClock } from '../printer/scaledClock';
import { FakeReminders } from '../FakeReminders';
import { loadSampleNotebook } from '../samples/loadSampleNotebook';
import { browserSystem } from './browserSystem';
import { browserTokenStore } from './browserTokenStore';
import BrowserWebPageView from './BrowserWebPageView';
import { createBrowserFileStore } from './createBrowserFileStore';
import { browserDocumentService } from './pdf/browserDocumentService';
import { tesseractTextRecognizer } from './tesseractTextRecognizer';

export async function createBrowserServices(apiUrl: string): Promise<AppServices> {
  const fileStore = await createBrowserFileStore();
  const services: AppServices = {
    bankApi: createBankApi(apiUrl, browserTokenStore.getToken),
    database: await openDatabase(),
    documents: browserDocumentService,
    fileStore,
    printerLink: new BlePrinterLink(devTransport, scaledClock),
    raster: createBrowserRasterContext(fileStore.readBytes),
    reminders: new FakeReminders(),
    system: browserSystem,
    textRecognizer: tesseractTextRecognizer,
    tokenStore: browserTokenStore,
    WebPageView: BrowserWebPageView,
  };
  if (new URLSearchParams(location.search).has('sample')) await loadSampleNotebook(services);
  return services;
}
