import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CropEditor from '@/components/Photo/CropEditor';
import PhotoSource from '@/components/Photo/PhotoSource';
import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import { layout } from '@/components/ui/theme';
import { useAppDispatch } from '@/hooks/redux';
import { saveAnswerPhoto } from '@/redux/questionFileThunks';
import { FULL_CROP, type Photo } from '@/types/photo';
import { navigateBack } from '@/utils/navigation';

import type { QuestionProps } from './QuestionRoute';

export default function AnswerPhotoCapture({ question }: QuestionProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [crop, setCrop] = useState(FULL_CROP);

  function handleRetake() {
    setPhoto(null);
    setCrop(FULL_CROP);
  }

  async function handleSave(uri: string) {
    await dispatch(saveAnswerPhoto({ id: question.id, uri, crop })).unwrap();
    navigateBack();
  }

  return (
    <Screen
      title={t('mistakes.detail.answerPhoto')}
      isScrollable={false}
      onBack={photo ? handleRetake : undefined}
      footer={photo && <Button label={t('common.save')} onPress={() => handleSave(photo.uri)} />}
    >
      {photo ? (
        <View style={[layout.fill, layout.screenContent]}>
          <CropEditor photo={photo} crop={crop} onChange={setCrop} />
        </View>
      ) : (
        <PhotoSource hint={t('mistakes.detail.answerPhotoHint')} onPhoto={setPhoto} />
      )}
    </Screen>
  );
}
