import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Notice from '@/components/ui/Notice';
import SearchField from '@/components/ui/SearchField';
import SectionHeader from '@/components/ui/SectionHeader';
import { layout, spacing } from '@/components/ui/theme';
import { searchPoems } from '@/journal/poems';
import type { PoemContent } from '@/types/material';

import PagedItems from './PagedItems';

interface PoemMaterialsProps {
  savedPoems: PoemContent[];
  onSelect: (content: PoemContent) => void;
}

export default function PoemMaterials({ savedPoems, onSelect }: PoemMaterialsProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const classicPoems = useMemo(() => searchPoems(query), [query]);

  function renderPoems(poems: PoemContent[]) {
    return poems.map((poem, index) => (
      <Card key={index} onPress={() => onSelect(poem)} style={styles.card}>
        <View style={[layout.wrappingRow, styles.heading]}>
          <AppText variant="heading">{poem.title || t('materials.poems.untitled')}</AppText>
          <AppText variant="secondary">{poem.author}</AppText>
        </View>
        <AppText numberOfLines={1}>{poem.text.replace(/\n/g, ' ')}</AppText>
      </Card>
    ));
  }

  return (
    <>
      <SearchField label={t('materials.poems.search')} value={query} onChangeText={setQuery} />
      {query === '' && savedPoems.length > 0 && (
        <>
          <SectionHeader title={t('materials.poems.saved')} />
          <PagedItems items={savedPoems} renderItems={renderPoems} />
        </>
      )}
      <SectionHeader title={t('materials.poems.classics')} />
      {classicPoems.length === 0 && (
        <Notice icon="text-search" tone="blue" message={t('materials.poems.noMatch')} />
      )}
      <PagedItems key={query} items={classicPoems} renderItems={renderPoems} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  heading: { rowGap: 0 },
});
