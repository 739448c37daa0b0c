import type { FileStore } from './types';

/** Deletes files that no row refers to. A failure only leaves an unused file, so it is ignored. */
export async function deleteFiles(fileStore: FileStore, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => fileStore.deleteFile(path)));
}
