import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import { colors, layout, radii, spacing } from '@/components/ui/theme';
import type { PinyinEntry } from '@/study/chinese/content';

export default function PinyinList({ entries }: { entries: PinyinEntry[] }) {
  return (
    <View style={layout.wrappingRow}>
      {entries.map(([text, pinyin], index) => (
        <View key={index} accessible style={styles.entry}>
          <AppText variant="secondary">{pinyin}</AppText>
          <AppText color={colors.headingText} style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    alignItems: 'center',
    minWidth: 48,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.mutedSurface,
  },
  text: { fontSize: 24, lineHeight: 32 },
});
