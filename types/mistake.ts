import type { Subject } from './curriculum';

export const MISTAKE_REASONS = ['careless', 'concept', 'unknown'] as const;
export type MistakeReason = (typeof MISTAKE_REASONS)[number];

/** `latex` is bank text with formulas between dollar signs; `plain` is displayed as typed. */
export type TextFormat = 'plain' | 'latex';

export type ReviewResult = 'remembered' | 'forgot';

/** A null or empty value matches every question. */
export interface QuestionFilter {
  subject: Subject | null;
  tag: string | null;
  mastery: number | null;
  isDueOnly: boolean;
  searchText: string;
}

export const EMPTY_QUESTION_FILTER: QuestionFilter = {
  subject: null,
  tag: null,
  mastery: null,
  isDueOnly: false,
  searchText: '',
};

export interface MistakePrintOptions {
  /** `inline` prints each answer under its question; `tearOff` prints all after a tear line. */
  answerPosition: 'none' | 'inline' | 'tearOff';
  /** The number of dotted lines to write on under each question. */
  workLineCount: number;
}
