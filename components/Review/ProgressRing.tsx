import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import AppText from '@/components/ui/AppText';
import { colors } from '@/components/ui/theme';

const SIZE = 56;
const STROKE_WIDTH = 6;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

/** A fraction with a larger denominator does not fit inside the ring. */
const MAX_DENOMINATOR = 99;

interface ProgressRingProps {
  label: string;
  completedCount: number;
  totalCount: number;
}

export default function ProgressRing({ label, completedCount, totalCount }: ProgressRingProps) {
  const progress = completedCount / totalCount;
  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={colors.success}
          strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <AppText variant="caption" color={colors.bodyText} allowFontScaling={false}>
        {totalCount > MAX_DENOMINATOR
          ? `${Math.floor(progress * 100)}%`
          : `${completedCount}/${totalCount}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
