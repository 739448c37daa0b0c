import { MathJaxTexFont } from '@mathjax/mathjax-tex-font/js/svg.js';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/extpfeil/ExtpfeilConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import type { Box } from './box.js';
import { drawSvgElement, parseNumbers } from './drawSvgElement.js';

const UNITS_PER_EM = 1000;
/** Enlarges the TeX font, whose letters are smaller than Noto Sans SC's at the same size. */
const FORMULA_SCALE = 1.1;
/** The width of an <mjx-break> element, by its size attribute. */
const BREAK_WIDTH_UNITS = [0, 111, 167, 222, 278, 333];
/** Thickens hairlines, which would otherwise vanish on a thermal printer. */
const STROKE_WIDTH_UNITS = 18;

/** A part of a formula between permitted line breaks. */
interface FormulaPart {
  svg: LiteElement;
  leadingSpaceUnits: number;
}

RegisterHTMLHandler(liteAdaptor());
const mathDocument = mathjax.document('', {
  InputJax: new TeX({
    packages: ['base', 'ams', 'extpfeil'],
    formatError: (input: { latex: string }, error: { message: string }) => {
      throw new Error(`Invalid LaTeX "${input.latex}": ${error.message}`);
    },
  }),
  OutputJax: new SVG({ fontData: MathJaxTexFont, fontCache: 'none', linebreaks: { inline: true } }),
});

/** Every question is in two papers, so this halves the typesetting. */
const partsByLatex = new Map<string, FormulaPart[]>();

function typesetFormula(latex: string): FormulaPart[] {
  // Display style keeps fractions at full size. \rm, unlike \mathrm, lets an equation break.
  const source = `\\displaystyle ${latex.replace(/^\\mathrm\{((?:[^{}]|\{[^{}]*\})*)\}$/, '\\rm $1')}`;
  const container = mathDocument.convert(source, { display: false }) as LiteElement;
  const children = container.children as LiteElement[];
  return children.flatMap((child, index) => {
    if (child.kind !== 'svg') return [];
    const breakSize = Number(children[index - 1]?.attributes.size);
    return { svg: child, leadingSpaceUnits: BREAK_WIDTH_UNITS[breakSize] ?? 0 };
  });
}

/** Returns a box for each breakable part of `latex`. A part wider than `maxWidth` is shrunk. */
export function createFormulaBoxes(latex: string, fontSize: number, maxWidth: number): Box[] {
  const parts = partsByLatex.get(latex) ?? typesetFormula(latex);
  partsByLatex.set(latex, parts);
  return parts.map(({ svg, leadingSpaceUnits }) => {
    const [, top = 0, svgWidth = 0, height = 0] = parseNumbers(svg.attributes.viewBox);
    const width = leadingSpaceUnits + svgWidth;
    const scale = Math.min((fontSize * FORMULA_SCALE) / UNITS_PER_EM, maxWidth / width);
    return {
      width: width * scale,
      ascent: -top * scale,
      descent: (height + top) * scale,
      drawAt(document, x, baselineY) {
        document.save().translate(x, baselineY).scale(scale).translate(leadingSpaceUnits, 0);
        document.lineWidth(STROKE_WIDTH_UNITS).lineJoin('round');
        for (const child of svg.children) drawSvgElement(document, child as LiteElement);
        document.restore();
      },
    };
  });
}
