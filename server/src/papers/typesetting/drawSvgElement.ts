import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';

/** Parses an attribute such as `viewBox`, or the arguments of a transform. */
export function parseNumbers(value: unknown): number[] {
  return typeof value === 'string' ? value.split(/[ ,]+/).map(Number) : [];
}

function applyTransform(document: PDFKit.PDFDocument, transform: string): void {
  for (const [, name, values] of transform.matchAll(/(\w+)\((.*?)\)/g)) {
    const [x = 0, y] = parseNumbers(values);
    if (name === 'translate') document.translate(x, y ?? 0);
    else if (name === 'scale') document.scale(x, y ?? x);
    else throw new Error(`Unsupported SVG transform "${transform}"`);
  }
}

/** Draws the subset of SVG that MathJax emits for the TeX font, and throws on anything else. */
export function drawSvgElement(document: PDFKit.PDFDocument, element: LiteElement): void {
  const attributes = element.attributes as Partial<Record<string, string>>;
  const [x = 0, y = 0, width = 0, height = 0] = ['x', 'y', 'width', 'height'].map((name) =>
    Number(attributes[name] ?? 0),
  );
  const changesState = attributes.transform !== undefined || element.kind === 'svg';
  if (changesState) document.save();
  applyTransform(document, attributes.transform ?? '');
  if (element.kind === 'path') {
    if (attributes.d) document.path(attributes.d).fillAndStroke();
  } else if (element.kind === 'rect') {
    document.rect(x, y, width, height).fillAndStroke();
  } else if (element.kind === 'svg') {
    // A nested viewport clips the stretched part of an arrow or a bracket.
    const [viewX = 0, viewY = 0] = parseNumbers(attributes.viewBox);
    document.rect(x, y, width, height).clip();
    document.translate(x - viewX, y - viewY);
  } else if (element.kind !== 'g') {
    throw new Error(`Unsupported SVG element <${element.kind}>`);
  }
  for (const child of element.children) drawSvgElement(document, child as LiteElement);
  if (changesState) document.restore();
}
