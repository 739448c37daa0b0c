import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { deleteStaleFiles, deviceFileStore } from './deviceFileStore';

const BYTES = new Uint8Array([1, 2, 3]);

function createCacheFile(path: string): File {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

afterEach(() => jest.restoreAllMocks());

test('writeFile creates the parent directories', async () => {
  await deviceFileStore.writeFile('photos/page.jpg', BYTES);

  expect(await deviceFileStore.readBytes(deviceFileStore.getUri('photos/page.jpg'))).toEqual(BYTES);
});

test('writeFile replaces an existing file', async () => {
  await deviceFileStore.writeFile('photos/page.jpg', new Uint8Array(9));

  await deviceFileStore.writeFile('photos/page.jpg', BYTES);

  expect(await deviceFileStore.readBytes(deviceFileStore.getUri('photos/page.jpg'))).toEqual(BYTES);
});

test('deleteFile accepts a missing file', async () => {
  await expect(deviceFileStore.deleteFile('photos/missing.jpg')).resolves.toBeUndefined();
});

test('deleteStaleFiles deletes the copies that pickers made', async () => {
  const pickedFile = createCacheFile('ImagePicker/photo.jpg');

  await deleteStaleFiles();

  expect(pickedFile.exists).toBe(false);
});

test('deleteStaleFiles resolves when a directory cannot be deleted', async () => {
  createCacheFile('ImagePicker/photo.jpg');
  const deleteDirectory = jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
    throw new Error('Injected deletion failure');
  });

  await deleteStaleFiles();

  expect(deleteDirectory).toHaveBeenCalled();
});

test("deleteAllFiles deletes the web view's cookies and cache on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const cookieFile = new File(Paths.document.parentDirectory, 'app_webview/Default/Cookies');
  cookieFile.create({ intermediates: true });
  const files = [cookieFile, createCacheFile('WebView/Default/index')];

  await deviceFileStore.deleteAllFiles();

  expect(files.filter((file) => file.exists)).toEqual([]);
});

test('deleteAllFiles deletes stored, temporary and picked files', async () => {
  await deviceFileStore.writeFile('photos/page.jpg', BYTES);
  const files = [
    new File(deviceFileStore.getUri('photos/page.jpg')),
    new File(await deviceFileStore.writeTemporaryFile(BYTES, 'png')),
    createCacheFile('Camera/photo.jpg'),
    createCacheFile('photo.jpg'),
  ];

  await deviceFileStore.deleteAllFiles();

  expect(files.filter((file) => file.exists)).toEqual([]);
});

test('deleteAllFiles keeps the unpacked fonts', async () => {
  const font = createCacheFile('ExponentAsset-0123.ttf');

  await deviceFileStore.deleteAllFiles();

  expect(font.exists).toBe(true);
});
