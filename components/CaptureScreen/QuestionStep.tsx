import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import QuestionFields from '@/components/Mistake/QuestionFields';
import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import SectionHeader from '@/components/ui/SectionHeader';
import { layout } from '@/components/ui/theme';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { setCaptureStep, updateCaptureDetails } from '@/redux/captureSlice';
import { saveCapture } from '@/redux/captureThunks';
import type { Photo } from '@/types/photo';
import { showToast } from '@/utils/toast';

import AdjustStep from './AdjustStep';
import CleanCopyChoices from './CleanCopyChoices';
import FirstDetailsCard from './FirstDetailsCard';
import QuestionSourceCard from './QuestionSourceCard';
import SavedQuestionsBar from './SavedQuestionsBar';
import { useFinishCapture } from './useFinishCapture';

/** The last step of Capture; `photo` is null for a typed question. */
export default function QuestionStep({ photo }: { photo: Photo | null }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { details, question, savedQuestionIds } = useAppSelector((state) => state.capture);
  const { leaveAndPrint } = useFinishCapture();
  const [isAdjusting, setIsAdjusting] = useState(false);

  // One action serves every trigger, so that a timeout during a save cannot save a second time.
  const { runAction: saveQuestion, isRunning: isSaving } = useAsyncAction(
    async (trigger: 'save' | 'print' | 'timeout') => {
      const questionId = await dispatch(saveCapture()).unwrap();
      if (trigger === 'print') await leaveAndPrint([...savedQuestionIds, questionId]);
      if (trigger === 'timeout') showToast('info', t('capture.savedWithPhotoOnly'));
    },
  );

  function handleBack() {
    // Unmounting resets `isSaving`, which would allow a second save of the same question.
    if (!isSaving) dispatch(setCaptureStep(photo ? 'crop' : 'photo'));
  }

  function handleSearchTimeout() {
    if (photo && !question.selectedMatch) saveQuestion('timeout');
  }

  if (photo && isAdjusting)
    return <AdjustStep photo={photo} onDone={() => setIsAdjusting(false)} />;

  const hasDetails = details.subject !== null && details.grade !== null;
  const hasContent = photo ? question.text !== null : Boolean(question.text?.trim());
  const isSaveDisabled = !hasDetails || !hasContent || isSaving;

  return (
    <Screen
      title={t(photo ? 'capture.questionTitle' : 'capture.typedTitle')}
      onBack={handleBack}
      footer={
        <>
          {!photo && !hasContent && <SavedQuestionsBar />}
          <View style={layout.row}>
            <Button
              label={t('common.save')}
              variant="secondary"
              isDisabled={isSaveDisabled}
              isBusy={isSaving}
              onPress={() => saveQuestion('save')}
              style={layout.fill}
            />
            <Button
              label={t('capture.saveAndPrint', { count: savedQuestionIds.length + 1 })}
              icon="printer"
              isDisabled={isSaveDisabled}
              onPress={() => saveQuestion('print')}
              style={styles.printButton}
            />
          </View>
        </>
      }
    >
      <QuestionSourceCard photo={photo} />
      {hasDetails ? (
        <>
          <CleanCopyChoices
            photo={photo}
            onAdjust={() => setIsAdjusting(true)}
            onSearchTimeout={handleSearchTimeout}
          />
          <SectionHeader title={t('capture.details')} />
          <Card>
            <QuestionFields
              values={details}
              onChange={(changes) => dispatch(updateCaptureDetails(changes))}
            />
          </Card>
        </>
      ) : (
        <FirstDetailsCard />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  printButton: { flex: 2 },
});
