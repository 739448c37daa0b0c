import type { FileStore } from '@/services/types';

/** Aborts the thunk that `startThunk` dispatches at its first write, and waits for its body to end. */
export async function abortDuringWrite(
  fileStore: FileStore,
  startThunk: () => Promise<unknown> & { abort: () => void },
): Promise<void> {
  const { writeFile } = fileStore;
  jest.spyOn(fileStore, 'writeFile').mockImplementationOnce((path, bytes) => {
    thunk.abort();
    return writeFile(path, bytes);
  });
  const thunk = startThunk();
  await thunk;
  await new Promise((resolve) => setTimeout(resolve));
}
