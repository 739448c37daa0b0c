import { CONTENT_WIDTH_DOTS, STRIP_MARGIN_DOTS, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import type { PageAnalysis } from '../analysis/analyzePage';
import type { Figure } from '../analysis/groupParagraphs';
import { getCenterX, getHeight, getWidth } from '../bounds';
import {
  BODY_CHARACTER_DOTS,
  MIN_CHARACTER_DOTS,
  type Placement,
  placeSideways,
  placeUpright,
  type StripLayout,
} from './placement';
import { type PositionedWord, wrapParagraph } from './wrapParagraph';

/** A multiple of the character size. */
const LINE_HEIGHT = 1.4;
// Lengths in dots.
const MIN_ROW_GAP = 4;
const PARAGRAPH_GAP = 8;
/** A figure with fewer parts is a plain drawing, which is legible at any size. */
const MIN_TABLE_PART_COUNT = 16;

function placeFigure(figure: Figure, characterSize: number, y: number): Placement {
  const bodyScale = BODY_CHARACTER_DOTS / characterSize;
  const uprightScale = Math.min(bodyScale, CONTENT_WIDTH_DOTS / getWidth(figure));
  const sidewaysScale = Math.min(bodyScale, CONTENT_WIDTH_DOTS / getHeight(figure));
  const isSideways =
    figure.parts.length >= MIN_TABLE_PART_COUNT &&
    uprightScale * characterSize < 0.8 * MIN_CHARACTER_DOTS &&
    sidewaysScale > 1.25 * uprightScale;
  const placement = isSideways
    ? placeSideways(
        figure,
        sidewaysScale,
        (STRIP_WIDTH_DOTS - getHeight(figure) * sidewaysScale) / 2,
        y,
      )
    : placeUpright(
        figure,
        uprightScale,
        (STRIP_WIDTH_DOTS - getWidth(figure) * uprightScale) / 2,
        y,
      );
  return { ...placement, sources: figure.parts };
}

/** Puts a word on `baseline`, sheared so that the curl of its line is undone. */
function placeWord(
  { word, source, scale, x }: PositionedWord,
  rowX: number,
  baseline: number,
): Placement {
  const offsetY = baseline - (word.baseline - word.slope * getCenterX(word)) * scale;
  const shear = (Math.abs(word.slope) * getWidth(source)) / 2;
  return {
    sources: [source],
    matrix: [scale, -word.slope * scale, 0, scale, rowX + x - word.left * scale, offsetY],
    scale,
    startRow: Math.floor(baseline + (source.top - word.baseline - shear) * scale),
    endRow: Math.ceil(baseline + (source.bottom - word.baseline + shear) * scale),
  };
}

/** Wraps the page's text at body size, with each figure whole on rows of its own. */
export function layOutReflow({ elements, characterSize }: PageAnalysis): StripLayout {
  const placements: Placement[] = [];
  const splitRowIndexes: number[] = [];
  let rowCount = 0;
  let baseline = -Infinity;

  function appendRow(rowPlacements: Placement[]): void {
    if (rowCount > 0) splitRowIndexes.push(rowCount);
    placements.push(...rowPlacements);
    rowCount = Math.max(...rowPlacements.map((placement) => placement.endRow));
  }

  for (const element of elements) {
    const elementGap = rowCount > 0 ? PARAGRAPH_GAP : 0;
    if (element.type === 'figure') {
      appendRow([placeFigure(element, characterSize, rowCount + elementGap)]);
      continue;
    }
    wrapParagraph(element, BODY_CHARACTER_DOTS / characterSize).forEach((row, rowIndex) => {
      const ascent = Math.max(...row.map(({ word, scale }) => (word.baseline - word.top) * scale));
      const characterDots = element.lines[0].characterSize * row[0].scale;
      const linePitch = Math.round(LINE_HEIGHT * Math.max(characterDots, BODY_CHARACTER_DOTS));
      baseline = Math.max(baseline + linePitch, Math.ceil(rowCount + MIN_ROW_GAP + ascent));
      if (rowIndex === 0) baseline += elementGap;
      const { x, width } = row[row.length - 1];
      const freeWidth = CONTENT_WIDTH_DOTS - x - width;
      const rowX =
        STRIP_MARGIN_DOTS +
        (element.isCentered ? freeWidth / 2 : Math.min(freeWidth, element.indent * row[0].scale));
      appendRow(row.map((word) => placeWord(word, rowX, baseline)));
    });
  }
  return { rowCount, placements, splitRowIndexes };
}
