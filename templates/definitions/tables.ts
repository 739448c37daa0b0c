import type { Shape } from '@/types/shape';
import type { DrawingBlock, TableBlock } from '@/types/strip';
import { clamp } from '@/utils/clamp';
import { CONTENT_WIDTH_DOTS } from '@/utils/stripGeometry';

import { buildTitleBlocks, createTextShape } from '../blocks';
import { listWeekdayNames } from '../calendarDates';
import { defineTemplate } from '../defineTemplate';
import {
  createChoiceField,
  createListField,
  createNumberField,
  createTextField,
  type TemplateContext,
} from '../fields';
import { resizeRow } from '../listRows';
import { estimateTextWidth, estimateWordWidth, MIN_TEXT_SIZE } from '../textSize';

/** The padding and border that a table block adds to each column. */
const COLUMN_OVERHEAD = 10;
const ROW_HEIGHT = 48;
/** In em. Leaves room for handwriting in an empty column, and for short lines of Chinese. */
const MIN_COLUMN_WIDTH = 2;
const MAX_UNWRAPPED_WIDTH = 5;
const SCHOOL_DAY_COUNT = 5;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the text size at which columns of `columnWidths` em fill the paper's width. */
function getFittingSize(columnWidths: number[]): number {
  const textWidth = CONTENT_WIDTH_DOTS - columnWidths.length * COLUMN_OVERHEAD - 2;
  return Math.floor(textWidth / sumValues(columnWidths));
}

function buildUprightTable(
  rows: string[][],
  columnWidths: number[],
  hasHeader: boolean,
): TableBlock {
  const size = clamp(getFittingSize(columnWidths), MIN_TEXT_SIZE, 24);
  return {
    type: 'table',
    hasBorders: true,
    minRowHeight: ROW_HEIGHT,
    columnWeights: columnWidths.map((width) => width * size + COLUMN_OVERHEAD),
    rows: rows.map((cells, rowIndex) =>
      cells.map((text) => ({
        text,
        size,
        lineHeight: 1.25,
        align: 'center',
        isInverted: hasHeader && rowIndex === 0,
      })),
    ),
  };
}

/** Draws a table turned 90° clockwise, so that its columns can be as wide as their text. */
function buildSidewaysTable(rows: string[][], columnLengths: number[]): DrawingBlock {
  const width = Math.floor((CONTENT_WIDTH_DOTS - 2) / rows.length);
  const shapes = rows.flatMap((cells, rowIndex) =>
    cells.flatMap((text, columnIndex): Shape[] => {
      const x = CONTENT_WIDTH_DOTS - 1 - (rowIndex + 1) * width;
      const y = 1 + sumValues(columnLengths.slice(0, columnIndex));
      const box = { x, y, width, height: columnLengths[columnIndex] };
      const isHeader = rowIndex === 0;
      return [
        { type: 'rect', ...box, strokeWidth: 2, fill: isHeader ? 'black' : undefined },
        createTextShape(text, box, {
          size: 22,
          isSideways: true,
          isBold: isHeader,
          ink: isHeader ? 'white' : 'black',
        }),
      ];
    }),
  );
  return { type: 'drawing', height: sumValues(columnLengths) + 2, shapes };
}

function estimateColumnWidth(cells: string[]): number {
  const widths = cells.map((cell) =>
    Math.max(estimateWordWidth(cell), Math.min(estimateTextWidth(cell), MAX_UNWRAPPED_WIDTH)),
  );
  return Math.max(MIN_COLUMN_WIDTH, ...widths);
}

const columnCountField = createNumberField({ min: 2, max: 5, defaultValue: 3 });

export const table = defineTemplate({
  fields: {
    title: createTextField({ maxLength: 40 }),
    columnCount: columnCountField,
    cells: createListField({
      isRequired: true,
      maxLength: 60,
      maxRowCount: 60,
      getColumnLabels: (_context, values) =>
        ['A', 'B', 'C', 'D', 'E'].slice(0, columnCountField.parseValue(values.columnCount ?? '')),
    }),
    blankRowCount: createNumberField({ min: 0, max: 30, defaultValue: 0 }),
    firstRow: createChoiceField(['heading', 'plain']),
  },
  buildBlocks({ title, columnCount, cells, blankRowCount, firstRow }) {
    const rows = Array.from({ length: cells.length + blankRowCount }, (_, index) =>
      resizeRow(cells.at(index) ?? [], columnCount),
    );
    const columnWidths = rows[0].map((_, index) =>
      estimateColumnWidth(rows.map((row) => row[index])),
    );
    return [
      ...buildTitleBlocks(title),
      buildUprightTable(rows, columnWidths, firstRow === 'heading'),
    ];
  },
});

function listSchoolDays({ language }: TemplateContext): string[] {
  return listWeekdayNames('shortWeekday', language).slice(0, SCHOOL_DAY_COUNT);
}

export const timetable = defineTemplate({
  fields: {
    title: createTextField({ maxLength: 40 }),
    lessons: createListField({
      maxLength: 20,
      maxRowCount: 12,
      keepsBlankRows: true,
      getColumnLabels: listSchoolDays,
    }),
    periodCount: createNumberField({ min: 1, max: 12, defaultValue: 6 }),
  },
  buildBlocks({ title, lessons, periodCount }, context) {
    const days = listSchoolDays(context);
    const periods = Array.from({ length: Math.max(periodCount, lessons.length) }, (_, index) => [
      String(index + 1),
      ...resizeRow(lessons.at(index) ?? [], SCHOOL_DAY_COUNT),
    ]);
    const rows = [['', ...days], ...periods];
    const dayWidth = estimateColumnWidth(rows.flat());
    const columnWidths = [estimateTextWidth(String(periods.length)), ...days.map(() => dayWidth)];
    const dayLength =
      Math.ceil(Math.max(...rows.flat().map(estimateTextWidth)) * 22) + COLUMN_OVERHEAD;
    return [
      ...buildTitleBlocks(title),
      getFittingSize(columnWidths) >= MIN_TEXT_SIZE
        ? buildUprightTable(rows, columnWidths, true)
        : buildSidewaysTable(rows, [40, ...days.map(() => dayLength)]),
    ];
  },
});
