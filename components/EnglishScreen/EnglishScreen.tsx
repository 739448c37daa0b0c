import { useTranslation } from 'react-i18next';

import QueryStatus from '@/components/QueryStatus';
import Screen from '@/components/Screen';
import LiveStrip from '@/components/Strip/LiveStrip';
import ContentCredit from '@/components/Study/ContentCredit';
import PreviewFooter from '@/components/Study/PreviewFooter';
import EmptyState from '@/components/ui/EmptyState';
import Select from '@/components/ui/Select';
import { useDraft } from '@/hooks/useDraft';
import {
  buildWordListStrip,
  WORD_LIST_FORMATS,
  type WordListFormat,
} from '@/stripBuilders/study/buildWordListStrip';

import BookCard from './BookCard';
import DailyWordList from './DailyWordList';
import { useBookName } from './useBookName';
import { useWordPlan } from './useWordPlan';

const INITIAL_DRAFT: { format: WordListFormat } = { format: 'list' };

export default function EnglishScreen() {
  const { t } = useTranslation();
  const { book, date, plan, words, query } = useWordPlan();
  const { draft, updateDraft } = useDraft('wordList', INITIAL_DRAFT);
  const bookName = useBookName(book);
  const labels = { title: bookName, subtitle: date, answers: t('study.answers') };
  const document = words.length > 0 ? buildWordListStrip(words, draft.format, labels) : null;

  const footer = (
    <PreviewFooter title={bookName} sourceType="english" document={document}>
      <Select
        label={t('study.printFormat')}
        options={WORD_LIST_FORMATS.map((value) => ({
          value,
          label: t(`english.formats.${value}`),
        }))}
        value={draft.format}
        onChange={(format) => updateDraft({ format })}
      />
    </PreviewFooter>
  );

  return (
    <Screen title={t('english.title')} footer={footer}>
      <BookCard />
      {!plan && <QueryStatus query={query} />}
      {plan && !document && (
        <EmptyState
          icon="trophy-outline"
          title={t('english.bookFinished')}
          message={t('english.bookFinishedHint')}
        />
      )}
      {plan && document && (
        <>
          <DailyWordList key={`${book.id} ${date}`} plan={plan} words={words} />
          <LiveStrip document={document} />
          <ContentCredit text={t('english.credit')} />
        </>
      )}
    </Screen>
  );
}
