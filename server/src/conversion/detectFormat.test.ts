import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createDocx, createPagesBody } from '../../test/documentFixtures.js';
import { ApiError } from '../errors.js';
import { detectFormat } from './detectFormat.js';

const docx = createDocx(createPagesBody(1));

/** Builds only the parts of a compound file that detection reads. */
function createCompoundFile(streamNames: string[], streamHex = ''): Buffer {
  const parts = [
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    ...['Root Entry', ...streamNames].map((name) => Buffer.from(name, 'utf16le')),
    Buffer.from(streamHex, 'hex'),
  ];
  return Buffer.concat(parts.map((part) => Buffer.concat([part], 128)));
}

/** Overwrites the uncompressed size in the first central directory record. */
function declareEntrySize(zip: Buffer, byteCount: number): Buffer {
  const copy = Buffer.from(zip);
  copy.writeUInt32LE(byteCount, copy.indexOf('504b0102', 'hex') + 24);
  return copy;
}

test.each([
  ['an empty file', 'unsupported_document', Buffer.alloc(0)],
  ['an RTF file', 'unsupported_document', Buffer.from('{\\rtf1 text}')],
  ['another ZIP archive', 'unsupported_document', Buffer.from(zipSync({ 'a.txt': strToU8('a') }))],
  ['an XLS file', 'unsupported_document', createCompoundFile(['Workbook'])],
  ['an altChunk', 'unsupported_document', createDocx('<w:altChunk r:id="rId1"/>')],
  [
    'an altChunk in a UTF-16 part',
    'unsupported_document',
    createDocx('', { 'word/part.bin': Buffer.from('\uFEFF<w:altChunk/>', 'utf16le') }),
  ],
  ['a truncated DOCX', 'corrupt_document', docx.subarray(0, 400)],
  ['a truncated DOC', 'corrupt_document', createCompoundFile(['WordDocument']).subarray(0, 128)],
  ['an entry longer than it declares', 'corrupt_document', declareEntrySize(docx, 10)],
  ['an entry that unpacks to 1 GB', 'payload_too_large', declareEntrySize(docx, 2 ** 30)],
  ['an encrypted DOCX', 'encrypted_document', createCompoundFile(['EncryptedPackage'])],
  [
    'an encrypted DOC',
    'encrypted_document',
    createCompoundFile(['WordDocument'], 'eca5c100000000000000f013'),
  ],
  [
    'an encrypted PPT',
    'encrypted_document',
    createCompoundFile(['PowerPoint Document'], '14000000dfc4d1f3'),
  ],
])('refuses %s as %s', async (_name, code, bytes) => {
  await expect(detectFormat(bytes, 'lesson.docx')).rejects.toMatchObject({ code });
});

test('accepts a DOCX that was renamed to .doc', async () => {
  expect(await detectFormat(docx, 'lesson.doc')).toBe('docx');
});

test('accepts a document whose text mentions altChunk', async () => {
  const bytes = createDocx(createPagesBody(1, 'The &lt;w:altChunk /&gt; element'));
  expect(await detectFormat(bytes, 'lesson.docx')).toBe('docx');
});

test('identifies a presentation that embeds a Word document by its name', async () => {
  const bytes = createCompoundFile(['WordDocument', 'PowerPoint Document']);
  expect(await detectFormat(bytes, 'LESSON.PPT')).toBe('ppt');
});

test('fails only with an ApiError when a byte of a DOCX is damaged', async () => {
  const property = fc.asyncProperty(fc.nat(docx.length - 1), fc.nat(255), async (offset, value) => {
    const bytes = Buffer.from(docx).fill(value, offset, offset + 1);
    const result = await detectFormat(bytes, 'lesson.docx').catch((error: unknown) => error);
    return result === 'docx' || result instanceof ApiError;
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
