import { useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { captureRef, type CaptureOptions } from 'react-native-view-shot';

import type { ViewNode } from '@/types/view';
import { DOTS_PER_MM, STRIP_MARGIN_DOTS, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import PrintView from './PrintView';
import { useViewFonts } from './useViewFonts';

/** By default iOS snapshots through the render server, which returns a blank image for a tall view. */
const CAPTURE_OPTIONS: CaptureOptions = {
  format: 'png',
  result: 'base64',
  useRenderInContext: true,
};

interface OffscreenCaptureProps {
  node: ViewNode;
  /** Receives the pending PNG, in Base64, with one pixel per dot. */
  onCapture: (png: Promise<string>) => void;
}

/**
 * Lays `node` out beside the screen, and captures it after the font and layout events.
 *
 * The content is scaled into a frame that is 384 physical pixels wide. The library's `width` option
 * cannot do this: it is in points on iOS, and Android resizes only after drawing at full size.
 */
export default function OffscreenCapture({ node, onCapture }: OffscreenCaptureProps) {
  const areFontsLoaded = useViewFonts();
  const frameRef = useRef<View>(null);
  const [rowCount, setRowCount] = useState(0);
  const pixelRatio = PixelRatio.get();

  function handleContentLayout({ nativeEvent }: LayoutChangeEvent) {
    setRowCount(Math.round(nativeEvent.layout.height));
  }

  function handleFrameLayout({ nativeEvent }: LayoutChangeEvent) {
    if (nativeEvent.layout.height > 0) onCapture(captureRef(frameRef, CAPTURE_OPTIONS));
  }

  if (!areFontsLoaded) return null;
  return (
    <View
      ref={frameRef}
      testID="capture-frame"
      aria-hidden
      collapsable={false}
      onLayout={handleFrameLayout}
      style={[
        styles.frame,
        { width: STRIP_WIDTH_DOTS / pixelRatio, height: rowCount / pixelRatio },
      ]}
    >
      <View
        testID="capture-content"
        onLayout={handleContentLayout}
        // `scale` also scales the z axis, and iOS's renderInContext supports no 3D transform.
        style={[
          styles.content,
          { transform: [{ scaleX: 1 / pixelRatio }, { scaleY: 1 / pixelRatio }] },
        ]}
      >
        <PrintView node={node} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    left: -2 * STRIP_WIDTH_DOTS,
    overflow: 'hidden',
    backgroundColor: 'white',
  },
  content: {
    position: 'absolute',
    width: STRIP_WIDTH_DOTS,
    // An empty view would never resize the frame.
    minHeight: DOTS_PER_MM,
    paddingHorizontal: STRIP_MARGIN_DOTS,
    transformOrigin: 'left top',
  },
});
