import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import QueryStatus from '@/components/QueryStatus';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import IconTile from '@/components/ui/IconTile';
import ListRow from '@/components/ui/ListRow';
import { layout, spacing } from '@/components/ui/theme';
import { getReviewSummary } from '@/db/reviewPlan';
import { useNotebookQuery } from '@/hooks/useNotebookQuery';

import ProgressRing from './ProgressRing';

/** Today's review progress and streak, with a button to the review plan. */
export default function DueSummaryCard() {
  const { t } = useTranslation();
  const query = useNotebookQuery(getReviewSummary);
  const summary = query.value;
  if (!summary) return <QueryStatus query={query} />;

  if (summary.questionCount === 0) {
    return (
      <Card>
        <ListRow
          icon="camera-outline"
          tone="coral"
          title={t('review.summary.emptyTitle')}
          subtitle={t('review.summary.emptyMessage')}
          onPress={() => router.navigate('/capture')}
        />
      </Card>
    );
  }

  const { dueCount, reviewedCount, streakDayCount } = summary;
  const totalCount = dueCount + reviewedCount;
  const idleTitle = t(reviewedCount > 0 ? 'review.finishedTitle' : 'review.nothingDueTitle');
  return (
    <Card style={styles.card}>
      {totalCount > 0 ? (
        <ProgressRing
          label={t('review.summary.progress', { reviewedCount, totalCount })}
          completedCount={reviewedCount}
          totalCount={totalCount}
        />
      ) : (
        <IconTile icon="calendar-check-outline" tone="green" />
      )}
      <View style={layout.fill}>
        <AppText variant="heading">
          {dueCount > 0 ? t('review.summary.due', { count: dueCount }) : idleTitle}
        </AppText>
        <AppText variant="secondary">
          {streakDayCount > 0
            ? t('review.summary.streak', { dayCount: streakDayCount })
            : t(dueCount > 0 ? 'review.summary.noStreak' : 'review.summary.upToDate')}
        </AppText>
      </View>
      <Button
        label={t(dueCount > 0 ? 'review.summary.review' : 'review.summary.plan')}
        variant={dueCount > 0 ? 'primary' : 'secondary'}
        isCompact
        onPress={() => router.navigate('/?view=review')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
