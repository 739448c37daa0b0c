import { PermissionsAndroid, Platform } from 'react-native';

/** From this API level, Bluetooth has its own permissions and needs no location access. */
const BLUETOOTH_PERMISSIONS_API_LEVEL = 31;

/** Returns whether the app may scan and connect on Android, prompting if `shouldRequest`. */
export async function checkAndroidPermissions(shouldRequest: boolean): Promise<boolean> {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const permissions =
    Number(Platform.Version) >= BLUETOOTH_PERMISSIONS_API_LEVEL
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ACCESS_FINE_LOCATION];
  const grants = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
  if (grants.every(Boolean)) return true;
  if (!shouldRequest) return false;
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((name) => results[name] === RESULTS.GRANTED);
}
