import type { IconNode, PathNode } from '@/types/view';
import { CONTENT_WIDTH_DOTS } from '@/utils/stripGeometry';

import { createBox, type Child } from './nodes';

type PathOptions = Omit<PathNode, 'type' | 'data' | 'width' | 'height'>;

/** The icons that a user can put on a label or tag. */
export const MOTIFS = {
  leaf: 'sprout',
  star: 'star',
  heart: 'heart',
  flower: 'flower',
  food: 'silverware-fork-knife',
  cake: 'cake-variant',
  book: 'book-open-page-variant',
  box: 'package-variant-closed',
  clothes: 'tshirt-crew',
  medicine: 'pill',
  tools: 'tools',
  paw: 'paw',
} satisfies Record<string, IconNode['name']>;

export function createPath(
  data: string,
  width: number,
  height: number,
  options: PathOptions,
): PathNode {
  return { type: 'path', data, width, height, ...options };
}

/** Joins the path data of `count` segments. */
export function repeatPath(count: number, getSegment: (index: number) => string): string {
  return Array.from({ length: Math.ceil(count) }, (_, index) => getSegment(index)).join('');
}

export function createDashedRule(width = CONTENT_WIDTH_DOTS, dashLength = 2): PathNode {
  const period = dashLength + 4;
  const data = repeatPath(width / period, (index) => `M${index * period} 1h${dashLength}`);
  return createPath(data, width, 2, { strokeWidth: 2 });
}

export function createZigzag(): PathNode {
  const data = `M0 12${'l10 -10l10 10'.repeat(CONTENT_WIDTH_DOTS / 20)}`;
  return createPath(data, CONTENT_WIDTH_DOTS, 14, { strokeWidth: 3 });
}

export function createWave(width = CONTENT_WIDTH_DOTS): PathNode {
  return createPath(`M0 7${repeatPath(width / 24, () => 'q6 -9 12 0t12 0')}`, width, 14, {
    strokeWidth: 3,
  });
}

export function createStripes(width: number, height: number, stripeWidth: number): PathNode {
  const period = 2 * stripeWidth;
  const data = repeatPath(
    (width + height) / period,
    (index) => `M${index * period} 0h${stripeWidth}l${-height} ${height}h${-stripeWidth}z`,
  );
  return createPath(data, width, height, { fill: 'black' });
}

const CAT_HEAD = 'M34 62Q32 40 40 28L40 4L62 17Q80 12 98 17L120 4L120 28Q128 40 126 62';
const CAT_FACE =
  'M57 39q6 -8 12 0M91 39q6 -8 12 0M70 48q5 7 10 -2q5 9 10 2M18 36l26 5M18 49l26 -2M142 36l-26 5M142 49l-26 -2';
const CAT_PAWS =
  'M22 63a15 11 0 1 0 30 0a15 9 0 1 0 -30 0M108 63a15 11 0 1 0 30 0a15 9 0 1 0 -30 0';

/** A rounded frame with a cat's head and paws on its top edge. */
export function createCatFrame(...children: Child[]) {
  const style = { position: 'absolute', top: 0, left: 100 } as const;
  return createBox(
    { paddingTop: 61 },
    createBox({ borderWidth: 3, borderRadius: 26, padding: 17, gap: 4 }, ...children),
    createPath(CAT_HEAD + CAT_FACE, 160, 78, { strokeWidth: 3, style }),
    createPath(CAT_PAWS, 160, 78, { strokeWidth: 3, fill: 'white', style }),
  );
}

/** A thick frame around a thin one. Its content is 308 dots wide. */
export function createDoubleFrame(...children: Child[]) {
  return createBox(
    { borderWidth: 4, padding: 4 },
    createBox({ borderWidth: 2, padding: 16, gap: 6 }, ...children),
  );
}
