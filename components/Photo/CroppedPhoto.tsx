import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/components/ui/theme';
import type { CropRect, Photo } from '@/types/photo';

const MAX_HEIGHT = 200;

interface CroppedPhotoProps {
  photo: Photo;
  crop: CropRect;
  /** The accessibility label. */
  label: string;
}

/** Shows `crop` by clipping the whole photo, so no cropped file is needed. */
export default function CroppedPhoto({ photo, crop, label }: CroppedPhotoProps) {
  const aspectRatio = (crop.width * photo.width) / (crop.height * photo.height);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      // Yoga derives the height before it applies maxWidth, so both sides need a limit.
      style={[
        styles.frame,
        { aspectRatio, maxWidth: MAX_HEIGHT * aspectRatio, maxHeight: MAX_HEIGHT },
      ]}
    >
      <Image
        source={photo.uri}
        alt=""
        contentFit="fill"
        cachePolicy="memory"
        style={{
          position: 'absolute',
          left: `${(-100 * crop.x) / crop.width}%`,
          top: `${(-100 * crop.y) / crop.height}%`,
          width: `${100 / crop.width}%`,
          height: `${100 / crop.height}%`,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
});
