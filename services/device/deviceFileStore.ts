import { nanoid } from '@reduxjs/toolkit';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileStore } from '../types';

const STORE_DIRECTORY_NAME = 'files';
export const TEMPORARY_DIRECTORY_NAME = 'temporary';

/** The camera, the pickers and the image manipulator each keep copies in a directory of their own. */
const CACHE_DIRECTORY_NAMES = [
  TEMPORARY_DIRECTORY_NAME,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];

/** expo-asset unpacks the bundled fonts into the cache under this prefix. */
const BUNDLED_ASSET_PREFIX = 'ExponentAsset-';

function getStoredFile(path: string): File {
  return new File(Paths.document, STORE_DIRECTORY_NAME, path);
}

function createTemporaryFile(bytes: Uint8Array, extension: string): File {
  const file = new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, `${nanoid()}.${extension}`);
  file.create({ intermediates: true });
  file.write(bytes);
  return file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Turns the result or exception of a synchronous expo-file-system call into a promise. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

function deleteTemporaryFiles(): void {
  for (const name of CACHE_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  // On iOS the image picker can write to the root of the cache.
  for (const entry of Paths.cache.list()) {
    if (entry instanceof File && !entry.name.startsWith(BUNDLED_ASSET_PREFIX)) entry.delete();
  }
}

/** Android's web view writes cookies and site data to disk despite its `incognito` prop. */
function deleteWebViewFiles(): void {
  if (Platform.OS !== 'android') return;
  deleteIfExists(new Directory(Paths.document.parentDirectory, 'app_webview', 'Default'));
  deleteIfExists(new Directory(Paths.cache, 'WebView', 'Default'));
}

/** Deletes the temporary files of earlier launches. Never rejects: the next launch tries again. */
export async function deleteStaleFiles(): Promise<void> {
  await Promise.allSettled([runAsPromise(deleteTemporaryFiles)]);
}

export const deviceFileStore: FileStore = {
  getUri: (path) => getStoredFile(path).uri,

  readBytes: async (uri) => await new File(uri).bytes(),

  // Renaming a complete temporary file means that a full disk cannot truncate an existing one.
  async writeFile(path, bytes) {
    const file = getStoredFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await createTemporaryFile(bytes, 'tmp').move(file, { overwrite: true });
  },

  deleteFile: (path) => runAsPromise(() => deleteIfExists(getStoredFile(path))),

  deleteTemporaryFile: (uri) => runAsPromise(() => deleteIfExists(new File(uri))),

  writeTemporaryFile: (bytes, extension) =>
    runAsPromise(() => createTemporaryFile(bytes, extension).uri),

  deleteAllFiles: () =>
    runAsPromise(() => {
      deleteIfExists(new Directory(Paths.document, STORE_DIRECTORY_NAME));
      deleteTemporaryFiles();
      deleteWebViewFiles();
    }),
};
