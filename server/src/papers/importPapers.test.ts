import path from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { createPdf } from '../../test/documentFixtures.js';
import { setUpDatabase } from '../../test/harness.js';
import { writeTemporaryFiles, type FileContents } from '../../test/temporaryFiles.js';
import { papers } from '../db/schema/papers.js';
import { MAX_DOCUMENT_BYTE_COUNT } from '../pdfFiles.js';
import { importPapers } from './importPapers.js';

const { database } = setUpDatabase();

const FIELDS = { grade: 3, subject: 'math', term: '1', type: 'final', title: '期末试卷' };

/** Imports a manifest, saved with a byte order mark, that has one entry for each argument. */
async function importEntries(...entries: { pdf: Buffer; [field: string]: unknown }[]) {
  const files: FileContents = {};
  const manifest = entries.map(({ pdf, ...fields }, index) => {
    const file = `试卷 ${index}.pdf`;
    files[file] = pdf;
    return { id: `p${index}`, ...FIELDS, file, ...fields };
  });
  files['manifest.json'] = `\uFEFF${JSON.stringify(manifest)}`;
  return importPapers(database, path.join(await writeTemporaryFiles(files), 'manifest.json'));
}

const pdf = await createPdf(4);

beforeEach(async () => {
  await database.delete(papers);
});

test('stores a paper with its file and page count', async () => {
  await importEntries({ pdf });
  expect(await database.select().from(papers)).toMatchObject([{ ...FIELDS, pdf, pageCount: 4 }]);
});

test('replaces the paper that has the same id', async () => {
  await importEntries({ pdf });
  await importEntries({ pdf: await createPdf(2), term: 2 });
  expect(await database.select().from(papers)).toMatchObject([{ term: '2', pageCount: 2 }]);
});

test('accepts a file that restricts editing but opens without a password', async () => {
  expect(await importEntries({ pdf: await createPdf(1, { ownerPassword: 'owner' }) })).toBe(1);
});

test.each([
  ['a truncated file', pdf.subarray(0, 300), 'not a complete PDF'],
  ['a file of 51 pages', await createPdf(51), 'has 51 pages'],
  ['a file that needs a password', await createPdf(1, { userPassword: 'user' }), 'password'],
  ['a file over 20 MB', Buffer.alloc(MAX_DOCUMENT_BYTE_COUNT + 1), 'exceeds'],
])('names %s', async (_name, invalidPdf, expectedReason) => {
  await expect(importEntries({ pdf: invalidPdf })).rejects.toThrow(
    new RegExp(`试卷 0.pdf: .*${expectedReason}`, 'i'),
  );
});

test('names an invalid field', async () => {
  await expect(importEntries({ pdf }, { pdf, grade: 13 })).rejects.toThrow(
    'manifest.json: 1.grade',
  );
});

test('refuses a repeated id', async () => {
  await expect(importEntries({ pdf }, { pdf, id: 'p0' })).rejects.toThrow(
    '"p0" occurs more than once',
  );
});

test('imports nothing when a later file is invalid', async () => {
  await expect(importEntries({ pdf }, { pdf, file: 'missing.pdf' })).rejects.toThrow('missing.pdf');
  expect(await database.$count(papers)).toBe(0);
});
