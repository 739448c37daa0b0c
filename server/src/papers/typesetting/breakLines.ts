import { LineBreaker } from 'linebreak';
import type { Box } from './box.js';
import { createFormulaBoxes } from './formulaBoxes.js';
import { createTextBoxes, type TextStyle } from './textBoxes.js';

/** Literal text, or a part of a formula. */
type Inline = string | Box;

const FORMULA_PATTERN = /(?<!\\)\$(.+?)(?<!\\)\$/gs;
const OBJECT_REPLACEMENT_CHARACTER = '\uFFFC';

/** Places inlines side by side. Adjacent strings are drawn as one, which keeps the PDF small. */
function joinInlines(inlines: Inline[], style: TextStyle): Box {
  const boxes: Box[] = [];
  let text = '';
  for (const inline of inlines) {
    if (typeof inline === 'string') {
      text += inline;
    } else {
      boxes.push(...createTextBoxes(text, style), inline);
      text = '';
    }
  }
  boxes.push(...createTextBoxes(text, style));
  return {
    width: boxes.reduce((sum, box) => sum + box.width, 0),
    ascent: Math.max(0, ...boxes.map((box) => box.ascent)),
    descent: Math.max(0, ...boxes.map((box) => box.descent)),
    drawAt(document, x, baselineY) {
      let boxX = x;
      for (const box of boxes) {
        box.drawAt(document, boxX, baselineY);
        boxX += box.width;
      }
    },
  };
}

/** Splits a paragraph at the line break opportunities of Unicode Standard Annex 14. */
function splitIntoWords(paragraph: string, fontSize: number, maxWidth: number): Inline[][] {
  const formulas: Box[][] = [];
  const text = paragraph
    .replace(FORMULA_PATTERN, (_, latex: string) => {
      formulas.push(createFormulaBoxes(latex, fontSize, maxWidth));
      return OBJECT_REPLACEMENT_CHARACTER;
    })
    .replaceAll('\\$', '$');
  // Double quotation marks break as Chinese brackets do. By default they bind on both sides.
  const lineBreaker = new LineBreaker(text.replaceAll('“', '「').replaceAll('”', '」'));
  return [...lineBreaker].map(({ position, substring }) =>
    text
      .slice(position - substring.length, position)
      .split(OBJECT_REPLACEMENT_CHARACTER)
      .flatMap((part, index) => (index === 0 ? [part] : [...(formulas.shift() ?? []), part])),
  );
}

/** Wraps text with `$…$` formulas. A formula is split only if it is wider than `maxWidth`. */
export function breakLines(text: string, style: TextStyle, maxWidth: number): Box[] {
  const measureWidth = (inlines: Inline[]) => joinInlines(inlines, style).width;
  return text.split('\n').flatMap((paragraph) => {
    const words = splitIntoWords(paragraph, style.fontSize, maxWidth).flatMap((word) =>
      measureWidth(word) > maxWidth ? word.map((inline) => [inline]) : [word],
    );
    const lines: Inline[][] = [];
    let remainingWidth = -1;
    for (const word of words) {
      const wordWidth = measureWidth(word);
      if (wordWidth > remainingWidth) {
        lines.push([]);
        remainingWidth = maxWidth;
      }
      lines.at(-1)?.push(...word);
      remainingWidth -= wordWidth;
    }
    return lines.map((line) => joinInlines(line, style));
  });
}
