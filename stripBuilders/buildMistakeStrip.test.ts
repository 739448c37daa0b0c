import type { WrongQuestion } from '@/db/schema';
import { createSampleQuestion } from '@/dev/samples/createSampleQuestion';
import i18next from '@/locales/i18n';
import { getNoonTimestamp } from '@/test/createTestNotebook';
import { listStripTexts } from '@/test/listStripTexts';
import type { MistakePrintOptions } from '@/types/mistake';

import { buildMistakeStrip } from './buildMistakeStrip';
import { createQuestionEntry } from './mistakeEntries';

const HEADER = 'Math · Grade 8 01-08';
const QUESTIONS = [{ text: 'First' }, { text: 'Second', answerText: 'B' }, { text: 'Third' }];

function createEntry(fields: Partial<WrongQuestion>) {
  const question = createSampleQuestion({ createdAt: getNoonTimestamp('2027-01-08'), ...fields });
  return createQuestionEntry(question, (path) => `file:///${path}`);
}

function listTexts(
  questions: Partial<WrongQuestion>[],
  answerPosition: MistakePrintOptions['answerPosition'],
) {
  return listStripTexts(
    buildMistakeStrip(questions.map(createEntry), { answerPosition, workLineCount: 2 }, i18next.t),
  );
}

test('prints numbered questions without their answers', () => {
  expect(listTexts(QUESTIONS, 'none')).toEqual([
    `1 ${HEADER}`,
    'First',
    `2 ${HEADER}`,
    'Second',
    `3 ${HEADER}`,
    'Third',
  ]);
});

test('prints an inline answer before the next question', () => {
  expect(listTexts(QUESTIONS, 'inline').slice(3)).toEqual([
    'Second',
    'Answer',
    'B',
    `3 ${HEADER}`,
    'Third',
  ]);
});

test('an answer after the tear line has the number of its question', () => {
  expect(listTexts(QUESTIONS, 'tearOff').slice(5)).toEqual(['Third', '<tear>', 'Answer 2', 'B']);
});

test('omits the tear line when no question has an answer', () => {
  expect(listTexts([{}], 'tearOff')).not.toContain('<tear>');
});

test('does not typeset dollar signs in typed text', () => {
  expect(createEntry({ text: '$5 and $8' }).stemBlocks).toMatchObject([{ isLatex: false }]);
});

test.each<[string, Partial<WrongQuestion>, string[]]>([
  ['only the text of a clean copy', {}, ['text']],
  ['only the photo that was kept', { cleanCopySource: 'photo' }, ['image']],
  ['the photo under a text whose figure is missing', { figureIsMissing: true }, ['text', 'image']],
])('prints %s', (_, fields, expectedTypes) => {
  const { stemBlocks } = createEntry({ photoPath: 'page.jpg', ...fields });

  expect(stemBlocks.map(({ type }) => type).filter((type) => type !== 'spacer')).toEqual(
    expectedTypes,
  );
});
