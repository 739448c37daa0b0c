import { StyleSheet, View } from 'react-native';

import DividedCard from '@/components/Study/DividedCard';
import AppText from '@/components/ui/AppText';
import Tag from '@/components/ui/Tag';
import { colors, layout } from '@/components/ui/theme';
import type { GlossaryLine } from '@/study/japanese/glossaryLines';

function GlossaryRow({ note, term, kana, romaji, meaning, isUnmatched }: GlossaryLine) {
  if (isUnmatched) {
    return (
      <View accessible style={layout.row}>
        <AppText variant="title" color={colors.secondaryText} style={layout.fill}>
          {term}
        </AppText>
        <Tag label={meaning} tone="amber" />
      </View>
    );
  }
  return (
    <View accessible style={styles.row}>
      {note !== '' && (
        <AppText variant="label" color={colors.successText}>
          {note}
        </AppText>
      )}
      <View style={[layout.wrappingRow, styles.headword]}>
        <AppText variant="title" selectable>
          {term}
        </AppText>
        {kana !== '' && <AppText variant="secondary">{kana}</AppText>}
        <AppText variant="secondary">{romaji}</AppText>
      </View>
      <AppText>{meaning}</AppText>
    </View>
  );
}

export default function GlossaryList({ lines }: { lines: GlossaryLine[] }) {
  return (
    <DividedCard>
      {lines.map((line, index) => (
        <GlossaryRow key={index} {...line} />
      ))}
    </DividedCard>
  );
}

const styles = StyleSheet.create({
  headword: { rowGap: 2 },
  row: { gap: 2 },
});
