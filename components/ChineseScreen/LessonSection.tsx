import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Screen from '@/components/Screen';
import ContentCredit from '@/components/Study/ContentCredit';
import type { SectionProps } from '@/components/Study/SectionedScreen';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import FormGroup from '@/components/ui/FormGroup';
import SectionHeader from '@/components/ui/SectionHeader';
import { layout } from '@/components/ui/theme';
import { useOpenPreview } from '@/hooks/useOpenPreview';
import { buildIdiomStrip, buildVocabularyStrip } from '@/stripBuilders/study/buildChineseStrips';
import { formatLessonTitle, getLessonIdioms, getLessonTexts } from '@/study/chinese/lessons';
import type { StripDocument } from '@/types/strip';

import ClassicalTextRow from './ClassicalTextRow';
import IdiomDefinition from './IdiomDefinition';
import LessonPicker from './LessonPicker';
import PinyinList from './PinyinList';
import { useLesson } from './useLesson';

export default function LessonSection({ title, sectionControl }: SectionProps) {
  const { t } = useTranslation();
  const openPreview = useOpenPreview();
  const { volume, lesson, lists } = useLesson();
  const heading = { title: formatLessonTitle(lesson), subtitle: volume.name };
  const texts = getLessonTexts(lesson);
  const idioms = getLessonIdioms(lesson);

  function previewStrip(document: StripDocument) {
    openPreview({ title: heading.title, sourceType: 'chinese', documents: [document] });
  }

  const footer = (
    <View style={layout.row}>
      {lists.length > 0 && (
        <Button
          label={t('chinese.dictation')}
          variant="secondary"
          onPress={() => router.navigate('/study/chinese/dictation')}
        />
      )}
      <Button
        label={t('chinese.grid.title')}
        icon="grid-large"
        onPress={() => router.navigate('/study/chinese/grid')}
        style={layout.fill}
      />
    </View>
  );

  return (
    <Screen title={title} footer={footer}>
      {sectionControl}
      <LessonPicker />
      {texts.length > 0 && (
        <Card>
          {texts.map((text) => (
            <ClassicalTextRow key={text.id} text={text} />
          ))}
        </Card>
      )}
      {lists.length > 0 && (
        <>
          <SectionHeader title={t('chinese.vocabulary')}>
            <Button
              label={t('chinese.printList')}
              icon="printer-outline"
              variant="secondary"
              isCompact
              onPress={() => previewStrip(buildVocabularyStrip(lists, heading))}
            />
          </SectionHeader>
          <Card>
            {lists.map((list) => (
              <FormGroup key={list.name} label={list.title}>
                <PinyinList entries={list.entries} />
              </FormGroup>
            ))}
          </Card>
        </>
      )}
      {idioms.length > 0 && (
        <>
          <SectionHeader title={t('chinese.sections.idioms')}>
            <Button
              label={t('chinese.printIdioms')}
              icon="printer-outline"
              variant="secondary"
              isCompact
              onPress={() => previewStrip(buildIdiomStrip(idioms))}
            />
          </SectionHeader>
          <Card>
            {idioms.map((idiom) => (
              <IdiomDefinition key={idiom.term} idiom={idiom} />
            ))}
          </Card>
        </>
      )}
      <ContentCredit text={t('chinese.credit')} />
    </Screen>
  );
}
