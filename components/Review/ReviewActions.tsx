import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/components/ui/Button';
import { layout } from '@/components/ui/theme';
import { listDueQuestions, type ReviewPlan } from '@/db/reviewPlan';
import { useAppDispatch } from '@/hooks/redux';
import { useNotebookSource } from '@/hooks/useNotebookQuery';
import { usePrintNow } from '@/hooks/usePrintNow';
import { MAX_PRINTED_QUESTION_COUNT, usePrintQuestions } from '@/hooks/usePrintQuestions';
import { undoReview } from '@/redux/mistakesSlice';

/** Undoes the latest review, and prints today's due questions in one tap. */
export default function ReviewActions({ plan: { dueCount, undoableLogId } }: { plan: ReviewPlan }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { database, today } = useNotebookSource();
  const { loadRequest } = usePrintQuestions();
  const { printNow } = usePrintNow();

  async function handlePrint() {
    const questions = await listDueQuestions(database, today, MAX_PRINTED_QUESTION_COUNT);
    await printNow(await loadRequest(questions.map((question) => question.id)));
  }

  if (dueCount === 0 && undoableLogId === null) return null;
  return (
    <View style={layout.row}>
      {undoableLogId !== null && (
        <Button
          label={t('common.undo')}
          icon="undo"
          variant="secondary"
          isCompact
          onPress={() => dispatch(undoReview(undoableLogId)).unwrap()}
          style={dueCount === 0 && layout.fill}
        />
      )}
      {dueCount > 0 && (
        <Button
          label={t('review.printDue', {
            questionCount: Math.min(dueCount, MAX_PRINTED_QUESTION_COUNT),
          })}
          icon="printer-outline"
          variant="secondary"
          isCompact
          onPress={handlePrint}
          style={layout.fill}
        />
      )}
    </View>
  );
}
