import { templates, type SavedTemplate } from '@/db/schema';
import { createTestApp } from '@/test/createTestApp';
import { rejectWrites } from '@/test/rejectWrites';

import { patchDraft } from './draftsSlice';
import { startApp } from './startApp';
import { getTemplateDraftKey, removeTemplate, saveTemplate } from './templatesSlice';

const TEMPLATE: SavedTemplate = {
  id: 'spices',
  kind: 'label',
  name: "调料'; --",
  fields: { labels: '花椒\n"Salt" 🧂', design: 'pantry' },
  createdAt: 1,
};

async function createAppWithTemplate() {
  const testApp = await createTestApp();
  await testApp.store.dispatch(saveTemplate(TEMPLATE)).unwrap();
  return testApp;
}

test('saved templates are listed after a restart, newest first', async () => {
  const { services, store } = await createAppWithTemplate();
  const newerTemplate = { ...TEMPLATE, id: 'tea', createdAt: 2 };

  await store.dispatch(saveTemplate(newerTemplate)).unwrap();

  expect((await startApp(services)).getState().templates.items).toEqual([newerTemplate, TEMPLATE]);
});

test('saving under an existing id replaces that template', async () => {
  const { services, store } = await createAppWithTemplate();
  const renamedTemplate = { ...TEMPLATE, name: 'Spices' };

  await store.dispatch(saveTemplate(renamedTemplate)).unwrap();

  expect((await startApp(services)).getState().templates.items).toEqual([renamedTemplate]);
});

test('deleting a template removes its row and its draft', async () => {
  const { services, store } = await createAppWithTemplate();
  const key = getTemplateDraftKey(TEMPLATE.id);
  store.dispatch(patchDraft({ key, changes: { caption: 'Dry' } }));

  await store.dispatch(removeTemplate(TEMPLATE.id)).unwrap();

  expect(store.getState().drafts[key]).toBeUndefined();
  expect((await startApp(services)).getState().templates.items).toEqual([]);
});

test('a failed save is reported and is not listed', async () => {
  const { services, store } = await createTestApp();
  await rejectWrites(services.database, 'insert', templates);

  await expect(store.dispatch(saveTemplate(TEMPLATE)).unwrap()).rejects.toBeDefined();

  expect(store.getState().templates.items).toEqual([]);
});
