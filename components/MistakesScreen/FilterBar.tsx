import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import IconButton from '@/components/ui/IconButton';
import SearchField from '@/components/ui/SearchField';
import Select from '@/components/ui/Select';
import { layout } from '@/components/ui/theme';
import { listTags } from '@/db/wrongQuestions';
import { useCurriculumOptions } from '@/hooks/useCurriculumOptions';
import { useNotebookQuery } from '@/hooks/useNotebookQuery';
import { MAX_MASTERY } from '@/study/reviewSchedule';
import type { QuestionFilter } from '@/types/mistake';

interface FilterBarProps {
  filter: QuestionFilter;
  onChange: (changes: Partial<QuestionFilter>) => void;
}

export default function FilterBar({ filter, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const { subjectOptions } = useCurriculumOptions();
  const { value: tags = [] } = useNotebookQuery(listTags);
  const [isSearchOpen, setIsSearchOpen] = useState(filter.searchText !== '');

  const masteryOptions = Array.from({ length: MAX_MASTERY + 1 }, (_, mastery) => ({
    value: mastery,
    label:
      mastery === MAX_MASTERY ? t('mistakes.mastered') : t('mistakes.masteryLevel', { mastery }),
  }));

  function handleToggleSearch() {
    if (isSearchOpen) onChange({ searchText: '' });
    setIsSearchOpen(!isSearchOpen);
  }

  return (
    <>
      <View style={layout.row}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={layout.row}
        >
          <Select
            label={t('common.subject')}
            chipLabel={filter.subject === null ? t('common.subject') : undefined}
            options={[{ value: null, label: t('mistakes.list.allSubjects') }, ...subjectOptions]}
            value={filter.subject}
            onChange={(subject) => onChange({ subject })}
            isHighlighted={filter.subject !== null}
            columnCount={2}
          />
          <Select
            label={t('mistakes.list.tag')}
            chipLabel={filter.tag ?? t('mistakes.list.tag')}
            options={[
              { value: null, label: t('mistakes.list.allTags') },
              ...tags.map((tag) => ({ value: tag, label: tag })),
            ]}
            value={filter.tag}
            onChange={(tag) => onChange({ tag })}
            isHighlighted={filter.tag !== null}
          />
          <Select
            label={t('mistakes.mastery')}
            chipLabel={filter.mastery === null ? t('mistakes.mastery') : undefined}
            options={[{ value: null, label: t('mistakes.list.anyMastery') }, ...masteryOptions]}
            value={filter.mastery}
            onChange={(mastery) => onChange({ mastery })}
            isHighlighted={filter.mastery !== null}
          />
        </ScrollView>
        <IconButton
          icon={isSearchOpen ? 'magnify-close' : 'magnify'}
          label={t(isSearchOpen ? 'mistakes.list.closeSearch' : 'mistakes.list.search')}
          isOutlined
          onPress={handleToggleSearch}
        />
      </View>
      {isSearchOpen && (
        <SearchField
          label={t('mistakes.list.search')}
          value={filter.searchText}
          onChangeText={(searchText) => onChange({ searchText })}
          autoFocus={filter.searchText === ''}
        />
      )}
    </>
  );
}
