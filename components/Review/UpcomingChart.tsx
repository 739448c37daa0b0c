import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import { colors, radii, spacing } from '@/components/ui/theme';
import type { UpcomingDay } from '@/db/reviewPlan';

import ChartCard from './ChartCard';

const MAX_BAR_HEIGHT = 44;

export default function UpcomingChart({ days }: { days: UpcomingDay[] }) {
  const { t, i18n } = useTranslation();
  const maxDueCount = Math.max(1, ...days.map((day) => day.dueCount));
  const weekdayFormat = new Intl.DateTimeFormat(i18n.language, { weekday: 'short' });
  return (
    <ChartCard title={t('review.upcoming')}>
      <View style={styles.chart}>
        {days.map(({ date, dueCount }) => {
          const label = weekdayFormat.format(parseISO(date));
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={t('review.chartValue', { label, value: dueCount })}
              style={styles.day}
            >
              <AppText variant="caption">{dueCount}</AppText>
              <View
                style={[
                  styles.bar,
                  dueCount > 0 && styles.filledBar,
                  { height: (MAX_BAR_HEIGHT * dueCount) / maxDueCount },
                ]}
              />
              <AppText variant="secondary" numberOfLines={1}>
                {label}
              </AppText>
            </View>
          );
        })}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: 20, minHeight: 4, borderRadius: radii.tag, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.success },
});
