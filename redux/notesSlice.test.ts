import { listNotes } from '@/db/notes';
import { notes } from '@/db/schema';
import { createNote, listImagePaths } from '@/journal/noteBlocks';
import { copyMaterialIntoNote } from '@/services/copyIntoNote';
import { createTestApp } from '@/test/createTestApp';
import { rejectWrites } from '@/test/rejectWrites';

import { removeMaterial, saveImageMaterial } from './materialsSlice';
import { closeNote, removeNote, saveNote } from './notesSlice';

/** Creates an image material, and a saved note into which it was inserted. */
async function createAppWithNote() {
  const { store, services } = await createTestApp();
  const uri = await services.fileStore.writeTemporaryFile(new Uint8Array(1), 'png');
  const material = await store
    .dispatch(saveImageMaterial({ uri, width: 4, height: 3, extension: 'png' }))
    .unwrap();
  const materialPaths = services.fileStore.listPaths();
  const blocks = await copyMaterialIntoNote(services.fileStore, material.content);
  const note = { ...createNote('note'), title: 'Trip', blocks };
  await store.dispatch(saveNote(note)).unwrap();
  return { store, ...services, material, materialPaths, note };
}

test('saving again replaces the stored note', async () => {
  const { store, database, note } = await createAppWithNote();

  await store.dispatch(saveNote({ ...note, title: 'Hike' }));

  expect(await listNotes(database)).toEqual([{ ...note, title: 'Hike' }]);
});

test('a failed save keeps the edit and marks the note as unsaved', async () => {
  const { store, database, note } = await createAppWithNote();
  await rejectWrites(database, 'insert', notes);

  await store.dispatch(saveNote({ ...note, title: 'Hike' }));

  expect(store.getState().notes).toMatchObject({
    items: [{ title: 'Hike' }],
    unsavedIds: ['note'],
  });
});

test('a successful retry clears the unsaved mark', async () => {
  const { store, database, note } = await createAppWithNote();
  const allowWrites = await rejectWrites(database, 'insert', notes);
  await store.dispatch(saveNote(note));
  await allowWrites();

  await store.dispatch(saveNote(note));

  expect(store.getState().notes.unsavedIds).toEqual([]);
});

test("deleting a material keeps the note's copy of its image", async () => {
  const { store, fileStore, material, note } = await createAppWithNote();

  await store.dispatch(removeMaterial(material));

  expect(fileStore.listPaths()).toEqual(listImagePaths(note));
});

test("deleting a note keeps the material's image", async () => {
  const { store, fileStore, materialPaths, note } = await createAppWithNote();

  await store.dispatch(removeNote(note));

  expect(fileStore.listPaths()).toEqual(materialPaths);
});

test('closing a note deletes the images that were removed from it', async () => {
  const { store, fileStore, materialPaths, note } = await createAppWithNote();

  await store.dispatch(closeNote({ note: { ...note, blocks: [] }, discardedVersions: [note] }));

  expect(fileStore.listPaths()).toEqual(materialPaths);
});

test('closing a note that cannot be saved keeps the images of its stored version', async () => {
  const { store, database, fileStore, materialPaths, note } = await createAppWithNote();
  await rejectWrites(database, 'insert', notes);

  await store.dispatch(closeNote({ note: { ...note, blocks: [] }, discardedVersions: [note] }));

  expect(fileStore.listPaths()).toEqual([...materialPaths, ...listImagePaths(note)]);
});

test('closing a blank note deletes it', async () => {
  const { store, database, note } = await createAppWithNote();

  await store.dispatch(closeNote({ note: createNote(note.id), discardedVersions: [note] }));

  expect(await listNotes(database)).toEqual([]);
});
