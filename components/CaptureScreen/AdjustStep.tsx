import { useTranslation } from 'react-i18next';

import PageCleanupEditor from '@/components/PageCleanup/PageCleanupEditor';
import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { setCapturePageSettings } from '@/redux/captureSlice';
import type { Photo } from '@/types/photo';

export default function AdjustStep({ photo, onDone }: { photo: Photo; onDone: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pageSettings = useAppSelector((state) => state.capture.pageSettings);
  return (
    <Screen
      title={t('capture.adjustTitle')}
      onBack={onDone}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <PageCleanupEditor
        photo={photo}
        settings={pageSettings}
        onChange={(settings) => dispatch(setCapturePageSettings(settings))}
      />
    </Screen>
  );
}
