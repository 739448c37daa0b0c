import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Screen from '@/components/Screen';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { layout } from '@/components/ui/theme';
import { GALLERY_KINDS } from '@/types/template';

import DesignGrid from './DesignGrid';
import SavedTemplateGrid from './SavedTemplateGrid';

const CATEGORIES = [...GALLERY_KINDS, 'mine'] as const;

function selectCategory(kind: (typeof CATEGORIES)[number]) {
  router.setParams({ kind });
}

export default function TemplateGalleryScreen() {
  const { t } = useTranslation();
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  const category = CATEGORIES.find((candidate) => candidate === kind) ?? 'label';
  return (
    <Screen title={t('templates.galleryTitle')} isScrollable={false}>
      <View style={layout.screenContent}>
        <SegmentedControl
          label={t('templates.category')}
          options={CATEGORIES.map((value) => ({
            value,
            label: t(`templates.categories.${value}`),
          }))}
          value={category}
          onChange={selectCategory}
        />
      </View>
      {category === 'mine' ? (
        <SavedTemplateGrid onBrowse={() => selectCategory('label')} />
      ) : (
        <DesignGrid key={category} kind={category} />
      )}
    </Screen>
  );
}
