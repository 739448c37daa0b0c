import './navigatorPolyfill';

import { MathJaxMhchemFontExtension } from '@mathjax/mathjax-mhchem-font-extension/js/svg.js';
import { MathJaxTexFont } from '@mathjax/mathjax-tex-font/js/svg.js';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import '@mathjax/src/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import '@mathjax/src/js/input/tex/extpfeil/ExtpfeilConfiguration.js';
import '@mathjax/src/js/input/tex/gensymb/GensymbConfiguration.js';
import '@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';

import type { FormulaPiece } from './formulaPiece';
import { readFormulaLines } from './readFormulaLines';

const PACKAGES = [
  'base',
  'ams',
  'boldsymbol',
  'cancel',
  'configmacros',
  'extpfeil',
  'gensymb',
  'mhchem',
];

/** Commands that school question banks use and MathJax does not define. */
const MACROS = {
  textcircled: [String.raw`{\bigcirc\mkern-13.5mu{#1}\mkern4.5mu}`, 1],
};

/** The height of "x" in the TeX font, in em. */
const X_HEIGHT = 0.442;

// Characters that the TeX font lacks, such as ① and ℃, are one em wide in the print fonts.
RegisterHTMLHandler(liteAdaptor({ unknownCharWidth: 1 }));
MathJaxTexFont.addExtension(MathJaxMhchemFontExtension);

const input = new TeX({
  packages: PACKAGES,
  macros: MACROS,
  ignoreDuplicateLabels: true,
  formatError(_input: unknown, error: { message: string }) {
    throw new Error(`Invalid LaTeX: ${error.message}`);
  },
});
const output = new SVG({
  fontData: MathJaxTexFont,
  fontCache: 'none',
  displayAlign: 'left',
  displayOverflow: 'linebreak',
  linebreaks: { inline: true },
});
const mathDocument = mathjax.document('', { InputJax: input, OutputJax: output });

/** Returns the lines of a formula, each as pieces between which it may wrap. */
export function convertInlineLatex(source: string): FormulaPiece[][] {
  return readFormulaLines(mathDocument.convert(source, { display: false }) as LiteElement);
}

/** Returns a formula as one piece, broken to `widthEm` even inside brackets and radicals. */
export function convertDisplayLatex(source: string, widthEm: number): FormulaPiece[][] {
  const metrics = { em: 1, ex: X_HEIGHT, containerWidth: widthEm };
  return readFormulaLines(
    mathDocument.convert(source, { display: true, ...metrics }) as LiteElement,
  );
}
