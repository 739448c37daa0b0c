import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';

import type { AffineMatrix, Box } from '@/types/shape';

import { createTranslation, multiplyMatrices } from '../matrix';
import type { FormulaMark, FormulaPiece, MarkPlacement } from './formulaPiece';

const UNITS_PER_EM = 1000;
/** The width that MathJax's style sheet gives to table rules. */
const DEFAULT_STROKE_WIDTH = 70;

function getChildren(element: LiteElement): LiteElement[] {
  return element.children.filter((child) => 'attributes' in child);
}

function getAttribute(element: LiteElement, name: string): string {
  return String(element.attributes[name] ?? '');
}

function getLengths(element: LiteElement, ...names: string[]): number[] {
  return names.map((name) => parseFloat(getAttribute(element, name)) || 0);
}

function parseNumbers(list: string): number[] {
  return list
    .trim()
    .split(/[\s,]+/)
    .map(Number);
}

function createMatrix(functionName: string, values: number[]): AffineMatrix {
  const [first] = values;
  if (functionName === 'translate') return createTranslation(first, values.at(1) ?? 0);
  if (functionName === 'scale') return [first, 0, 0, values.at(1) ?? first, 0, 0];
  if (functionName !== 'rotate') throw new Error(`Unsupported SVG transform ${functionName}`);
  const angle = (first * Math.PI) / 180;
  return [Math.cos(angle), Math.sin(angle), -Math.sin(angle), Math.cos(angle), 0, 0];
}

function applyTransformAttribute(
  parentTransform: AffineMatrix,
  element: LiteElement,
): AffineMatrix {
  return [...getAttribute(element, 'transform').matchAll(/(\w+)\(([^)]*)\)/g)]
    .map(([, functionName, values]) => createMatrix(functionName, parseNumbers(values)))
    .reduce(multiplyMatrices, parentTransform);
}

/** Returns the viewport of a nested svg element, which is never rotated, in em. */
function getViewport(
  element: LiteElement,
  [scaleX, , , scaleY, offsetX, offsetY]: AffineMatrix,
): Box {
  const [x, y, width, height] = getLengths(element, 'x', 'y', 'width', 'height');
  return {
    x: offsetX + scaleX * x,
    y: offsetY + Math.min(scaleY * y, scaleY * (y + height)),
    width: scaleX * width,
    height: Math.abs(scaleY) * height,
  };
}

function readPlainText(element: LiteElement): string {
  if (element.kind === 'text')
    return element.children.map((child) => ('value' in child ? child.value : '')).join('');
  const codePoint = getAttribute(element, 'data-c');
  if (codePoint) return String.fromCodePoint(parseInt(codePoint, 16)).normalize('NFKC');
  const parts = getChildren(element).map(readPlainText).filter(Boolean);
  const separator = { mfrac: '/', msup: '^' }[getAttribute(element, 'data-mml-node')];
  if (!separator) return parts.join('');
  return parts.map((part) => (/^[^(].*[+−]/.test(part) ? `(${part})` : part)).join(separator);
}

function readMarks(element: LiteElement, parent: MarkPlacement): FormulaMark[] {
  const placement = { ...parent, transform: applyTransformAttribute(parent.transform, element) };
  const strokeWidth = getLengths(element, 'stroke-width')[0] || DEFAULT_STROKE_WIDTH;
  const outline =
    getAttribute(element, 'fill') === 'none' || getAttribute(element, 'data-frame')
      ? { strokeWidth }
      : {};

  switch (element.kind) {
    case 'path': {
      const data = getAttribute(element, 'd');
      return data ? [{ type: 'path', data, ...outline, ...placement }] : [];
    }
    case 'rect': {
      const [x, y, width, height] = getLengths(element, 'x', 'y', 'width', 'height');
      return [
        { type: 'path', data: `M${x} ${y}h${width}v${height}H${x}z`, ...outline, ...placement },
      ];
    }
    case 'line': {
      const [x1, y1, x2, y2] = getLengths(element, 'x1', 'y1', 'x2', 'y2');
      return [{ type: 'path', data: `M${x1} ${y1}L${x2} ${y2}`, strokeWidth, ...placement }];
    }
    case 'text': {
      const [fontSize] = getLengths(element, 'font-size');
      return [{ type: 'text', text: readPlainText(element), fontSize, ...placement }];
    }
    case 'svg': {
      const [x, y] = getLengths(element, 'x', 'y');
      const [viewX, viewY] = parseNumbers(getAttribute(element, 'viewBox'));
      placement.clip = getViewport(element, placement.transform);
      placement.transform = multiplyMatrices(
        placement.transform,
        createTranslation(x - viewX, y - viewY),
      );
    }
  }
  if (getAttribute(element, 'data-mml-node') === 'mn')
    placement.numberText = readPlainText(element);
  return getChildren(element).flatMap((child) => readMarks(child, placement));
}

function readPiece(svg: LiteElement): FormulaPiece {
  const viewBox = getAttribute(svg, 'viewBox');
  if (!viewBox) throw new Error('The formula has no viewBox, because its width is a percentage');
  const [left, top, width, height] = parseNumbers(viewBox).map((units) => units / UNITS_PER_EM);
  const transform: AffineMatrix = [1 / UNITS_PER_EM, 0, 0, 1 / UNITS_PER_EM, -left, 0];
  const marks = getChildren(svg).flatMap((child) => readMarks(child, { transform }));
  return { width, ascent: -top, descent: height + top, marks, plainText: readPlainText(svg) };
}

/** Returns the space at a possible line break, in em. Sizes 1 to 5 are TeX's 2/18 to 6/18 em. */
function getBreakWidth(element: LiteElement): number {
  const [size] = getLengths(element, 'size');
  return size === 0 ? 0 : (size + 1) / 18;
}

/** Converts MathJax's SVG output to plain data, which both Skia and react-native-svg can draw. */
export function readFormulaLines(container: LiteElement): FormulaPiece[][] {
  const lines: FormulaPiece[][] = [[]];
  for (const element of getChildren(container)) {
    const line = lines[lines.length - 1];
    if (element.kind === 'svg') line.push(readPiece(element));
    else if (getAttribute(element, 'newline')) lines.push([]);
    else if (line.length > 0) line[line.length - 1].width += getBreakWidth(element);
  }
  return lines.filter((line) => line.length > 0);
}
