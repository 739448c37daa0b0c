import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import CleanCopy from '@/components/Mistake/CleanCopy';
import QuestionAnswer from '@/components/Mistake/QuestionAnswer';
import QuestionHeader from '@/components/Mistake/QuestionHeader';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import HapticPressable from '@/components/ui/HapticPressable';
import { colors, layout } from '@/components/ui/theme';
import type { ReviewSummary } from '@/db/reviewPlan';
import type { WrongQuestion } from '@/db/schema';

import ResultButtons from './ResultButtons';

interface ReviewCardProps {
  question: WrongQuestion;
  summary: ReviewSummary;
}

export default function ReviewCard({
  question,
  summary: { reviewedCount, dueCount },
}: ReviewCardProps) {
  const { t } = useTranslation();
  const [isAnswerVisible, setIsAnswerVisible] = useState(false);
  return (
    <Card>
      <QuestionHeader
        question={question}
        caption={t('review.position', {
          position: reviewedCount + 1,
          totalCount: reviewedCount + dueCount,
        })}
      />
      <HapticPressable
        style={layout.column}
        accessibilityHint={t('review.openQuestion')}
        onPress={() => router.navigate(`/mistake/${question.id}`)}
      >
        <CleanCopy question={question} />
      </HapticPressable>
      {isAnswerVisible ? (
        <QuestionAnswer question={question} />
      ) : (
        <Button
          label={t('review.showAnswer')}
          icon="eye-outline"
          variant="text"
          onPress={() => setIsAnswerVisible(true)}
          style={styles.answerButton}
        />
      )}
      <ResultButtons question={question} />
    </Card>
  );
}

const styles = StyleSheet.create({
  answerButton: { backgroundColor: colors.mutedSurface },
});
