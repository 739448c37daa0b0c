import { selectChipState } from '@/components/Printer/selectChipState';
import { FakePrinter } from '@/dev/printer/FakePrinter';
import { createPatternBitmap } from '@/test/printer/createPatternBitmap';
import { createConnectedQueueFixture, createQueueFixture } from '@/test/printer/queueFixture';

import { resetAppState } from './actions';
import { connectPrinter, disconnectPrinter } from './printerSlice';
import { findPrinter, refreshPrinter } from './printerThunks';
import { forgetPrinter, selectPrinterDensity, updatePrinterSettings } from './savedPrintersSlice';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@/utils/toast');

it('makes no Bluetooth call on a first launch until Printer is opened', async () => {
  const fixture = await createQueueFixture();
  const getProblem = jest.spyOn(fixture.transport, 'getProblem');
  await fixture.restartApp();
  await fixture.store.dispatch(refreshPrinter());
  expect(getProblem).not.toHaveBeenCalled();
  await fixture.clock.runUntilSettled(fixture.store.dispatch(findPrinter()));
  expect(getProblem).toHaveBeenCalledWith({ shouldRequestPermission: true });
});

it('passes through each chip state while connecting and printing', async () => {
  const fixture = await createQueueFixture();
  const chipStates = new Set([selectChipState(fixture.store.getState())]);
  fixture.store.subscribe(() => chipStates.add(selectChipState(fixture.store.getState())));
  await fixture.connectPrinter();
  await fixture.enqueueBitmap(createPatternBitmap(10));
  expect([...chipStates]).toEqual(['disconnected', 'connecting', 'ready', 'printing']);
});

it.each([
  [{ isPaperOut: true }, 'outOfPaper'],
  [{ batteryPercent: 4 }, 'lowBattery'],
  [{ batteryPercent: 5 }, 'ready'],
])('shows %j as %s', async (condition, expectedState) => {
  const { printer, store, runUntilIdle } = await createConnectedQueueFixture('T02');
  printer.setCondition(condition);
  await runUntilIdle();
  expect(selectChipState(store.getState())).toBe(expectedState);
});

it.each(['poweredOff', 'permissionDenied', 'locationOff'] as const)(
  'reports %s, and scans again once it is resolved',
  async (problem) => {
    const { transport, store, clock, runUntilIdle } = await createQueueFixture();
    transport.setProblem(problem);
    await clock.runUntilSettled(store.dispatch(findPrinter()));
    expect(store.getState().printer.bluetoothProblem).toBe(problem);
    transport.setProblem(null);
    await runUntilIdle();
    expect(store.getState().printer).toMatchObject({
      bluetoothProblem: null,
      devices: [{ name: 'X6h' }],
    });
  },
);

it('reconnects to the last printer on launch', async () => {
  const fixture = await createConnectedQueueFixture();
  await fixture.restartApp();
  await fixture.runUntilIdle();
  expect(selectChipState(fixture.store.getState())).toBe('ready');
});

it('reconnects when Bluetooth is switched on again', async () => {
  const { transport, printer, runUntilIdle } = await createConnectedQueueFixture();
  transport.setProblem('poweredOff');
  await runUntilIdle();
  transport.setProblem(null);
  await runUntilIdle();
  expect(printer.isConnected()).toBe(true);
});

it.each([disconnectPrinter(), forgetPrinter(), resetAppState()])(
  'disconnects and does not reconnect after $type',
  async (action) => {
    const { store, clock, printer } = await createConnectedQueueFixture();
    store.dispatch(action);
    await clock.runUntilSettled(store.dispatch(refreshPrinter()));
    expect(printer.isConnected()).toBe(false);
  },
);

it('keeps a density for each printer', async () => {
  const fixture = await createConnectedQueueFixture();
  const { store, clock, transport } = fixture;
  const other = { id: 'fake:T02', name: 'T02', family: 'phomemo' } as const;
  transport.printers.push(new FakePrinter(other, clock));
  store.dispatch(updatePrinterSettings({ density: 3 }));
  await clock.runUntilSettled(store.dispatch(connectPrinter(other)));
  expect(selectPrinterDensity(store.getState())).toBe(2);
  await fixture.connectPrinter();
  expect(selectPrinterDensity(store.getState())).toBe(3);
});
