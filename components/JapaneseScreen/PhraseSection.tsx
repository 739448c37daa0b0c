import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';
import LiveStrip from '@/components/Strip/LiveStrip';
import PreviewFooter from '@/components/Study/PreviewFooter';
import type { SectionProps } from '@/components/Study/SectionedScreen';
import SectionHeader from '@/components/ui/SectionHeader';
import Select from '@/components/ui/Select';
import { useDraft } from '@/hooks/useDraft';
import { useToday } from '@/hooks/useToday';
import { buildGlossaryStrip } from '@/stripBuilders/study/buildJapaneseStrips';
import { PHRASE_CATEGORIES, type PhraseCategory } from '@/study/japanese/content';
import { formatGlossaryLine } from '@/study/japanese/glossaryLines';
import { getCategoryPhrases, getDailyPhrases } from '@/study/japanese/phrases';

import GlossaryList from './GlossaryList';

const CATEGORY_CHOICES = ['daily', ...PHRASE_CATEGORIES] as const;

const INITIAL_DRAFT: { category: PhraseCategory | 'daily' } = { category: 'daily' };

export default function PhraseSection({ title, sectionControl }: SectionProps) {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const { draft, updateDraft } = useDraft('phrases', INITIAL_DRAFT);
  const phrases =
    draft.category === 'daily' ? getDailyPhrases(today) : getCategoryPhrases(draft.category);
  const lines = phrases.map((phrase) =>
    formatGlossaryLine(phrase, [i18n.language === 'en' ? 'en' : 'zh']),
  );
  const categoryName = t(`japanese.categories.${draft.category}`);
  const document = buildGlossaryStrip(lines, { title: categoryName });

  return (
    <Screen
      title={title}
      footer={<PreviewFooter title={categoryName} sourceType="japanese" document={document} />}
    >
      {sectionControl}
      <SectionHeader title={t('japanese.phraseCount', { phraseCount: lines.length })}>
        <Select
          label={t('japanese.category')}
          options={CATEGORY_CHOICES.map((value) => ({
            value,
            label: t(`japanese.categories.${value}`),
          }))}
          value={draft.category}
          onChange={(category) => updateDraft({ category })}
          columnCount={2}
        />
      </SectionHeader>
      <GlossaryList lines={lines} />
      <LiveStrip document={document} />
    </Screen>
  );
}
