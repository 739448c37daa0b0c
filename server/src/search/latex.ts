const COMMANDS_BY_SYMBOL = {
  '×': 'times',
  '÷': 'div',
  '·': 'cdot bullet centerdot',
  '±': 'pm',
  '∓': 'mp',
  '<': 'lt',
  '>': 'gt',
  '≤': 'le leq leqslant',
  '≥': 'ge geq geqslant',
  '≠': 'ne neq',
  '≈': 'approx',
  '~': 'sim',
  '°': 'circ degree',
  '√': 'sqrt',
  '∞': 'infty',
  '∑': 'sum',
  '∈': 'in',
  '∉': 'notin',
  '⊂': 'subset',
  '⊆': 'subseteq',
  '∩': 'cap',
  '∪': 'cup',
  '∠': 'angle',
  '△': 'triangle bigtriangleup vartriangle',
  '□': 'square Box',
  '⊥': 'perp bot',
  '∥': 'parallel',
  '|': 'mid vert lvert rvert',
  "'": 'prime',
  '→': 'to rightarrow longrightarrow',
  '…': 'dots cdots ldots',
  ' ': 'quad qquad space',
  α: 'alpha',
  β: 'beta',
  γ: 'gamma Gamma',
  δ: 'delta Delta',
  ε: 'epsilon varepsilon',
  η: 'eta',
  θ: 'theta',
  λ: 'lambda',
  μ: 'mu',
  ν: 'nu',
  ξ: 'xi',
  π: 'pi',
  ρ: 'rho',
  σ: 'sigma',
  φ: 'phi varphi Phi',
  χ: 'chi',
  ω: 'omega Omega',
  // Layout and style commands print nothing of their own.
  '': `left right big Big limits displaystyle text textbf textrm rm bf mathrm mathbf mathbb mathit
    mathsf mathcal boldsymbol operatorname ce overrightarrow overline underline vec hat widehat bar
    dot tilde overset underset stackrel underbrace frown boxed hline large Large LARGE huge frac
    dfrac tfrac`,
};

const SYMBOL_BY_COMMAND = new Map(
  Object.entries(COMMANDS_BY_SYMBOL).flatMap(([symbol, commands]) =>
    commands.split(/\s+/).map((command) => [command, symbol] as const),
  ),
);

const LAYOUT_PATTERN = /\\begin\{array\}\{[^{}]*\}|\\(?:begin|end|hspace)\{[^{}]*\}|\\[\\,;:! ]/g;
const GROUP = String.raw`\s*(\{(?:[^{}]|\{(?:[^{}]|\{[^{}]*\})*\})*\}|\d)`;
const FRACTION_PATTERN = new RegExp(String.raw`\\[dt]?frac${GROUP}${GROUP}`, 'g');

/**
 * Replaces LaTeX commands with the characters that they print. An unlisted command, such as
 * `\sin`, becomes its name. Braces, `^`, `_` and dollar signs remain.
 */
export function replaceLatexCommands(text: string): string {
  return text
    .replace(LAYOUT_PATTERN, ' ')
    .replace(FRACTION_PATTERN, ' $1/$2')
    .replace(/\\([a-z]+)/gi, (_, command: string) => SYMBOL_BY_COMMAND.get(command) ?? command);
}
