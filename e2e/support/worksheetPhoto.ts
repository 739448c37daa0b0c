import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { AppDriver } from './AppDriver';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PHOTO_WIDTH = 1100;
const QUESTION_HEIGHT = 300;

const STYLE_SHEET = `
  @font-face { font-family: Song; src: url(/song.ttf); }
  body { margin: 0; font: 44px/1.6 Song; color: #23201c;
    background: linear-gradient(100deg, #ece5d3 45%, #a9a291 80%); }
  section { position: relative; box-sizing: border-box; height: ${QUESTION_HEIGHT}px;
    padding: 45px 50px; transform: rotate(-0.8deg); }
  svg { position: absolute; right: 70px; bottom: 35px; width: 70px; }`;

const RED_CROSS =
  '<svg viewBox="0 0 20 20"><path d="M3 2L17 18M18 3L2 17" stroke="#d2232a" stroke-width="1.6"/></svg>';

/** Returns the stems of the starter bank's one-paragraph math problems that have no formula. */
export function listStarterStems(grade: number): string[] {
  return readFileSync(path.join(ROOT_DIRECTORY, 'server/seed/questions/math.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as { grade: number; kind: string; stem: string })
    .filter(
      (question) =>
        question.grade === grade && question.kind === 'problem' && !/[$\n]/.test(question.stem),
    )
    .map((question) => question.stem);
}

/** Renders a tinted, shadowed and tilted page with red marks. The questions have equal heights. */
export async function createWorksheetPhoto(app: AppDriver, questionsHtml: string[]) {
  const sections = questionsHtml.map(
    (html, index) => `<section>${index + 1}. ${html}${RED_CROSS}</section>`,
  );
  const page = await app.page.context().newPage();
  await page.setViewportSize({ width: PHOTO_WIDTH, height: QUESTION_HEIGHT * sections.length });
  await page.route('/song.ttf', (route) =>
    route.fulfill({ path: path.join(ROOT_DIRECTORY, 'assets/generated/fonts/song.ttf') }),
  );
  await page.route('/worksheet', (route) =>
    route.fulfill({
      contentType: 'text/html; charset=utf-8',
      body: `<style>${STYLE_SHEET}</style>${sections.join('')}`,
    }),
  );
  await page.goto('/worksheet');
  const buffer = await page.screenshot({ type: 'jpeg', quality: 85 });
  await page.close();
  return { name: 'worksheet.jpg', mimeType: 'image/jpeg', buffer };
}
