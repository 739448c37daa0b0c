import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';

import type { MistakePrintOptions } from '@/types/mistake';
import type { StripBlock, StripDocument } from '@/types/strip';
import { CONTENT_WIDTH_DOTS } from '@/utils/stripGeometry';

import type { MistakeEntry } from './mistakeEntries';
import { createHorizontalLine, createSpacer } from './study/commonBlocks';

const LABEL_SIZE = 20;
const LABEL_HEIGHT = 28;
const NUMBER_WIDTH = 34;
const DATE_WIDTH = 64;
const WORK_LINE_HEIGHT = 48;
const QUESTION_GAP = 20;

function buildHeader(entry: MistakeEntry, questionNumber: number, t: TFunction): StripBlock {
  const row = { y: 0, height: LABEL_HEIGHT };
  const label = { ...row, type: 'text', size: LABEL_SIZE } as const;
  const numberBox = { ...row, x: 0, width: NUMBER_WIDTH };
  const titleX = NUMBER_WIDTH + 10;
  const dateX = CONTENT_WIDTH_DOTS - DATE_WIDTH;
  const title = `${t(`common.subjects.${entry.subject}`)} · ${t('common.gradeName', { grade: entry.grade })}`;
  const date = lightFormat(entry.createdAt, 'MM-dd');
  return {
    type: 'drawing',
    height: LABEL_HEIGHT + 14,
    shapes: [
      { ...numberBox, type: 'rect', fill: 'black' },
      {
        ...label,
        ...numberBox,
        text: String(questionNumber),
        isBold: true,
        align: 'center',
        ink: 'white',
      },
      { ...label, text: title, x: titleX, width: dateX - titleX, align: 'left' },
      { ...label, text: date, x: dateX, width: DATE_WIDTH, align: 'right' },
      createHorizontalLine(0, CONTENT_WIDTH_DOTS, LABEL_HEIGHT + 6),
    ],
  };
}

function buildWorkSpace(lineCount: number): StripBlock[] {
  const line: StripBlock[] = [createSpacer(WORK_LINE_HEIGHT), { type: 'rule', style: 'dotted' }];
  return Array.from({ length: lineCount }, () => line).flat();
}

function buildAnswer({ answerBlocks }: MistakeEntry, label: string): StripBlock[] {
  if (answerBlocks.length === 0) return [];
  const labelBlock: StripBlock = { type: 'text', text: label, size: LABEL_SIZE, isBold: true };
  return [{ type: 'group', blocks: [createSpacer(10), labelBlock, ...answerBlocks] }];
}

function buildAnswerKey(entries: MistakeEntry[], t: TFunction): StripBlock[] {
  const answers = entries.flatMap((entry, index) =>
    buildAnswer(entry, t('mistakes.print.numberedAnswer', { questionNumber: index + 1 })),
  );
  if (answers.length === 0) return [];
  return [createSpacer(QUESTION_GAP), { type: 'rule', style: 'tear' }, ...answers];
}

/** Builds one strip of numbered questions. A question is not split between jobs. */
export function buildMistakeStrip(
  entries: MistakeEntry[],
  { answerPosition, workLineCount }: MistakePrintOptions,
  t: TFunction,
): StripDocument {
  const questions = entries.map((entry, index): StripBlock => ({
    type: 'group',
    blocks: [
      createSpacer(index === 0 ? 0 : QUESTION_GAP),
      buildHeader(entry, index + 1, t),
      ...entry.stemBlocks,
      ...buildWorkSpace(workLineCount),
      ...(answerPosition === 'inline' ? buildAnswer(entry, t('mistakes.answer')) : []),
    ],
  }));
  const answerKey = answerPosition === 'tearOff' ? buildAnswerKey(entries, t) : [];
  return { blocks: [...questions, ...answerKey] };
}
