import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, radii } from '@/components/ui/theme';
import { useBackSwipeLock } from '@/hooks/useBackSwipeLock';
import type { CropRect, Photo } from '@/types/photo';

import CropFrame from './CropFrame';
import { dragCrop, type Point } from './cropGeometry';

/** Half of a 44-point touch target; also the margin that keeps the handles reachable. */
const HANDLE_RADIUS = 22;

interface CropEditorProps {
  photo: Photo;
  crop: CropRect;
  onChange: (crop: CropRect) => void;
  /** Drawn over the photo, in a view of the photo's size. */
  children?: ReactNode;
}

/** Fills its parent, which must not scroll, with the photo and its crop handles. */
export default function CropEditor({ photo, crop, onChange, children }: CropEditorProps) {
  const { t } = useTranslation();
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
  const draggedCrop = useSharedValue(crop);
  const dragOrigin = useSharedValue<Point>({ x: 0, y: 0 });

  useEffect(() => draggedCrop.set(crop), [crop, draggedCrop]);
  // The left handles lie in the area where the back swipe starts.
  useBackSwipeLock();

  const scale = Math.max(
    0,
    Math.min(
      (viewSize.width - 2 * HANDLE_RADIUS) / photo.width,
      (viewSize.height - 2 * HANDLE_RADIUS) / photo.height,
    ),
  );
  const width = photo.width * scale;
  const height = photo.height * scale;
  const left = (viewSize.width - width) / 2;
  const top = (viewSize.height - height) / 2;

  function toPhotoPoint({ x, y }: Point): Point {
    'worklet';
    return { x: (x - left) / width, y: (y - top) / height };
  }

  const panGesture = Gesture.Pan()
    .minDistance(4)
    .onBegin((event) => dragOrigin.set(toPhotoPoint(event)))
    .onUpdate((event) => {
      const tolerance = { x: HANDLE_RADIUS / width, y: HANDLE_RADIUS / height };
      draggedCrop.set(dragCrop(crop, dragOrigin.get(), toPhotoPoint(event), tolerance));
    })
    .onEnd(() => scheduleOnRN(onChange, draggedCrop.get()));

  return (
    <GestureDetector gesture={panGesture}>
      <View
        collapsable={false}
        onLayout={(event) => setViewSize(event.nativeEvent.layout)}
        style={styles.editor}
      >
        <View
          accessible
          role="img"
          aria-label={t('photo.cropArea')}
          style={[styles.photo, { left, top, width, height }]}
        >
          <Image source={photo.uri} alt="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
          <CropFrame crop={draggedCrop} photoWidth={width} photoHeight={height} />
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, borderRadius: radii.sheet, backgroundColor: colors.viewfinder },
  photo: { position: 'absolute', pointerEvents: 'none' },
});
