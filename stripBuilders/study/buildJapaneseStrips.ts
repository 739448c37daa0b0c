import type { GlossaryLine } from '@/study/japanese/glossaryLines';
import type { KanaCell, KanaRows } from '@/study/japanese/kana';
import type { StripBlock, StripDocument, TableBlock } from '@/types/strip';
import type { StyledText, TextRun } from '@/types/styledText';

import {
  buildHeadingBlocks,
  buildListBlocks,
  CAPTION_SIZE,
  createSpacer,
  type StripHeading,
} from './commonBlocks';

/** A term and its kana share one line with the romaji up to this combined length. */
const MAX_INLINE_CHARACTER_COUNT = 9;

function createKanaCell(cell: KanaCell | null): StyledText {
  if (!cell) return { text: '' };
  const hasBothScripts = cell.kana.includes(' ');
  return {
    text: [
      { text: `${cell.kana.replace(' ', '')}\n`, font: 'kai', size: hasBothScripts ? 26 : 40 },
      { text: cell.romaji },
    ],
    size: 20,
    lineHeight: 1.1,
    align: 'center',
  };
}

export function buildKanaTable(rows: KanaRows): TableBlock {
  return {
    type: 'table',
    columnWeights: rows[0].map(() => 1),
    rows: rows.map((row) => row.map(createKanaCell)),
    hasBorders: true,
  };
}

export function buildKanaStrip(charts: KanaRows[], heading: StripHeading): StripDocument {
  const tables = charts.flatMap((rows, index) => [
    createSpacer(index === 0 ? 2 : 16),
    buildKanaTable(rows),
  ]);
  return { blocks: [...buildHeadingBlocks(heading), ...tables] };
}

function buildLineBlocks({ note, term, kana, romaji, meaning }: GlossaryLine): StripBlock[] {
  const headwordParts: TextRun[] = [
    { text: term, font: 'kai', size: 32 },
    { text: kana, font: 'kai', size: 22 },
    { text: romaji, size: 20 },
  ];
  const runs = headwordParts.filter(({ text }) => text !== '');
  const headwordLines: StyledText[] =
    term.length + kana.length <= MAX_INLINE_CHARACTER_COUNT
      ? [{ text: runs.map((run) => ({ ...run, text: `${run.text} ` })) }]
      : runs;
  return [{ text: note, size: CAPTION_SIZE }, ...headwordLines, { text: meaning }]
    .filter(({ text }) => text !== '')
    .map((line) => ({ type: 'text', lineHeight: 1.3, ...line }));
}

/** A phrase list, or the words of a translation. */
export function buildGlossaryStrip(lines: GlossaryLine[], heading: StripHeading): StripDocument {
  return {
    blocks: [...buildHeadingBlocks(heading), ...buildListBlocks(lines.map(buildLineBlocks))],
  };
}
