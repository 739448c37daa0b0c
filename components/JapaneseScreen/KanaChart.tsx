import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import { colors, layout, radii, spacing } from '@/components/ui/theme';
import type { KanaRows } from '@/study/japanese/kana';

export default function KanaChart({ rows }: { rows: KanaRows }) {
  return (
    <Card style={styles.chart}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((cell, columnIndex) =>
            cell ? (
              <View key={columnIndex} accessible style={[layout.fill, styles.cell]}>
                <AppText variant="title" isCentered>
                  {cell.kana}
                </AppText>
                <AppText variant="secondary" isCentered>
                  {cell.romaji}
                </AppText>
              </View>
            ) : (
              <View key={columnIndex} style={layout.fill} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: {
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.mutedSurface,
  },
});
