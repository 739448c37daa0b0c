import { asc, avg, count, desc, gt, lt, sum } from 'drizzle-orm';

import { MAX_MASTERY } from '@/study/reviewSchedule';
import { SUBJECTS, type Subject } from '@/types/curriculum';
import { MISTAKE_REASONS, type MistakeReason } from '@/types/mistake';
import { addLocalDays } from '@/utils/localDate';

import type { AppDatabase, Transaction } from './database';
import { reviewLogs, wrongQuestions } from './schema';
import { questionTags, tagName } from './wrongQuestions';

const HISTORY_DAY_COUNT = 30;
const WEAK_TAG_COUNT = 5;

export interface MasteryDay {
  date: string;
  /** The sum of every question's mastery at the end of `date`. */
  totalMastery: number;
}

interface CategoryCount<Category> {
  category: Category;
  questionCount: number;
}

export interface MistakeAnalysis {
  questionCount: number;
  masteredCount: number;
  masteryHistory: MasteryDay[];
  subjectCounts: CategoryCount<Subject>[];
  reasonCounts: CategoryCount<MistakeReason>[];
  weakestTags: { tag: string; averageMastery: number }[];
}

function sumValues<Row>(rows: Row[], getValue: (row: Row) => number): number {
  return rows.reduce((total, row) => total + getValue(row), 0);
}

/** Returns the categories that have a question, largest first. */
function rankCategories<Category>(
  categories: readonly Category[],
  countQuestions: (category: Category) => number,
): CategoryCount<Category>[] {
  return categories
    .map((category) => ({ category, questionCount: countQuestions(category) }))
    .filter(({ questionCount }) => questionCount > 0)
    .sort((first, second) => second.questionCount - first.questionCount);
}

/** Subtracts the logged changes from `currentMastery`, so it reads only the logs of 30 days. */
async function readMasteryHistory(
  transaction: Transaction,
  today: string,
  currentMastery: number,
): Promise<MasteryDay[]> {
  const firstDate = addLocalDays(today, 1 - HISTORY_DAY_COUNT);
  const dailyChanges = await transaction
    .select({ date: reviewLogs.reviewDate, change: sum(reviewLogs.masteryChange).mapWith(Number) })
    .from(reviewLogs)
    .where(gt(reviewLogs.reviewDate, firstDate))
    .groupBy(reviewLogs.reviewDate);

  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => {
    const date = addLocalDays(firstDate, index);
    const laterChange = sumValues(dailyChanges, (row) => (row.date > date ? row.change : 0));
    // Lowering a mastery in the editor has no log, and can make the difference negative.
    return { date, totalMastery: Math.max(0, currentMastery - laterChange) };
  });
}

function selectWeakestTags(transaction: Transaction) {
  const averageMastery = avg(wrongQuestions.mastery).mapWith(Number);
  return transaction
    .select({ tag: tagName, averageMastery })
    .from(wrongQuestions)
    .crossJoin(questionTags)
    .groupBy(tagName)
    .having(lt(averageMastery, MAX_MASTERY))
    .orderBy(asc(averageMastery), desc(count()))
    .limit(WEAK_TAG_COUNT);
}

export function getMistakeAnalysis(database: AppDatabase, today: string): Promise<MistakeAnalysis> {
  return database.runTransaction(async (transaction) => {
    const { subject, reason, mastery } = wrongQuestions;
    const groups = await transaction
      .select({ subject, reason, mastery, questionCount: count() })
      .from(wrongQuestions)
      .groupBy(subject, reason, mastery);

    function countWhere(isIncluded: (group: (typeof groups)[number]) => boolean): number {
      return sumValues(groups.filter(isIncluded), (group) => group.questionCount);
    }

    const currentMastery = sumValues(groups, (group) => group.mastery * group.questionCount);
    return {
      questionCount: sumValues(groups, (group) => group.questionCount),
      masteredCount: countWhere((group) => group.mastery === MAX_MASTERY),
      masteryHistory: await readMasteryHistory(transaction, today, currentMastery),
      subjectCounts: rankCategories(SUBJECTS, (value) =>
        countWhere((group) => group.subject === value),
      ),
      reasonCounts: rankCategories(MISTAKE_REASONS, (value) =>
        countWhere((group) => group.reason === value),
      ),
      weakestTags: await selectWeakestTags(transaction),
    };
  });
}
