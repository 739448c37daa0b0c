import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { AppDriver } from './AppDriver';
import { createLandscapeFiles, openPreview } from './imageAndTextTools';
import { waitForPreview } from './preview';
import { createWorksheetPhoto } from './worksheetPhoto';

export const SCANNED_TEXT =
  'The library opens at nine every morning and closes at five. How many hours is it open?';

function buildRecipeHtml(): string {
  const [{ buffer }] = createLandscapeFiles(1);
  return `<!doctype html>
    <style>
      body { margin: 0; font: 18px/1.5 sans-serif; color: #222; background: white; }
      header { padding: 10px 16px; color: white; background: #1d3557; font-weight: bold; }
      section { padding: 0 16px; min-height: 100vh; }
    </style>
    <header>Weekend kitchen</header>
    <section>
      <h2>Picnic pancakes</h2>
      <img width="200" height="150" src="data:image/png;base64,${buffer.toString('base64')}">
      <p>Whisk two eggs with a cup of milk, then stir in the flour until it is smooth.</p>
    </section>
    <section><h2>Serving ideas</h2><p>Add honey, lemon or fresh berries.</p></section>`;
}

/** Serves `/recipe`, a `/pending` page that never answers and 404 otherwise, during `runTest`. */
export async function runWithWebsite(runTest: (origin: string) => Promise<void>): Promise<void> {
  const server = createServer((request, response) => {
    if (request.url === '/pending') return;
    const isFound = request.url === '/recipe';
    response.writeHead(isFound ? 200 : 404, {
      'Content-Type': 'text/html',
      'Access-Control-Allow-Origin': '*',
    });
    response.end(isFound ? buildRecipeHtml() : '');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    await runTest(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  } finally {
    server.closeAllConnections();
    server.close();
  }
}

export async function openAddress(app: AppDriver, address: string): Promise<void> {
  await app.fillField(app.t('webPage.address'), address);
  await app.tapControl(app.t('webPage.open'));
}

/** Fills the open Web Page screen and ends on Print Preview. */
export function previewWebPage(app: AppDriver): Promise<void> {
  return runWithWebsite(async (origin) => {
    await openAddress(app, `${origin}/recipe`);
    await app.tapControl(app.t('webPage.capture'));
    await waitForPreview(app);
  });
}

/** Picks a photo of `text` in the open Scanner screen, which then shows the crop. */
export async function pickScanPhoto(app: AppDriver, text = SCANNED_TEXT): Promise<void> {
  await app.pickFiles(app.t('photo.choosePhoto'), await createWorksheetPhoto(app, [text]));
  await app.getControl(app.t('photo.cropArea'), 'img').waitFor();
}

/** Fills the open Scanner screen and ends on Print Preview. */
export async function previewScan(app: AppDriver): Promise<void> {
  await pickScanPhoto(app);
  await app.tapControl(app.t('scanner.next'));
  await openPreview(app);
}

/** Opens the eraser and draws one stroke across the middle of the photo. */
export async function drawEraserStroke(app: AppDriver): Promise<void> {
  await app.tapControl(new RegExp(app.t('pageCleanup.eraser.title')));
  const canvas = app.getControl(app.t('pageCleanup.eraser.canvas'), 'img');
  await canvas.hover();
  const box = await canvas.boundingBox();
  if (!box) throw new Error('The eraser canvas has no bounding box');
  await app.page.mouse.down();
  await app.page.mouse.move(box.x + 20, box.y + box.height / 2, { steps: 8 });
  await app.page.mouse.up();
}
