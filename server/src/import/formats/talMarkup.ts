import { decodeHTMLStrict } from 'entities';

const HTML_TAG_PATTERN = /<\/?(?:p|span|u|br)(?: style="[^"]*")?\/?>/g;
// "$$$5$$" is a formula that starts with a currency sign.
const FORMULA_PATTERN = /((?<!\\)\$\$\$?(?:\\.|[^$\\])+\$\$|(?<!\\)\$(?:\\.|[^$\\])+\$(?!\d))/s;

/** Reverts the escaping that the publisher's converter applied, inside formulas too. */
function revertEscaping(text: string): string {
  return text
    .replace(/\\textbackslash(?:\{\}| |\\(?![a-z]))?/g, '\\')
    .replace(/\\textquotesingle(?:\{\}| )?/g, "'")
    .replace(/\\textless(?:\{\})?/g, '<')
    .replace(/\\textgreater(?:\{\})?/g, '>')
    .replace(/\\textbar(?:\{\})?/g, '|')
    .replace(/\\textasciitilde(?:\{\})?/g, '~')
    .replace(/\\\^\{\}/g, '^')
    .replace(/\{([[\]])\}/g, '$1');
}

/** In the published systems of equations, a run of spaces stands where a row break was. */
function restoreRowBreaks(environment: string): string {
  return environment.replace(/(?<=\S) {3,}(?!\s|\\end)/g, ' \\\\ ').replaceAll('\\&', '&');
}

function convertFormula(delimitedFormula: string): string {
  const delimiterLength = delimitedFormula.startsWith('$$') ? 2 : 1;
  const formula = delimitedFormula
    .slice(delimiterLength, -delimiterLength)
    .replace(/^\$/, '\\$')
    .replace(/(?<!\\_)\\_(?=[\w{])/g, '_')
    .replace(/\\left \{/g, '\\left\\{')
    .replace(/\\right \}/g, '\\right\\}')
    .replace(/\\begin\{.*?\\end\{/gs, restoreRowBreaks)
    .replace(/(?<!\\)%/g, '\\%')
    .replace(/^\s+|(?<!\\)\s+$/g, '');
  return formula ? `$${formula}$` : '';
}

function convertProse(text: string): string {
  return text
    .replace(/\\uline\{[~\s]*\}/g, '____')
    .replace(/\\hspace\{.*?\}|\\(?:uline|textbf|emph|hfill)\b|\\[/[\]]|\$\$/g, '')
    .replace(/\\\\|\\break\b/g, '\n')
    .replace(/\\ldots/g, '…')
    .replaceAll('``', '“')
    .replaceAll("''", '”')
    .replace(/\\?\$/g, '\\$')
    .replace(/\\textsuperscript\{(.*?)\}|\\textsubscript\{(.*?)\}|(?<!\\)[{}]/g, convertGroup)
    .replace(/\\([#%&_{}])/g, '$1')
    .replace(/[~ ]+/g, ' ');
}

function convertGroup(_: string, superscript?: string, subscript?: string): string {
  if (superscript) return `$^{\\text{${superscript}}}$`;
  if (subscript) return `$_{\\text{${subscript}}}$`;
  return '';
}

/** Converts TAL-SCQ5K's mix of HTML and text-mode LaTeX to plain text with `$…$` formulas. */
export function convertTalMarkup(markup: string): string {
  return revertEscaping(decodeHTMLStrict(markup.replace(HTML_TAG_PATTERN, '')))
    .split(FORMULA_PATTERN)
    .map((segment, index) => (index % 2 === 1 ? convertFormula(segment) : convertProse(segment)))
    .join('')
    .replace(/(?<!\\)\$\$/g, ' ') // Merges adjacent formulas.
    .trim();
}
