import { z } from 'zod';
import { SUBJECTS } from '../../subjects.js';
import { deriveQuestionId, type QuestionRecord } from '../questionRecord.js';
import type { QuestionFormat } from './QuestionFormat.js';
import { normalizeDollarSigns, refersToFigure } from './questionText.js';
import { readCsvRows } from './readCsvRows.js';
import { parseBoolean, parseGrade, parseSubject } from './spreadsheetValues.js';

const OPTION_COLUMNS = ['A', 'B', 'C', 'D', 'E', 'F'];

function defineCell<Value>(parseCell: (cell: string) => Value | undefined, expected: string) {
  return z
    .string()
    .refine((cell) => parseCell(cell) !== undefined, {
      error: ({ input }) => `expected ${expected}, received ${JSON.stringify(input)}`,
    })
    .transform(parseCell);
}

const textCellSchema = z.string().transform(normalizeDollarSigns);

const rowSchema = z
  .object({
    id: z.string().optional(),
    source: z.string().optional(),
    subject: defineCell(parseSubject, `one of ${SUBJECTS.join(', ')}`),
    grade: defineCell(parseGrade, 'a grade from 1 to 12'),
    stem: textCellSchema,
    answer: textCellSchema,
    analysis: textCellSchema.optional(),
    imageFile: z.string().optional(),
    figureIsMissing: defineCell(parseBoolean, 'true or false').optional(),
  })
  .catchall(textCellSchema);

function convertRow(row: z.infer<typeof rowSchema>): Partial<QuestionRecord> {
  const options = OPTION_COLUMNS.flatMap((label) => (row[label] ? `${label}. ${row[label]}` : []));
  const stem = [row.stem, row.options, ...options].filter(Boolean).join('\n');
  return {
    ...row,
    id: row.id ?? deriveQuestionId('csv', [row.subject, row.grade, stem, row.imageFile]),
    stem,
    figureIsMissing: row.figureIsMissing ?? (!row.imageFile && refersToFigure(stem)),
  };
}

export const csvFormat: QuestionFormat = {
  filePathPattern: /\.(?:csv|tsv)$/i,
  readRows: readCsvRows,
  rowSchema: rowSchema.transform(convertRow),
};
