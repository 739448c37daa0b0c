import { BlePrinterLink } from '@/printer/BlePrinterLink';
import { BlePlxTransport } from '@/services/device/bluetooth/BlePlxTransport';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import type { AppServices } from '@/services/types';

import { combineTransports } from './printer/combineTransports';
import { devTransport } from './printer/devTransport';

/** The real services, with a fake printer added to the scan list. */
export async function createPhoneServices(apiUrl: string): Promise<AppServices> {
  const transport = combineTransports(new BlePlxTransport(), devTransport);
  return { ...(await createDeviceServices(apiUrl)), printerLink: new BlePrinterLink(transport) };
}
