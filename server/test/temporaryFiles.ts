import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

export type FileContents = Record<string, string | Buffer>;

/** Writes files, keyed by relative path, into a directory that lasts for the current test. */
export async function writeTemporaryFiles(files: FileContents): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'slipwise-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
  return directory;
}
