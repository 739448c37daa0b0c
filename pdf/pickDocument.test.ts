import { getDocumentAsync } from 'expo-document-picker';

import { MemoryFileStore } from '@/test/MemoryFileStore';

import { MAX_DOCUMENT_BYTE_COUNT } from './limits';
import { pickDocument } from './pickDocument';

jest.mock('expo-document-picker');

function pickAsset(asset: { name: string; size?: number; mimeType?: string }) {
  const assets = [{ uri: 'file:///cache/picked', lastModified: 0, ...asset }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return pickDocument(new MemoryFileStore());
}

test.each([
  [{ name: '期末 复习.DOCX' }, 'docx'],
  [{ name: 'Lesson 3', mimeType: 'application/pdf' }, 'pdf'],
  [{ name: 'exactly 20 MB.ppt', size: MAX_DOCUMENT_BYTE_COUNT }, 'ppt'],
])('accepts %j as %s', async (asset, format) => {
  expect(await pickAsset(asset)).toMatchObject({ format });
});

test.each([
  [{ name: 'large.pdf', size: MAX_DOCUMENT_BYTE_COUNT + 1 }, 'payload_too_large'],
  [{ name: 'grades.xlsx' }, 'unsupported_document'],
])('refuses %j with %s', async (asset, code) => {
  await expect(pickAsset(asset)).rejects.toMatchObject({ code });
});
