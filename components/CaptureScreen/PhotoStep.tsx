import { useTranslation } from 'react-i18next';

import PhotoSource from '@/components/Photo/PhotoSource';
import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import { useAppDispatch } from '@/hooks/redux';
import { setCaptureStep } from '@/redux/captureSlice';
import { replaceCapturePhoto } from '@/redux/captureThunks';

import SavedQuestionsBar from './SavedQuestionsBar';

export default function PhotoStep() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Screen
      title={t('capture.title')}
      isScrollable={false}
      footer={
        <>
          <SavedQuestionsBar />
          <Button
            label={t('capture.typeInstead')}
            icon="keyboard-outline"
            variant="text"
            isCompact
            onPress={() => dispatch(setCaptureStep('question'))}
          />
        </>
      }
    >
      <PhotoSource
        hint={t('capture.cameraHint')}
        onPhoto={(photo) => dispatch(replaceCapturePhoto(photo)).unwrap()}
      />
    </Screen>
  );
}
