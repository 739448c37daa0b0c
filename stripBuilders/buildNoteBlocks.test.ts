import fc from 'fast-check';

import { createMaterialBlocks, createNote } from '@/journal/noteBlocks';

import { buildNoteBlocks, splitForCapture } from './buildNoteBlocks';

test('a new note has nothing to print', () => {
  expect(buildNoteBlocks(createNote('note'), String)).toEqual([]);
});

test('captures text as views, and dithers pictures outside the capture', () => {
  const blocks = [
    ...createMaterialBlocks({ kind: 'image', path: 'cat.png', aspectRatio: 1 }),
    ...createMaterialBlocks({ kind: 'poem', title: '', author: '', text: '床前明月光' }),
  ];

  expect(buildNoteBlocks({ ...createNote('note'), blocks }, String)).toMatchObject([
    { type: 'image', binarizationMode: 'dither', uri: 'cat.png' },
    { type: 'spacer' },
    { type: 'view', node: { text: '床前明月光', font: 'kai', align: 'center' } },
  ]);
});

test('keeps short paragraphs and their empty lines in one capture', () => {
  expect(splitForCapture('one\r\n\r\ntwo', 26)).toEqual(['one\n\u00a0\ntwo']);
});

test('splits a long paragraph between words', () => {
  const parts = splitForCapture('journal '.repeat(100), 64);

  expect(parts).toEqual(Array(5).fill(expect.stringMatching(/^(journal )+$/)));
});

test('splitting keeps every character whole and in order', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('字', '🐱', 'a'.repeat(90), ' ', '\n'),
    size: 'medium',
  });
  const listCharacters = (text: string) => text.match(/\S/gu) ?? [];

  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(splitForCapture(text, 64).flatMap(listCharacters)).toEqual(listCharacters(text));
    }),
    { seed: 1 },
  );
});
