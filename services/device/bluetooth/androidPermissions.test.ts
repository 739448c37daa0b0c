import { type Permission, PermissionsAndroid, type PermissionStatus, Platform } from 'react-native';

import { checkAndroidPermissions } from './androidPermissions';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

function mockPrompt(apiLevel: number, results: Partial<Record<Permission, PermissionStatus>>) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue(results as Record<Permission, PermissionStatus>);
}

afterEach(() => jest.restoreAllMocks());

it('requests the Bluetooth permissions from API level 31', async () => {
  const prompt = mockPrompt(31, { [SCAN]: 'granted', [CONNECT]: 'granted' });
  expect(await checkAndroidPermissions(true)).toBe(true);
  expect(prompt).toHaveBeenCalledWith([SCAN, CONNECT]);
});

it('requests fine location up to API level 30', async () => {
  const prompt = mockPrompt(30, { [LOCATION]: 'granted' });
  expect(await checkAndroidPermissions(true)).toBe(true);
  expect(prompt).toHaveBeenCalledWith([LOCATION]);
});

it('returns false when one permission is denied', async () => {
  mockPrompt(33, { [SCAN]: 'granted', [CONNECT]: 'never_ask_again' });
  expect(await checkAndroidPermissions(true)).toBe(false);
});

it('does not prompt unless shouldRequest is true', async () => {
  const prompt = mockPrompt(33, {});
  expect(await checkAndroidPermissions(false)).toBe(false);
  expect(prompt).not.toHaveBeenCalled();
});
