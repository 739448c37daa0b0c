export interface LatexFormula {
  /** The LaTeX between the delimiters. */
  source: string;
  /** The closing punctuation after the formula, which must not start a line. */
  punctuation: string;
}

const FORMULA_PATTERNS = [
  /\$\$((?:\\[^]|[^\\$])+)\$\$/,
  /\$((?:\\[^]|[^\\$])+)\$/,
  /\\\(([^]+?)\\\)/,
  /\\\[([^]+?)\\\]/,
];
const TOKEN_PATTERN = new RegExp(
  `\\\\\\$|(?:${FORMULA_PATTERNS.map(({ source }) => source).join('|')})([，。．、；：？！）,.;:?!]?)`,
  'g',
);

/** Splits a question bank field into literal text and formulas. `\$` is a literal dollar sign. */
export function splitLatex(text: string): (string | LatexFormula)[] {
  const segments: (string | LatexFormula)[] = [];
  let literalStart = 0;
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    if (match[0] === '\\$') continue;
    const source = match.slice(1, -1).join('');
    segments.push(text.slice(literalStart, match.index), {
      source,
      punctuation: match[match.length - 1],
    });
    literalStart = match.index + match[0].length;
  }
  return [...segments, text.slice(literalStart)]
    .filter((segment) => segment !== '')
    .map((segment) => (typeof segment === 'string' ? segment.replace(/\\\$/g, '$') : segment));
}
