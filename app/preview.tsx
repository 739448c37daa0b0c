import { useTranslation } from 'react-i18next';

import RequestPreview from '@/components/PreviewScreen/RequestPreview';
import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { useAppSelector } from '@/hooks/redux';
import { navigateBack } from '@/utils/navigation';

export default function PreviewRoute() {
  const { t } = useTranslation();
  const request = useAppSelector((state) => state.preview.request);

  if (request) return <RequestPreview request={request} />;
  return (
    <Screen title={t('preview.title')}>
      <EmptyState title={t('preview.emptyTitle')} message={t('preview.noRequest')}>
        <Button label={t('preview.goBack')} onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
