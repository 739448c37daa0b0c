const FIGURE_REFERENCE_PATTERN =
  /[如下右左见看]图|图中|图示|(?:figure|diagram|picture|graph)s? (?:below|above|shown)|(?:following|shown in the) (?:figure|diagram|picture|graph)/i;

// An escape sequence, a formula, or any other dollar sign. In "$5 and $8" or "5$ and 8$" the
// signs are currency: a formula that starts with a digit cannot end after a space or before a
// digit, and no formula starts between a digit and a space or punctuation mark.
const DOLLAR_PATTERN =
  /\\.|(?<=\d)\$(?=[\s,.?])|\$(?!\d)(?:\\.|[^$\\])+\$|\$\d(?:\\.|[^$\\])*(?<!\s)\$(?!\d)|\$/gs;

export function refersToFigure(stem: string): boolean {
  return FIGURE_REFERENCE_PATTERN.test(stem);
}

/** Rewrites `$$…$$` as `$…$`, and escapes each dollar sign that does not delimit a formula. */
export function normalizeDollarSigns(text: string): string {
  return text
    .replace(/\$\$([^$]+)\$\$/g, (_, formula: string) => `$${formula.trim()}$`)
    .replace(DOLLAR_PATTERN, (match) => (match === '$' ? '\\$' : match));
}
