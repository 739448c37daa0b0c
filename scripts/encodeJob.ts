import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { createConnectedFixture } from '@/test/printer/printerFixture';

import { readPbm } from './readPbm';

/** npm runs scripts in the package root and passes the caller's directory as `INIT_CWD`. */
function resolveArgument(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

/** Prints a PBM file on a fake printer and saves every byte that the app writes for the job. */
async function encodeJob(commandArguments: string[]): Promise<void> {
  if (commandArguments.length !== 3) {
    throw new Error('Usage: npm run encode:job -- <printerName> <inputPbmPath> <outputPath>');
  }
  const [printerName, inputPbmPath, outputPath] = commandArguments;
  const fixture = await createConnectedFixture(printerName);
  await fixture.printBitmap(readPbm(resolveArgument(inputPbmPath)));
  const bytes = fixture.getWrittenBytes();
  writeFileSync(resolveArgument(outputPath), bytes);
  console.log(`Wrote ${bytes.length} bytes to ${outputPath}.`);
}

encodeJob(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
