import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import HapticPressable from '@/components/ui/HapticPressable';
import { colors, radii, spacing } from '@/components/ui/theme';

interface MaterialGridProps<Item> {
  items: Item[];
  columnCount: number;
  getLabel: (item: Item, index: number) => string;
  renderItem: (item: Item) => ReactNode;
  onSelect: (item: Item) => void;
}

export default function MaterialGrid<Item>({
  items,
  columnCount,
  getLabel,
  renderItem,
  onSelect,
}: MaterialGridProps<Item>) {
  return (
    <View style={styles.grid}>
      {items.map((item, index) => (
        <View
          key={index}
          style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
        >
          <HapticPressable
            aria-label={getLabel(item, index)}
            onPress={() => onSelect(item)}
            style={styles.tile}
          >
            {renderItem(item)}
          </HapticPressable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
