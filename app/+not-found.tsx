import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="link-off"
        tone="amber"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      >
        <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
