import { useTranslation } from 'react-i18next';

import SectionedScreen from '@/components/Study/SectionedScreen';

import KanaSection from './KanaSection';
import PhraseSection from './PhraseSection';
import TranslationSection from './TranslationSection';

export default function JapaneseScreen() {
  const { t } = useTranslation();
  return (
    <SectionedScreen
      title={t('japanese.title')}
      draftKey="japanese"
      sections={[
        {
          value: 'translation',
          label: t('japanese.sections.translation'),
          Section: TranslationSection,
        },
        { value: 'kana', label: t('japanese.sections.kana'), Section: KanaSection },
        { value: 'phrases', label: t('japanese.sections.phrases'), Section: PhraseSection },
      ]}
    />
  );
}
