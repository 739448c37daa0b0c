import { act, render } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { cancelPrintJobs } from '@/redux/printQueueThunks';
import { createPatternBitmap } from '@/test/printer/createPatternBitmap';
import { createConnectedQueueFixture } from '@/test/printer/queueFixture';

import PrinterMonitor from './PrinterMonitor';

jest.mock('expo-keep-awake');
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@/utils/toast');

const BITMAP = createPatternBitmap(400);

async function renderMonitor(printerName: string) {
  const fixture = await createConnectedQueueFixture(printerName);
  render(
    <Provider store={fixture.store}>
      <PrinterMonitor />
    </Provider>,
  );
  await act(() => fixture.clock.advanceTime(1000));
  return fixture;
}

beforeEach(() => jest.clearAllMocks());

it('keeps the screen awake only while a job is sending', async () => {
  const { enqueueBitmap, runUntilIdle } = await renderMonitor('X6h');
  await act(() => enqueueBitmap(BITMAP));
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await act(runUntilIdle);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('reconnects on return to the foreground', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const { printer, runUntilIdle } = await renderMonitor('X6h');
  const [[, handleAppState]] = addEventListener.mock.calls;
  act(() => printer.closeConnection());
  await act(runUntilIdle);
  expect(printer.isConnected()).toBe(false);
  handleAppState('active');
  await act(runUntilIdle);
  expect(printer.isConnected()).toBe(true);
});

it('reconnects after a cancellation closes the connection', async () => {
  const { clock, printer, store, enqueueBitmap, runUntilIdle } = await renderMonitor('LX-D02');
  const [{ id }] = await act(() => enqueueBitmap(BITMAP));
  await act(() => clock.advanceTime(1000));
  await act(() => store.dispatch(cancelPrintJobs([id])));
  await act(() => clock.runUntil(() => !printer.isConnected()));
  await act(runUntilIdle);
  expect(printer.isConnected()).toBe(true);
});
