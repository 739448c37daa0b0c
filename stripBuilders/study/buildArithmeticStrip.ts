import type { DrillSettings } from '@/study/arithmetic/drillSettings';
import type { Problem } from '@/study/arithmetic/generateDrill';
import type { StripBlock, StripDocument } from '@/types/strip';

import { buildColumnProblemBlocks, sortByWorkingSpace } from './columnProblems';
import {
  buildAnswerKeyBlock,
  buildHeadingBlocks,
  createSpacer,
  type StripHeading,
} from './commonBlocks';
import { buildInlineProblemBlocks, formatInteger } from './inlineProblems';

const MAX_SHORT_ANSWER_LENGTH = 3;

export interface ArithmeticLabels extends StripHeading {
  time: string;
  score: string;
  answers: string;
}

function buildScoreBlock(labels: ArithmeticLabels, problemCount: number): StripBlock {
  return {
    type: 'table',
    columnWeights: [4, 5],
    rows: [
      [
        { text: `${labels.time} _______`, size: 20 },
        { text: `${labels.score} _____ / ${problemCount}`, size: 20, align: 'right' },
      ],
    ],
  };
}

export function buildArithmeticStrip(
  problems: Problem[],
  { form, includesAnswers }: Pick<DrillSettings, 'form' | 'includesAnswers'>,
  labels: ArithmeticLabels,
): StripDocument {
  const orderedProblems = form === 'column' ? sortByWorkingSpace(problems) : problems;
  const buildProblemBlocks =
    form === 'column' ? buildColumnProblemBlocks : buildInlineProblemBlocks;
  const blocks = [
    ...buildHeadingBlocks(labels),
    ...buildProblemBlocks(orderedProblems),
    createSpacer(16),
    buildScoreBlock(labels, problems.length),
  ];
  if (includesAnswers) {
    const answers = orderedProblems.map((problem) => formatInteger(problem[problem.unknownTerm]));
    const columnCount = answers.every(({ length }) => length <= MAX_SHORT_ANSWER_LENGTH) ? 4 : 3;
    blocks.push(buildAnswerKeyBlock(labels.answers, answers, columnCount));
  }
  return { blocks };
}
