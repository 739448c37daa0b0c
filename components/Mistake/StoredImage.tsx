import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '@/components/ui/theme';
import { useServices } from '@/hooks/useServices';

const INITIAL_ASPECT_RATIO = 3;

interface StoredImageProps {
  path: string;
  label: string;
  /** A taller image is scaled down inside a frame of this shape. */
  minAspectRatio?: number;
}

/** An image of the file store, as wide as its parent. */
export default function StoredImage({ path, label, minAspectRatio = 0.7 }: StoredImageProps) {
  const { fileStore } = useServices();
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  return (
    <Image
      source={fileStore.getUri(path)}
      accessible
      accessibilityLabel={label}
      cachePolicy="memory"
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={[styles.image, { aspectRatio: Math.max(aspectRatio, minAspectRatio) }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: radii.field },
});
