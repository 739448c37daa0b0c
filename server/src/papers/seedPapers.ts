import { inArray } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { papers } from '../db/schema/papers.js';
import { planPracticePapers, readStarterQuestions } from './practicePapers.js';

/** Builds and stores the practice papers that the database lacks. */
export async function seedPapers(database: Database, questionsDirectory: string): Promise<void> {
  const practicePapers = planPracticePapers(await readStarterQuestions(questionsDirectory));
  const ids = practicePapers.map(({ id }) => id);
  const rows = await database.select({ id: papers.id }).from(papers).where(inArray(papers.id, ids));
  const existingIds = new Set(rows.map(({ id }) => id));
  const missingPapers = practicePapers.filter(({ id }) => !existingIds.has(id));
  if (missingPapers.length === 0) return;

  // Importing the typesetter loads MathJax and the fonts.
  const { buildPaperPdf } = await import('./buildPaperPdf.js');
  for (const { sections, ...fields } of missingPapers) {
    const { pdf, pageCount } = await buildPaperPdf(fields.title, sections);
    await database
      .insert(papers)
      .values({ ...fields, pdf, pageCount })
      .onConflictDoNothing();
  }
}
