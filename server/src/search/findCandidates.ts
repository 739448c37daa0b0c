import type { Database } from '../db/database.js';
import type { Subject } from '../subjects.js';

// These bound the work of one search, whatever the size of the bank.
const MAX_TERM_COUNT = 64;
const MAX_POSTING_COUNT = 10_000;
const MIN_TERM_COUNT = 3;
const MAX_CANDIDATE_COUNT = 50;
// Beyond the first few, a candidate needs this share of the best candidate's weight.
const MIN_CANDIDATE_COUNT = 12;
const MIN_RELATIVE_WEIGHT = 0.2;

export interface Candidate {
  id: string;
  subject: Subject;
  grade: number;
  stem: string;
  answer: string;
  analysis: string;
  hasFigure: boolean;
  figureIsMissing: boolean;
  searchText: string;
  /** The stem's share of the total weight of the selected terms, from 0 to 1. */
  termCoverage: number;
}

const STATEMENT = `
  with known_terms as (
    select term, sum(question_count) as question_count from search_postings
    where term = any($1) and ($2::subject is null or subject = $2) and question_count > 0
    group by term
  ), ranked_terms as (
    select *, row_number() over rarity as rank, sum(question_count) over rarity as posting_count
    from known_terms window rarity as (order by question_count, term)
  ), selected_terms as (
    select term, ln(1 + (select max(ordinal) from questions)::float / question_count) as weight
    from ranked_terms
    where rank <= ${MIN_TERM_COUNT}
      or (rank <= ${MAX_TERM_COUNT} and posting_count <= ${MAX_POSTING_COUNT})
  ), candidates as (
    select ordinal, sum(weight) as weight
    from selected_terms, lateral (
      select unnest(ordinals) as ordinal from search_postings
      where term = selected_terms.term and ($2::subject is null or subject = $2)
      limit ${MAX_POSTING_COUNT}
    ) postings
    group by ordinal order by weight desc, ordinal limit ${MAX_CANDIDATE_COUNT}
  ), ranked_candidates as (
    select *, row_number() over best as rank, first_value(weight) over best as best_weight
    from candidates window best as (order by weight desc, ordinal)
  )
  select id, subject, grade, stem, answer, analysis, figure is not null as "hasFigure",
    figure_is_missing as "figureIsMissing", search_text as "searchText",
    weight / (select sum(weight) from selected_terms) as "termCoverage"
  from ranked_candidates join questions using (ordinal)
  where rank <= ${MIN_CANDIDATE_COUNT} or weight >= ${MIN_RELATIVE_WEIGHT} * best_weight`;

/** Finds the questions that contain the most of the rarest `terms`, weighted by rarity. */
export async function findCandidates(
  database: Database,
  terms: number[],
  subject: Subject | undefined,
): Promise<Candidate[]> {
  // Drizzle cannot prepare raw SQL, and a named statement is parsed once per connection.
  const { rows } = await database.$client.query<Candidate>({
    name: 'find_candidates',
    text: STATEMENT,
    values: [terms, subject],
  });
  return rows;
}
