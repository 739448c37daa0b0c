import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import QueryStatus from '@/components/QueryStatus';
import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import { layout, spacing } from '@/components/ui/theme';
import { getReviewPlan } from '@/db/reviewPlan';
import { useNotebookQuery } from '@/hooks/useNotebookQuery';

import AnalysisCharts from './AnalysisCharts';
import ReminderSetting from './ReminderSetting';
import ReviewActions from './ReviewActions';
import ReviewCard from './ReviewCard';
import UpcomingChart from './UpcomingChart';

function FinishedState({ reviewedCount }: { reviewedCount: number }) {
  const { t } = useTranslation();
  return reviewedCount > 0 ? (
    <EmptyState
      icon="check-decagram"
      title={t('review.finishedTitle')}
      message={t('review.finishedMessage', { count: reviewedCount })}
    />
  ) : (
    <EmptyState
      icon="calendar-check-outline"
      title={t('review.nothingDueTitle')}
      message={t('review.nothingDueMessage')}
    />
  );
}

export default function ReviewPlan() {
  const query = useNotebookQuery(getReviewPlan);
  const scrollViewRef = useRef<ScrollView>(null);
  const plan = query.value;
  const question = plan?.nextQuestion;

  // The buttons of a long question are below the first screen.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0 });
  }, [question?.id]);

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={[layout.screenContent, styles.content]}>
      {plan ? (
        <>
          {question ? (
            <ReviewCard key={question.id} question={question} summary={plan} />
          ) : (
            <FinishedState reviewedCount={plan.reviewedCount} />
          )}
          <ReviewActions plan={plan} />
          <UpcomingChart days={plan.upcomingDays} />
          <Card>
            <ReminderSetting />
          </Card>
          <AnalysisCharts />
        </>
      ) : (
        <QueryStatus query={query} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
});
