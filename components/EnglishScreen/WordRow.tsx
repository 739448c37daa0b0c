import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import HapticPressable from '@/components/ui/HapticPressable';
import SelectionMark from '@/components/ui/SelectionMark';
import { colors, layout } from '@/components/ui/theme';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import type { Word } from '@/study/english/content';

interface WordRowProps {
  word: Word;
  isLearned: boolean;
  onChange: (isLearned: boolean) => Promise<void>;
}

export default function WordRow({ word, isLearned, onChange }: WordRowProps) {
  const { runAction } = useAsyncAction(onChange);
  return (
    <HapticPressable
      role="checkbox"
      aria-checked={isLearned}
      onPress={() => runAction(!isLearned)}
      style={layout.row}
    >
      <View style={layout.fill}>
        <View style={[layout.wrappingRow, styles.headword]}>
          <AppText variant="title" color={isLearned ? colors.successText : undefined}>
            {word.term}
          </AppText>
          {word.reading !== undefined && (
            <AppText color={colors.secondaryText}>/{word.reading}/</AppText>
          )}
        </View>
        <AppText>{word.meaning}</AppText>
      </View>
      <SelectionMark isSelected={isLearned} />
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  headword: { rowGap: 0 },
});
