import { StyleSheet, View } from 'react-native';

import { colors, radii } from './theme';

interface ProgressBarProps {
  label: string;
  /** A fraction from 0 to 1. */
  progress: number;
}

export default function ProgressBar({ label, progress }: ProgressBarProps) {
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.success },
});
