import fc from 'fast-check';

import { createTextLines, type PageFixture, type TextMark } from '@/test/pageFixtures';
import { analyzeFixture } from '@/test/pageInspection';

import {
  type Bounds,
  containsCenter,
  getHorizontalGap,
  getVerticalOverlap,
  getWidth,
} from '../bounds';

const SIZE = 32;
const STYLE = { x: 30, y: 60, size: SIZE };
/** Most of these have a blank column inside. */
const CHARACTERS = Array.from('计划则儿川小八以比州材料结别林明朝们代心北门引旧顺测题算请量');
const CHINESE_LINE = '学校图书馆原有故事书四百八十本，上午借出一百本';

function analyzeMarks(marks: PageFixture['marks'], changes?: Partial<PageFixture>) {
  return analyzeFixture({ width: 820, height: 200, marks, ...changes });
}

/** Returns the drawn text inside each of `areas`. */
function readTexts(areas: Bounds[], characters: (Bounds & { character: string })[]): string[] {
  return areas.map((area) =>
    characters
      .filter((box) => -getHorizontalGap(area, box) > 0.12 * getWidth(box))
      .filter((box) => getVerticalOverlap(area, box) > 0.5)
      .map(({ character }) => character)
      .join('')
      .trim(),
  );
}

async function readWords(
  marks: PageFixture['marks'],
  changes?: Partial<PageFixture>,
): Promise<string[]> {
  const { words, characters } = await analyzeMarks(marks, changes);
  return readTexts(words, characters);
}

it('puts every Chinese character in exactly one word', () =>
  fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(CHARACTERS, { minLength: 20, maxLength: 23 }),
      fc.constantFrom('song', 'sans', 'kai'),
      async (characters, font) => {
        const text = characters.join('');
        const words = await readWords([{ ...STYLE, text, font }], { height: 100 });
        expect(words.join('')).toBe(text);
        expect(words.length).toBeGreaterThan(1);
      },
    ),
    { seed: 1, numRuns: 12, endOnFailure: true },
  ));

it('breaks English only at spaces', async () => {
  const text = 'A train leaves at 9:15 and travels 240 kilometres.';
  expect(await readWords([{ ...STYLE, text }])).toEqual(text.split(' '));
});

it('keeps a number in a Chinese line whole', async () => {
  const words = await readWords([{ ...STYLE, text: '学校图书馆原有故事书13480本放在书架上' }]);
  expect(words).toContainEqual(expect.stringContaining('13480'));
});

it('never starts a word with closing punctuation', async () => {
  const words = await readWords([{ ...STYLE, text: '先算加法，再算减法。结果是多少？请写出来。' }]);
  expect(words).not.toContainEqual(expect.stringMatching(/^[，。？]/));
});

it('breaks an underlined sentence between its characters', async () => {
  const words = await readWords([
    { ...STYLE, text: CHINESE_LINE },
    { path: 'M30 70H766', strokeWidth: 2 },
  ]);
  expect(Math.max(...words.map((word) => word.length))).toBeLessThan(6);
});

it('keeps a stacked fraction in one word of its line', async () => {
  const words = await readWords([
    { ...STYLE, y: 100, text: '一根绳子的长度是' },
    { ...STYLE, x: 309, y: 80, text: '5' },
    { path: 'M295 88H341', strokeWidth: 2 },
    { ...STYLE, x: 300, y: 120, text: '12' },
    { ...STYLE, x: 350, y: 100, text: '米，剪去一半还剩多少' },
  ]);
  expect(words).toContainEqual(expect.stringContaining('512'));
  expect(words.join('')).toBe('一根绳子的长度是512米，剪去一半还剩多少');
});

it('keeps an answer blank on its line', async () => {
  const { elements } = await analyzeMarks([
    { ...STYLE, text: '姓名：________　　得分：______', font: 'sans' },
  ]);
  expect(elements).toMatchObject([{ lines: { length: 1 } }]);
});

it('keeps a figure whole with its labels', async () => {
  const { elements, characters } = await analyzeMarks(
    [
      { ...STYLE, text: CHINESE_LINE },
      { path: 'M400 140L300 280H520z', strokeWidth: 3 },
      { ...STYLE, x: 390, y: 130, text: 'A' },
      { ...STYLE, x: 268, y: 290, text: 'B' },
    ],
    { height: 320 },
  );
  expect(elements.map(({ type }) => type)).toEqual(['paragraph', 'figure']);
  expect(readTexts(elements, characters)[1]).toBe('AB');
});

it.each([
  ['a grid', 'M20 20H620V135H20zM20 77H620M220 20V135M420 20V135'],
  ['horizontal rules', 'M20 20H620M20 77H620M20 135H620'],
])('keeps a table with %s whole', async (_, path) => {
  const cells = [
    ['班级', '人数'],
    ['一班', '12'],
    ['二班', '15'],
  ].flatMap((column, index) => createTextLines(column, { ...STYLE, x: 60 + 200 * index }));
  const { elements, characters } = await analyzeMarks([...cells, { path, strokeWidth: 2 }]);
  expect(elements.map(({ type }) => type)).toEqual(['figure']);
  expect(characters.every((character) => containsCenter(elements[0], character))).toBe(true);
});

it('starts a paragraph after a short line', async () => {
  const { elements } = await analyzeMarks(
    createTextLines([CHINESE_LINE, '还剩多少本？', CHINESE_LINE], STYLE),
  );
  expect(elements).toMatchObject([{ lines: { length: 2 } }, { lines: { length: 1 } }]);
});

it('does not join lines at a bar in the margin', async () => {
  const lines = createTextLines([CHINESE_LINE, CHINESE_LINE], STYLE);
  const words = await readWords([...lines, { path: 'M8 30V115', strokeWidth: 2 }]);
  expect(words.join('')).toBe(CHINESE_LINE + CHINESE_LINE);
});

it('reads a spanning title, then the left column, then the right column', async () => {
  const createColumn = (text: string, x: number): TextMark[] =>
    createTextLines(
      Array.from({ length: 6 }, () => text),
      { x, y: 110, size: 24 },
    );
  const marks = [
    { x: 270, y: 50, size: 28, text: '三年级上学期期末练习' },
    ...createColumn('学校图书馆原有故事书四百八十本', 30),
    ...createColumn('同学们星期天到果园里采摘红苹果', 430),
  ];
  const words = await readWords(marks, { height: 340 });
  expect(words.join('')).toBe(marks.map(({ text }) => text).join(''));
});

it.each([-6, 2.5])('measures a rotation of %d degrees', async (rotationDegrees) => {
  const lines = createTextLines([CHINESE_LINE, CHINESE_LINE], { ...STYLE, y: 130 });
  const { skew } = await analyzeMarks(lines, { height: 260, rotationDegrees });
  expect((skew * 180) / Math.PI).toBeCloseTo(rotationDegrees, 0);
});
