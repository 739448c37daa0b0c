import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import { colors, layout, radii, tones, type Tone } from '@/components/ui/theme';

const BAR_HEIGHT = 10;

interface BarChartProps {
  bars: { label: string; value: number; tone: Tone }[];
  /** The value of a full bar; by default the largest one. */
  maxValue?: number;
  fractionDigitCount?: number;
}

export default function BarChart({
  bars,
  maxValue = Math.max(...bars.map((bar) => bar.value)),
  fractionDigitCount = 0,
}: BarChartProps) {
  const { t } = useTranslation();
  return bars.map(({ label, value, tone }) => {
    const valueText = value.toFixed(fractionDigitCount);
    return (
      <View
        key={label}
        accessible
        role="img"
        aria-label={t('review.chartValue', { label, value: valueText })}
        style={layout.row}
      >
        <AppText variant="secondary" numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              { width: `${(100 * value) / maxValue}%`, backgroundColor: tones[tone].text },
            ]}
          />
        </View>
        <AppText variant="secondary" style={styles.value}>
          {valueText}
        </AppText>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  label: { width: '26%', minWidth: 84 },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.mutedSurface },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.pill, opacity: 0.8 },
  value: { minWidth: 28, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
