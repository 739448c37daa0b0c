import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import { layout, MIN_TOUCH_SIZE, spacing } from '@/components/ui/theme';

interface Tile {
  key: string;
  name: string;
  thumbnail: ReactElement;
  onPress: () => void;
  /** An icon button at the end of the name. */
  action?: ReactElement;
}

function renderTile({ item: { name, thumbnail, onPress, action } }: { item: Tile }) {
  return (
    <View style={styles.cell}>
      <Card aria-label={name} onPress={onPress} style={styles.card}>
        {thumbnail}
        <AppText
          variant="heading"
          numberOfLines={2}
          style={[styles.name, action && styles.nameWithAction]}
        >
          {name}
        </AppText>
      </Card>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

export default function TemplateGrid({ tiles }: { tiles: Tile[] }) {
  return (
    <FlatList
      data={tiles}
      renderItem={renderTile}
      numColumns={2}
      initialNumToRender={4}
      style={layout.fill}
      contentContainerStyle={styles.grid}
    />
  );
}

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg - CELL_PADDING },
  cell: { width: '50%', paddingHorizontal: CELL_PADDING, marginBottom: spacing.md },
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xs, padding: spacing.sm },
  name: { padding: spacing.xs },
  nameWithAction: { marginRight: MIN_TOUCH_SIZE - spacing.lg },
  action: { position: 'absolute', right: CELL_PADDING, bottom: 2 },
});
