import { execFileSync } from 'node:child_process';

import englishTexts from '@/locales/native/en.json';
import chineseTexts from '@/locales/native/zh-Hans.json';

type PermissionElements = { $: { 'android:name': string; 'tools:node'?: string } }[];

interface NativeConfiguration {
  android: {
    manifest: {
      manifest: Record<'uses-permission' | 'uses-permission-sdk-23', PermissionElements>;
    };
  };
  ios: { infoPlist: object; entitlements: object };
}

const output = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type=introspect', '--json'],
  { encoding: 'utf8' },
);
const { android, ios } = (JSON.parse(output) as { _internal: { modResults: NativeConfiguration } })
  ._internal.modResults;

/** expo-dev-launcher adds this key, and removes it from release builds. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

test('the Android manifest requests only the permissions in use', () => {
  const { manifest } = android.manifest;
  const permissions = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']]
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test.each([
  ['English', englishTexts],
  ['Chinese', chineseTexts],
])('every iOS permission has a usage text in %s', (_language, texts) => {
  const usageKeys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY,
  );

  expect(Object.keys(texts.ios).sort()).toEqual(['CFBundleDisplayName', ...usageKeys.sort()]);
});

test('iOS requests no entitlement', () => {
  expect(ios.entitlements).toEqual({});
});
