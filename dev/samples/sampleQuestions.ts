import type { WrongQuestion } from '@/db/schema';
import { DEFAULT_PAGE_SETTINGS } from '@/types/page';

export const SAMPLE_PHOTO_PATH = 'photos/sample.jpg';

/** Each age is a number of days before today. */
interface SampleQuestion extends Partial<WrongQuestion> {
  creationAge: number;
  forgotAge?: number;
  rememberedAges: number[];
}

const LATEX_FORMATS = { textFormat: 'latex', answerFormat: 'latex' } as const;

/** Model-written questions, newest first. */
export const SAMPLE_QUESTIONS: SampleQuestion[] = [
  {
    ...LATEX_FORMATS,
    id: 'fraction',
    bankQuestionId: 'sample-fraction',
    text: '已知 $x+\\frac{1}{x}=3$，求 $x^2+\\frac{1}{x^2}$ 的值。',
    answerText: '$7$',
    analysisText: '两边平方得 $x^2+2+\\frac{1}{x^2}=9$，所以原式等于 $7$。',
    tags: ['分式', '期中考试'],
    creationAge: 0,
    rememberedAges: [],
  },
  {
    id: 'speed',
    subject: 'physics',
    reason: 'careless',
    cleanCopySource: 'photo',
    text: '一辆汽车以 20 m/s 的速度匀速行驶 5 分钟，通过的路程是多少？',
    photoPath: SAMPLE_PHOTO_PATH,
    thumbnailPath: SAMPLE_PHOTO_PATH,
    pageSettings: { ...DEFAULT_PAGE_SETTINGS, removeRedInk: true },
    tags: ['单位换算'],
    creationAge: 1,
    rememberedAges: [1],
  },
  {
    id: 'tense',
    subject: 'english',
    text: 'By the time we arrived, the film ______ for ten minutes.',
    answerText: 'had been on',
    tags: ['时态', '期中考试'],
    creationAge: 2,
    rememberedAges: [2, 1],
  },
  {
    ...LATEX_FORMATS,
    id: 'triangle',
    reason: 'careless',
    text: '在 $\\triangle ABC$ 中，$\\angle C=90^\\circ$，$AC=6$，$BC=8$，求斜边上的高。',
    answerText: '$\\frac{24}{5}$',
    tags: ['勾股定理'],
    creationAge: 4,
    forgotAge: 4,
    rememberedAges: [3, 2],
  },
  {
    id: 'verse',
    subject: 'chinese',
    reason: 'unknown',
    text: '补写诗句：大漠孤烟直，______。',
    answerText: '长河落日圆',
    tags: ['古诗默写'],
    creationAge: 7,
    rememberedAges: [7, 6, 4, 0],
  },
  {
    ...LATEX_FORMATS,
    id: 'factoring',
    text: '分解因式：$2a^2-8b^2$。',
    answerText: '$2(a+2b)(a-2b)$',
    tags: ['期中考试'],
    creationAge: 12,
    rememberedAges: [12, 11, 9, 5],
  },
  {
    id: 'comparative',
    subject: 'english',
    reason: 'careless',
    text: 'The more you read, the ______ (good) you write.',
    answerText: 'better',
    creationAge: 24,
    rememberedAges: [24, 23, 21, 17, 10],
  },
  {
    ...LATEX_FORMATS,
    id: 'equation',
    text: '解方程：$\\frac{2}{x-1}=\\frac{3}{x}$。',
    answerText: '$x=3$',
    tags: ['分式'],
    creationAge: 27,
    rememberedAges: [27, 26, 24, 20, 13],
  },
];
