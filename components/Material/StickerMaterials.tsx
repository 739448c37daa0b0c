import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import Chip from '@/components/ui/Chip';
import LoadingState from '@/components/ui/LoadingState';
import SectionHeader from '@/components/ui/SectionHeader';
import { layout } from '@/components/ui/theme';
import PrintText from '@/components/ViewCapture/PrintText';
import { useViewFonts } from '@/components/ViewCapture/useViewFonts';
import { listStickers, STICKER_CATEGORIES, type StickerCategory } from '@/journal/stickers';
import type { EmojiContent } from '@/types/material';

import MaterialGrid from './MaterialGrid';

interface StickerMaterialsProps {
  savedStickers: EmojiContent[];
  onSelect: (content: EmojiContent) => void;
}

export default function StickerMaterials({ savedStickers, onSelect }: StickerMaterialsProps) {
  const { t } = useTranslation();
  const areFontsLoaded = useViewFonts();
  const [category, setCategory] = useState<StickerCategory>(STICKER_CATEGORIES[0]);

  function renderGrid(stickers: string[]) {
    return (
      <MaterialGrid
        items={stickers}
        columnCount={5}
        getLabel={(text) => text}
        renderItem={(text) => <PrintText node={{ type: 'text', text, size: 34 }} />}
        onSelect={(text) => onSelect({ kind: 'emoji', text })}
      />
    );
  }

  if (!areFontsLoaded) return <LoadingState />;
  return (
    <>
      {savedStickers.length > 0 && (
        <>
          <SectionHeader title={t('materials.stickers.saved')} />
          {renderGrid(savedStickers.map((sticker) => sticker.text))}
        </>
      )}
      <View role="radiogroup" aria-label={t('materials.stickers.category')}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={layout.row}
        >
          {STICKER_CATEGORIES.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={t(`materials.stickers.categories.${value}`)}
              isSelected={value === category}
              onPress={() => setCategory(value)}
            />
          ))}
        </ScrollView>
      </View>
      {renderGrid(listStickers(category))}
    </>
  );
}
