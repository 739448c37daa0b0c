import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LiveStripFrame from '@/components/Strip/LiveStripFrame';
import StripView from '@/components/Strip/StripView';
import { layout, spacing } from '@/components/ui/theme';
import { useRenderedBitmaps } from '@/hooks/useStripBitmaps';
import { renderDocuments } from '@/raster/renderDocuments';
import type { StripDocument } from '@/types/strip';
import { getLengthMm, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

/** The strips of a split picture side by side, with their joined size. */
export default function SplitStrips({ documents }: { documents: StripDocument[] }) {
  const { t } = useTranslation();
  const rendering = useRenderedBitmaps(documents, renderDocuments);
  const bitmaps = rendering.value ?? [];
  const sizeText = t('image.joinedSize', {
    widthMm: getLengthMm(bitmaps.length * STRIP_WIDTH_DOTS),
    lengthMm: getLengthMm(bitmaps.at(0)?.rowCount ?? 0),
  });
  return (
    <LiveStripFrame rendering={rendering} sizeText={sizeText} style={styles.frame}>
      <View style={styles.strips}>
        {bitmaps.map((bitmap, index) => (
          <View key={index} style={layout.fill}>
            <StripView bitmap={bitmap} />
          </View>
        ))}
      </View>
    </LiveStripFrame>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  strips: { flexDirection: 'row', gap: spacing.xs },
});
