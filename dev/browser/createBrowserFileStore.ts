import type { FileStore } from '@/services/types';

const MISSING_FILE_URI = 'blob:missing';

const MIME_TYPES: Partial<Record<string, string>> = {
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  png: 'image/png',
};

function createBlob(bytes: Uint8Array, extension: string): Blob {
  return new Blob([bytes.slice()], { type: MIME_TYPES[extension] });
}

/** Keeps files in the browser's Cache Storage, and exposes them as object URLs. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const cache = await caches.open('slipwise-files');
  const urisByPath = new Map<string, string>();

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    const path = decodeURI(new URL(request.url).pathname.slice(1));
    if (response) urisByPath.set(path, URL.createObjectURL(await response.blob()));
  }

  async function deleteFile(path: string): Promise<void> {
    await cache.delete(`/${path}`);
    URL.revokeObjectURL(urisByPath.get(path) ?? MISSING_FILE_URI);
    urisByPath.delete(path);
  }

  return {
    getUri: (path) => urisByPath.get(path) ?? MISSING_FILE_URI,
    readBytes: async (uri) => (await fetch(uri)).bytes(),
    async writeFile(path, bytes) {
      const blob = createBlob(bytes, path.slice(path.lastIndexOf('.') + 1));
      await cache.put(`/${path}`, new Response(blob));
      urisByPath.set(path, URL.createObjectURL(blob));
    },
    deleteFile,
    writeTemporaryFile: (bytes, extension) =>
      Promise.resolve(URL.createObjectURL(createBlob(bytes, extension))),
    deleteTemporaryFile(uri) {
      URL.revokeObjectURL(uri);
      return Promise.resolve();
    },
    async deleteAllFiles() {
      await Promise.all([...urisByPath.keys()].map(deleteFile));
    },
  };
}
