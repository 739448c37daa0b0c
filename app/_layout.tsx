import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import PrinterMonitor from '@/components/Printer/PrinterMonitor';
import ToastHost from '@/components/ui/ToastHost';
import ViewCaptureProvider from '@/components/ViewCapture/ViewCaptureProvider';

export { default as ErrorBoundary } from '@/components/CrashScreen';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <ViewCaptureProvider>
      <StatusBar style="dark" />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: 'slide_from_right',
          // iOS 26 otherwise treats a rightward drag anywhere as a back swipe.
          fullScreenGestureEnabled: false,
        }}
      />
      <PrinterMonitor />
      <ToastHost />
    </ViewCaptureProvider>
  );
}
