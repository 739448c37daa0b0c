import { Image } from 'expo-image';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';

import { usePageImages } from '@/components/Pdf/usePageImages';
import { usePdf } from '@/components/Pdf/usePdf';
import { colors, spacing } from '@/components/ui/theme';
import type { PdfViewProps } from '@/services/types';

/** Stands in for react-native-pdf with a column of page images. */
export default function BrowserPdfView({ fileUri, onPageChange }: PdfViewProps) {
  const { renderer, rendererView, info } = usePdf(fileUri);
  const imageUris = usePageImages(renderer, info?.pageCount ?? 0, 'print');

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const centerY = contentOffset.y + layoutMeasurement.height / 2;
    onPageChange(Math.ceil((centerY / contentSize.height) * imageUris.length));
  }

  return (
    <ScrollView
      style={styles.view}
      contentContainerStyle={styles.pages}
      scrollEventThrottle={100}
      onScroll={(event) => handleScroll(event.nativeEvent)}
    >
      {rendererView}
      {imageUris.map((uri, index) => (
        <Image
          key={index}
          testID="pdf-page"
          source={uri}
          style={{ aspectRatio: info?.aspectRatio }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  view: { backgroundColor: colors.border },
  pages: { gap: spacing.sm },
});
