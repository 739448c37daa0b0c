import type { Word } from '@/study/english/content';
import type { StripBlock, StripDocument } from '@/types/strip';
import type { TextRun } from '@/types/styledText';

import {
  buildAnswerKeyBlock,
  buildHeadingBlocks,
  buildListBlocks,
  CAPTION_SIZE,
  createSpacer,
  preventLineBreaks,
  type StripHeading,
} from './commonBlocks';

export const WORD_LIST_FORMATS = ['list', 'hideTerms', 'hideMeanings'] as const;
export type WordListFormat = (typeof WORD_LIST_FORMATS)[number];

const HANDWRITING_HEIGHT = 44;
const MAX_HALF_ROW_LETTER_COUNT = 10;

function createTermRuns({ term, reading }: Word): TextRun[] {
  const termRun = { text: term, size: 28, isBold: true };
  // Kai is the only print font with every IPA symbol. U+200B permits a break before the slash.
  return reading
    ? [termRun, { text: `  \u200b${preventLineBreaks(`/${reading}/`)}`, font: 'kai' }]
    : [termRun];
}

export function buildWordBlocks(words: Word[]): StripBlock[] {
  return buildListBlocks(
    words.map((word) => [
      { type: 'text', text: [{ text: '□ ' }, ...createTermRuns(word)], lineHeight: 1.25 },
      { type: 'text', text: word.meaning },
    ]),
  );
}

/** A few meanings quote their own term, as in "（in spite of）尽管". */
function maskTermInMeaning({ term, meaning }: Word): string {
  return meaning.replace(/[a-z]+\.?/gi, (word) =>
    word.toLowerCase() === term.toLowerCase() ? '___' : word,
  );
}

function buildQuestionBlock(prompt: TextRun[], index: number): StripBlock {
  return {
    type: 'group',
    blocks: [
      { type: 'text', text: [{ text: `(${index + 1}) `, size: CAPTION_SIZE }, ...prompt] },
      createSpacer(HANDWRITING_HEIGHT),
      { type: 'rule', style: 'solid' },
      createSpacer(6),
    ],
  };
}

/** A study list, or a self-test whose hidden side follows after a tear line. */
export function buildWordListStrip(
  words: Word[],
  format: WordListFormat,
  labels: StripHeading & { answers: string },
): StripDocument {
  const headingBlocks = buildHeadingBlocks(labels);
  if (format === 'list') return { blocks: [...headingBlocks, ...buildWordBlocks(words)] };

  const hidesTerms = format === 'hideTerms';
  const prompts = words.map((word) =>
    hidesTerms ? [{ text: maskTermInMeaning(word) }] : createTermRuns(word),
  );
  const answers = words.map((word) => (hidesTerms ? word.term : word.meaning));
  const columnCount =
    hidesTerms && answers.every(({ length }) => length <= MAX_HALF_ROW_LETTER_COUNT) ? 2 : 1;
  return {
    blocks: [
      ...headingBlocks,
      ...prompts.map(buildQuestionBlock),
      buildAnswerKeyBlock(labels.answers, answers, columnCount),
    ],
  };
}
