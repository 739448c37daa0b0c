import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';
import LiveStrip from '@/components/Strip/LiveStrip';
import PreviewFooter from '@/components/Study/PreviewFooter';
import Card from '@/components/ui/Card';
import SegmentedControl from '@/components/ui/SegmentedControl';
import SwitchRow from '@/components/ui/SwitchRow';
import { useDraft } from '@/hooks/useDraft';
import { buildDictationStrip } from '@/stripBuilders/study/buildChineseStrips';
import { formatLessonTitle } from '@/study/chinese/lessons';

import { useLesson, type LessonListName } from './useLesson';

const INITIAL_DRAFT: { listName: LessonListName; includesAnswers: boolean } = {
  listName: 'words',
  includesAnswers: true,
};

export default function DictationScreen() {
  const { t } = useTranslation();
  const { lesson, lists } = useLesson();
  const { draft, updateDraft } = useDraft('dictation', INITIAL_DRAFT);
  const list = lists.find(({ name }) => name === draft.listName) ?? lists.at(0);
  if (!list) return <Redirect href="/study/chinese" />;

  const title = t('chinese.dictation');
  // A lesson's title often contains its words, so it prints only with the answers.
  const answersTitle = `${t('study.answers')} · ${formatLessonTitle(lesson)}`;
  const document = buildDictationStrip(
    list.entries,
    { title },
    draft.includesAnswers ? answersTitle : null,
  );

  return (
    <Screen
      title={title}
      footer={
        <PreviewFooter
          title={`${title} · ${lesson.title}`}
          sourceType="chinese"
          document={document}
        />
      }
    >
      <Card>
        {lists.length > 1 && (
          <SegmentedControl
            label={t('chinese.vocabulary')}
            options={lists.map((option) => ({ value: option.name, label: option.title }))}
            value={list.name}
            onChange={(listName) => updateDraft({ listName })}
          />
        )}
        <SwitchRow
          label={t('study.answers')}
          description={t('study.answersHint')}
          value={draft.includesAnswers}
          onChange={(includesAnswers) => updateDraft({ includesAnswers })}
        />
      </Card>
      <LiveStrip document={document} />
    </Screen>
  );
}
