import type { Idiom, PinyinEntry } from '@/study/chinese/content';
import { splitSyllables } from '@/study/chinese/practiceCharacters';
import type { Shape } from '@/types/shape';
import type { DrawingBlock, StripBlock, StripDocument } from '@/types/strip';

import {
  CELL_SIZE,
  createCellShapes,
  createPinyinShape,
  GRID_INSET,
  PINYIN_HEIGHT,
} from './characterGrid';
import {
  buildHeadingBlocks,
  buildListBlocks,
  buildTearOffBlock,
  createSpacer,
  preventLineBreaks,
  type StripHeading,
} from './commonBlocks';
import { wrapItems } from './wrapItems';

export interface VocabularySection {
  title: string;
  entries: PinyinEntry[];
}

interface WordLayout {
  characterWidth: number;
  wordGap: number;
  rowHeight: number;
  createShapes: (character: string, x: number) => Shape[];
}

const LIST_CHARACTER_WIDTH = 72;

const LIST_LAYOUT: WordLayout = {
  characterWidth: LIST_CHARACTER_WIDTH,
  wordGap: 23,
  rowHeight: PINYIN_HEIGHT + 62,
  createShapes: (text, x) => [
    {
      type: 'text',
      text,
      x,
      y: PINYIN_HEIGHT - 2,
      width: LIST_CHARACTER_WIDTH,
      height: 58,
      font: 'kai',
      size: 48,
      align: 'center',
    },
  ],
};

const DICTATION_LAYOUT: WordLayout = {
  characterWidth: CELL_SIZE,
  wordGap: 14,
  rowHeight: PINYIN_HEIGHT + CELL_SIZE + 10,
  createShapes: (_character, x) => createCellShapes(x, PINYIN_HEIGHT + GRID_INSET, 'tian'),
};

/** Rows of whole words, with each syllable above its character's position. */
function buildWordRows(entries: PinyinEntry[], layout: WordLayout): DrawingBlock[] {
  const rows = wrapItems(
    entries.map(splitSyllables),
    (word) => word.length * layout.characterWidth,
    layout.wordGap,
  );
  return rows.map((row) => ({
    type: 'drawing',
    height: layout.rowHeight,
    shapes: row.flatMap(({ item: word, x: wordX }) =>
      word.flatMap(([character, pinyin], index) => {
        const x = GRID_INSET + wordX + index * layout.characterWidth;
        return [
          createPinyinShape(pinyin, x, 0, layout.characterWidth),
          ...layout.createShapes(character, x),
        ];
      }),
    ),
  }));
}

export function buildVocabularyStrip(
  sections: VocabularySection[],
  heading: StripHeading,
): StripDocument {
  const sectionBlocks = sections.flatMap(({ title, entries }): StripBlock[] => [
    {
      type: 'text',
      text: [{ text: `\u00a0${title}\u00a0`, isInverted: true }],
      size: 20,
      isBold: true,
    },
    createSpacer(4),
    ...buildWordRows(entries, LIST_LAYOUT),
  ]);
  return { blocks: [...buildHeadingBlocks(heading), ...sectionBlocks] };
}

/** Pinyin over empty grids. With `answersTitle`, the words follow after a tear line. */
export function buildDictationStrip(
  entries: PinyinEntry[],
  heading: StripHeading,
  answersTitle: string | null,
): StripDocument {
  const blocks = [...buildHeadingBlocks(heading), ...buildWordRows(entries, DICTATION_LAYOUT)];
  if (answersTitle !== null) {
    const text = entries.map(([word]) => preventLineBreaks(word)).join('  ');
    blocks.push(buildTearOffBlock(answersTitle, { type: 'text', text, font: 'kai', size: 28 }));
  }
  return { blocks };
}

export function buildIdiomStrip(idioms: Idiom[]): StripDocument {
  const entries = idioms.map(({ term, pinyin, meaning }): StripBlock[] => [
    { type: 'text', text: pinyin, font: 'kai', lineHeight: 1.25 },
    { type: 'text', text: term, font: 'kai', size: 40, lineHeight: 1.2 },
    { type: 'text', text: meaning },
  ]);
  return { blocks: buildListBlocks(entries) };
}
