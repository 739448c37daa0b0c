import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import PrinterMonitor from '@/components/Printer/PrinterMonitor';
import ToastProvider from '@/components/ui/ToastProvider';
import ViewCaptureProvider from '@/components/ViewCapture/ViewCaptureProvider';

export { default as ErrorBoundary } from '@/components/CrashScreen';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <ViewCaptureProvider>
      <StatusBar style="dark" />
      <ToastProvider>
        <Stack
          screenOptions={{
            headerShown: false,
            animation: 'slide_from_right',
            // iOS 26 otherwise treats a rightward drag anywhere as a back swipe.
            fullScreenGestureEnabled: false,
          }}
        />
      </ToastProvider>
      <PrinterMonitor />
    </ViewCaptureProvider>
  );
}
