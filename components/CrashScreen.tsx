import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Backdrop from '@/components/ui/Backdrop';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { layout } from '@/components/ui/theme';

/** The props that expo-router passes to a route's `ErrorBoundary`. */
interface CrashScreenProps {
  error: unknown;
  retry: () => unknown;
}

/** Shown when start-up or rendering throws, so it depends on neither the store nor a service. */
export default function CrashScreen({ error, retry }: CrashScreenProps) {
  const { t } = useTranslation();

  useEffect(() => {
    console.error(error);
    hideSplashScreen();
  }, [error]);

  return (
    <View style={styles.screen}>
      <Backdrop />
      <View style={layout.screenContent}>
        <EmptyState
          icon="alert-circle-outline"
          tone="coral"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
