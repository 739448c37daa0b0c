import { subDays } from 'date-fns/subDays';

import { insertReview } from '@/db/reviewLogs';
import { wrongQuestions } from '@/db/schema';
import { insertQuestion } from '@/db/wrongQuestions';
import type { AppServices } from '@/services/types';

import { createSampleQuestion } from './createSampleQuestion';
import { SAMPLE_PHOTO_PATH, SAMPLE_QUESTIONS } from './sampleQuestions';

/** Draws a marked question on unevenly lit paper. Requires a browser. */
async function drawSamplePhoto(): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(900, 230);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');

  const lighting = context.createLinearGradient(500, 0, canvas.width, 60);
  lighting.addColorStop(0, '#e6dfd0');
  lighting.addColorStop(1, '#b9b2a3');
  context.fillStyle = lighting;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.rotate(-0.01);
  context.font = '42px serif';
  context.fillStyle = '#222222';
  context.fillText('7. 一辆汽车以 20 m/s 的速度匀速行驶', 40, 95);
  context.fillText('5 分钟，通过的路程是多少？', 40, 170);
  context.lineWidth = 7;
  context.strokeStyle = '#d8323c';
  context.stroke(new Path2D('M760 130l60 70m0-75l-65 75'));

  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}

function getPastTimestamp(ageInDays: number): number {
  return subDays(Date.now(), ageInDays).getTime();
}

/** Fills an empty notebook with a month of questions and reviews. */
export async function loadSampleNotebook({ database, fileStore }: AppServices): Promise<void> {
  if ((await database.runTransaction((transaction) => transaction.$count(wrongQuestions))) > 0)
    return;

  await fileStore.writeFile(SAMPLE_PHOTO_PATH, await drawSamplePhoto());
  for (const { creationAge, forgotAge, rememberedAges, ...fields } of SAMPLE_QUESTIONS) {
    const question = createSampleQuestion({ ...fields, createdAt: getPastTimestamp(creationAge) });
    await insertQuestion(database, question);
    if (forgotAge !== undefined) {
      await insertReview(database, question.id, 'forgot', getPastTimestamp(forgotAge));
    }
    for (const age of rememberedAges) {
      await insertReview(database, question.id, 'remembered', getPastTimestamp(age));
    }
  }
}
