import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import {
  buildQuestion,
  formatJsonLines,
  ONE_PIXEL_PNG,
  readFixture,
} from '../../test/questionFixtures.js';
import { writeTemporaryFiles } from '../../test/temporaryFiles.js';

const TWO_LINES = formatJsonLines(buildQuestion({ id: 'a' }), buildQuestion({ id: 'b' }));

describe('JSON Lines', () => {
  it.each([
    ['plain text', 'bank.jsonl', TWO_LINES],
    ['gzip', 'bank.jsonl.gz', gzipSync(TWO_LINES)],
    ['a byte order mark and CRLF', 'bank.jsonl', `\uFEFF${TWO_LINES.replaceAll('\n', '\r\n')}`],
    ['blank lines', 'bank.jsonl', TWO_LINES.replaceAll('\n', '\n \n')],
    ['no final line break', 'bank.jsonl', TWO_LINES.trim()],
    ['a subdirectory', 'math/bank.jsonl', TWO_LINES],
  ])('reads %s', async (_, fileName, content) => {
    expect(await readFixture({ [fileName]: content })).toMatchObject([{ id: 'a' }, { id: 'b' }]);
  });

  it('keeps characters intact across read chunks', async () => {
    const stem = `${'三角形\u2028'.repeat(4000)}？`;
    const content = formatJsonLines(buildQuestion({ stem }), buildQuestion({ stem }));

    expect(await readFixture({ 'bank.jsonl': content })).toMatchObject([{ stem }, { stem }]);
  });

  it('skips hidden files and other file types in a directory', async () => {
    const files = { 'bank.jsonl': TWO_LINES, '._bank.jsonl': '\0', 'README.md': '# Bank' };

    expect(await readFixture(files)).toHaveLength(2);
  });

  it.each([
    ['grade', 13],
    ['subject', 'music'],
    ['stem', ' '],
    ['stem', 'a\0b'],
    ['answer', undefined],
    ['imageFile', 'missing.png'],
  ])('names the file, line and field when %s is %j', async (field, value) => {
    const content = TWO_LINES + formatJsonLines({ ...buildQuestion(), [field]: value });

    await expect(readFixture({ 'bank.jsonl': content })).rejects.toThrow(
      `bank.jsonl, line 3: ${field}: `,
    );
  });

  it.each([
    ['bank.jsonl, line 3: invalid JSON', 'bank.jsonl', `${TWO_LINES}{"id":`],
    ['bank.jsonl.gz: unexpected end', 'bank.jsonl.gz', gzipSync(TWO_LINES).subarray(0, 50)],
    ['contains no questions', 'bank.jsonl', ''],
  ])('reports "%s"', async (expectedMessage, fileName, content) => {
    await expect(readFixture({ [fileName]: content })).rejects.toThrow(expectedMessage);
  });
});

describe('figures', () => {
  const readWithFigure = (imageFile: string, figure: string | Buffer) =>
    readFixture({
      'bank.jsonl': formatJsonLines(buildQuestion({ imageFile })),
      'figures/1.png': figure,
    });

  it.each(['figures/1.png', 'figures\\1.png'])('reads %s beside the file', async (imageFile) => {
    expect(await readWithFigure(imageFile, ONE_PIXEL_PNG)).toMatchObject([
      { figure: { content: ONE_PIXEL_PNG, mediaType: 'image/png' } },
    ]);
  });

  it('rejects a file that is not an image', async () => {
    await expect(readWithFigure('figures/1.png', '<html>')).rejects.toThrow('not a PNG or JPEG');
  });

  it("rejects an image outside the file's directory", async () => {
    const otherDirectory = await writeTemporaryFiles({ 'private.png': ONE_PIXEL_PNG });
    const imageFile = `../${path.basename(otherDirectory)}/private.png`;

    await expect(readWithFigure(imageFile, '')).rejects.toThrow('is outside');
  });
});
