import { expect, type Locator } from '@playwright/test';

import type { FakeCondition } from '@/dev/printer/firmware/FakeModel';
import type { MonoBitmap } from '@/types/bitmap';
import type { BluetoothProblem } from '@/types/printer';
import { BYTES_PER_ROW } from '@/utils/stripGeometry';

import type { AppDriver } from './AppDriver';

const DEFAULT_NAME = 'X6h';
const TEST_TIME_SCALE = 25;

export function getPrinterChip(app: AppDriver): Locator {
  return app.getControl(new RegExp(`^${app.t('printer.chip', { label: '' })}`));
}

/** Sets the speed of the fake printers and their link, now and after a restart. */
export async function setPrinterTimeScale(
  app: AppDriver,
  timeScale = TEST_TIME_SCALE,
): Promise<void> {
  const applyTimeScale = (value: number) => (globalThis.devPrinterTimeScale = value);
  await app.page.addInitScript(applyTimeScale, timeScale);
  await app.page.evaluate(applyTimeScale, timeScale);
}

/** Repeats the tap, because the browser preview can drop one that closely follows start-up. */
async function openPrinterScreen(app: AppDriver): Promise<void> {
  await expect(async () => {
    await getPrinterChip(app).click();
    await expect(app.page).toHaveURL(/\/printer/, { timeout: 10_000 });
  }).toPass({ timeout: 45_000 });
}

/** Connects from any open screen and returns to it. The app reconnects after `openRoute`. */
export async function connectFakePrinter(app: AppDriver, name = DEFAULT_NAME): Promise<void> {
  await setPrinterTimeScale(app);
  const isOnPrinterScreen = new URL(app.page.url()).pathname === '/printer';
  if (!isOnPrinterScreen) await openPrinterScreen(app);
  await app.tapControl(app.t('printer.connectDevice', { name }));
  await app.page.waitForFunction(
    (text) => localStorage.getItem('slipwise:savedPrinters')?.includes(text),
    name,
  );
  if (!isOnPrinterScreen) await app.tapControl(app.t('common.back'));
}

/** Waits until the X6h has finished `copyCount` copies since the app started; returns their dots. */
export async function waitForPrintouts(app: AppDriver, copyCount = 1): Promise<MonoBitmap[]> {
  const engine = await app.page.evaluateHandle(
    (name) => devBleTransport.getPrinter(name).engine,
    DEFAULT_NAME,
  );
  const readPrintouts = () =>
    engine.evaluate(({ printouts }) =>
      printouts
        .filter(({ state }) => state === 'finished')
        .map(({ rows }) => rows.map((row) => String.fromCharCode(...row)).join('')),
    );
  await expect
    .poll(async () => (await readPrintouts()).length, { timeout: 90_000 })
    .toBeGreaterThanOrEqual(copyCount);
  return (await readPrintouts()).map((text) => ({
    rowCount: text.length / BYTES_PER_ROW,
    bytes: new Uint8Array(Buffer.from(text, 'latin1')),
  }));
}

export async function setPrinterCondition(
  app: AppDriver,
  change: Partial<FakeCondition>,
  name = DEFAULT_NAME,
): Promise<void> {
  await app.page.evaluate(
    (request) => devBleTransport.getPrinter(request.name).setCondition(request.change),
    { name, change },
  );
}

/** Makes the X6h run out of paper after `rowCount` more rows. */
export async function limitPaper(app: AppDriver, rowCount: number): Promise<void> {
  await app.page.evaluate(
    (request) =>
      (devBleTransport.getPrinter(request.name).engine.remainingPaperRowCount = request.rowCount),
    { name: DEFAULT_NAME, rowCount },
  );
}

export async function setBluetoothProblem(
  app: AppDriver,
  problem: BluetoothProblem | null,
): Promise<void> {
  await app.page.evaluate((value) => devBleTransport.setProblem(value), problem);
}

export async function openPrinterMenuItem(
  app: AppDriver,
  item: 'settings' | 'history',
): Promise<void> {
  await app.tapControl(new RegExp(`^${app.t(`printer.${item}.title`)}`));
}

/** Queues the test page from the Printer screen. */
export async function printTestPage(app: AppDriver): Promise<void> {
  await openPrinterMenuItem(app, 'settings');
  const printButton = app.getControl(app.t('printer.testPage.print'));
  await printButton.click();
  await printButton.waitFor({ state: 'hidden' });
  // Scrolls back to the queue.
  await app.page.mouse.wheel(0, -10_000);
}
