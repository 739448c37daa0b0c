import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { gradeSchema, subjectSchema, type Subject } from '../subjects.js';
import { PAPER_TYPES, termSchema, type PaperType, type Term } from './paperFields.js';

const starterQuestionSchema = z.object({
  subject: subjectSchema,
  grade: gradeSchema,
  term: z.preprocess(String, termSchema),
  kind: z.enum(['choice', 'blank', 'problem']),
  stem: z.string(),
  answer: z.string(),
  analysis: z.string(),
});

export type StarterQuestion = z.infer<typeof starterQuestionSchema>;

export interface PracticePaper {
  id: string;
  grade: number;
  subject: Subject;
  term: Term;
  type: PaperType;
  title: string;
  sections: { heading: string; questions: StarterQuestion[] }[];
}

const NUMERALS = '一二三四五六七八九';
const TERM_NAMES: Record<Term, string> = { 1: '上学期', 2: '下学期' };
const TYPE_NAMES: Record<PaperType, string> = { unit: '单元', midterm: '期中', final: '期末' };
const KIND_NAMES = { choice: '选择题', blank: '填空题', problem: '解答题' };
const SUBJECT_NAMES: Record<Subject, string> = {
  math: '数学',
  chinese: '语文',
  english: '英语',
  physics: '物理',
  chemistry: '化学',
  biology: '生物',
  history: '历史',
  geography: '地理',
  politics: '政治',
};

function getGradeName(grade: number): string {
  return grade <= 9 ? `${NUMERALS.charAt(grade - 1)}年级` : `高${NUMERALS.charAt(grade - 10)}`;
}

/** A term's questions are in teaching order. The unit paper takes those after the midterm. */
function selectQuestions(termQuestions: StarterQuestion[], type: PaperType): StarterQuestion[] {
  const middleIndex = Math.ceil(termQuestions.length / 2);
  if (type === 'midterm') return termQuestions.slice(0, middleIndex);
  if (type === 'unit') return termQuestions.slice(middleIndex);
  return termQuestions;
}

function groupIntoSections(questions: StarterQuestion[]): PracticePaper['sections'] {
  return Object.entries(KIND_NAMES)
    .filter(([kind]) => questions.some((question) => question.kind === kind))
    .map(([kind, kindName], index) => ({
      heading: `${NUMERALS.charAt(index)}、${kindName}`,
      questions: questions.filter((question) => question.kind === kind),
    }));
}

export async function readStarterQuestions(directory: string): Promise<StarterQuestion[]> {
  const fileNames = (await readdir(directory)).filter((fileName) => fileName.endsWith('.jsonl'));
  const texts = await Promise.all(
    fileNames.map((fileName) => readFile(path.join(directory, fileName), 'utf8')),
  );
  return texts
    .flatMap((text) => text.trim().split('\n'))
    .map((line) => starterQuestionSchema.parse(JSON.parse(line)));
}

/** Plans one paper of each type for every grade, subject and term that `questions` cover. */
export function planPracticePapers(questions: StarterQuestion[]): PracticePaper[] {
  const getCourseKey = ({ subject, grade, term }: StarterQuestion) => `${subject}-${grade}-${term}`;
  const courses = new Map(questions.map((question) => [getCourseKey(question), question]));
  return [...courses].flatMap(([courseKey, { grade, subject, term }]) => {
    const termQuestions = questions.filter((question) => getCourseKey(question) === courseKey);
    const courseName = getGradeName(grade) + SUBJECT_NAMES[subject] + TERM_NAMES[term];
    return PAPER_TYPES.map((type) => ({
      id: `practice-${courseKey}-${type}`,
      grade,
      subject,
      term,
      type,
      title: `${courseName}${TYPE_NAMES[type]}练习卷`,
      sections: groupIntoSections(selectQuestions(termQuestions, type)),
    }));
  });
}
