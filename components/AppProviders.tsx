import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { layout } from '@/components/ui/theme';
import { ServicesContext } from '@/hooks/useServices';
import type { AppStore } from '@/redux/store';
import type { AppServices } from '@/services/types';

interface AppProvidersProps {
  services: AppServices;
  store: AppStore;
  children: ReactNode;
}

export default function AppProviders({ services, store, children }: AppProvidersProps) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView style={layout.fill}>{children}</GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
