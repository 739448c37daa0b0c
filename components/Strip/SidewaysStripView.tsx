import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/components/ui/theme';
import type { MonoBitmap } from '@/types/bitmap';
import { clampNumber } from '@/utils/clampNumber';
import { DOTS_PER_MM, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import StripView, { MAX_SHOWN_LENGTH_MM } from './StripView';

const MIN_THICKNESS = 64;
const MAX_THICKNESS = 176;
/** Room for the paper's border and serrated edge. */
const EDGE_LENGTH = 10;

/** A strip turned on its side, so that text along the paper reads from left to right. */
export default function SidewaysStripView({ bitmap }: { bitmap: MonoBitmap }) {
  const availableLength = useWindowDimensions().width - 2 * spacing.lg - EDGE_LENGTH;
  const aspectRatio =
    Math.min(bitmap.rowCount, MAX_SHOWN_LENGTH_MM * DOTS_PER_MM) / STRIP_WIDTH_DOTS;
  const thickness = clampNumber(availableLength / aspectRatio, MIN_THICKNESS, MAX_THICKNESS);
  return (
    <ScrollView horizontal contentContainerStyle={styles.content}>
      <View style={{ width: thickness * aspectRatio + EDGE_LENGTH, height: thickness }}>
        <View style={[styles.rotated, { top: thickness, width: thickness }]}>
          <StripView bitmap={bitmap} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  rotated: { position: 'absolute', transformOrigin: 'left top', transform: [{ rotate: '-90deg' }] },
});
