import { createTestApp } from '@/test/createTestApp';

import { recordToolUse } from './toolsSlice';

test('the four most recent tools are listed once each, latest first', async () => {
  const { store } = await createTestApp();

  for (const id of ['note', 'text', 'image', 'web', 'label', 'image'])
    store.dispatch(recordToolUse(id));

  expect(store.getState().tools.recentToolIds).toEqual(['image', 'label', 'web', 'text']);
});
