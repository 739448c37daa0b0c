import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { colors, spacing } from '@/components/ui/theme';

import type { PdfViewProps } from '../../types';

const FIT_WIDTH_POLICY = 0;

export default function DevicePdfView({ fileUri, onPageChange, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri: fileUri }}
      fitPolicy={FIT_WIDTH_POLICY}
      spacing={spacing.sm}
      maxScale={5}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={onError}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: colors.border },
});
