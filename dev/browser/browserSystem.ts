import type { SystemService } from '@/services/types';
import { showToast } from '@/utils/toast';

function openSettings(): Promise<void> {
  showToast('info', 'A phone opens its system settings here.');
  return Promise.resolve();
}

export const browserSystem: SystemService = {
  // `navigator.onLine` is false on a host with only a loopback interface, where the dev server still
  // answers. A request that cannot reach the server is reported as offline anyway.
  isOnline: () => Promise.resolve(true),
  openAppSettings: openSettings,
  openBluetoothSettings: openSettings,
  openLocationSettings: openSettings,
  shareImage(pngUri) {
    Object.assign(document.createElement('a'), { href: pngUri, download: 'slipwise.png' }).click();
    return Promise.resolve();
  },
};
