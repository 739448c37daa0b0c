import type { PageBlock, StripBlock } from '@/types/strip';

import { type Layout, stackLayouts } from '../layout/layout';
import type { RenderScope } from '../renderScope';
import { renderPage } from './index';

function buildStripHeader(index: number, stripCount: number): StripBlock[] {
  const label: StripBlock = {
    type: 'text',
    text: `${index + 1} / ${stripCount}`,
    size: 20,
    align: 'center',
  };
  return index === 0 ? [label] : [{ type: 'rule', style: 'tear' }, label];
}

/** Renders a page for `renderStrip`. Several strips are numbered and separated by tear lines. */
export async function layOutPageBlock(
  scope: RenderScope,
  { uri, pageSettings }: PageBlock,
  layOutHeader: (blocks: StripBlock[]) => Promise<Layout>,
): Promise<Layout> {
  const strips = await renderPage(scope.parent, uri, pageSettings);
  await scope.yieldIfDue();
  const layouts: Layout[] = [];
  for (const [index, { bitmap, splitRowIndexes }] of strips.entries()) {
    if (strips.length > 1) layouts.push(await layOutHeader(buildStripHeader(index, strips.length)));
    const height = bitmap.rowCount;
    layouts.push({ height, sections: [{ top: 0, height, bitmap }], splitRows: splitRowIndexes });
  }
  return stackLayouts(layouts);
}
