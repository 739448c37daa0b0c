import type { BoxNode, IconNode, TextNode, ViewBlock, ViewNode } from '@/types/view';

import { getHeadlineSize } from './textSize';

type Style = BoxNode['style'];
type TextOptions = Omit<TextNode, 'type' | 'text'>;

/** A container leaves out the children that an empty field produced. */
export type Child = ViewNode | undefined | false | '';

export const BLACK_FILL: Style = { backgroundColor: 'black' };
export const CENTERED: Style = { alignItems: 'center', justifyContent: 'center' };
export const FLEXIBLE: Style = { flex: 1 };

export function createBox(style: Style, ...children: Child[]): BoxNode {
  return { type: 'box', style, children: children.filter((child) => typeof child === 'object') };
}

export function createRow(style: Style, ...children: Child[]): BoxNode {
  return createBox({ flexDirection: 'row', alignItems: 'center', ...style }, ...children);
}

export function createSquare(size: number, style: Style, ...children: Child[]): BoxNode {
  return createBox({ width: size, height: size, ...CENTERED, ...style }, ...children);
}

export function createCircle(size: number, style: Style, ...children: Child[]): BoxNode {
  return createSquare(size, { borderRadius: size / 2, ...style }, ...children);
}

export function createRule(style: Style = {}): BoxNode {
  return createBox({ height: 2, ...BLACK_FILL, ...style });
}

export function createText(text: string, options: TextOptions = {}): TextNode | undefined {
  return text === '' ? undefined : { type: 'text', text, ...options };
}

/** Bold, centred text, as large as `width` and `maxSize` allow. */
export function createHeadline(
  text: string,
  width: number,
  maxSize: number,
  options?: TextOptions,
) {
  const size = getHeadlineSize(text, width, maxSize);
  return createText(text, { size, lineHeight: 1.25, isBold: true, align: 'center', ...options });
}

export function createCaption(text: string, options?: TextOptions) {
  return createText(text, { size: 20, align: 'center', ...options });
}

export function createIcon(
  name: IconNode['name'],
  size: number,
  options?: { isInverted: boolean },
): IconNode {
  return { type: 'icon', name, size, ...options };
}

/** A rule with `ornaments` in its middle. */
export function createDivider(style: Style, ...ornaments: Child[]): BoxNode {
  return createRow({ gap: 8, ...style }, createRule(FLEXIBLE), ...ornaments, createRule(FLEXIBLE));
}

export function createViewBlock(node: ViewNode): ViewBlock {
  return { type: 'view', node };
}
