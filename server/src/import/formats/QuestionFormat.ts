import type { z } from 'zod';

export interface SourceRow {
  location: string;
  value: unknown;
}

export interface QuestionFormat {
  /** Selects the format's files in a directory. A `.gz` suffix is removed before matching. */
  filePathPattern: RegExp;
  readRows(filePath: string, encoding: string): AsyncIterable<SourceRow>;
  /** Validates a row's value and converts it to the input of `questionRecordSchema`. */
  rowSchema: z.ZodType;
}
