export const OPERATIONS = ['addition', 'subtraction', 'multiplication', 'division'] as const;
export type Operation = (typeof OPERATIONS)[number];

export const OPERATOR_SYMBOLS: Record<Operation, string> = {
  addition: '+',
  subtraction: '−',
  multiplication: '×',
  division: '÷',
};

/** Regrouping is carrying in addition and borrowing in subtraction. */
export const REGROUPING_MODES = ['mixed', 'with', 'without'] as const;
export type RegroupingMode = (typeof REGROUPING_MODES)[number];

export const PROBLEM_FORMS = ['standard', 'missingOperand', 'column'] as const;
export type ProblemForm = (typeof PROBLEM_FORMS)[number];

export const MAX_VALUES: readonly number[] = [5, 10, 20, 50, 100, 1000, 10_000];
export const MIN_PROBLEM_COUNT = 10;
export const MAX_PROBLEM_COUNT = 100;
const MIN_GRADE_FOR_NEGATIVE_RESULTS = 4;

export interface DrillSettings {
  grade: number;
  operations: Operation[];
  /** The upper bound of both operands and of the result's magnitude. */
  maxValue: number;
  problemCount: number;
  regroupingMode: RegroupingMode;
  form: ProblemForm;
  /** Ignored unless `supportsNegativeResults` is true. */
  allowsNegativeResults: boolean;
  includesAnswers: boolean;
}

export function supportsRegrouping({ operations }: DrillSettings): boolean {
  return operations.includes('addition') || operations.includes('subtraction');
}

/** Negative results need subtraction, and the column method cannot produce them. */
export function supportsNegativeResults({ grade, operations, form }: DrillSettings): boolean {
  return (
    grade >= MIN_GRADE_FOR_NEGATIVE_RESULTS &&
    operations.includes('subtraction') &&
    form !== 'column'
  );
}

const PRESET_MAX_VALUE_BY_GRADE: Partial<Record<number, number>> = { 1: 20, 2: 100 };
const DEFAULT_PRESET_MAX_VALUE = 1000;
const FIRST_MIDDLE_SCHOOL_GRADE = 7;

export function getGradePreset(grade: number): DrillSettings {
  return {
    grade,
    operations: grade === 1 ? ['addition', 'subtraction'] : [...OPERATIONS],
    maxValue: PRESET_MAX_VALUE_BY_GRADE[grade] ?? DEFAULT_PRESET_MAX_VALUE,
    problemCount: 20,
    regroupingMode: 'mixed',
    form: 'standard',
    allowsNegativeResults: grade >= FIRST_MIDDLE_SCHOOL_GRADE,
    includesAnswers: true,
  };
}
