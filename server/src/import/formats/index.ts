import { cmathFormat } from './cmath.js';
import { csvFormat } from './csv.js';
import { gaokaoBenchFormat } from './gaokaoBench.js';
import { gsm8kFormat } from './gsm8k.js';
import { jsonLinesFormat } from './jsonLines.js';
import type { QuestionFormat } from './QuestionFormat.js';
import { talScq5kFormat } from './talScq5k.js';

/** The values of the `--format` option. */
export const QUESTION_FORMATS = new Map<string, QuestionFormat>([
  ['jsonl', jsonLinesFormat],
  ['csv', csvFormat],
  ['cmath', cmathFormat],
  ['tal-scq5k', talScq5kFormat],
  ['gaokao-bench', gaokaoBenchFormat],
  ['gsm8k', gsm8kFormat],
]);
