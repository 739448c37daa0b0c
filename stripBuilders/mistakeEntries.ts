import type { QuestionMatch } from '@/api/bankApi';
import type { WrongQuestion } from '@/db/schema';
import type { Subject } from '@/types/curriculum';
import type { TextFormat } from '@/types/mistake';
import { DEFAULT_PAGE_SETTINGS, type PageSettings } from '@/types/page';
import type { StripBlock } from '@/types/strip';

import { buildPageStrip } from './buildPageStrip';

const ANALYSIS_TEXT_SIZE = 20;
const MAX_FIGURE_HEIGHT = 320;

/** One question of a mistake strip. */
export interface MistakeEntry {
  subject: Subject;
  grade: number;
  createdAt: number;
  stemBlocks: StripBlock[];
  answerBlocks: StripBlock[];
}

function buildTextBlocks(text: string | null, format: TextFormat, size?: number): StripBlock[] {
  return text ? [{ type: 'text', text, font: 'song', size, isLatex: format === 'latex' }] : [];
}

function buildFigureBlocks(uri: string | null): StripBlock[] {
  return uri
    ? [{ type: 'image', binarizationMode: 'threshold', uri, maxHeight: MAX_FIGURE_HEIGHT }]
    : [];
}

function buildPhotoBlocks(uri: string | null, pageSettings: PageSettings | null): StripBlock[] {
  if (!uri) return [];
  // A page starts at its first ink, whereas a line of text has space above it.
  return [
    { type: 'spacer', height: 6 },
    ...buildPageStrip(uri, pageSettings ?? DEFAULT_PAGE_SETTINGS).blocks,
  ];
}

export function createQuestionEntry(
  question: WrongQuestion,
  getUri: (path: string) => string,
): MistakeEntry {
  const { subject, grade, createdAt, photoPath, figurePath, answerPhotoPath } = question;
  const photoBlocks = buildPhotoBlocks(photoPath && getUri(photoPath), question.pageSettings);
  const textBlocks = [
    ...buildTextBlocks(question.text, question.textFormat),
    ...buildFigureBlocks(figurePath && getUri(figurePath)),
    ...(question.figureIsMissing ? photoBlocks : []),
  ];
  return {
    subject,
    grade,
    createdAt,
    stemBlocks: question.cleanCopySource === 'photo' ? photoBlocks : textBlocks,
    answerBlocks: [
      ...buildTextBlocks(question.answerText, question.answerFormat),
      ...buildPhotoBlocks(answerPhotoPath && getUri(answerPhotoPath), null),
      ...buildTextBlocks(question.analysisText, 'latex', ANALYSIS_TEXT_SIZE),
    ],
  };
}

/** Creates the entry of a bank question that is printed for practice without being saved. */
export function createMatchEntry(
  match: QuestionMatch,
  figureUri: string | null,
  createdAt: number,
): MistakeEntry {
  return {
    subject: match.subject,
    grade: match.grade,
    createdAt,
    stemBlocks: [...buildTextBlocks(match.stem, 'latex'), ...buildFigureBlocks(figureUri)],
    answerBlocks: [
      ...buildTextBlocks(match.answer, 'latex'),
      ...buildTextBlocks(match.analysis, 'latex', ANALYSIS_TEXT_SIZE),
    ],
  };
}
