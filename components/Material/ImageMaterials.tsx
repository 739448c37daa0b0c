import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import EmptyState from '@/components/ui/EmptyState';
import { useServices } from '@/hooks/useServices';
import type { ImageContent } from '@/types/material';

import PagedItems from './PagedItems';
import MaterialGrid from './MaterialGrid';

interface ImageMaterialsProps {
  savedImages: ImageContent[];
  onSelect: (content: ImageContent) => void;
}

export default function ImageMaterials({ savedImages, onSelect }: ImageMaterialsProps) {
  const { t } = useTranslation();
  const { fileStore } = useServices();

  if (savedImages.length === 0) {
    return (
      <EmptyState
        icon="image-multiple-outline"
        title={t('materials.images.emptyTitle')}
        message={t('materials.images.emptyMessage')}
      />
    );
  }
  return (
    <PagedItems
      items={savedImages}
      renderItems={(images) => (
        <MaterialGrid
          items={images}
          columnCount={3}
          getLabel={(_, index) => t('materials.images.label', { position: index + 1 })}
          renderItem={({ path }) => (
            <Image
              source={fileStore.getUri(path)}
              alt=""
              cachePolicy="memory"
              contentPosition="top"
              style={StyleSheet.absoluteFill}
            />
          )}
          onSelect={onSelect}
        />
      )}
    />
  );
}
