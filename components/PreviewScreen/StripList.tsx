import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import BitmapImage from '@/components/Strip/BitmapImage';
import Paper from '@/components/Strip/Paper';
import { BAND_LENGTH_MM, splitIntoBands } from '@/components/Strip/splitIntoBands';
import { spacing } from '@/components/ui/theme';
import type { MonoBitmap } from '@/types/bitmap';
import { DOTS_PER_MM } from '@/utils/stripGeometry';

import Ruler, { RULER_WIDTH } from './Ruler';
import StripHeader from './StripHeader';

interface Band {
  bitmap: MonoBitmap;
  jobIndex: number;
  bandIndex: number;
  isLast: boolean;
}

function listBands(bitmaps: MonoBitmap[]): Band[] {
  return bitmaps.flatMap((jobBitmap, jobIndex) =>
    splitIntoBands(jobBitmap).map((bitmap, bandIndex, bands) => ({
      bitmap,
      jobIndex,
      bandIndex,
      isLast: bandIndex === bands.length - 1,
    })),
  );
}

/** The jobs of one document beside a ruler. Only the bands near the viewport are decoded. */
export default function StripList({ bitmaps, title }: { bitmaps: MonoBitmap[]; title: string }) {
  const { t } = useTranslation();
  const bands = useMemo(() => listBands(bitmaps), [bitmaps]);

  function renderBand({ bitmap, jobIndex, bandIndex, isLast }: Band) {
    const part = { partNumber: jobIndex + 1, partCount: bitmaps.length };
    return (
      <View style={styles.band}>
        {bandIndex === 0 && (
          <StripHeader
            bitmap={bitmaps[jobIndex]}
            title={bitmaps.length > 1 ? t('printer.job.part', part) : title}
          />
        )}
        <Paper hasTopEdge={bandIndex === 0} hasBottomEdge={isLast} style={styles.paper}>
          <View testID={`preview-band-${jobIndex}-${bandIndex}`}>
            <BitmapImage bitmap={bitmap} />
            <Ruler startMm={bandIndex * BAND_LENGTH_MM} lengthMm={bitmap.rowCount / DOTS_PER_MM} />
          </View>
        </Paper>
      </View>
    );
  }

  return (
    <FlatList
      testID={`preview-bands-${bands.length}`}
      data={bands}
      renderItem={({ item }) => renderBand(item)}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingLeft: spacing.xl, paddingRight: spacing.sm, paddingBottom: spacing.xl },
  band: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  paper: { marginRight: RULER_WIDTH },
});
