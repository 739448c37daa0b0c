import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

import { countRows } from '@/raster/bitmap';
import { thresholdRgba } from '@/test/referenceBinarizers';
import type { MonoBitmap } from '@/types/bitmap';
import { BYTES_PER_ROW, MAX_JOB_ROW_COUNT } from '@/utils/stripGeometry';

import type { AppDriver } from './AppDriver';
import { waitForPrintouts } from './fakePrinter';

const LIST_TEST_ID = /^preview-bands-/;

/** Waits until Print Preview shows a strip. */
export async function waitForPreview(app: AppDriver): Promise<void> {
  await app.page.getByTestId(LIST_TEST_ID).locator('img').first().waitFor({ timeout: 60_000 });
}

/** Scrolls through the virtualized list, and decodes its PNG bands into one bitmap per job. */
async function readShownBitmaps(app: AppDriver): Promise<MonoBitmap[]> {
  await waitForPreview(app);
  const jobs = await app.page.getByTestId(LIST_TEST_ID).evaluate(async (list) => {
    const bandCount = Number(list.dataset.testid?.split('-')[2]);
    const uris: string[][] = [];
    while (uris.flat().length < bandCount) {
      for (const image of list.querySelectorAll('img')) {
        const testId = image.closest('[data-testid]')?.getAttribute('data-testid') ?? '';
        const [jobIndex, bandIndex] = testId.split('-').slice(2).map(Number);
        (uris[jobIndex] ??= [])[bandIndex] = image.src;
        image.scrollIntoView({ block: 'nearest' });
      }
      await new Promise(requestAnimationFrame);
    }
    return uris;
  });
  return jobs.map((uris) => {
    const bands = uris.map((uri) => PNG.sync.read(Buffer.from(uri.split(',')[1], 'base64')).data);
    const bytes = thresholdRgba(Buffer.concat(bands));
    return { rowCount: bytes.length / BYTES_PER_ROW, bytes };
  });
}

/** Returns the dots that Print Preview shows, from the current page to the last. */
export async function readPreviewBitmaps(app: AppDriver): Promise<MonoBitmap[]> {
  const bitmaps = await readShownBitmaps(app);
  const nextButton = app.getControl(app.t('preview.nextPage'));
  while ((await nextButton.isVisible()) && (await nextButton.isEnabled())) {
    await nextButton.click();
    bitmaps.push(...(await readShownBitmaps(app)));
  }
  return bitmaps;
}

/**
 * Prints every page of the open Print Preview on the connected fake printer, and asserts that the
 * paper equals the preview dot for dot. Returns one bitmap per job.
 */
export async function printFromPreview(app: AppDriver): Promise<MonoBitmap[]> {
  const expectedBitmaps = await readPreviewBitmaps(app);
  const earlierCount = (await waitForPrintouts(app, 0)).length;

  const printAllButton = app.getControl(app.t('preview.printAll'));
  await printAllButton.or(app.getControl(app.t('common.print'))).click();
  if (countRows(expectedBitmaps) > MAX_JOB_ROW_COUNT)
    await app.tapControl(app.t('preview.longPrint.confirm'));

  const printouts = (await waitForPrintouts(app, earlierCount + expectedBitmaps.length)).slice(
    earlierCount,
  );
  expect(printouts.map(({ rowCount }) => rowCount)).toEqual(
    expectedBitmaps.map(({ rowCount }) => rowCount),
  );
  for (const [index, { bytes }] of expectedBitmaps.entries()) {
    expect(bytes.some(Boolean), `job ${index} has black dots`).toBe(true);
    expect(
      Buffer.from(bytes).equals(printouts[index].bytes),
      `job ${index} equals its preview`,
    ).toBe(true);
  }
  return expectedBitmaps;
}
