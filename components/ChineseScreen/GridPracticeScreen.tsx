import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';
import LiveStrip from '@/components/Strip/LiveStrip';
import ContentCredit from '@/components/Study/ContentCredit';
import PreviewFooter from '@/components/Study/PreviewFooter';
import Card from '@/components/ui/Card';
import Notice from '@/components/ui/Notice';
import SegmentedControl, { type Option } from '@/components/ui/SegmentedControl';
import TextField from '@/components/ui/TextField';
import { useDraft } from '@/hooks/useDraft';
import {
  buildGridPracticeStrip,
  type GridPracticeOptions,
} from '@/stripBuilders/study/buildGridPracticeStrip';
import {
  getPracticeCharacters,
  MAX_TYPED_LENGTH,
  parseTypedCharacters,
} from '@/study/chinese/practiceCharacters';

import GridOptionsForm from './GridOptionsForm';
import { useLesson, type LessonListName } from './useLesson';

interface GridPracticeDraft extends GridPracticeOptions {
  source: LessonListName | 'typed';
  typedText: string;
}

const INITIAL_DRAFT: GridPracticeDraft = {
  source: 'writingCharacters',
  typedText: '',
  gridType: 'tian',
  copyCount: 3,
  tracingCount: 1,
  showsPinyin: true,
  showsStrokeOrder: true,
};

export default function GridPracticeScreen() {
  const { t } = useTranslation();
  const { lists } = useLesson();
  const { draft, updateDraft } = useDraft('gridPractice', INITIAL_DRAFT);

  const sourceOptions: Option<GridPracticeDraft['source']>[] = [
    ...lists.map(({ name, title }) => ({ value: name, label: title })),
    { value: 'typed', label: t('chinese.grid.typed') },
  ];
  const list =
    draft.source === 'typed'
      ? undefined
      : (lists.find(({ name }) => name === draft.source) ?? lists.at(0));
  const isTooLong = draft.typedText.length > MAX_TYPED_LENGTH;
  const characters = getPracticeCharacters(
    list?.entries ?? (isTooLong ? [] : parseTypedCharacters(draft.typedText)),
  );
  const charactersWithoutStrokes = characters
    .filter(({ strokePaths }) => strokePaths.length === 0)
    .map(({ character }) => character);
  const document = characters.length > 0 ? buildGridPracticeStrip(characters, draft) : null;

  return (
    <Screen
      title={t('chinese.grid.title')}
      footer={
        <PreviewFooter title={t('chinese.grid.title')} sourceType="chinese" document={document} />
      }
    >
      <Card>
        {lists.length > 0 && (
          <SegmentedControl<GridPracticeDraft['source']>
            label={t('chinese.vocabulary')}
            options={sourceOptions}
            value={list?.name ?? 'typed'}
            onChange={(source) => updateDraft({ source })}
          />
        )}
        {!list && (
          <TextField
            label={t('chinese.grid.characters')}
            placeholder={t('chinese.grid.placeholder')}
            value={draft.typedText}
            onChangeText={(typedText) => updateDraft({ typedText })}
            error={isTooLong ? t('study.tooLong', { maxLength: MAX_TYPED_LENGTH }) : undefined}
          />
        )}
        <GridOptionsForm options={draft} onChange={updateDraft} />
      </Card>
      {draft.showsStrokeOrder && charactersWithoutStrokes.length > 0 && (
        <Notice
          message={t('chinese.grid.noStrokeOrder', {
            characters: charactersWithoutStrokes.join(' '),
          })}
        />
      )}
      <LiveStrip document={document} emptyMessage={t('chinese.grid.empty')} />
      <ContentCredit text={t('chinese.grid.credit')} />
    </Screen>
  );
}
