import { describe, expect, it } from 'vitest';
import { formatJsonLines, readFixture } from '../../../test/questionFixtures.js';
import { cmathFormat } from './cmath.js';
import { gaokaoBenchFormat } from './gaokaoBench.js';
import { gsm8kFormat } from './gsm8k.js';
import { convertTalMarkup } from './talMarkup.js';
import { talScq5kFormat } from './talScq5k.js';

// The rows have the publishers' structure, with questions written for these tests.

it('reads CMATH and skips its distractor file', async () => {
  const input = '篮子里有14个梨，拿走6个，还剩几个？';
  const files = {
    'datasets/cmath_dev.jsonl': formatJsonLines({ grade: 1, input, golden: '8' }),
    'datasets/distractor.jsonl': formatJsonLines({ input, golden: '8' }),
  };

  expect(await readFixture(files, { format: cmathFormat })).toMatchObject([
    { source: 'cmath', subject: 'math', grade: 1, stem: input, answer: '8' },
  ]);
});

describe('GSM8K', () => {
  const readRow = (row: object) =>
    readFixture({ 'data/train.jsonl': formatJsonLines(row) }, { format: gsm8kFormat });

  it('separates the answer from the solution and escapes currency', async () => {
    const row = { question: 'A kite costs $4. What do 3 cost?', answer: '$<<4*3=12>>12\n#### 12' };

    expect(await readRow(row)).toMatchObject([
      { stem: 'A kite costs \\$4. What do 3 cost?', answer: '12', analysis: '\\$12' },
    ]);
  });

  it("names the publisher's field in an error", async () => {
    await expect(readRow({ answer: '#### 1' })).rejects.toThrow('train.jsonl, line 1: question: ');
  });
});

it('reads GAOKAO-Bench without question numbers and scores', async () => {
  const keywords = '2010-2022_Political_Science_MCQs';
  const question = '12．（ 4分）货币的基本职能是 \nA．价值尺度\nB．流通手段\n';
  const example = [{ index: 0, question, answer: ['A', 'B'], analysis: '略\n' }];
  const files = { [`Data/${keywords}.json`]: JSON.stringify({ keywords, example }, null, 2) };

  expect(await readFixture(files, { format: gaokaoBenchFormat })).toMatchObject([
    {
      subject: 'politics',
      grade: 12,
      stem: '货币的基本职能是\nA．价值尺度\nB．流通手段',
      answer: 'A B',
    },
  ]);
});

describe('TAL-SCQ5K', () => {
  it("appends the options and takes the grade from the competition's name", async () => {
    const content = formatJsonLines({
      queId: 'f00d',
      dataset_name: 'mid_math_competition_ch_single_choice_1.5K_dev',
      competition_source_list: ['2019年初一竞赛'],
      problem: '若$$2x=6$$，则$$x$$是 ',
      answer_option_list: [[{ aoVal: 'A', content: '$$2$$ ' }], [{ aoVal: 'B', content: '$$3$$' }]],
      answer_value: 'B',
      answer_analysis: null,
    });
    const files = { 'ch_single_choice_test_2K.jsonl': content };

    expect(await readFixture(files, { format: talScq5kFormat })).toMatchObject([
      { id: 'tal-scq5k-f00d', grade: 7, stem: '若$2x=6$，则$x$是\nA. $2$\nB. $3$', answer: 'B' },
    ]);
  });

  it.each([
    ['It\\textquotesingle s~\\uline{~~~~}~\\textbf{big}', "It's ____ big"],
    ['<p>$$a&lt;b$$</p>', '$a<b$'],
    ['$$$7$$ or $$\\textbackslash$9$$', '$\\$7$ or $\\$9$'],
    ['$$5\\textbackslash\\%$$', '$5\\%$'],
    ['cm\\textsuperscript{2}', 'cm$^{\\text{2}}$'],
    ['$$\\begin{cases}x=1    2y=4 \\end{cases}$$', '$\\begin{cases}x=1 \\\\ 2y=4 \\end{cases}$'],
  ])('converts %s', (markup, expected) => {
    expect(convertTalMarkup(markup)).toBe(expected);
  });
});
