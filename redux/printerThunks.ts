import { getPrinterErrorCode } from '@/printer/PrinterError';
import { BLUETOOTH_PROBLEMS, type PrinterIdentity } from '@/types/printer';

import { createAppThunk } from './createAppThunk';
import {
  addScannedDevice,
  connectPrinter,
  selectCanConnect,
  selectIsConnected,
  selectIsDisconnected,
  setBluetoothProblem,
  setScanState,
} from './printerSlice';
import type { RootState } from './rootReducer';
import { selectCurrentPrinter } from './savedPrintersSlice';

/** Returns the printer to connect to without being asked, if there is one. */
export function selectReconnectTarget(state: RootState): PrinterIdentity | undefined {
  return selectCanConnect(state) &&
    selectIsDisconnected(state) &&
    !state.printer.isDisconnectedByUser
    ? selectCurrentPrinter(state)
    : undefined;
}

/** Asks for the Bluetooth permission if needed, and lists nearby devices. */
export const scanPrinters = createAppThunk(
  'printer/scan',
  async (_, { dispatch, getState, extra: { printerLink } }) => {
    dispatch(setScanState('scanning'));
    const reportedKeys = new Set<string>();
    try {
      const problem = await printerLink.getBluetoothProblem({ shouldRequestPermission: true });
      dispatch(setBluetoothProblem(problem));
      if (problem) return;
      await printerLink.scanPrinters((device) => {
        // Android repeats each device's advertisement many times a second.
        const key = JSON.stringify([device.id, device.name, device.detection]);
        if (reportedKeys.has(key)) return;
        reportedKeys.add(key);
        dispatch(addScannedDevice(device));
        const target = selectReconnectTarget(getState());
        if (target?.id === device.id) void dispatch(connectPrinter(target));
      });
    } catch (error) {
      const problem = BLUETOOTH_PROBLEMS.find((code) => code === getPrinterErrorCode(error));
      if (!problem) throw error;
      dispatch(setBluetoothProblem(problem));
    } finally {
      dispatch(setScanState('finished'));
    }
  },
  { condition: (_, { getState }) => getState().printer.scanState !== 'scanning' },
);

/** Updates the Bluetooth state and printer status, and reconnects. Never prompts for permission. */
export const refreshPrinter = createAppThunk(
  'printer/refresh',
  async (_, { dispatch, getState, extra: { printerLink } }) => {
    const problem = await printerLink.getBluetoothProblem({ shouldRequestPermission: false });
    const { bluetoothProblem: previousProblem, scanState } = getState().printer;
    dispatch(setBluetoothProblem(problem));
    if (problem) return;
    if (previousProblem && scanState === 'finished') void dispatch(scanPrinters());
    if (selectIsConnected(getState())) await printerLink.getStatus();

    const target = selectReconnectTarget(getState());
    if (!target) return;
    const result = await dispatch(connectPrinter(target));
    // iOS cannot connect to an identifier that it has discarded until a scan finds the device.
    if ('error' in result && result.error.code === 'deviceNotFound') await dispatch(scanPrinters());
  },
  {
    // On iOS, the first Bluetooth call opens the permission prompt.
    condition: (_, { getState }) =>
      getState().printer.scanState !== 'notStarted' ||
      selectCurrentPrinter(getState()) !== undefined,
  },
);

/** Refreshes the connected printer's status, or scans if there is no connection. */
export const findPrinter = createAppThunk('printer/find', async (_, { dispatch, getState }) => {
  await dispatch(selectIsConnected(getState()) ? refreshPrinter() : scanPrinters());
});
