import type { PracticeCharacter } from '@/study/chinese/practiceCharacters';
import { STROKE_VIEWPORT_SIZE } from '@/study/chinese/strokeOrder';
import type { Ink, PathShape, Shape } from '@/types/shape';
import type { DrawingBlock, StripDocument } from '@/types/strip';
import { CONTENT_WIDTH_DOTS } from '@/utils/stripGeometry';

import {
  CELL_SIZE,
  CELLS_PER_ROW,
  createCellShapes,
  createPinyinShape,
  GRID_INSET,
  PINYIN_HEIGHT,
  type GridType,
} from './characterGrid';

export const MAX_CHARACTER_COPY_COUNT = 10;

export interface GridPracticeOptions {
  gridType: GridType;
  /** The number of cells after the model character. */
  copyCount: number;
  /** How many of those cells hold a halftone character to trace. */
  tracingCount: number;
  showsPinyin: boolean;
  showsStrokeOrder: boolean;
}

const GRID_X = (CONTENT_WIDTH_DOTS - CELLS_PER_ROW * CELL_SIZE) / 2;
const CHARACTER_PADDING = 6;
const CHARACTER_GAP = 10;
const STEP_SIZE = CELL_SIZE / 2;
const STEP_PADDING = 2;

function createStrokeShapes(
  strokePaths: string[],
  x: number,
  y: number,
  size: number,
  fill: Ink,
): PathShape[] {
  const scale = size / STROKE_VIEWPORT_SIZE;
  // The outline widens thin strokes, which would otherwise lose dots at 1 bit.
  const strokeWidth = fill === 'black' ? 0.5 : 1.5;
  return strokePaths.map((data) => ({
    type: 'path',
    data,
    transform: [scale, 0, 0, scale, x, y],
    fill,
    strokeWidth,
    strokeInk: fill,
  }));
}

function createCharacterShapes(
  { character, strokePaths }: PracticeCharacter,
  x: number,
  y: number,
  ink: Ink,
): Shape[] {
  if (strokePaths.length === 0) {
    return [
      {
        type: 'text',
        text: character,
        x,
        y,
        width: CELL_SIZE,
        height: CELL_SIZE,
        font: 'kai',
        size: 70,
        align: 'center',
        ink,
      },
    ];
  }
  return createStrokeShapes(
    strokePaths,
    x + CHARACTER_PADDING,
    y + CHARACTER_PADDING,
    CELL_SIZE - 2 * CHARACTER_PADDING,
    ink,
  );
}

/** The pinyin above the model character, and beside it the character after each stroke. */
function layOutCaption(
  { pinyin, strokePaths }: PracticeCharacter,
  { showsPinyin, showsStrokeOrder }: GridPracticeOptions,
): { height: number; shapes: Shape[] } {
  const pinyinWidth = showsPinyin ? CELL_SIZE : 0;
  const stepsPerRow = (CELLS_PER_ROW * CELL_SIZE - pinyinWidth) / STEP_SIZE;
  const stepCount = showsStrokeOrder ? strokePaths.length : 0;
  const height = Math.max(
    Math.ceil(stepCount / stepsPerRow) * STEP_SIZE,
    showsPinyin ? PINYIN_HEIGHT : 0,
  );
  const shapes: Shape[] = showsPinyin
    ? [createPinyinShape(pinyin, GRID_X, height - PINYIN_HEIGHT)]
    : [];
  for (let index = 0; index < stepCount; index++) {
    const x = GRID_X + pinyinWidth + (index % stepsPerRow) * STEP_SIZE + STEP_PADDING;
    const y = Math.floor(index / stepsPerRow) * STEP_SIZE + STEP_PADDING;
    shapes.push(
      ...createStrokeShapes(
        strokePaths.slice(0, index + 1),
        x,
        y,
        STEP_SIZE - 2 * STEP_PADDING,
        'black',
      ),
    );
  }
  return { height, shapes };
}

function buildCharacterBlock(
  character: PracticeCharacter,
  options: GridPracticeOptions,
): DrawingBlock {
  const { height: captionHeight, shapes } = layOutCaption(character, options);
  const cellCount = 1 + options.copyCount;
  for (let index = 0; index < cellCount; index++) {
    const x = GRID_X + (index % CELLS_PER_ROW) * CELL_SIZE;
    const y = captionHeight + GRID_INSET + Math.floor(index / CELLS_PER_ROW) * CELL_SIZE;
    shapes.push(...createCellShapes(x, y, options.gridType));
    if (index <= options.tracingCount) {
      shapes.push(...createCharacterShapes(character, x, y, index === 0 ? 'black' : 'halftone'));
    }
  }
  const gridHeight = Math.ceil(cellCount / CELLS_PER_ROW) * CELL_SIZE;
  return { type: 'drawing', height: captionHeight + gridHeight + CHARACTER_GAP, shapes };
}

export function buildGridPracticeStrip(
  characters: PracticeCharacter[],
  options: GridPracticeOptions,
): StripDocument {
  return { blocks: characters.map((character) => buildCharacterBlock(character, options)) };
}
