import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';
import type { SectionProps } from '@/components/Study/SectionedScreen';
import Card from '@/components/ui/Card';
import { searchClassicalTexts } from '@/study/chinese/search';

import ClassicalTextRow from './ClassicalTextRow';
import SearchableList from './SearchableList';

export default function ClassicalTextSection({ title, sectionControl }: SectionProps) {
  const { t } = useTranslation();
  return (
    <Screen title={title} isScrollable={false}>
      <SearchableList
        header={sectionControl}
        searchLabel={t('chinese.searchTexts')}
        searchItems={searchClassicalTexts}
        getKey={({ id }) => id}
        renderItem={(text) => (
          <Card>
            <ClassicalTextRow text={text} />
          </Card>
        )}
      />
    </Screen>
  );
}
