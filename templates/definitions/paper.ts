import type { DrawingBlock } from '@/types/strip';
import { CONTENT_WIDTH_DOTS, DOTS_PER_MM, STRIP_MARGIN_DOTS } from '@/utils/stripGeometry';

import { defineTemplate } from '../defineTemplate';
import { createChoiceField, createNumberField } from '../fields';
import { repeatPath } from '../ornaments';

const LINE_WIDTH = 2;
const GRID_DOT_SIZE = 3;
const FOUR_LINE_PITCH = 24;
const STAFF_LINE_PITCH = 16;

const lengthField = createNumberField({
  min: 30,
  max: 500,
  step: 10,
  defaultValue: 80,
  unit: 'mm',
});
const gridSpacingField = createNumberField({ min: 3, max: 11, defaultValue: 5, unit: 'mm' });

function drawRect(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

function drawLines(lineCount: number, top: number, pitch: number): string {
  return repeatPath(lineCount, (index) =>
    drawRect(0, top + index * pitch, CONTENT_WIDTH_DOTS, LINE_WIDTH),
  );
}

/** Returns the offsets of as many marks of `markSize` as fit, `pitch` apart and centred in `extent`. */
function listOffsets(extent: number, pitch: number, markSize: number): number[] {
  const gapCount = Math.floor((extent - markSize) / pitch);
  const start = Math.floor((extent - markSize - gapCount * pitch) / 2);
  return Array.from({ length: gapCount + 1 }, (_, index) => start + index * pitch);
}

/** Fills the paths of `drawPattern` on a strip that is `lengthMm` long with its margins. */
function buildPaper(lengthMm: number, drawPattern: (height: number) => string[]): DrawingBlock[] {
  const height = lengthMm * DOTS_PER_MM - 2 * STRIP_MARGIN_DOTS;
  const data = drawPattern(height).join('');
  return [{ type: 'drawing', height, shapes: [{ type: 'path', data, fill: 'black' }] }];
}

/** The grid may extend into each side margin by half a mark, so that nine 5 mm cells fit. */
function listColumnOffsets(pitch: number, markSize: number): number[] {
  return listOffsets(CONTENT_WIDTH_DOTS + markSize, pitch, markSize).map((x) => x - 1);
}

export const linedPaper = defineTemplate({
  fields: {
    length: lengthField,
    ruling: createChoiceField(['singleLine', 'fourLine']),
    spacing: createNumberField({
      min: 5,
      max: 14,
      defaultValue: 8,
      unit: 'mm',
      visibleWhen: { key: 'ruling', options: ['singleLine'] },
    }),
  },
  buildBlocks: ({ length, ruling, spacing }) =>
    buildPaper(length, (height) => {
      if (ruling === 'fourLine') {
        const groupOffsets = listOffsets(
          height,
          5 * FOUR_LINE_PITCH,
          3 * FOUR_LINE_PITCH + LINE_WIDTH,
        );
        // The third line is the baseline, and is twice as thick.
        return groupOffsets.map(
          (y) =>
            drawLines(4, y, FOUR_LINE_PITCH) +
            drawLines(1, y + 2 * FOUR_LINE_PITCH + LINE_WIDTH, 0),
        );
      }
      const pitch = spacing * DOTS_PER_MM;
      return listOffsets(height, pitch, LINE_WIDTH).map((y) => drawLines(1, y, 0));
    }),
});

export const squaredPaper = defineTemplate({
  fields: { length: lengthField, spacing: gridSpacingField },
  buildBlocks: ({ length, spacing }) =>
    buildPaper(length, (height) => {
      const pitch = spacing * DOTS_PER_MM;
      const columns = listColumnOffsets(pitch, LINE_WIDTH);
      const rows = listOffsets(height, pitch, LINE_WIDTH);
      const getExtent = (offsets: number[]) => (offsets.length - 1) * pitch + LINE_WIDTH;
      return [
        ...columns.map((x) => drawRect(x, rows[0], LINE_WIDTH, getExtent(rows))),
        ...rows.map((y) => drawRect(columns[0], y, getExtent(columns), LINE_WIDTH)),
      ];
    }),
});

export const dottedPaper = defineTemplate({
  fields: { length: lengthField, spacing: gridSpacingField },
  buildBlocks: ({ length, spacing }) =>
    buildPaper(length, (height) => {
      const pitch = spacing * DOTS_PER_MM;
      const columns = listColumnOffsets(pitch, GRID_DOT_SIZE);
      return listOffsets(height, pitch, GRID_DOT_SIZE).flatMap((y) =>
        columns.map((x) => drawRect(x, y, GRID_DOT_SIZE, GRID_DOT_SIZE)),
      );
    }),
});

export const staffPaper = defineTemplate({
  fields: { length: lengthField },
  buildBlocks: ({ length }) =>
    buildPaper(length, (height) => {
      const staffHeight = 4 * STAFF_LINE_PITCH + LINE_WIDTH;
      return listOffsets(height, 8 * STAFF_LINE_PITCH, staffHeight).flatMap((y) => [
        drawLines(5, y, STAFF_LINE_PITCH),
        drawRect(0, y, LINE_WIDTH, staffHeight),
        drawRect(CONTENT_WIDTH_DOTS - LINE_WIDTH, y, LINE_WIDTH, staffHeight),
      ]);
    }),
});
