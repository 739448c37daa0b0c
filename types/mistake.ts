export const MISTAKE_REASONS = ['careless', 'concept', 'unknown'] as const;
export type MistakeReason = (typeof MISTAKE_REASONS)[number];

/** `latex` is bank text with formulas between dollar signs; `plain` is displayed as typed. */
export type TextFormat = 'plain' | 'latex';
