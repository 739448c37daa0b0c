import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import AppProviders from '@/components/AppProviders';
import { createTestApp } from '@/test/createTestApp';
import { pickPhotos } from '@/utils/photoPickers';

import { useCollageDraft } from './useCollageDraft';

jest.mock('@/utils/photoPickers', () => ({ pickPhotos: jest.fn() }));

test('a photo that is removed during an import stays removed', async () => {
  const app = await createTestApp();
  const { fileStore } = app.services;
  const uri = await fileStore.writeTemporaryFile(new Uint8Array(1), 'jpg');
  jest.mocked(pickPhotos).mockResolvedValue([{ uri, width: 1, height: 1 }]);
  const { result } = renderHook(useCollageDraft, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProviders {...app}>{children}</AppProviders>
    ),
  });
  await act(() => result.current.addPhotos());

  await act(() => Promise.all([result.current.addPhotos(), result.current.removePhoto(0)]));

  expect(result.current.photos.map(({ path }) => path)).toEqual(fileStore.listPaths());
});
