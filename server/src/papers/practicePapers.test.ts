import { describe, expect, test } from 'vitest';
import { readPdfPages } from '../../test/documentFixtures.js';
import { STARTER_QUESTIONS_DIRECTORY } from '../db/seedDatabase.js';
import { BODY_STYLE, buildPaperPdf, LINE_WIDTH } from './buildPaperPdf.js';
import { planPracticePapers, readStarterQuestions } from './practicePapers.js';
import { breakLines } from './typesetting/breakLines.js';

const starterQuestions = await readStarterQuestions(STARTER_QUESTIONS_DIRECTORY);
const practicePapers = planPracticePapers(starterQuestions);

function getPaper(id: string) {
  const paper = practicePapers.find((candidate) => candidate.id === id);
  if (!paper) throw new Error(`No practice paper has id "${id}"`);
  return paper;
}

async function buildPages(id: string) {
  const { title, sections } = getPaper(id);
  const { pdf, pageCount } = await buildPaperPdf(title, sections);
  return { pages: readPdfPages(pdf), pageCount };
}

describe('planPracticePapers', () => {
  test('plans three types for every grade, subject and term', () => {
    const expectedIds = starterQuestions.flatMap(({ subject, grade, term }) =>
      ['unit', 'midterm', 'final'].map((type) => `practice-${subject}-${grade}-${term}-${type}`),
    );
    expect(practicePapers.map(({ id }) => id)).toEqual([...new Set(expectedIds)]);
  });

  test.each([
    ['practice-math-3-1-final', '三年级数学上学期期末练习卷'],
    ['practice-physics-11-2-unit', '高二物理下学期单元练习卷'],
  ])('titles %s as a practice paper', (id, expectedTitle) => {
    expect(getPaper(id).title).toBe(expectedTitle);
  });

  test('limits a midterm to the first half of its term', () => {
    const termQuestions = starterQuestions.filter(
      ({ subject, grade, term }) => subject === 'math' && grade === 3 && term === '1',
    );
    const { sections } = getPaper('practice-math-3-1-midterm');
    expect(new Set(sections.flatMap(({ questions }) => questions))).toEqual(
      new Set(termQuestions.slice(0, 10)),
    );
  });
});

describe('buildPaperPdf', () => {
  test('starts the answers on a page of their own', async () => {
    const { pages } = await buildPages('practice-math-3-1-unit');
    expect(pages.findIndex((page) => page.startsWith('参考答案'))).toBeGreaterThan(0);
  });

  test('reports the number of pages in the file', async () => {
    const { pages, pageCount } = await buildPages('practice-english-8-1-final');
    expect(pages).toHaveLength(pageCount);
  });

  test('prints no LaTeX source', async () => {
    const { pages } = await buildPages('practice-math-10-2-final');
    expect(pages.join('')).not.toMatch(/[$\\]/);
  });
});

describe('breakLines', () => {
  test('fits every line of every starter question within the margins', () => {
    const overflowingTexts = starterQuestions
      .flatMap(({ stem, answer, analysis }) => [stem, answer, analysis])
      .filter((text) =>
        breakLines(text, BODY_STYLE, LINE_WIDTH).some(
          ({ width }) => Math.round(width) > LINE_WIDTH,
        ),
      );
    expect(overflowingTexts).toEqual([]);
  });

  test('moves a character down with the full stop that follows it', () => {
    const lines = breakLines('一二三。', { fontSize: 10 }, 30);
    expect(lines.map(({ width }) => width)).toEqual([20, 20]);
  });

  test('names an invalid formula', () => {
    expect(() => breakLines('$\\frac{1}$', BODY_STYLE, LINE_WIDTH)).toThrow(/Invalid LaTeX.*frac/);
  });
});
