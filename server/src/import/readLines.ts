import { createReadStream } from 'node:fs';
import { PassThrough, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { getErrorCode, getErrorMessage } from '../db/databaseErrors.js';
import { ImportError } from './ImportError.js';

export const MAX_LINE_LENGTH = 10_000_000;

async function* readTextChunks(filePath: string, encoding: string): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  const bytes: AsyncIterable<Buffer> = pipeline(
    createReadStream(filePath),
    /\.gz$/i.test(filePath) ? createGunzip() : new PassThrough(),
    () => undefined, // The iteration below receives the same error.
  );
  for await (const chunk of bytes) yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

/** Streams the lines of a plain or gzip file. Unlike node:readline, it does not split at U+2028. */
export async function* readLines(filePath: string, encoding: string): AsyncGenerator<string> {
  let partialLine = '';
  try {
    for await (const chunk of readTextChunks(filePath, encoding)) {
      // A final CR waits for the next chunk, which may start with LF.
      const lines = (partialLine + chunk).split(/\r?\n|\r(?!$)/);
      partialLine = lines.pop() ?? '';
      yield* lines;
      if (partialLine.length > MAX_LINE_LENGTH) {
        throw new Error(`a line exceeds ${MAX_LINE_LENGTH} characters`);
      }
    }
  } catch (error) {
    throw new ImportError(
      filePath,
      getErrorCode(error) === 'ERR_ENCODING_INVALID_ENCODED_DATA'
        ? `the file is not ${encoding} text. Save it as UTF-8 ("CSV UTF-8" in Excel), or pass ` +
            '--encoding: gb18030 for Chinese Windows, windows-1252 for Western, or utf-16le.'
        : getErrorMessage(error),
    );
  }
  yield partialLine.replace(/\r$/, '');
}
