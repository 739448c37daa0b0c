import type { Subject } from '../../subjects.js';

const COLUMN_ALIASES = {
  id: [],
  source: ['来源'],
  subject: ['学科', '科目'],
  grade: ['年级'],
  stem: ['question', '题目', '题干'],
  answer: ['答案', '参考答案', '正确答案'],
  analysis: ['explanation', 'solution', '解析', '答案解析'],
  imageFile: ['image', '图片', '配图'],
  figureIsMissing: ['缺图'],
  options: ['choices', '选项'],
  A: ['optiona', '选项a'],
  B: ['optionb', '选项b'],
  C: ['optionc', '选项c'],
  D: ['optiond', '选项d'],
  E: ['optione', '选项e'],
  F: ['optionf', '选项f'],
};

export type ColumnName = keyof typeof COLUMN_ALIASES;

const SUBJECT_ALIASES: Record<Subject, string[]> = {
  math: ['maths', 'mathematics', '数学'],
  chinese: ['语文'],
  english: ['英语'],
  physics: ['物理'],
  chemistry: ['化学'],
  biology: ['生物', '生物学'],
  history: ['历史'],
  geography: ['地理'],
  politics: ['政治', '思想政治', '道德与法治'],
};

const BOOLEAN_ALIASES = { true: ['yes', 'y', '1', '是'], false: ['no', 'n', '0', '否'] };

const CHINESE_NUMERALS = '一 二 三 四 五 六 七 八 九 十 十一 十二'.split(' ');
const JUNIOR_GRADE_OFFSET = 6;
const SENIOR_GRADE_OFFSET = 9;

function resolveAlias<Name extends string>(aliases: Record<Name, string[]>, cell: string) {
  const key = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_-]/g, '');
  const names = Object.keys(aliases) as Name[];
  return names.find((name) => name.toLowerCase() === key || aliases[name].includes(key));
}

export function parseColumnName(cell: string): ColumnName | undefined {
  return resolveAlias(COLUMN_ALIASES, cell);
}

export function parseSubject(cell: string): Subject | undefined {
  return resolveAlias(SUBJECT_ALIASES, cell);
}

export function parseBoolean(cell: string): boolean | undefined {
  const name = resolveAlias(BOOLEAN_ALIASES, cell);
  return name === undefined ? undefined : name === 'true';
}

function parseNumeral(numeral: string): number {
  return CHINESE_NUMERALS.includes(numeral)
    ? CHINESE_NUMERALS.indexOf(numeral) + 1
    : Number(numeral);
}

/** Finds a grade written as 五年级, 初二 or 高一 anywhere in `text`. */
export function findChineseGrade(text: string): number | undefined {
  const [, stage, stageYear] = /([初高])中?([一二三123])(?!\d)/.exec(text) ?? [];
  if (stageYear) {
    return (stage === '初' ? JUNIOR_GRADE_OFFSET : SENIOR_GRADE_OFFSET) + parseNumeral(stageYear);
  }
  const [, numeral] = /(十[一二]?|[一二三四五六七八九]|\d+)\s*年级/.exec(text) ?? [];
  return numeral ? parseNumeral(numeral) : undefined;
}

/** Parses 5, 5.0, Grade 5, 5th grade, or a Chinese grade name. */
export function parseGrade(cell: string): number | undefined {
  const text = cell.normalize('NFKC').toLowerCase();
  const [, digits] = /^(?:grade ?)?(\d+)(?:[.,]0{1,2}|st|nd|rd|th)?(?: grade)?$/.exec(text) ?? [];
  return digits ? Number(digits) : findChineseGrade(text);
}
