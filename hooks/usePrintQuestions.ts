import { useTranslation } from 'react-i18next';

import type { QuestionMatch } from '@/api/bankApi';
import { getQuestions } from '@/db/wrongQuestions';
import { buildMistakeStrip } from '@/stripBuilders/buildMistakeStrip';
import {
  createMatchEntry,
  createQuestionEntry,
  type MistakeEntry,
} from '@/stripBuilders/mistakeEntries';
import type { MistakePrintOptions } from '@/types/mistake';
import type { PrintRequest } from '@/types/strip';
import { AppError } from '@/utils/errors';

import { useDraft } from './useDraft';
import { useOpenPreview } from './useOpenPreview';
import { useServices } from './useServices';

export const MAX_PRINTED_QUESTION_COUNT = 100;

const INITIAL_OPTIONS: MistakePrintOptions = { answerPosition: 'none', workLineCount: 2 };

/** Prints questions with the options that the user chose last. */
export function usePrintQuestions() {
  const { t } = useTranslation();
  const { bankApi, database, fileStore } = useServices();
  const openPreview = useOpenPreview();
  const { draft: options, updateDraft: updateOptions } = useDraft('mistakePrint', INITIAL_OPTIONS);

  function buildRequest(entries: MistakeEntry[], title: string): PrintRequest {
    return { title, sourceType: 'mistake', documents: [buildMistakeStrip(entries, options, t)] };
  }

  async function loadRequest(ids: string[]): Promise<PrintRequest> {
    if (ids.length > MAX_PRINTED_QUESTION_COUNT) {
      throw new AppError(
        'too_many_questions',
        `ids.length ${ids.length} exceeds ${MAX_PRINTED_QUESTION_COUNT}`,
      );
    }
    const questions = await getQuestions(database, ids);
    const entries = questions.map((question) => createQuestionEntry(question, fileStore.getUri));
    return buildRequest(entries, t('mistakes.mistakeCount', { count: entries.length }));
  }

  async function previewQuestions(ids: string[]): Promise<void> {
    openPreview(await loadRequest(ids));
  }

  async function loadMatchEntry(match: QuestionMatch): Promise<MistakeEntry> {
    const figureUri =
      match.imageUrl &&
      (await fileStore.writeTemporaryFile(await bankApi.downloadFile(match.imageUrl), 'png'));
    return createMatchEntry(match, figureUri, Date.now());
  }

  /** Previews bank questions for practice, without saving them. */
  async function previewMatches(matches: QuestionMatch[]): Promise<void> {
    const entries = await Promise.all(matches.map(loadMatchEntry));
    openPreview(
      buildRequest(entries, t('mistakes.search.practiceTitle', { count: entries.length })),
    );
  }

  return { options, updateOptions, loadRequest, previewQuestions, previewMatches };
}
