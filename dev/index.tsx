import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { prepareBrowser } from './browser/prepareBrowser';

// Skia reads the CanvasKit global when it is imported, so the app is required only afterwards.
const DevApp = lazy(async () => {
  if (Platform.OS === 'web') await prepareBrowser();
  return require('./DevApp') as typeof import('./DevApp');
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
