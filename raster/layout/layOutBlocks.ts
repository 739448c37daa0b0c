import type { DrawingBlock, RuleBlock, StripBlock } from '@/types/strip';
import { MAX_JOB_ROW_COUNT, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import { buildBarcodeDrawing } from '../barcode';
import { layOutPageBlock } from '../page/layOutPageBlock';
import type { RenderScope } from '../renderScope';
import { layOutBanner } from './layOutBanner';
import { layOutDrawing } from './layOutDrawing';
import { layOutImage } from './layOutImage';
import { layOutTable } from './layOutTable';
import { layOutText } from './layOutText';
import { stackLayouts, type Layout } from './layout';

function buildRuleDrawing({ style }: RuleBlock, width: number): DrawingBlock {
  if (style === 'tear') {
    return {
      type: 'drawing',
      height: 32,
      shapes: [
        { type: 'text', text: '✂', x: 0, y: 0, width: 28, height: 32 },
        { type: 'line', x1: 30, y1: 16, x2: width, y2: 16, dash: [10, 6] },
      ],
    };
  }
  const dash: [number, number] | undefined = style === 'dotted' ? [2, 4] : undefined;
  return {
    type: 'drawing',
    height: 2,
    shapes: [{ type: 'line', x1: 0, y1: 1, x2: width, y2: 1, dash }],
  };
}

async function layOutGroup(
  scope: RenderScope,
  blocks: StripBlock[],
  width: number,
): Promise<Layout> {
  const layout = await layOutBlocks(scope, blocks, width);
  // A job's vertical margins equal its side margins.
  const fitsInJob = layout.height + (STRIP_WIDTH_DOTS - width) <= MAX_JOB_ROW_COUNT;
  return fitsInJob ? { ...layout, splitRows: [] } : layout;
}

async function layOutBlock(scope: RenderScope, block: StripBlock, width: number): Promise<Layout> {
  switch (block.type) {
    case 'text':
      return layOutText(scope, block, width);
    case 'banner':
      return layOutBanner(scope, block, width);
    case 'image':
      return block.binarizationMode === 'page'
        ? layOutPageBlock(scope, block, (blocks) => layOutBlocks(scope, blocks, width))
        : layOutImage(scope, block, width);
    case 'table':
      return layOutTable(scope, block, width);
    case 'barcode':
      return layOutDrawing(scope, buildBarcodeDrawing(block, width));
    case 'rule':
      return layOutDrawing(scope, buildRuleDrawing(block, width));
    case 'spacer':
      return { height: Math.ceil(block.height), sections: [], splitRows: [] };
    case 'group':
      return layOutGroup(scope, block.blocks, width);
    case 'drawing':
      return layOutDrawing(scope, block);
  }
}

/** Measures and stacks `blocks` in a column that is `width` dots wide. */
export async function layOutBlocks(
  scope: RenderScope,
  blocks: StripBlock[],
  width: number,
): Promise<Layout> {
  const layouts: Layout[] = [];
  for (const block of blocks) {
    await scope.yieldIfDue();
    layouts.push(await layOutBlock(scope, block, width));
  }
  return stackLayouts(layouts);
}
