import type { FileStore } from '@/services/types';

const STORE_URI = 'file:///documents/';

export class MemoryFileStore implements FileStore {
  readonly filesByUri = new Map<string, Uint8Array>();
  private temporaryFileCount = 0;

  /** Returns the paths in the document directory. */
  listPaths(): string[] {
    return [...this.filesByUri.keys()]
      .filter((uri) => uri.startsWith(STORE_URI))
      .map((uri) => uri.slice(STORE_URI.length));
  }

  getUri = (path: string) => STORE_URI + path;

  readBytes = (uri: string) => {
    const bytes = this.filesByUri.get(uri);
    return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`No file at ${uri}`));
  };

  writeFile = (path: string, bytes: Uint8Array) => {
    this.filesByUri.set(this.getUri(path), bytes);
    return Promise.resolve();
  };

  deleteFile = (path: string) => {
    this.filesByUri.delete(this.getUri(path));
    return Promise.resolve();
  };

  writeTemporaryFile = (bytes: Uint8Array, extension: string) => {
    const uri = `file:///cache/${++this.temporaryFileCount}.${extension}`;
    this.filesByUri.set(uri, bytes);
    return Promise.resolve(uri);
  };

  deleteTemporaryFile = (uri: string) => {
    this.filesByUri.delete(uri);
    return Promise.resolve();
  };

  deleteAllFiles = () => {
    this.filesByUri.clear();
    return Promise.resolve();
  };
}
