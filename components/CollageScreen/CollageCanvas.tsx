import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import BitmapImage from '@/components/Strip/BitmapImage';
import LiveStripFrame from '@/components/Strip/LiveStripFrame';
import Paper from '@/components/Strip/Paper';
import { useStripBitmaps } from '@/hooks/useStripBitmaps';
import type { FramedPhoto } from '@/stripBuilders/buildCollageStrip';
import type { CollageLayout } from '@/stripBuilders/collageLayouts';
import type { StripDocument } from '@/types/strip';
import type { Framing } from '@/utils/framing';
import { STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import CollageCell from './CollageCell';
import { scaleBox } from './scaleBox';

interface CollageCanvasProps {
  document: StripDocument;
  collageLayout: CollageLayout;
  photos: FramedPhoto[];
  selectedIndex: number;
  onPressCell: (index: number) => void;
  onFramingChange: (index: number, framing: Framing) => void;
}

/** The collage's live strip, with a control over each cell. */
export default function CollageCanvas({
  document,
  collageLayout,
  photos,
  selectedIndex,
  onPressCell,
  onFramingChange,
}: CollageCanvasProps) {
  const { t } = useTranslation();
  const rendering = useStripBitmaps(document);
  const bitmap = rendering.value?.at(0);
  const [width, setWidth] = useState(STRIP_WIDTH_DOTS);
  return (
    <LiveStripFrame rendering={rendering} style={styles.frame}>
      <Paper>
        <View
          // A hidden screen reports a width of zero.
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
          style={[styles.canvas, { aspectRatio: STRIP_WIDTH_DOTS / collageLayout.height }]}
        >
          {bitmap && <BitmapImage bitmap={bitmap} />}
          {photos.map((photo, index) => (
            <CollageCell
              key={photo.uri}
              label={t('image.photoNumber', { number: index + 1 })}
              photo={photo}
              frame={scaleBox(collageLayout.cells[index], width / STRIP_WIDTH_DOTS)}
              isSelected={index === selectedIndex}
              isStripCurrent={!rendering.isLoading}
              onPress={() => onPressCell(index)}
              onFramingChange={(framing) => onFramingChange(index, framing)}
            />
          ))}
        </View>
      </Paper>
    </LiveStripFrame>
  );
}

const styles = StyleSheet.create({
  // Cells take every drag, so the margins stay wide enough to scroll by.
  frame: { width: '80%' },
  canvas: { overflow: 'hidden' },
});
