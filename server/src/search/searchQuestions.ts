import { sql } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import type { Subject } from '../subjects.js';
import { normalizeText } from './normalizeText.js';
import { extractTerms } from './terms.js';

export interface SearchRequest {
  text: string;
  subject?: Subject;
  grade?: number;
}

export type QuestionMatch = {
  id: string;
  subject: Subject;
  grade: number;
  stem: string;
  answer: string;
  analysis: string;
  hasFigure: boolean;
  figureIsMissing: boolean;
  score: number;
};

/** Ranks questions by the cosine similarity of their terms to the query's. */
export async function searchQuestions(
  database: Database,
  { text, subject, grade }: SearchRequest,
): Promise<QuestionMatch[]> {
  const terms = extractTerms(normalizeText(text.slice(0, 1000)));
  const { rows } = await database.execute<QuestionMatch>(sql`
    select id, subject, grade, stem, answer, analysis, figure is not null as "hasFigure",
      figure_is_missing as "figureIsMissing",
      shared_count / sqrt(cardinality(search_terms) * ${terms.length}) as score
    from questions join (
      select unnest(ordinals) as ordinal, count(*) as shared_count from search_postings
      where term = any(${sql.param(terms)}) and subject = coalesce(${subject ?? null}, subject)
      group by 1 order by 2 desc limit 50
    ) candidates using (ordinal)
    order by score desc, abs(grade - ${grade ?? null}) limit 5`);
  return rows;
}
