import { useTranslation } from 'react-i18next';

import SectionedScreen from '@/components/Study/SectionedScreen';

import ClassicalTextSection from './ClassicalTextSection';
import IdiomSection from './IdiomSection';
import LessonSection from './LessonSection';

export default function ChineseScreen() {
  const { t } = useTranslation();
  return (
    <SectionedScreen
      title={t('chinese.title')}
      draftKey="chinese"
      sections={[
        { value: 'lesson', label: t('chinese.sections.lesson'), Section: LessonSection },
        { value: 'idioms', label: t('chinese.sections.idioms'), Section: IdiomSection },
        { value: 'texts', label: t('chinese.sections.texts'), Section: ClassicalTextSection },
      ]}
    />
  );
}
