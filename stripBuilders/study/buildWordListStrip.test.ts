import { listStripTexts } from '@/test/listStripTexts';

import { buildWordListStrip, type WordListFormat } from './buildWordListStrip';

const WORD = { term: 'spite', reading: 'spaɪt', meaning: 'n.（in spite of）尽管' };

it.each<[WordListFormat, string[]]>([
  ['list', ['□ spite  /spaɪt/', WORD.meaning]],
  ['hideTerms', ['(1) n.（in ___ of）尽管', '<tear>', 'Answers', '(1) spite']],
  ['hideMeanings', ['(1) spite  /spaɪt/', '<tear>', 'Answers', `(1) ${WORD.meaning}`]],
])('prints the "%s" format', (format, expected) => {
  const strip = buildWordListStrip([WORD], format, { title: 'Title', answers: 'Answers' });

  const visibleTexts = listStripTexts(strip).map((text) => text.replace(/\p{Cf}/gu, ''));
  expect(visibleTexts).toEqual(['Title', ...expected]);
});
