import type { SkCanvas } from '@shopify/react-native-skia';

import type { MonoBitmap } from '@/types/bitmap';
import type { DitherStyle } from '@/types/picture';
import type { Alignment } from '@/types/styledText';

/** Draws with the origin at the content's top left. It is called once for each band. */
export type Painter = (canvas: SkCanvas) => void;

/** A range of rows that is either painted and binarized, or copied from finished bits. */
export type Section = { top: number; height: number } & (
  { paintContent: Painter; ditherStyle: DitherStyle } | { bitmap: MonoBitmap }
);

/** Measured content. Sections do not overlap, and all values are whole rows from its top. */
export interface Layout {
  height: number;
  sections: Section[];
  /** The rows at which a new job may start, in ascending order. */
  splitRows: number[];
}

export function createLayout(
  height: number,
  paintContent: Painter,
  ditherStyle: DitherStyle = 'none',
): Layout {
  const rowCount = Math.ceil(height);
  return {
    height: rowCount,
    sections: [{ top: 0, height: rowCount, paintContent, ditherStyle }],
    splitRows: [],
  };
}

/** Stacks layouts from top to bottom, allowing a split between any two. */
export function stackLayouts(layouts: Layout[]): Layout {
  const stack: Layout = { height: 0, sections: [], splitRows: [] };
  for (const { height, sections, splitRows } of layouts) {
    const top = stack.height;
    for (const section of sections) stack.sections.push({ ...section, top: top + section.top });
    for (const splitRow of [0, ...splitRows]) stack.splitRows.push(top + splitRow);
    stack.height += height;
  }
  return stack;
}

export interface RowRange {
  startRow: number;
  endRow: number;
}

/** Divides a layout into ranges of at most `maxRowCount` rows, at split rows where it has any. */
export function splitLayout({ height, splitRows }: Layout, maxRowCount: number): RowRange[] {
  const ranges: RowRange[] = [];
  for (let startRow = 0; startRow < height;) {
    const limit = startRow + maxRowCount;
    const candidates = [...splitRows, height].filter((row) => row > startRow && row <= limit);
    const endRow = candidates.pop() ?? limit;
    ranges.push({ startRow, endRow });
    startRow = endRow;
  }
  return ranges;
}

export function paintAt(canvas: SkCanvas, x: number, y: number, paintContent: Painter): void {
  canvas.save();
  canvas.translate(x, y);
  paintContent(canvas);
  canvas.restore();
}

/** Returns the whole-dot offset that aligns content with `freeWidth` dots to spare. */
export function getAlignmentOffset(align: Alignment, freeWidth: number): number {
  return Math.floor({ left: 0, center: freeWidth / 2, right: freeWidth }[align]);
}
