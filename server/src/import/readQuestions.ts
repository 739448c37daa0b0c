import { open, readdir } from 'node:fs/promises';
import path from 'node:path';
import { questionRecordSchema, type Question } from './questionRecord.js';

/** Streams the questions in the JSON Lines files of `directories`. */
export async function* readQuestions(directories: string[]): AsyncGenerator<Question> {
  for (const directory of directories) {
    for (const fileName of await readdir(directory)) {
      const file = await open(path.join(directory, fileName));
      for await (const line of file.readLines()) yield questionRecordSchema.parse(JSON.parse(line));
    }
  }
}
