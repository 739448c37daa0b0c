import {
  connectFakePrinter,
  getPrinterChip,
  limitPaper,
  openPrinterMenuItem,
  printTestPage,
  setBluetoothProblem,
  setPrinterCondition,
  setPrinterTimeScale,
  waitForPrintouts,
} from '../support/fakePrinter';
import { test } from '../support/fixtures';
import { saveScreenshot } from './saveScreenshot';

test('printer scan', async ({ app }) => {
  await app.openRoute();
  for (const name of ['X6h', 'M02', 'PeriPage_1A2B_BLE']) {
    await setPrinterCondition(app, { isPoweredOn: false }, name);
  }
  await setPrinterTimeScale(app, 2);
  await getPrinterChip(app).click();
  await saveScreenshot(app, 'printer-scanning');
  await app.getText(app.t('printer.scan.emptyTitle')).waitFor();
  await saveScreenshot(app, 'printer-none-found');

  await setPrinterTimeScale(app);
  for (const problem of ['poweredOff', 'permissionDenied', 'locationOff'] as const) {
    await setBluetoothProblem(app, problem);
    await app.getText(app.t(`printerErrors.${problem}.reason`)).waitFor();
    await saveScreenshot(app, `printer-${problem.replace(/[A-Z]/, '-$&').toLowerCase()}`);
  }

  for (const name of ['X6h', 'M02', 'PeriPage_1A2B_BLE', 'M02 Pro', 'Mini Pocket']) {
    await setPrinterCondition(app, { isPoweredOn: true }, name);
  }
  await setBluetoothProblem(app, null);
  await app.tapControl(app.t('printer.scan.showAll'), 'switch');
  await saveScreenshot(app, 'printer-nearby');
  await app.tapControl(app.t('printer.connectDevice', { name: 'Mini Pocket' }));
  await saveScreenshot(app, 'printer-model-choice');
});

test('printer queue and history', async ({ app }) => {
  await app.openRoute('/print-history');
  await saveScreenshot(app, 'print-history-empty');
  await getPrinterChip(app).click();
  await connectFakePrinter(app);
  await saveScreenshot(app, 'printer-ready');
  await openPrinterMenuItem(app, 'settings');
  await saveScreenshot(app, 'printer-settings');
  await app.tapControl(app.t('common.close'));

  await limitPaper(app, 100);
  await printTestPage(app);
  await app.getControl(app.t('common.retry')).waitFor();
  await saveScreenshot(app, 'printer-out-of-paper', { includesToast: true });

  await setPrinterCondition(app, { isPaperOut: false });
  await setPrinterTimeScale(app, 0.5);
  await app.tapControl(app.t('common.retry'));
  await saveScreenshot(app, 'printer-printing');
  await waitForPrintouts(app);

  await setPrinterCondition(app, { batteryPercent: 15 });
  await saveScreenshot(app, 'printer-battery-warning');
  await setPrinterCondition(app, { batteryPercent: 3 });
  await saveScreenshot(app, 'printer-low-battery');

  await app.tapControl(app.t('printer.disconnect'));
  await printTestPage(app);
  await saveScreenshot(app, 'printer-waiting');
  await app.tapControl(app.t('common.cancel'));
  await openPrinterMenuItem(app, 'history');
  await saveScreenshot(app, 'print-history-list');
  await app.getText(app.t('printer.history.outcomes.printed')).click();
  await saveScreenshot(app, 'print-history-detail');
});
