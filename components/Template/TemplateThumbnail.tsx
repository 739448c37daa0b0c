import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import BitmapImage from '@/components/Strip/BitmapImage';
import Paper from '@/components/Strip/Paper';
import { radii, spacing, tones, type Tone } from '@/components/ui/theme';
import PrintView from '@/components/ViewCapture/PrintView';
import { useViewFonts } from '@/components/ViewCapture/useViewFonts';
import { useStripBitmaps } from '@/hooks/useStripBitmaps';
import { sliceBitmap } from '@/raster/bitmap';
import { buildDisplayedBlocks } from '@/templates/exampleValues';
import type { StripBlock } from '@/types/strip';
import type { FieldValues, OptionName, TemplateKind } from '@/types/template';
import { STRIP_MARGIN_DOTS, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import { useTemplateContext } from './useTemplateContext';

const MAX_BLOCK_COUNT = 7;
const MAX_BLOCK_ROW_COUNT = 512;

function StripBlockImage({ block }: { block: StripBlock }) {
  const { value: bitmaps, isLoading } = useStripBitmaps({ blocks: [block] });
  const bitmap = bitmaps?.at(0);
  if (!bitmap) return <View aria-busy={isLoading} />;
  const endRow = Math.min(bitmap.rowCount - STRIP_MARGIN_DOTS, MAX_BLOCK_ROW_COUNT);
  return (
    <View style={styles.bitmap}>
      <BitmapImage bitmap={sliceBitmap(bitmap, STRIP_MARGIN_DOTS, endRow)} />
    </View>
  );
}

interface TemplateThumbnailProps {
  kind: TemplateKind;
  /** Without it, the kind's example is shown in `design`. */
  values?: FieldValues;
  design?: OptionName;
  height: number;
  tone: Tone;
}

/** The start of a template's strip. Its views are shown scaled down, which needs no capture. */
function TemplateThumbnail({ kind, values, design, height, tone }: TemplateThumbnailProps) {
  const context = useTemplateContext();
  const areFontsLoaded = useViewFonts();
  const [scale, setScale] = useState(0);
  const [rowCount, setRowCount] = useState(0);
  const blocks = buildDisplayedBlocks(kind, values ?? { design }, context).slice(
    0,
    MAX_BLOCK_COUNT,
  );
  const maxHeight = height - spacing.lg;
  const isMeasured = scale > 0 && rowCount > 0;

  return (
    <View
      aria-hidden
      aria-busy={!isMeasured}
      style={[styles.tile, { height, backgroundColor: tones[tone].surface }]}
    >
      <Paper style={styles.paper}>
        <View
          onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / STRIP_WIDTH_DOTS)}
          style={[
            styles.viewport,
            { maxHeight, height: isMeasured ? rowCount * scale : maxHeight },
          ]}
        >
          {areFontsLoaded && scale > 0 && (
            <View
              onLayout={({ nativeEvent }) => setRowCount(nativeEvent.layout.height)}
              style={[styles.content, { transform: [{ scale }] }]}
            >
              {blocks.map((block, index) =>
                block.type === 'view' ? (
                  <PrintView key={index} node={block.node} />
                ) : (
                  <StripBlockImage key={index} block={block} />
                ),
              )}
            </View>
          )}
        </View>
      </Paper>
    </View>
  );
}

export default memo(TemplateThumbnail);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    pointerEvents: 'none',
  },
  paper: { width: '86%' },
  viewport: { overflow: 'hidden' },
  content: {
    position: 'absolute',
    width: STRIP_WIDTH_DOTS,
    padding: STRIP_MARGIN_DOTS,
    transformOrigin: 'left top',
  },
  bitmap: { marginHorizontal: -STRIP_MARGIN_DOTS },
});
