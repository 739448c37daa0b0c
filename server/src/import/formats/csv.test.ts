import { describe, expect, it } from 'vitest';
import { readFixture } from '../../../test/questionFixtures.js';

const HEADER = 'subject,grade,stem,answer';

const readCsv = (content: string | Buffer, encoding?: string) =>
  readFixture({ 'bank.csv': content }, { encoding });

describe('layout', () => {
  it.each([
    ['commas', `${HEADER}\nmath,3,6×7=?,42`],
    ['semicolons and a sep line', 'sep=;\nsubject;grade;stem;answer\nmath;3;6×7=?;42'],
    ['tabs', 'subject\tgrade\tanalysis\tstem\tanswer\nmath\t3\t\t6×7=?\t42'],
    ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\nmath,3,6×7=?,42\r\n`],
    ['a title and empty rows', `Class 3 "A",,,\n\n${HEADER}\n,,,\nmath,3,6×7=?,42\n,,,\n`],
    ['reordered and extra columns', 'No., Answer ,Question,GRADE,Subject,\n1,42,6×7=?,3,Maths,'],
    ['Chinese names', '学科,年级,题目,答案\n数学,三年级,6×7=?,42'],
  ])('reads %s', async (_, content) => {
    expect(await readCsv(content)).toMatchObject([
      { subject: 'math', grade: 3, stem: '6×7=?', answer: '42' },
    ]);
  });

  it('reads a cell with commas, quotes and line breaks', async () => {
    expect(await readCsv(`${HEADER}\r\nenglish,4,"Say ""hi"",\r\nthen go",A`)).toMatchObject([
      { stem: 'Say "hi",\nthen go' },
    ]);
  });

  it('appends a single options column to the stem', async () => {
    expect(await readCsv(`${HEADER},Choices\nmath,1,1+1=?,B,A. 1 B. 2`)).toMatchObject([
      { stem: '1+1=?\nA. 1 B. 2' },
    ]);
  });

  it('appends option columns to the stem', async () => {
    expect(await readCsv(`${HEADER},选项A,选项B,选项C\nmath,1,1+1=?,B,1,2,`)).toMatchObject([
      { stem: '1+1=?\nA. 1\nB. 2' },
    ]);
  });
});

describe('encoding', () => {
  // 0xCAFD 0xD1A7 is 数学.
  const gb18030Content = Buffer.from(`${HEADER}\n\xCA\xFD\xD1\xA7,3,1+1,2`, 'latin1');

  it('reads the encoding that the option names', async () => {
    expect(await readCsv(gb18030Content, 'gb18030')).toMatchObject([{ subject: 'math' }]);
  });

  it('suggests the option for a file that is not UTF-8', async () => {
    await expect(readCsv(gb18030Content)).rejects.toThrow('--encoding');
  });
});

describe('values', () => {
  it.each([
    ['５', 5],
    ['5.0', 5],
    ['Grade 10', 10],
    ['2nd grade', 2],
    ['十二年级', 12],
    ['初二', 8],
    ['高中一年级', 10],
  ])('reads the grade %s as %i', async (cell, grade) => {
    expect(await readCsv(`${HEADER}\nmath,${cell},1+1,2`)).toMatchObject([{ grade }]);
  });

  it.each([
    ['A pen is $5 and a book is $8.', 'A pen is \\$5 and a book is \\$8.'],
    ['A pen is 5$ and a book is 8$.', 'A pen is 5\\$ and a book is 8\\$.'],
    ['Solve $2x = 6$ for $x$.', 'Solve $2x = 6$ for $x$.'],
    ['A pen is $5. Find $x$.', 'A pen is \\$5. Find $x$.'],
    ['Simplify $$x^2$$ for \\$1.', 'Simplify $x^2$ for \\$1.'],
  ])('tells currency from formulas in "%s"', async (cell, stem) => {
    expect(await readCsv(`${HEADER}\nmath,3,${cell},1`)).toMatchObject([{ stem }]);
  });

  it('keeps the derived id when an answer is corrected', async () => {
    const [original] = await readCsv(`${HEADER}\nmath,3,6×7=?,41`);

    expect(await readCsv(`${HEADER}\nmath,3,6×7=?,42`)).toMatchObject([{ id: original?.id }]);
  });

  it('marks a stem that refers to a figure which the row lacks', async () => {
    expect(await readCsv(`${HEADER}\nmath,5,如图，求阴影部分的面积。,6`)).toMatchObject([
      { figureIsMissing: true },
    ]);
  });
});

describe('errors', () => {
  it.each([
    ['line 5: grade: expected a grade', `Title\n${HEADER}\nmath,3,"a\nb",1\nmath,third,c,1`],
    ['line 2: subject: expected one of math', `${HEADER}\nmusic,3,a,1`],
    ['line 2: answer: required but missing', `${HEADER}\nmath,3,a,`],
    ['line 2: the row has 5 cells', `${HEADER}\nmath,3,Add 1,000 and 5,1005`],
    ['line 3: Quote Not Closed', `${HEADER}\nmath,3,a,1\nmath,3,"b,1\nmath,3,c,1`],
    ['line 4: Invalid Opening Quote', `${HEADER}\nmath,3,a,1\nmath,3,b,1\nmath,3,5" nail,1`],
    ['line 1: the header has no column for answer', 'subject,grade,stem\nmath,3,a'],
    ['line 1: the header has two columns for stem', `${HEADER},question\nmath,3,a,1,b`],
    ['line 1: expected a header', 'math,3,a,1'],
  ])('reports "%s"', async (expectedMessage, content) => {
    await expect(readCsv(content)).rejects.toThrow(`bank.csv, ${expectedMessage}`);
  });
});
