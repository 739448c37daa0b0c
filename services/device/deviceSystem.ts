import { getNetworkStateAsync } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import type { SystemService } from '../types';

/** iOS permits a link only to the app's own settings page. */
function openSystemSettings(androidAction: string): Promise<void> {
  return Platform.OS === 'android' ? Linking.sendIntent(androidAction) : Linking.openSettings();
}

export const deviceSystem: SystemService = {
  // `isInternetReachable` is false on Android wherever its validation host is blocked.
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  openAppSettings: () => Linking.openSettings(),
  openBluetoothSettings: () => openSystemSettings('android.settings.BLUETOOTH_SETTINGS'),
  openLocationSettings: () => openSystemSettings('android.settings.LOCATION_SOURCE_SETTINGS'),
  shareImage: (pngUri) => shareAsync(pngUri, { mimeType: 'image/png', UTI: 'public.png' }),
};
