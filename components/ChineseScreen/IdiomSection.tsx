import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Screen from '@/components/Screen';
import PreviewFooter from '@/components/Study/PreviewFooter';
import type { SectionProps } from '@/components/Study/SectionedScreen';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import SelectionMark from '@/components/ui/SelectionMark';
import { layout } from '@/components/ui/theme';
import { useDraft } from '@/hooks/useDraft';
import { buildIdiomStrip } from '@/stripBuilders/study/buildChineseStrips';
import { loadIdioms, type Idiom } from '@/study/chinese/content';
import { searchIdioms } from '@/study/chinese/search';
import { toggleItem } from '@/utils/toggleItem';

import IdiomDefinition from './IdiomDefinition';
import SearchableList from './SearchableList';

const INITIAL_DRAFT: { selectedTerms: string[] } = { selectedTerms: [] };

export default function IdiomSection({ title, sectionControl }: SectionProps) {
  const { t } = useTranslation();
  const { draft, updateDraft, resetDraft } = useDraft('idioms', INITIAL_DRAFT);
  const selectedIdioms = loadIdioms().filter(({ term }) => draft.selectedTerms.includes(term));
  const selectedCount = selectedIdioms.length;

  function renderIdiom(idiom: Idiom) {
    const isSelected = selectedIdioms.includes(idiom);
    return (
      <Card
        role="checkbox"
        aria-checked={isSelected}
        isSelected={isSelected}
        onPress={() => updateDraft({ selectedTerms: toggleItem(draft.selectedTerms, idiom.term) })}
        style={layout.row}
      >
        <View style={layout.fill}>
          <IdiomDefinition idiom={idiom} />
        </View>
        <SelectionMark isSelected={isSelected} />
      </Card>
    );
  }

  const footer = (
    <PreviewFooter
      title={t('chinese.sections.idioms')}
      sourceType="chinese"
      document={selectedCount > 0 ? buildIdiomStrip(selectedIdioms) : null}
    >
      {selectedCount > 0 ? (
        <Button
          label={t('chinese.clearSelection', { selectedCount })}
          variant="secondary"
          onPress={resetDraft}
          style={layout.fill}
        />
      ) : (
        <AppText variant="secondary" style={layout.fill}>
          {t('chinese.selectIdioms')}
        </AppText>
      )}
    </PreviewFooter>
  );

  return (
    <Screen title={title} isScrollable={false} footer={footer}>
      <SearchableList
        header={sectionControl}
        searchLabel={t('chinese.searchIdioms')}
        searchItems={searchIdioms}
        getKey={({ term }) => term}
        renderItem={renderIdiom}
      />
    </Screen>
  );
}
