import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { getErrorMessage } from '../db/databaseErrors.js';
import { formatIssues } from '../errors.js';
import { csvFormat } from './formats/csv.js';
import { jsonLinesFormat } from './formats/jsonLines.js';
import type { QuestionFormat } from './formats/QuestionFormat.js';
import { ImportError } from './ImportError.js';
import { questionRecordSchema, type ImportedQuestion } from './questionRecord.js';
import { readFigure } from './readFigure.js';

export interface ReadOptions {
  /** By default, each file's extension selects JSON Lines or CSV. */
  format?: QuestionFormat;
  encoding?: string;
}

const HIDDEN_PATH_PATTERN = /(?:^|[\\/])\./;

function detectFormat(filePath: string, formats: QuestionFormat[]): QuestionFormat | undefined {
  return formats.find((format) => format.filePathPattern.test(filePath.replace(/\.gz$/i, '')));
}

async function listFiles(inputPath: string, formats: QuestionFormat[]): Promise<string[]> {
  if (!(await stat(inputPath)).isDirectory()) return [inputPath];
  return (await readdir(inputPath, { recursive: true }))
    .filter((relativePath) => !HIDDEN_PATH_PATTERN.test(relativePath))
    .map((relativePath) => path.join(inputPath, relativePath))
    .filter((filePath) => detectFormat(filePath, formats))
    .sort();
}

async function* readFileQuestions(
  filePath: string,
  format: QuestionFormat,
  encoding: string,
): AsyncGenerator<ImportedQuestion> {
  const schema = format.rowSchema.pipe(questionRecordSchema);
  for await (const { location, value } of format.readRows(filePath, encoding)) {
    const result = schema.safeParse(value, {
      error: (issue) => (issue.input === undefined ? 'required but missing' : undefined),
    });
    if (!result.success) throw new ImportError(location, formatIssues(result.error));

    const question: ImportedQuestion = { ...result.data, location };
    try {
      if (question.imageFile) {
        question.figure = await readFigure(path.dirname(filePath), question.imageFile);
      }
    } catch (error) {
      throw new ImportError(location, `imageFile: ${getErrorMessage(error)}`);
    }
    yield question;
  }
}

/** Streams validated questions from files and directories. Throws at the first invalid row. */
export async function* readQuestions(
  inputPaths: string[],
  { format, encoding = 'utf-8' }: ReadOptions = {},
): AsyncGenerator<ImportedQuestion> {
  const formats = format ? [format] : [jsonLinesFormat, csvFormat];
  for (const inputPath of inputPaths) {
    let isEmpty = true;
    for (const filePath of await listFiles(inputPath, formats)) {
      const fileFormat = format ?? detectFormat(filePath, formats);
      if (!fileFormat) {
        throw new ImportError(filePath, 'expected a .jsonl, .csv or .tsv file, or pass --format');
      }
      for await (const question of readFileQuestions(filePath, fileFormat, encoding)) {
        isEmpty = false;
        yield question;
      }
    }
    if (isEmpty) throw new ImportError(inputPath, 'contains no questions');
  }
}
