import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database.js';
import { ImportError } from './ImportError.js';

const COLUMN_NAMES = [
  'id',
  'source',
  'subject',
  'grade',
  'stem',
  'answer',
  'analysis',
  'figure',
  'figure_media_type',
  'figure_is_missing',
  'search_text',
  'search_terms',
];

/** The columns of `questions` that an import writes. */
export const QUESTION_COLUMNS = sql.raw(COLUMN_NAMES.join(', '));
const STAGED_COLUMNS = sql.raw(COLUMN_NAMES.map((name) => `staged.${name}`).join(', '));
const STORED_COLUMNS = sql.raw(COLUMN_NAMES.map((name) => `stored.${name}`).join(', '));

export interface MergeCounts {
  insertedCount: number;
  updatedCount: number;
}

/** Keeps one of several identical rows, and throws if rows with the same id differ. */
async function discardRepeatedQuestions(transaction: QueryExecutor): Promise<void> {
  await transaction.execute(sql`
    delete from staged_questions where ctid = any(array(
      select unnest((array_agg(ctid order by ctid))[2:]) from staged_questions
      where id in (select id from staged_questions group by id having count(*) > 1)
      group by ${QUESTION_COLUMNS}
    ))`);
  const { rows } = await transaction.execute<{ id: string; location: string }>(sql`
    select id, location from staged_questions
    where id = (select id from staged_questions group by id having count(*) > 1 limit 1)
    order by ctid limit 2`);
  const [firstRow, secondRow] = rows;
  if (firstRow && secondRow) {
    throw new ImportError(
      secondRow.location,
      `id: question "${secondRow.id}" is also defined, with other values, in ${firstRow.location}`,
    );
  }
}

async function discardUnchangedQuestions(transaction: QueryExecutor): Promise<void> {
  await transaction.execute(sql`
    delete from staged_questions staged using questions stored
    where stored.id = staged.id and (${STORED_COLUMNS}) is not distinct from (${STAGED_COLUMNS})`);
}

async function removeStoredPostings(transaction: QueryExecutor): Promise<void> {
  await transaction.execute(sql`
    update search_postings postings
    set ordinals = array(select unnest(postings.ordinals) except select unnest(removed.ordinals))
    from (
      select term, stored.subject, array_agg(stored.ordinal) as ordinals
      from staged_questions join questions stored using (id), unnest(stored.search_terms) term
      group by term, stored.subject
    ) removed
    where (postings.term, postings.subject) = (removed.term, removed.subject)`);
}

async function upsertQuestions(transaction: QueryExecutor): Promise<MergeCounts> {
  const updated = await transaction.execute(sql`
    update questions stored set (${QUESTION_COLUMNS}) = (${STAGED_COLUMNS})
    from staged_questions staged where stored.id = staged.id`);
  const inserted = await transaction.execute(sql`
    insert into questions (${QUESTION_COLUMNS})
    select ${QUESTION_COLUMNS} from staged_questions staged
    where not exists (select from questions stored where stored.id = staged.id)`);
  return { insertedCount: inserted.rowCount ?? 0, updatedCount: updated.rowCount ?? 0 };
}

async function addStoredPostings(transaction: QueryExecutor): Promise<void> {
  await transaction.execute(sql`
    insert into search_postings (term, subject, ordinals)
    select term, stored.subject, array_agg(stored.ordinal)
    from staged_questions join questions stored using (id), unnest(stored.search_terms) term
    group by term, stored.subject
    order by term, stored.subject
    on conflict (term, subject)
    do update set ordinals = search_postings.ordinals || excluded.ordinals`);
}

/** Moves the temporary table `staged_questions` into `questions` and `search_postings`. */
export async function mergeStagedQuestions(transaction: QueryExecutor): Promise<MergeCounts> {
  // Blocks other imports until the commit, but not searches.
  await transaction.execute(sql`lock table questions in share row exclusive mode`);
  await transaction.execute(sql`set local work_mem = '128MB'`);
  await transaction.execute(sql`analyze staged_questions (id)`);
  await discardRepeatedQuestions(transaction);
  await discardUnchangedQuestions(transaction);
  await removeStoredPostings(transaction);
  const counts = await upsertQuestions(transaction);
  await addStoredPostings(transaction);
  return counts;
}
