import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { colors } from '@/components/ui/theme';
import type { CropRect } from '@/types/photo';

const CORNER_STYLES: ViewStyle[] = [
  { top: -5, left: -5, borderTopWidth: 4, borderLeftWidth: 4 },
  { top: -5, right: -5, borderTopWidth: 4, borderRightWidth: 4 },
  { bottom: -5, left: -5, borderBottomWidth: 4, borderLeftWidth: 4 },
  { bottom: -5, right: -5, borderBottomWidth: 4, borderRightWidth: 4 },
];

interface CropFrameProps {
  crop: SharedValue<CropRect>;
  photoWidth: number;
  photoHeight: number;
}

/** Dims the photo outside `crop`, and draws its outline and corner handles. */
export default function CropFrame({ crop, photoWidth, photoHeight }: CropFrameProps) {
  const scrimStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = crop.get();
    return {
      borderLeftWidth: x * photoWidth,
      borderTopWidth: y * photoHeight,
      borderRightWidth: Math.max(0, 1 - x - width) * photoWidth,
      borderBottomWidth: Math.max(0, 1 - y - height) * photoHeight,
    };
  });
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = crop.get();
    return {
      left: x * photoWidth,
      top: y * photoHeight,
      width: width * photoWidth,
      height: height * photoHeight,
    };
  });

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <Animated.View style={[styles.frame, frameStyle]}>
        {CORNER_STYLES.map((cornerStyle, index) => (
          <View key={index} style={[styles.corner, cornerStyle]} />
        ))}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { borderColor: colors.scrim },
  frame: { position: 'absolute', borderWidth: 1, borderColor: colors.accent },
  corner: { position: 'absolute', width: 20, height: 20, borderColor: colors.accent },
});
