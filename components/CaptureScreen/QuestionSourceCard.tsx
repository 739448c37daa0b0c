import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import CroppedPhoto from '@/components/Photo/CroppedPhoto';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import LoadingState from '@/components/ui/LoadingState';
import TextField from '@/components/ui/TextField';
import { layout } from '@/components/ui/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { setCaptureText, submitCaptureText } from '@/redux/captureSlice';
import { recognizeCapture } from '@/redux/captureThunks';
import type { Photo } from '@/types/photo';
import { showErrorToast } from '@/utils/toast';

/** The crop and its recognized text, or the field for a typed question. */
export default function QuestionSourceCard({ photo }: { photo: Photo | null }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const crop = useAppSelector((state) => state.capture.pageSettings.crop);
  const text = useAppSelector((state) => state.capture.question.text);
  const [isEditing, setIsEditing] = useState(false);
  const isRecognizing = photo !== null && text === null;

  useEffect(() => {
    if (!isRecognizing) return undefined;
    const recognition = dispatch(recognizeCapture(photo.uri));
    recognition.unwrap().catch(showErrorToast);
    return () => recognition.abort();
  }, [dispatch, isRecognizing, photo]);

  function handleSearch() {
    Keyboard.dismiss();
    setIsEditing(false);
    dispatch(submitCaptureText());
  }

  return (
    <>
      <Card style={layout.column}>
        {photo && <CroppedPhoto photo={photo} crop={crop} label={t('capture.croppedPhoto')} />}
        {photo && !isRecognizing && !isEditing && (
          <View style={layout.row}>
            <AppText variant="secondary" numberOfLines={3} style={layout.fill}>
              {text === '' ? t('capture.noText') : text?.replaceAll('\n', ' ')}
            </AppText>
            <Button
              label={t('common.edit')}
              variant="text"
              isCompact
              onPress={() => setIsEditing(true)}
            />
          </View>
        )}
        {(!photo || isEditing) && (
          <>
            <TextField
              label={t('capture.text')}
              placeholder={t('capture.textPlaceholder')}
              value={text ?? ''}
              onChangeText={(newText) => dispatch(setCaptureText(newText))}
              autoCorrect={false}
              autoFocus
              multiline
            />
            <Button
              label={t('capture.search')}
              icon="magnify"
              variant="secondary"
              isCompact
              isDisabled={!text?.trim()}
              onPress={handleSearch}
            />
          </>
        )}
      </Card>
      {isRecognizing && (
        <LoadingState
          message={t('capture.recognizing')}
          onCancel={() => dispatch(setCaptureText(''))}
        />
      )}
    </>
  );
}
