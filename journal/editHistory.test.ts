import { createHistory, recordEdit, redoEdit, undoEdit, type Edit } from './editHistory';

const AFTER_TYPING = recordEdit(createHistory(''), 'a', { timestamp: 0, fieldId: 'title' });

test.each<[string, Edit, string]>([
  ['continuous typing as a whole', { timestamp: 300, fieldId: 'title' }, ''],
  ['only the typing after a pause', { timestamp: 3000, fieldId: 'title' }, 'a'],
  ['only the typing in the last field', { timestamp: 300, fieldId: 'body' }, 'a'],
  ['only a formatting change', { timestamp: 300 }, 'a'],
])('undo reverts %s', (_, edit, expectedState) => {
  expect(undoEdit(recordEdit(AFTER_TYPING, 'ab', edit)).present).toBe(expectedState);
});

test('redo restores the undone state', () => {
  expect(redoEdit(undoEdit(AFTER_TYPING)).present).toBe('a');
});

test('an edit after undo discards the redo steps', () => {
  expect(recordEdit(undoEdit(AFTER_TYPING), 'b', { timestamp: 1 }).future).toEqual([]);
});
