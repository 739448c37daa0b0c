const { version } = require('./package.json');
const { ios: usageTexts } = require('./locales/native/en.json');

const APPLICATION_ID = 'app.slipwise.mobile';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Slipwise',
  slug: 'slipwise',
  scheme: 'slipwise',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  locales: { en: './locales/native/en.json', 'zh-Hans': './locales/native/zh-Hans.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Required by the Save Image action of the share sheet.
      NSPhotoLibraryAddUsageDescription: usageTexts.NSPhotoLibraryAddUsageDescription,
      // The Web Page tool opens http:// addresses; a development build loads from the local network.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoadsInWebContent: true,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // Declared by the template or by libraries, for features that the app does not use.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: '#E8F2DD',
    },
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-font',
    './plugins/withCleartextTraffic',
    // Entitlement mods run in reverse order, so this one must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/images/adaptive-icon.png', color: '#D63F2F' }],
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/printer.png', imageWidth: 184, backgroundColor: '#FFFFFF' },
    ],
    [
      'expo-camera',
      {
        cameraPermission: usageTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: usageTexts.NSPhotoLibraryUsageDescription, microphonePermission: false },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: usageTexts.NSBluetoothAlwaysUsageDescription,
      },
    ],
  ],
  experiments: { typedRoutes: true },
};
