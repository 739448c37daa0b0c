import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import Svg, { Polyline } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/components/Photo/cropGeometry';
import { colors, radii } from '@/components/ui/theme';
import type { EraserStroke } from '@/types/page';
import type { CropRect, Photo } from '@/types/photo';
import type { Box } from '@/types/shape';

import { getFittedFrame, toPhotoPoint, transformFrame } from './eraserViewport';

const ORIGIN = { x: 0, y: 0 };

interface EraserCanvasProps {
  photo: Photo;
  crop: CropRect;
  strokes: EraserStroke[];
  /** In points. */
  brushWidth: number;
  onStroke: (stroke: EraserStroke) => void;
}

/** Shows the crop with its eraser strokes. One finger erases; two fingers zoom and pan. */
export default function EraserCanvas({
  photo,
  crop,
  strokes,
  brushWidth,
  onStroke,
}: EraserCanvasProps) {
  const { t } = useTranslation();
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
  const [zoomedFrame, setZoomedFrame] = useState<Box>();
  const [visibleTouches, setVisibleTouches] = useState<Point[]>([]);
  const touches = useSharedValue<Point[]>([]);

  const frame = zoomedFrame ?? getFittedFrame(photo, crop, viewSize);
  const photoWidth = frame.width / crop.width;
  const photoHeight = frame.height / crop.height;

  function createStroke(points: Point[]): EraserStroke {
    return {
      points: points.map((point) => toPhotoPoint(point, frame, crop)),
      width: brushWidth / photoWidth,
    };
  }

  function handleStrokeEnd(points: Point[]) {
    onStroke(createStroke(points));
  }

  function handleTransform(scale: number, focus: Point, translation: Point) {
    setZoomedFrame((current = frame) =>
      transformFrame(current, viewSize, scale, focus, translation),
    );
  }

  function formatPoint({ x, y }: Point): string {
    return `${frame.x + (x - crop.x) * photoWidth},${frame.y + (y - crop.y) * photoHeight}`;
  }

  const tapGesture = Gesture.Tap().onEnd(({ x, y }) => scheduleOnRN(handleStrokeEnd, [{ x, y }]));
  const strokeGesture = Gesture.Pan()
    .maxPointers(1)
    .minDistance(4)
    .onBegin(({ x, y }) => touches.set([{ x, y }]))
    .onUpdate(({ x, y }) => {
      touches.set([...touches.get(), { x, y }]);
      scheduleOnRN(setVisibleTouches, touches.get());
    })
    .onEnd((_, isComplete) => {
      if (isComplete) scheduleOnRN(handleStrokeEnd, touches.get());
      scheduleOnRN(setVisibleTouches, []);
    });
  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
    scheduleOnRN(handleTransform, scaleChange, { x: focalX, y: focalY }, ORIGIN),
  );
  const panGesture = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      scheduleOnRN(handleTransform, 1, ORIGIN, { x: changeX, y: changeY }),
    );
  const gesture = Gesture.Race(
    Gesture.Simultaneous(pinchGesture, panGesture),
    strokeGesture,
    tapGesture,
  );
  const visibleStrokes =
    visibleTouches.length > 0 ? [...strokes, createStroke(visibleTouches)] : strokes;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('pageCleanup.eraser.canvas')}
        collapsable={false}
        onLayout={(event) => setViewSize(event.nativeEvent.layout)}
        style={styles.canvas}
      >
        <View
          style={[
            styles.crop,
            { left: frame.x, top: frame.y, width: frame.width, height: frame.height },
          ]}
        >
          <Image
            source={photo.uri}
            alt=""
            cachePolicy="memory"
            allowDownscaling={false}
            style={{
              left: -crop.x * photoWidth,
              top: -crop.y * photoHeight,
              width: photoWidth,
              height: photoHeight,
            }}
          />
        </View>
        {/* The overlay keeps the view's size at any zoom, because Android backs it with a bitmap. */}
        <Svg width={viewSize.width} height={viewSize.height} style={styles.strokes}>
          {visibleStrokes.map(({ points, width }, index) => (
            <Polyline
              key={index}
              // The repeated point gives a tap its round cap.
              points={[points[0], ...points].map(formatPoint).join(' ')}
              fill="none"
              stroke={colors.surface}
              strokeWidth={width * photoWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.viewfinder,
  },
  crop: {
    position: 'absolute',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.surface,
  },
  strokes: { position: 'absolute', pointerEvents: 'none' },
});
