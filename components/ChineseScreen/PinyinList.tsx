import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import { colors, layout, radii, spacing } from '@/components/ui/theme';
import type { PinyinEntry } from '@/study/chinese/content';

export default function PinyinList({ entries }: { entries: PinyinEntry[] }) {
  return (
    <View style={[layout.wrappingRow, styles.list]}>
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
  list: { gap: 6 },
  entry: {
    alignItems: 'center',
    minWidth: 50,
    paddingHorizontal: 3,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.mutedSurface,
  },
  text: { paddingHorizontal: spacing.sm, fontSize: 24, lineHeight: 32 },
});
