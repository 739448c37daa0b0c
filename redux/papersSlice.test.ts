import { waitFor } from '@testing-library/react-native';

import { abortDuringWrite } from '@/test/abortDuringWrite';
import { createTestApp } from '@/test/createTestApp';
import { SAMPLE_PAPER, SAMPLE_PDF } from '@/test/FakeBankApi';

import { clearPaperCache, downloadPaper, selectCachedPapers } from './papersSlice';
import { startApp } from './startApp';

async function createPaperApp() {
  const { services, store } = await createTestApp({ isSignedIn: true });
  return {
    services,
    store,
    startDownload: (paper = SAMPLE_PAPER) => store.dispatch(downloadPaper({ paper })),
    listCachedPapers: () => selectCachedPapers(store.getState()),
  };
}

test('stores the file of a downloaded paper', async () => {
  const { services, startDownload } = await createPaperApp();
  const { path } = await startDownload().unwrap();
  expect(await services.fileStore.readBytes(services.fileStore.getUri(path))).toEqual(SAMPLE_PDF);
});

test('lists a downloaded paper after a restart', async () => {
  const { services, startDownload } = await createPaperApp();
  await startDownload();
  await waitFor(async () => {
    expect(selectCachedPapers((await startApp(services)).getState())).toMatchObject([SAMPLE_PAPER]);
  });
});

test.each([
  ['a truncated file', SAMPLE_PDF.subarray(0, 10)],
  ["a captive portal's page", new TextEncoder().encode('<html>Sign in to Wi-Fi</html>')],
  ['an empty response', new Uint8Array()],
])('does not cache %s', async (_name, bytes) => {
  const { services, startDownload, listCachedPapers } = await createPaperApp();
  services.bankApi.pdf = bytes;
  await expect(startDownload().unwrap()).rejects.toMatchObject({ code: 'incomplete_download' });
  expect([...listCachedPapers(), ...services.fileStore.listPaths()]).toEqual([]);
});

test('does not list a paper that could not be written', async () => {
  const { services, startDownload, listCachedPapers } = await createPaperApp();
  jest.spyOn(services.fileStore, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
  await startDownload();
  expect(listCachedPapers()).toEqual([]);
});

test('replaces the earlier copy of a revised paper', async () => {
  const { services, startDownload, listCachedPapers } = await createPaperApp();
  await startDownload();
  const revisedPaper = await startDownload({ ...SAMPLE_PAPER, pages: 5 }).unwrap();
  expect(listCachedPapers()).toEqual([revisedPaper]);
  expect(services.fileStore.listPaths()).toEqual([revisedPaper.path]);
});

test('keeps the earlier copy when its replacement is incomplete', async () => {
  const { services, startDownload } = await createPaperApp();
  const { path } = await startDownload().unwrap();
  services.bankApi.pdf = new Uint8Array();
  await startDownload();
  expect(services.fileStore.listPaths()).toEqual([path]);
});

test('lists the stored file when a replacement is aborted during its write', async () => {
  const { services, startDownload, listCachedPapers } = await createPaperApp();
  await startDownload();

  await abortDuringWrite(services.fileStore, startDownload);

  expect(listCachedPapers().map(({ path }) => path)).toEqual(services.fileStore.listPaths());
});

test('clears the list and the files', async () => {
  const { services, store, startDownload, listCachedPapers } = await createPaperApp();
  await startDownload();
  await store.dispatch(clearPaperCache());
  expect([...listCachedPapers(), ...services.fileStore.listPaths()]).toEqual([]);
});
