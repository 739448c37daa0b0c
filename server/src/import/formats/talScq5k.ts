import { z } from 'zod';
import type { QuestionRecord } from '../questionRecord.js';
import { readJsonLines } from './jsonLines.js';
import type { QuestionFormat } from './QuestionFormat.js';
import { refersToFigure } from './questionText.js';
import { findChineseGrade } from './spreadsheetValues.js';
import { convertTalMarkup } from './talMarkup.js';

const markupSchema = z.string().transform(convertTalMarkup);

const rowSchema = z.object({
  queId: z.string(),
  dataset_name: z.string(),
  competition_source_list: z.array(z.string()),
  problem: markupSchema,
  answer_option_list: z.array(z.array(z.object({ aoVal: z.string(), content: markupSchema }))),
  answer_value: z.string(),
  answer_analysis: z.array(markupSchema).nullable(),
});

type Row = z.infer<typeof rowSchema>;

/** Uses the grade in the competition's name, or else a typical grade of the school stage. */
function estimateGrade(row: Row): number {
  const namedGrade = findChineseGrade(row.competition_source_list.join(' '));
  if (namedGrade && namedGrade <= 12) return namedGrade;
  if (row.dataset_name.startsWith('high')) return 11;
  return row.dataset_name.startsWith('mid') ? 8 : 5;
}

function convertRow(row: Row): QuestionRecord {
  const options = row.answer_option_list.flat().map(({ aoVal, content }) => `${aoVal}. ${content}`);
  return {
    id: `tal-scq5k-${row.queId}`,
    source: 'tal-scq5k',
    subject: 'math',
    grade: estimateGrade(row),
    stem: [row.problem, ...options].join('\n'),
    answer: row.answer_value,
    analysis: row.answer_analysis?.join('\n'),
    figureIsMissing: refersToFigure(row.problem),
  };
}

/** github.com/math-eval/TAL-SCQ5K */
export const talScq5kFormat: QuestionFormat = {
  filePathPattern: /single_choice_\w+\.jsonl$/,
  readRows: readJsonLines,
  rowSchema: rowSchema.transform(convertRow),
};
