import { nanoid } from '@reduxjs/toolkit';

import type { QuestionMatch } from '@/api/bankApi';
import type { WrongQuestion } from '@/db/schema';

import type { AppServices } from './types';

/** Returns the stored figure's path, or null when it cannot be downloaded. */
async function downloadFigure(
  { bankApi, fileStore }: AppServices,
  imageUrl: string,
): Promise<string | null> {
  const bytes = await bankApi.downloadFile(imageUrl).catch(() => null);
  if (bytes === null) return null;
  // Decoders identify the format by content, so one extension serves every figure.
  const path = `figures/${nanoid()}.png`;
  await fileStore.writeFile(path, bytes);
  return path;
}

/**
 * Returns the fields that a question takes from a picked match. When its figure cannot be
 * downloaded, `figureIsMissing` is set, so that the student's photo prints instead.
 */
export async function copyMatchFields(services: AppServices, match: QuestionMatch) {
  const figurePath =
    match.imageUrl === null ? null : await downloadFigure(services, match.imageUrl);
  return {
    cleanCopySource: 'text',
    bankQuestionId: match.id,
    text: match.stem,
    textFormat: 'latex',
    answerText: match.answer,
    answerFormat: 'latex',
    analysisText: match.analysis === '' ? null : match.analysis,
    figurePath,
    figureIsMissing: match.figureIsMissing || (match.imageUrl !== null && figurePath === null),
  } satisfies Partial<WrongQuestion>;
}
