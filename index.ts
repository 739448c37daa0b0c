import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import AppRoot from '@/components/AppRoot';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { parseProductionApiUrl } from '@/utils/apiUrl';

function createServices() {
  return createDeviceServices(parseProductionApiUrl(process.env.EXPO_PUBLIC_API_URL));
}

registerRootComponent(() => createElement(AppRoot, { createServices }));
