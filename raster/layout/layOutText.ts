import type { TextBlock } from '@/types/strip';

import { createFillPaint } from '../paint';
import type { RenderScope } from '../renderScope';
import { typesetText } from '../text/typesetText';
import { createLayout, paintAt, type Layout } from './layout';

const INVERTED_PADDING = { x: 8, y: 4 };

export async function layOutText(
  scope: RenderScope,
  block: TextBlock,
  width: number,
): Promise<Layout> {
  const padding = block.isInverted ? INVERTED_PADDING : { x: 0, y: 0 };
  const text = await typesetText(scope, block, width - 2 * padding.x);
  const height = text.height + 2 * padding.y;
  const background = block.isInverted ? createFillPaint(scope, 'black') : null;
  const layout = createLayout(height, (canvas) => {
    if (background) canvas.drawRect(scope.skia.XYWHRect(0, 0, width, height), background);
    paintAt(canvas, padding.x, padding.y, text.paintContent);
  });
  const lineTops = text.paragraph.getLineMetrics().map(({ baseline, ascent }) => baseline - ascent);
  return { ...layout, splitRows: lineTops.slice(1).map((top) => padding.y + Math.round(top)) };
}
