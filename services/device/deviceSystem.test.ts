import { getNetworkStateAsync } from 'expo-network';
import { Linking, Platform } from 'react-native';

import { deviceSystem } from './deviceSystem';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
  [{ isConnected: false }, false],
])('with network state %j, isOnline returns %s', async (networkState, expectedResult) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(networkState);
  expect(await deviceSystem.isOnline()).toBe(expectedResult);
});

test('opens the Bluetooth settings on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const sendIntent = jest.spyOn(Linking, 'sendIntent');
  await deviceSystem.openBluetoothSettings();
  expect(sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
});

test("opens the app's settings in place of the Bluetooth settings on iOS", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const openSettings = jest.spyOn(Linking, 'openSettings');
  await deviceSystem.openBluetoothSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
});
