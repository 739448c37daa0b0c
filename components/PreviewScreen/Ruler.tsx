import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import { colors, typography } from '@/components/ui/theme';

export const RULER_WIDTH = 48;
const TICK_INTERVAL_MM = 5;
const LABEL_INTERVAL_MM = 10;

/** Millimetre marks to the right of its parent, whose height stands for `lengthMm`. */
export default function Ruler({ startMm, lengthMm }: { startMm: number; lengthMm: number }) {
  const offsetsMm = Array.from(
    { length: Math.ceil(lengthMm / TICK_INTERVAL_MM) },
    (_, index) => index * TICK_INTERVAL_MM,
  );
  return (
    <View aria-hidden style={styles.ruler}>
      {offsetsMm.map((offsetMm) => {
        const hasLabel = offsetMm % LABEL_INTERVAL_MM === 0;
        return (
          <View key={offsetMm} style={[styles.mark, { top: `${(100 * offsetMm) / lengthMm}%` }]}>
            <View style={[styles.tick, hasLabel && styles.labelledTick]} />
            {hasLabel && (
              <AppText
                variant="caption"
                color={colors.backdropText}
                allowFontScaling={false}
                style={styles.label}
              >
                {startMm + offsetMm}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { position: 'absolute', top: 0, bottom: 0, right: -RULER_WIDTH, width: RULER_WIDTH - 6 },
  mark: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    height: typography.caption.lineHeight,
    marginTop: -typography.caption.lineHeight / 2,
  },
  tick: { width: 5, height: 1, backgroundColor: colors.backdropText },
  labelledTick: { width: 8 },
  label: { fontWeight: '400' },
});
