import { router } from 'expo-router';

import ListRow from '@/components/ui/ListRow';
import type { ClassicalText } from '@/study/chinese/content';
import { formatAttribution } from '@/study/chinese/lessons';

export default function ClassicalTextRow({ text }: { text: ClassicalText }) {
  return (
    <ListRow
      title={text.title}
      subtitle={formatAttribution(text)}
      icon={text.kind === 'poem' ? 'feather' : 'script-text-outline'}
      tone="amber"
      onPress={() =>
        router.navigate({ pathname: '/study/chinese/text/[id]', params: { id: text.id } })
      }
    />
  );
}
