import { nanoid } from '@reduxjs/toolkit';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../types';

const STORE_DIRECTORY_NAME = 'files';
export const TEMPORARY_DIRECTORY_NAME = 'temporary';

/** expo-asset unpacks the bundled fonts into the cache directory under this prefix. */
const BUNDLED_ASSET_PREFIX = 'ExponentAsset-';

function getStoredFile(path: string): File {
  return new File(Paths.document, STORE_DIRECTORY_NAME, path);
}

function writeBytes(file: File, bytes: Uint8Array): void {
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

/** Turns the result or exception of a synchronous expo-file-system call into a promise. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export const deviceFileStore: FileStore = {
  getUri: (path) => getStoredFile(path).uri,

  readBytes: async (uri) => await new File(uri).bytes(),

  writeFile: (path, bytes) => runAsPromise(() => writeBytes(getStoredFile(path), bytes)),

  deleteFile: (path) => runAsPromise(() => deleteIfExists(getStoredFile(path))),

  deleteTemporaryFile: (uri) => runAsPromise(() => deleteIfExists(new File(uri))),

  writeTemporaryFile: (bytes, extension) =>
    runAsPromise(() => {
      const file = new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, `${nanoid()}.${extension}`);
      writeBytes(file, bytes);
      return file.uri;
    }),

  deleteAllFiles: () =>
    runAsPromise(() => {
      const storeDirectory = new Directory(Paths.document, STORE_DIRECTORY_NAME);
      if (storeDirectory.exists) storeDirectory.delete();
      // The camera, the pickers and the image manipulator keep their own copies in the cache.
      for (const entry of Paths.cache.list()) {
        if (!entry.name.startsWith(BUNDLED_ASSET_PREFIX)) entry.delete();
      }
    }),
};
