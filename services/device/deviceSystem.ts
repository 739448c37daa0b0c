import { getNetworkStateAsync } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import type { SystemService } from '../types';

export const deviceSystem: SystemService = {
  // `isInternetReachable` is false on Android wherever its validation host is blocked.
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  openAppSettings: () => Linking.openSettings(),
  shareImage: (pngUri) => shareAsync(pngUri, { mimeType: 'image/png', UTI: 'public.png' }),
};
