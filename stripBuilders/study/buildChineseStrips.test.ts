import { loadClassicalTexts, loadVolumes } from '@/study/chinese/content';
import { listStripTexts } from '@/test/listStripTexts';
import type { StripDocument } from '@/types/strip';
import { CONTENT_WIDTH_DOTS } from '@/utils/stripGeometry';

import { buildDictationStrip, buildVocabularyStrip } from './buildChineseStrips';
import { buildClassicalTextStrip } from './buildClassicalTextStrip';

const HEADING = { title: 'Title' };
const LESSON_WORDS = loadVolumes()
  .flatMap(({ lessons }) => lessons)
  .flatMap(({ words }) => words);

function listClippedShapes({ blocks }: StripDocument) {
  return blocks
    .flatMap((block) => (block.type === 'drawing' ? block.shapes : []))
    .filter(
      (shape) => 'width' in shape && (shape.x < 0 || shape.x + shape.width > CONTENT_WIDTH_DOTS),
    );
}

describe('buildDictationStrip', () => {
  it('prints pinyin and no characters', () => {
    expect(listStripTexts(buildDictationStrip([['学校', 'xué xiào']], HEADING, null))).toEqual([
      'Title',
      'xué xiào',
    ]);
  });

  it('prints the answers after a tear line', () => {
    const strip = buildDictationStrip([['山', 'shān']], HEADING, 'Answers');

    expect(listStripTexts(strip).slice(-3)).toEqual(['<tear>', 'Answers', '山']);
  });

  it('fits every lesson word between the margins', () => {
    expect(listClippedShapes(buildDictationStrip(LESSON_WORDS, HEADING, null))).toEqual([]);
  });
});

it('fits every lesson word of a vocabulary strip between the margins', () => {
  expect(
    listClippedShapes(buildVocabularyStrip([{ title: 'Words', entries: LESSON_WORDS }], HEADING)),
  ).toEqual([]);
});

it('fits the recitation form of every classical text between the margins', () => {
  const strips = loadClassicalTexts().map((text) =>
    buildClassicalTextStrip(text, 'alternateClauses'),
  );

  expect(strips.flatMap(listClippedShapes)).toEqual([]);
});

it.each([
  ['浣溪沙（身向云山那畔行）', '浣溪沙'],
  ['悯农（其二）', '悯农（其二）'],
])('prints the title %s as %s', (title, expected) => {
  const text = {
    ...loadClassicalTexts()[0],
    title,
    paragraphs: ['身向云山那畔行，北风吹断马嘶声。'],
  };

  expect(listStripTexts(buildClassicalTextStrip(text, 'firstCharacters'))[0]).toBe(expected);
});
