import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import type { Idiom } from '@/study/chinese/content';

export default function IdiomDefinition({ idiom }: { idiom: Idiom }) {
  return (
    <View>
      <AppText variant="secondary">{idiom.pinyin}</AppText>
      <AppText variant="title">{idiom.term}</AppText>
      <AppText>{idiom.meaning}</AppText>
    </View>
  );
}
