import { ExpoRoot } from 'expo-router';
import { useCallback } from 'react';

import AppProviders from '@/components/AppProviders';
import CrashScreen from '@/components/CrashScreen';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { startApp } from '@/redux/startApp';
import type { AppServices } from '@/services/types';

const routeContext = require.context('../app', true, /\.tsx$/);

interface AppRootProps {
  createServices: () => Promise<AppServices>;
}

/** Starts the app on the services of an entry point. The splash screen covers the wait. */
export default function AppRoot({ createServices }: AppRootProps) {
  const loadApp = useCallback(async () => {
    const services = await createServices();
    return { services, store: await startApp(services) };
  }, [createServices]);
  const { value: app, error, reloadValue } = useAsyncValue(loadApp);

  if (error !== undefined) return <CrashScreen error={error} retry={reloadValue} />;
  if (app === undefined) return null;
  return (
    <AppProviders {...app}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
