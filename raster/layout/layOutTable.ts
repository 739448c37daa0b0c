import type { TableBlock } from '@/types/strip';
import type { StyledText } from '@/types/styledText';

import { createFillPaint, createStrokePaint } from '../paint';
import type { RenderScope } from '../renderScope';
import { typesetText } from '../text/typesetText';
import { createLayout, paintAt, stackLayouts, type Layout } from './layout';

const BORDER_WIDTH = 2;
const CELL_PADDING = 4;
const COLUMN_GAP = 8;

/** Divides `width` among columns with `gap` dots between them and `inset` dots at both sides. */
function measureColumns(weights: number[], width: number, gap: number, inset: number) {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  const dotsPerWeight = (width - 2 * inset - gap * (weights.length - 1)) / totalWeight;
  let nextX = inset;
  return weights.map((weight) => {
    const x = Math.round(nextX);
    nextX += weight * dotsPerWeight + gap;
    return { x, width: Math.round(nextX) - gap - x };
  });
}

export async function layOutTable(
  scope: RenderScope,
  table: TableBlock,
  width: number,
): Promise<Layout> {
  const { skia } = scope;
  const { hasBorders, minRowHeight = 0, verticalAlign = hasBorders ? 'middle' : 'top' } = table;
  const border = hasBorders ? BORDER_WIDTH : 0;
  const padding = hasBorders ? CELL_PADDING : 0;
  const columns = measureColumns(
    table.columnWeights,
    width,
    hasBorders ? border : COLUMN_GAP,
    border,
  );
  const fillPaint = createFillPaint(scope, 'black');
  const borderPaint = createStrokePaint(scope, 'black', BORDER_WIDTH);

  /** A row includes its top border, and only the last row includes its bottom border. */
  async function layOutRow(row: StyledText[], isLast: boolean): Promise<Layout> {
    const texts = await Promise.all(
      columns.map((column, index) =>
        typesetText(scope, row.at(index) ?? { text: '' }, column.width - 2 * padding),
      ),
    );
    const height = Math.max(
      minRowHeight - border,
      ...texts.map((text) => text.height + 2 * padding),
    );
    return createLayout(height + (isLast ? 2 : 1) * border, (canvas) => {
      columns.forEach(({ x, width }, index) => {
        const text = texts[index];
        const offset = verticalAlign === 'top' ? padding : Math.floor((height - text.height) / 2);
        if (row.at(index)?.isInverted)
          canvas.drawRect(skia.XYWHRect(x, border, width, height), fillPaint);
        if (hasBorders) {
          const outline = skia.XYWHRect(
            x - border / 2,
            border / 2,
            width + border,
            height + border,
          );
          canvas.drawRect(outline, borderPaint);
        }
        paintAt(canvas, x + padding, border + offset, text.paintContent);
      });
    });
  }

  const rowLayouts: Layout[] = [];
  for (const [index, row] of table.rows.entries()) {
    await scope.yieldIfDue();
    rowLayouts.push(await layOutRow(row, index === table.rows.length - 1));
  }
  return stackLayouts(rowLayouts);
}
