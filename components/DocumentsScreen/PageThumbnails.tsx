import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { usePageImages } from '@/components/Pdf/usePageImages';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import SectionHeader from '@/components/ui/SectionHeader';
import SelectionMark from '@/components/ui/SelectionMark';
import { colors, layout, radii, spacing } from '@/components/ui/theme';
import { listPageNumbers } from '@/pdf/pageRange';
import type { PdfRenderer } from '@/pdf/PdfRenderer';
import type { PdfInfo } from '@/pdf/rendererProtocol';

interface PageThumbnailsProps {
  renderer: PdfRenderer;
  info: PdfInfo;
  selectedPageNumbers: number[];
  onChange: (pageNumbers: number[]) => void;
}

export default function PageThumbnails({
  renderer,
  info,
  selectedPageNumbers,
  onChange,
}: PageThumbnailsProps) {
  const { t } = useTranslation();
  const { pageCount, aspectRatio } = info;
  const imageUris = usePageImages(renderer, pageCount, 'thumbnail');
  const allPageNumbers = listPageNumbers(pageCount);
  const selectedCount = selectedPageNumbers.length;
  const isAllSelected = selectedCount === pageCount;

  function renderThumbnail(pageNumber: number) {
    const isSelected = selectedPageNumbers.includes(pageNumber);
    const toggledPageNumbers = allPageNumbers.filter((candidate) =>
      candidate === pageNumber ? !isSelected : selectedPageNumbers.includes(candidate),
    );
    return (
      <Card
        role="checkbox"
        aria-label={t('documents.pageName', { pageNumber })}
        aria-checked={isSelected}
        isSelected={isSelected}
        style={styles.thumbnail}
        onPress={() => onChange(toggledPageNumbers)}
      >
        <Image
          source={imageUris.at(pageNumber - 1)}
          alt=""
          contentFit="contain"
          cachePolicy="none"
          style={[styles.image, aspectRatio > 1 && styles.landscapeImage]}
        />
        <View style={[layout.row, styles.caption]}>
          <AppText variant="label">{pageNumber}</AppText>
          <SelectionMark isSelected={isSelected} />
        </View>
      </Card>
    );
  }

  return (
    <View>
      <SectionHeader title={t('documents.selectedCount', { selectedCount, pageCount })}>
        <Button
          label={t(isAllSelected ? 'documents.selectNone' : 'documents.selectAll')}
          variant="text"
          isCompact
          onPress={() => onChange(isAllSelected ? [] : allPageNumbers)}
        />
      </SectionHeader>
      <FlatList
        horizontal
        data={allPageNumbers}
        keyExtractor={String}
        renderItem={({ item }) => renderThumbnail(item)}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  listContent: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: 2 },
  thumbnail: { gap: spacing.xs, padding: spacing.xs, marginRight: spacing.sm },
  image: {
    width: 92,
    height: 130,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.mutedSurface,
  },
  landscapeImage: { width: 136, height: 96 },
  caption: { justifyContent: 'space-between', paddingLeft: spacing.xs },
});
