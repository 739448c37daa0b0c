import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import AppText from '@/components/ui/AppText';
import { colors } from '@/components/ui/theme';
import type { MasteryDay } from '@/db/mistakeAnalysis';

const CHART_HEIGHT = 84;
const MARKER_RADIUS = 4;
const TOP = MARKER_RADIUS;
const BOTTOM = CHART_HEIGHT - MARKER_RADIUS;

/** An area chart whose vertical axis starts at zero. */
export default function MasteryChart({ history }: { history: MasteryDay[] }) {
  const { t, i18n } = useTranslation();
  const [width, setWidth] = useState(0);

  const values = history.map((day) => day.totalMastery);
  const lastIndex = values.length - 1;
  const maxValue = Math.max(1, ...values);
  const right = Math.max(0, width - MARKER_RADIUS);
  const yPositions = values.map((value) => BOTTOM - ((BOTTOM - TOP) * value) / maxValue);
  const points = yPositions.map((y, index) => `${(right * index) / lastIndex},${y}`).join(' ');

  const firstDate = parseISO(history[0].date).toLocaleDateString(i18n.language, {
    month: 'short',
    day: 'numeric',
  });
  const firstLabel = t('review.masteryChart.points', { date: firstDate, count: values[0] });
  const lastLabel = t('review.masteryChart.points', {
    date: t('review.masteryChart.today'),
    count: values[lastIndex],
  });

  return (
    <View
      accessible
      role="img"
      aria-label={`${firstLabel}, ${lastLabel}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={CHART_HEIGHT}>
        {[TOP, CHART_HEIGHT / 2, BOTTOM].map((y) => (
          <Line key={y} x1={0} x2={right} y1={y} y2={y} stroke={colors.border} />
        ))}
        <Polygon
          points={`0,${BOTTOM} ${points} ${right},${BOTTOM}`}
          fill={colors.success}
          fillOpacity={0.16}
        />
        <Polyline
          points={points}
          fill="none"
          stroke={colors.success}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle cx={right} cy={yPositions[lastIndex]} r={MARKER_RADIUS} fill={colors.successText} />
      </Svg>
      <View style={styles.axis}>
        <AppText variant="secondary">{firstLabel}</AppText>
        <AppText variant="secondary" color={colors.successText}>
          {lastLabel}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
