import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors } from '@/components/ui/theme';
import type { FramedPhoto } from '@/stripBuilders/buildCollageStrip';
import { clampNumber } from '@/utils/clampNumber';
import {
  DEFAULT_FRAMING,
  getFramedCrop,
  MAX_ZOOM,
  panFraming,
  type Framing,
} from '@/utils/framing';

import type { scaleBox } from './scaleBox';

interface CollageCellProps {
  label: string;
  photo: FramedPhoto;
  frame: ReturnType<typeof scaleBox>;
  isSelected: boolean;
  isStripCurrent: boolean;
  onPress: () => void;
  onFramingChange: (framing: Framing) => void;
}

/** Pans and zooms one cell. The photo covers the dots from a gesture's start until they catch up. */
export default function CollageCell({
  label,
  photo,
  frame,
  isSelected,
  isStripCurrent,
  onPress,
  onFramingChange,
}: CollageCellProps) {
  const framing = useSharedValue(photo.framing);
  const activeGestureCount = useSharedValue(0);
  const opacity = useSharedValue(0);

  useEffect(() => {
    if (activeGestureCount.get() > 0) return;
    framing.set(photo.framing);
    if (isStripCurrent) opacity.set(0);
  }, [photo.framing, isStripCurrent, activeGestureCount, framing, opacity]);

  function handleGestureStart() {
    'worklet';
    activeGestureCount.set((count) => count + 1);
    opacity.set(1);
  }

  function handleGestureEnd() {
    'worklet';
    activeGestureCount.set((count) => count - 1);
    if (activeGestureCount.get() === 0) scheduleOnRN(onFramingChange, { ...framing.get() });
  }

  const panGesture = Gesture.Pan()
    .minDistance(4)
    .averageTouches(true)
    .onStart(handleGestureStart)
    .onChange(({ changeX, changeY }) =>
      framing.set(panFraming(photo, frame, framing.get(), changeX, changeY)),
    )
    .onEnd(handleGestureEnd);
  const pinchGesture = Gesture.Pinch()
    .onStart(handleGestureStart)
    .onChange(({ scaleChange }) =>
      framing.set({
        ...framing.get(),
        zoom: clampNumber(framing.get().zoom * scaleChange, 1, MAX_ZOOM),
      }),
    )
    .onEnd(handleGestureEnd);
  const tapGesture = Gesture.Tap().onStart(() => scheduleOnRN(onPress));

  const coverCrop = getFramedCrop(photo, frame, DEFAULT_FRAMING);
  const coverSize = {
    width: frame.width / coverCrop.width,
    height: frame.height / coverCrop.height,
  };
  const photoStyle = useAnimatedStyle(() => {
    const crop = getFramedCrop(photo, frame, framing.get());
    return {
      opacity: opacity.get(),
      transform: [
        { translateX: (-crop.x * frame.width) / crop.width },
        { translateY: (-crop.y * frame.height) / crop.height },
        { scale: framing.get().zoom },
      ],
    };
  });

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(panGesture, pinchGesture), tapGesture)}
    >
      <View
        accessible
        collapsable={false}
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onPress}
        style={[frame, styles.cell]}
      >
        <Animated.View style={[styles.photo, coverSize, photoStyle]}>
          <Image source={photo.uri} alt="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
        </Animated.View>
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cell: { overflow: 'hidden' },
  photo: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
  selection: { borderWidth: 4, borderColor: colors.success },
});
