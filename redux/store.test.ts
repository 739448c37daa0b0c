import { waitFor } from '@testing-library/react-native';

import { createTestApp } from '@/test/createTestApp';
import { showErrorToast } from '@/utils/toast';

import { patchDraft } from './draftsSlice';
import { startApp } from './startApp';

jest.mock('@/utils/toast');

/** 2.1 MB in UTF-8. */
const OVERSIZED_TEXT = '题'.repeat(700_000);

test('an oversized draft does not replace the stored one', async () => {
  const { store, services } = await createTestApp();
  const readStoredDraft = async () => (await startApp(services)).getState().drafts.text;
  store.dispatch(patchDraft({ key: 'text', changes: { text: 'stored' } }));
  await waitFor(async () => expect(await readStoredDraft()).toBeDefined());

  store.dispatch(patchDraft({ key: 'text', changes: { text: OVERSIZED_TEXT } }));
  await waitFor(() =>
    expect(showErrorToast).toHaveBeenCalledWith(
      expect.objectContaining({ code: 'draft_too_large' }),
    ),
  );

  expect(await readStoredDraft()).toEqual({ text: 'stored' });
});
