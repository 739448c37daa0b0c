import { File, Paths } from 'expo-file-system';

import { deleteTemporaryFiles, deviceFileStore } from './deviceFileStore';

const BYTES = new Uint8Array([1, 2, 3]);

function createCacheFile(path: string): File {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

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

test('deleteTemporaryFiles deletes the copies that pickers made', () => {
  const pickedFile = createCacheFile('ImagePicker/photo.jpg');

  deleteTemporaryFiles();

  expect(pickedFile.exists).toBe(false);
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
