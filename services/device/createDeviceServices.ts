import { createBankApi } from '@/api/bankApi';
import { openDatabase } from '@/db/openDatabase';
import { BlePrinterLink } from '@/printer/BlePrinterLink';

import type { AppServices } from '../types';
import { BlePlxTransport } from './bluetooth/BlePlxTransport';
import { createDeviceRasterContext } from './createDeviceRasterContext';
import { deviceReminders } from './deviceReminders';
import { deleteStaleFiles, deviceFileStore } from './deviceFileStore';
import { deviceSystem } from './deviceSystem';
import DeviceWebPageView from './DeviceWebPageView';
import { mlKitTextRecognizer } from './mlKitTextRecognizer';
import { deviceDocumentService } from './pdf/deviceDocumentService';
import { secureTokenStore } from './secureTokenStore';

export async function createDeviceServices(apiUrl: string): Promise<AppServices> {
  await deleteStaleFiles();
  return {
    bankApi: createBankApi(apiUrl, secureTokenStore.getToken),
    database: await openDatabase(),
    documents: deviceDocumentService,
    fileStore: deviceFileStore,
    printerLink: new BlePrinterLink(new BlePlxTransport()),
    raster: createDeviceRasterContext(deviceFileStore.readBytes),
    reminders: deviceReminders,
    system: deviceSystem,
    textRecognizer: mlKitTextRecognizer,
    tokenStore: secureTokenStore,
    WebPageView: DeviceWebPageView,
  };
}
