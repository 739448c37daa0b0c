import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/ui/Button';
import ConfirmSheet from '@/components/ui/ConfirmSheet';
import { layout, spacing } from '@/components/ui/theme';
import { useAppDispatch } from '@/hooks/redux';
import { editQuestion } from '@/redux/mistakesSlice';

import type { QuestionProps } from './QuestionRoute';

export default function AnswerActions({
  question: { id, answerText, answerPhotoPath },
}: QuestionProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={[layout.wrappingRow, styles.actions]}>
      {answerText === null && (
        <Button
          label={t('mistakes.detail.typeAnswer')}
          icon="pencil-outline"
          variant="text"
          isCompact
          onPress={() => router.navigate(`/mistake/${id}/edit?field=answer`)}
        />
      )}
      {answerPhotoPath === null ? (
        <Button
          label={t('mistakes.detail.addAnswerPhoto')}
          icon="camera-outline"
          variant="text"
          isCompact
          onPress={() => router.navigate(`/mistake/${id}/answer-photo`)}
        />
      ) : (
        <Button
          label={t('mistakes.detail.deleteAnswerPhoto')}
          icon="trash-can-outline"
          variant="dangerText"
          isCompact
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        title={t('mistakes.detail.deleteAnswerPhoto')}
        message={t('mistakes.detail.deleteAnswerPhotoMessage')}
        confirmLabel={t('common.delete')}
        isVisible={isConfirming}
        onConfirm={() =>
          dispatch(editQuestion({ id, changes: { answerPhotoPath: null } })).unwrap()
        }
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: 0, marginVertical: -spacing.sm },
});
