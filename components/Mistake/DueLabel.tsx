import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import { colors, spacing } from '@/components/ui/theme';
import { countDaysBetween } from '@/utils/localDate';

export function describeDueDate(dayCount: number, t: TFunction): string {
  if (dayCount < 0) return t('mistakes.due.overdue', { count: -dayCount });
  if (dayCount === 0) return t('mistakes.due.today');
  return dayCount === 1 ? t('mistakes.due.tomorrow') : t('mistakes.due.future', { dayCount });
}

export default function DueLabel({ nextReviewAt, today }: { nextReviewAt: string; today: string }) {
  const { t } = useTranslation();
  const isDue = nextReviewAt <= today;
  const color = isDue ? colors.actionText : colors.secondaryText;
  return (
    <View style={styles.label}>
      <Icon name="clock-outline" size={14} color={color} />
      <AppText variant="secondary" color={color} style={isDue && styles.dueText}>
        {describeDueDate(countDaysBetween(today, nextReviewAt), t)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dueText: { fontWeight: '600' },
});
