import type { AppDriver } from './support/AppDriver';
import {
  connectFakePrinter,
  getPrinterChip,
  limitPaper,
  openPrinterMenuItem,
  printTestPage,
  setBluetoothProblem,
  setPrinterCondition,
  waitForPrintouts,
} from './support/fakePrinter';
import { expect, test } from './support/fixtures';

async function openConnectedPrinter(app: AppDriver): Promise<void> {
  await app.openRoute('/printer');
  await connectFakePrinter(app);
}

test('acceptance 2: a scan lists the printer, and connecting shows Ready and its battery', async ({
  app,
}) => {
  await app.openRoute();
  await getPrinterChip(app).click();
  await expect(app.getText('Strong signal')).toBeVisible();

  await app.tapControl('Connect X6h');

  await expect(getPrinterChip(app)).toContainText('Ready · 82%');
  await expect(app.getText(/^82%$/)).toBeVisible();
});

test('acceptance 9: a job that runs out of paper fails, and Retry prints it', async ({ app }) => {
  await openConnectedPrinter(app);
  await printTestPage(app);
  const [expectedBitmap] = await waitForPrintouts(app);
  await limitPaper(app, 100);

  await printTestPage(app);
  await expect(app.getText('Out of paper. Load a roll.')).toBeVisible();
  await expect(getPrinterChip(app)).toContainText('Out of paper');

  await setPrinterCondition(app, { isPaperOut: false });
  await app.tapControl('Retry');
  expect(await waitForPrintouts(app, 2)).toEqual([expectedBitmap, expectedBitmap]);
  await expect(getPrinterChip(app)).toContainText('Ready');
});

test('acceptance 12: a denied Bluetooth permission is explained, with a settings link', async ({
  app,
}) => {
  await app.openRoute();
  await setBluetoothProblem(app, 'permissionDenied');
  await getPrinterChip(app).click();
  await expect(app.getText('Bluetooth permission needed')).toBeVisible();

  await app.tapControl('Open settings');

  await expect(app.getText('A phone opens its system settings here.')).toBeVisible();
});

test('a job queued while disconnected prints after a restart', async ({ app }) => {
  await openConnectedPrinter(app);
  await app.tapControl('Disconnect');
  await printTestPage(app);
  await expect(app.getText('Prints when you connect')).toBeVisible();

  await app.openRoute();

  expect(await waitForPrintouts(app)).toHaveLength(1);
});

test('a queued job prints when its printer is switched on again', async ({ app }) => {
  await openConnectedPrinter(app);
  await setPrinterCondition(app, { isPoweredOn: false });
  await printTestPage(app);
  await expect(app.getText('Prints when you connect')).toBeVisible();

  await setPrinterCondition(app, { isPoweredOn: true });

  expect(await waitForPrintouts(app)).toHaveLength(1);
});

test('Reprint in the history prints the same dots', async ({ app }) => {
  await openConnectedPrinter(app);
  await printTestPage(app);
  await openPrinterMenuItem(app, 'history');

  await app.tapControl('Reprint Test page');

  const [original, reprint] = await waitForPrintouts(app, 2);
  expect(reprint).toEqual(original);
});

test('an unrecognized device connects after a manual model choice', async ({ app }) => {
  await app.openRoute();
  await setPrinterCondition(app, { isPoweredOn: true }, 'Mini Pocket');
  await getPrinterChip(app).click();
  await app.tapControl('Show all devices', 'switch');
  await app.tapControl('Connect Mini Pocket');

  await app.tapControl(/^Cat printer/);

  await expect(getPrinterChip(app)).toContainText('Ready');
});
