import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import type { AppDatabase } from '@/db/database';
import { listPrintJobs } from '@/db/printJobs';
import { BlePrinterLink } from '@/printer/BlePrinterLink';
import { connectPrinter } from '@/redux/printerSlice';
import { enqueuePrintJobs } from '@/redux/printQueueSlice';
import { startApp } from '@/redux/startApp';
import type { AppServices } from '@/services/types';
import type { MonoBitmap } from '@/types/bitmap';
import type { PrintJobRequest } from '@/types/printJob';

import { createTestServices } from '../createTestApp';
import { createPrinterFixture, isPrintoutOf } from './printerFixture';

const PERSISTENCE_TIMEOUT_MS = 30_000;

type PrinterFixture = ReturnType<typeof createPrinterFixture>;

/** Starts one process of the app. Once terminated, it never reaches the database again. */
async function launchProcess(services: AppServices, { transport, clock }: PrinterFixture) {
  let isRunning = true;
  const printerLink = new BlePrinterLink(transport, clock);
  const database: AppDatabase = {
    ...services.database,
    runTransaction: (operation) =>
      isRunning ? services.database.runTransaction(operation) : new Promise(() => undefined),
  };
  return {
    store: await startApp({ ...services, database, printerLink }),
    terminateProcess() {
      isRunning = false;
      printerLink.disconnectPrinter();
    },
  };
}

export type QueueFixture = Awaited<ReturnType<typeof createQueueFixture>>;

/** Starts a fresh install, with the real store and SQLite, beside the fake printer `name`. */
export async function createQueueFixture(name = 'X6h') {
  await AsyncStorage.clear();
  const services = await createTestServices();
  const printerFixture = createPrinterFixture(name);
  const { clock, printer, transport, identity } = printerFixture;
  let appProcess = await launchProcess(services, printerFixture);

  function isIdle(): boolean {
    const { printQueue, printer: printerState } = appProcess.store.getState();
    return (
      printQueue.activeJobId === null &&
      printerState.connectionAttempt === null &&
      printerState.scanState !== 'scanning'
    );
  }

  return {
    clock,
    printer,
    transport,
    services,
    get store() {
      return appProcess.store;
    },
    runUntilIdle: () => clock.runUntil(isIdle),
    connectPrinter: () =>
      clock.runUntilSettled(appProcess.store.dispatch(connectPrinter(identity)).unwrap()),
    enqueueBitmap: (bitmap: MonoBitmap, fields: Partial<PrintJobRequest> = {}) => {
      const defaults = { title: 'Note', sourceType: 'note', density: 2, copyCount: 1 } as const;
      const request = { ...defaults, bitmaps: [bitmap], ...fields };
      return appProcess.store.dispatch(enqueuePrintJobs(request)).unwrap();
    },
    async restartApp() {
      appProcess.terminateProcess();
      appProcess = await launchProcess(services, printerFixture);
    },
    readStoredJobs: () => services.database.runTransaction(listPrintJobs),
    countPrintouts: (bitmap: MonoBitmap) =>
      printer.engine.printouts.filter((printout) => isPrintoutOf(printout, bitmap)).length,
  };
}

/** Like `createQueueFixture`, but connected, and with the printer saved for the next launch. */
export async function createConnectedQueueFixture(name = 'X6h'): Promise<QueueFixture> {
  const fixture = await createQueueFixture(name);
  await fixture.connectPrinter();
  await waitFor(
    async () => {
      expect(await AsyncStorage.getItem('slipwise:savedPrinters')).toContain(name);
    },
    { timeout: PERSISTENCE_TIMEOUT_MS },
  );
  return fixture;
}
