import { MAX_DOCUMENT_BYTE_COUNT } from '@/pdf/limits';
import type { DocumentFormat } from '@/pdf/pickDocument';
import { abortDuringWrite } from '@/test/abortDuringWrite';
import { createTestApp, type TestApp } from '@/test/createTestApp';
import { SAMPLE_PDF } from '@/test/FakeBankApi';

import { importDocument, setRangeText } from './documentSlice';

async function importFile(
  { services, store }: TestApp,
  format: DocumentFormat,
  bytes = Uint8Array.of(1),
) {
  const uri = await services.fileStore.writeTemporaryFile(bytes, format);
  return store
    .dispatch(importDocument({ file: { uri, name: `lesson.${format}`, format } }))
    .unwrap();
}

test('imports a PDF without the server', async () => {
  const app = await createTestApp();
  app.services.bankApi.failureCode = 'offline';
  await importFile(app, 'pdf');
  expect(app.store.getState().document.openDocument).toMatchObject({ name: 'lesson.pdf' });
});

test('stores the PDF that the server made from a Word file', async () => {
  const app = await createTestApp({ isSignedIn: true });
  const { path } = await importFile(app, 'docx');
  const { fileStore } = app.services;
  expect(await fileStore.readBytes(fileStore.getUri(path))).toEqual(SAMPLE_PDF);
});

test('refuses an oversized PDF whose size the picker did not report', async () => {
  const bytes = new Uint8Array(MAX_DOCUMENT_BYTE_COUNT + 1);
  await expect(importFile(await createTestApp(), 'pdf', bytes)).rejects.toMatchObject({
    code: 'payload_too_large',
  });
});

test('discards the previous file and its page range', async () => {
  const app = await createTestApp();
  await importFile(app, 'pdf');
  app.store.dispatch(setRangeText('7-9'));
  const { path } = await importFile(app, 'pdf');
  expect(app.services.fileStore.listPaths()).toEqual([path]);
  expect(app.store.getState().document.rangeText).toBeNull();
});

test('keeps the open document when a conversion fails', async () => {
  const app = await createTestApp({ isSignedIn: true });
  const openDocument = await importFile(app, 'pdf');
  app.services.bankApi.failureCode = 'too_many_pages';
  await expect(importFile(app, 'pptx')).rejects.toMatchObject({ code: 'too_many_pages' });
  expect(app.store.getState().document.openDocument).toEqual(openDocument);
});

test("keeps only the open document's file when an import is aborted during its write", async () => {
  const app = await createTestApp();
  const { fileStore } = app.services;
  const { path } = await importFile(app, 'pdf');
  const uri = await fileStore.writeTemporaryFile(SAMPLE_PDF, 'pdf');

  await abortDuringWrite(fileStore, () =>
    app.store.dispatch(importDocument({ file: { uri, name: 'other.pdf', format: 'pdf' } })),
  );

  expect(fileStore.listPaths()).toEqual([path]);
});
