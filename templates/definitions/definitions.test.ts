import fc from 'fast-check';

import { runInRenderScope } from '@/raster/renderScope';
import { fitsWithoutShrinking } from '@/raster/text/fitText';
import { listStripTexts } from '@/test/listStripTexts';
import { rasterContextPromise } from '@/test/renderBlocks';
import {
  buildStripBlocks,
  createLongValues,
  createTemplateContext,
  ENGLISH_CONTEXT,
} from '@/test/templateFixture';
import { GALLERY_KINDS, type FieldValues, type TemplateKind } from '@/types/template';

import { listDesigns, TEMPLATE_KINDS, TEMPLATES } from '.';
import { buildDisplayedBlocks, getExampleValues } from '../exampleValues';
import { MIN_TEXT_SIZE } from '../textSize';

function serializeBlocks(kind: TemplateKind, values: FieldValues): string {
  return JSON.stringify(buildDisplayedBlocks(kind, values, ENGLISH_CONTEXT));
}

function listTextKeys(kind: TemplateKind) {
  return TEMPLATES[kind].fields.filter((field) => 'maxLength' in field).map(({ key }) => key);
}

test.each(GALLERY_KINDS)('%s has at least six different designs', (kind) => {
  const layouts = listDesigns(kind).map((design) => serializeBlocks(kind, { design }));

  expect(new Set(layouts).size).toBeGreaterThanOrEqual(6);
});

describe.each(TEMPLATE_KINDS)('%s', (kind) => {
  test.each(['en', 'zh-Hans'] as const)('has a valid example in %s', (language) => {
    const context = createTemplateContext(language);

    expect(TEMPLATES[kind].findErrors(getExampleValues(kind, context), context)).toEqual({});
  });

  test('prints the text of every field in every design', () => {
    const values = Object.fromEntries(listTextKeys(kind).map((key) => [key, `<${key}>`]));

    for (const design of [undefined, ...listDesigns(kind)]) {
      const json = serializeBlocks(kind, { ...values, design });
      expect(Object.values(values).filter((text) => !json.includes(text))).toEqual([]);
    }
  });

  test('has a live strip for any typed text', () => {
    const text = fc.string({ unit: fc.constantFrom('a', '7', ' ', '\n', '\t', '错', '😀', ';') });
    const values = fc.record(Object.fromEntries(listTextKeys(kind).map((key) => [key, text])));
    const designs = fc.constantFrom(undefined, ...listDesigns(kind));

    fc.assert(
      fc.property(values, designs, (typedValues, design) => {
        expect(buildDisplayedBlocks(kind, { ...typedValues, design }, ENGLISH_CONTEXT)).not.toEqual(
          [],
        );
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

test.each(['cableFlag', 'flashCards'] as const)(
  'the longest text of %s stays legible',
  async (kind) => {
    const context = await rasterContextPromise;
    const shapes = buildStripBlocks(kind, createLongValues(kind, '藏', 1))
      .flatMap((block) => (block.type === 'drawing' ? block.shapes : []))
      .filter((shape) => shape.type === 'text');

    const fitResults = await runInRenderScope(context, (scope) =>
      Promise.all(
        shapes.map((shape) => fitsWithoutShrinking(scope, { ...shape, size: MIN_TEXT_SIZE })),
      ),
    );

    expect(new Set(fitResults)).toEqual(new Set([true]));
  },
);

test('each non-blank line becomes a label, with tear lines between them', () => {
  const blocks = TEMPLATES.label.buildBlocks({ labels: 'Rice\r\n\r\n Tea \n' }, ENGLISH_CONTEXT);

  expect(blocks.map(({ type }) => type)).toEqual(['view', 'rule', 'view']);
});

test('an optional field that is left empty does not print its example', () => {
  expect(serializeBlocks('label', {})).toContain('Keep cool and dry');
  expect(serializeBlocks('label', { labels: 'Rice' })).not.toContain('Keep cool and dry');
});

test('a free period keeps the later lessons in their rows', () => {
  const blocks = buildStripBlocks('timetable', { lessons: 'Art\n\nPE', periodCount: '1' });

  expect(listStripTexts({ blocks }).filter(Boolean).slice(5)).toEqual(['1', 'Art', '2', '3', 'PE']);
});

test.each([
  ['short words stay upright', 'Art\tPE\tMath\t语文\t12', 'table'],
  ['long numbers turn sideways', Array(5).fill('1234567890').join('\t'), 'drawing'],
])('five table columns of %s', (_name, cells, expectedType) => {
  expect(buildStripBlocks('table', { cells, columnCount: '5' })).toMatchObject([
    { type: expectedType },
  ]);
});

test('a daily planner continues past midnight', () => {
  const blocks = buildStripBlocks('dailyPlanner', { startHour: '23', hourCount: '2' });

  expect(listStripTexts({ blocks })).toEqual(['Sep 22 Wednesday', '23:00', '0:00']);
});

test('a countdown counts a leap day', () => {
  expect(serializeBlocks('countdown', { event: 'Exam', eventDate: '2028-03-01' })).toContain(
    '"text":"161"',
  );
});

test('a use-by date in months stops at the end of a shorter month', () => {
  const values = { food: 'Jam', storedDate: '2027-01-31', shelfLife: '1', shelfLifeUnit: 'months' };

  expect(serializeBlocks('useByLabel', values)).toContain('Feb 28, 2027');
});
