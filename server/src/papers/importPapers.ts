import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { runTransaction, type Database } from '../db/database.js';
import { getErrorMessage } from '../db/databaseErrors.js';
import { papers } from '../db/schema/papers.js';
import { formatIssues } from '../errors.js';
import { countPdfPages, MAX_DOCUMENT_BYTE_COUNT, MAX_PAGE_COUNT } from '../pdfFiles.js';
import { gradeSchema, subjectSchema } from '../subjects.js';
import { paperIdSchema, paperTypeSchema, termSchema } from './paperFields.js';

/** PDF readers look for the header and the end-of-file marker within this distance of each end. */
const MARKER_SEARCH_BYTE_COUNT = 1024;

const manifestSchema = z.array(
  z.object({
    id: paperIdSchema,
    grade: gradeSchema,
    subject: subjectSchema,
    term: z.preprocess(String, termSchema),
    type: paperTypeSchema,
    title: z.string().trim().min(1).max(200),
    /** Relative to the manifest. */
    file: z.string().min(1),
  }),
);

/** Runs `readContent`, and prefixes the message of its error with `filePath`. */
async function readNamedFile<Content>(
  filePath: string,
  readContent: (filePath: string) => Promise<Content>,
): Promise<Content> {
  try {
    return await readContent(filePath);
  } catch (error) {
    throw new Error(`${filePath}: ${getErrorMessage(error)}`, { cause: error });
  }
}

async function readManifest(manifestPath: string) {
  // TextDecoder removes a byte order mark.
  const json = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(manifestPath));
  const result = manifestSchema.safeParse(JSON.parse(json));
  if (!result.success) throw new Error(formatIssues(result.error));
  const ids = new Set<string>();
  for (const { id } of result.data) {
    if (ids.has(id)) throw new Error(`id "${id}" occurs more than once`);
    ids.add(id);
  }
  return result.data;
}

async function readPdf(pdfPath: string) {
  if ((await stat(pdfPath)).size > MAX_DOCUMENT_BYTE_COUNT) {
    throw new Error(`the file exceeds ${MAX_DOCUMENT_BYTE_COUNT} bytes`);
  }
  const pdf = await readFile(pdfPath);
  if (
    !pdf.subarray(0, MARKER_SEARCH_BYTE_COUNT).includes('%PDF-') ||
    !pdf.subarray(-MARKER_SEARCH_BYTE_COUNT).includes('%%EOF')
  ) {
    throw new Error('the file is not a complete PDF');
  }
  const pageCount = await countPdfPages(pdf);
  if (pageCount < 1 || pageCount > MAX_PAGE_COUNT) {
    throw new Error(`the file has ${pageCount} pages; expected 1 to ${MAX_PAGE_COUNT}`);
  }
  return { pdf, pageCount };
}

/** Adds or replaces, by id, every paper of a manifest or none of them. Returns their count. */
export async function importPapers(database: Database, manifestPath: string): Promise<number> {
  const entries = await readNamedFile(manifestPath, readManifest);
  await runTransaction(database, async (transaction) => {
    for (const { file, ...fields } of entries) {
      const pdfPath = path.resolve(path.dirname(manifestPath), file);
      const paper = { ...fields, ...(await readNamedFile(pdfPath, readPdf)) };
      await transaction
        .insert(papers)
        .values(paper)
        .onConflictDoUpdate({ target: papers.id, set: paper });
    }
  });
  return entries.length;
}
