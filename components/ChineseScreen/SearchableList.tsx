import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import SearchField from '@/components/ui/SearchField';
import { layout, spacing } from '@/components/ui/theme';

interface SearchableListProps<Item> {
  header: ReactElement;
  searchLabel: string;
  /** Must be a stable reference. */
  searchItems: (query: string) => Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

export default function SearchableList<Item>({
  header,
  searchLabel,
  searchItems,
  getKey,
  renderItem,
}: SearchableListProps<Item>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const items = useMemo(() => searchItems(deferredQuery), [searchItems, deferredQuery]);

  return (
    <>
      <View style={layout.screenContent}>
        {header}
        <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        // A new list starts at its first result.
        key={deferredQuery}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        contentContainerStyle={[layout.screenContent, styles.list]}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            tone="amber"
            title={t('chinese.noResults')}
            message={t('chinese.noResultsHint')}
          >
            <Button label={t('chinese.showAll')} variant="secondary" onPress={() => setQuery('')} />
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 1, gap: spacing.sm },
});
