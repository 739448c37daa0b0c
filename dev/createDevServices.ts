import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AppServices } from '@/services/types';

const DEFAULT_API_PORT = 3000;

declare global {
  /** Set by the end-to-end tests, whose server listens on a port of its own. */
  var devApiPort: number | undefined;
}

/** The dev server runs on the host that serves the bundle. */
function getApiUrl(bundleUrl: string): string {
  return `http://${new URL(bundleUrl).hostname}:${globalThis.devApiPort ?? DEFAULT_API_PORT}`;
}

/** Each branch is required lazily, because the other platform cannot evaluate its imports. */
export function createDevServices(): Promise<AppServices> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } =
      require('./browser/createBrowserServices') as typeof import('./browser/createBrowserServices');
    return createBrowserServices(getApiUrl(location.href));
  }
  const { createPhoneServices } =
    require('./createPhoneServices') as typeof import('./createPhoneServices');
  return createPhoneServices(getApiUrl(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`));
}
