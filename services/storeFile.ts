import { nanoid } from '@reduxjs/toolkit';

import type { FileStore } from './types';

/** Copies `sourceUri` into the document directory under a new name, and returns its path. */
export async function storeFile(
  fileStore: FileStore,
  sourceUri: string,
  directory: string,
  extension: string,
): Promise<string> {
  const path = `${directory}/${nanoid()}.${extension}`;
  await fileStore.writeFile(path, await fileStore.readBytes(sourceUri));
  return path;
}
