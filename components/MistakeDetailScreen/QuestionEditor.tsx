import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeDueDate } from '@/components/Mistake/DueLabel';
import QuestionFields from '@/components/Mistake/QuestionFields';
import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import FormGroup from '@/components/ui/FormGroup';
import SegmentedControl from '@/components/ui/SegmentedControl';
import Stepper from '@/components/ui/Stepper';
import { layout } from '@/components/ui/theme';
import { useToday } from '@/hooks/useToday';
import { getIntervalInDays, MAX_MASTERY } from '@/study/reviewSchedule';
import { addLocalDays, countDaysBetween } from '@/utils/localDate';
import { navigateBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

import FormulaField from './FormulaField';
import type { QuestionProps } from './QuestionRoute';
import { useQuestionDraft } from './useQuestionDraft';

const CLEAN_COPY_SOURCES = ['text', 'photo'] as const;

export default function QuestionEditor({ question }: QuestionProps) {
  const { t } = useTranslation();
  const { field } = useLocalSearchParams();
  const today = useToday();
  const { draft, updateDraft, resetDraft, saveDraft, hasChanges, isTextMissing } =
    useQuestionDraft(question);
  const remainingDayCount = countDaysBetween(today, draft.nextReviewAt);

  async function handleSave() {
    await saveDraft();
    showToast('success', t('mistakes.editor.saved'));
    navigateBack();
  }

  const footer = (
    <View style={layout.row}>
      <Button
        label={t('mistakes.editor.discard')}
        variant="secondary"
        isDisabled={!hasChanges}
        onPress={resetDraft}
        style={layout.fill}
      />
      <Button
        label={t('common.save')}
        isDisabled={isTextMissing}
        onPress={handleSave}
        style={layout.fill}
      />
    </View>
  );

  return (
    <Screen title={t('mistakes.editor.title')} footer={footer}>
      <Card>
        <QuestionFields values={draft} onChange={updateDraft} />
      </Card>
      <Card>
        <FormulaField
          label={t('mistakes.question')}
          value={draft.text}
          format={question.textFormat}
          error={isTextMissing ? t('mistakes.editor.textRequired') : undefined}
          onChangeText={(text) => updateDraft({ text })}
        />
        {question.photoPath !== null && (
          <FormGroup label={t('mistakes.editor.source')}>
            <SegmentedControl
              label={t('mistakes.editor.source')}
              options={CLEAN_COPY_SOURCES.map((value) => ({
                value,
                label: t(`mistakes.editor.sources.${value}`),
              }))}
              value={draft.cleanCopySource}
              onChange={(cleanCopySource) => updateDraft({ cleanCopySource })}
            />
          </FormGroup>
        )}
      </Card>
      <Card>
        <FormulaField
          label={t('mistakes.answer')}
          value={draft.answerText}
          format={question.answerFormat}
          autoFocus={field === 'answer'}
          onChangeText={(answerText) => updateDraft({ answerText })}
        />
        {question.bankQuestionId !== null && (
          <FormulaField
            label={t('mistakes.analysis')}
            value={draft.analysisText}
            format="latex"
            onChangeText={(analysisText) => updateDraft({ analysisText })}
          />
        )}
      </Card>
      <Card>
        <Stepper
          label={t('mistakes.mastery')}
          value={draft.mastery}
          min={0}
          max={MAX_MASTERY}
          onChange={(mastery) => updateDraft({ mastery })}
        />
        <Stepper
          label={t('mistakes.nextReview')}
          description={describeDueDate(remainingDayCount, t)}
          value={Math.max(0, remainingDayCount)}
          min={0}
          max={getIntervalInDays(MAX_MASTERY, 'remembered')}
          onChange={(dayCount) => updateDraft({ nextReviewAt: addLocalDays(today, dayCount) })}
        />
      </Card>
    </Screen>
  );
}
