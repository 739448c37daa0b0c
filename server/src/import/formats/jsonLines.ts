import { z } from 'zod';
import { getErrorMessage } from '../../db/databaseErrors.js';
import { formatLocation, ImportError } from '../ImportError.js';
import { readLines } from '../readLines.js';
import type { QuestionFormat, SourceRow } from './QuestionFormat.js';

export function parseJson(text: string, location: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError(location, `invalid JSON: ${getErrorMessage(error)}`);
  }
}

export async function* readJsonLines(filePath: string, encoding: string): AsyncIterable<SourceRow> {
  let lineNumber = 0;
  for await (const line of readLines(filePath, encoding)) {
    lineNumber += 1;
    if (line.trim() === '') continue;
    const location = formatLocation(filePath, lineNumber);
    yield { location, value: parseJson(line.trim(), location) };
  }
}

export const jsonLinesFormat: QuestionFormat = {
  filePathPattern: /\.(?:jsonl|ndjson)$/i,
  readRows: readJsonLines,
  rowSchema: z.unknown(),
};
