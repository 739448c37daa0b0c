import { Mutex } from 'async-mutex';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '@/components/ui/theme';
import { useStripBitmaps } from '@/hooks/useStripBitmaps';
import { sliceBitmap } from '@/raster/bitmap';
import { renderStrip } from '@/raster/renderStrip';
import type { StripDocument } from '@/types/strip';

import BitmapImage from './BitmapImage';
import Paper from './Paper';

const MAX_ROW_COUNT = 640;

/** A gallery renders its thumbnails in turn, so that the first ones appear at once. */
const renderMutex = new Mutex();

const renderStripStart: typeof renderStrip = async (...args) => {
  const bitmaps = await renderMutex.runExclusive(async () => {
    await new Promise(requestAnimationFrame);
    return renderStrip(...args);
  });
  return bitmaps.slice(0, 1).map((bitmap) => sliceBitmap(bitmap, 0, MAX_ROW_COUNT));
};

interface StripThumbnailProps {
  document: StripDocument | null | undefined;
  height?: number;
  tone?: Tone;
}

/** The start of a strip on a tinted tile that fills the parent's width. It is decorative. */
export default function StripThumbnail({
  document,
  height = 124,
  tone = 'green',
}: StripThumbnailProps) {
  const { value: bitmaps, isLoading } = useStripBitmaps(document, renderStripStart);
  const bitmap = bitmaps?.at(0);
  const maxHeight = height - spacing.lg - spacing.xs;
  return (
    <View
      aria-hidden
      aria-busy={isLoading}
      style={[styles.tile, { height, backgroundColor: tones[tone].surface }]}
    >
      <Paper hasTopEdge={false} style={styles.paper}>
        <View style={bitmap ? [styles.viewport, { maxHeight }] : { height: maxHeight }}>
          {bitmap && <BitmapImage bitmap={bitmap} />}
        </View>
      </Paper>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', overflow: 'hidden', borderRadius: radii.field },
  paper: { width: '80%' },
  viewport: { overflow: 'hidden' },
});
