import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type {
  BluetoothProblem,
  PrinterIdentity,
  PrinterStatus,
  ScannedDevice,
} from '@/types/printer';

import { createAppThunk } from './createAppThunk';
import { savePrinter } from './savedPrintersSlice';

interface PrinterState {
  bluetoothProblem: BluetoothProblem | null;
  scanState: 'notStarted' | 'scanning' | 'finished';
  /** In order of discovery, so that rows do not move during a scan. */
  devices: ScannedDevice[];
  connectionAttempt: { requestId: string; printerId: string } | null;
  /** `null` while no printer is connected. */
  status: PrinterStatus | null;
  /** Suspends automatic reconnection until the next launch or manual connection. */
  isDisconnectedByUser: boolean;
}

export const connectPrinter = createAppThunk(
  'printer/connect',
  async (identity: PrinterIdentity, { dispatch, extra: { printerLink } }): Promise<void> => {
    const printer = await printerLink.connectPrinter(identity);
    dispatch(savePrinter({ ...printer, lastConnectedAt: Date.now() }));
  },
);

const initialState: PrinterState = {
  bluetoothProblem: null,
  scanState: 'notStarted',
  devices: [],
  connectionAttempt: null,
  status: null,
  isDisconnectedByUser: false,
};

const printerSlice = createSlice({
  name: 'printer',
  initialState,
  reducers: {
    setBluetoothProblem(state, { payload }: PayloadAction<BluetoothProblem | null>) {
      state.bluetoothProblem = payload;
    },
    setScanState(state, { payload }: PayloadAction<'scanning' | 'finished'>) {
      state.scanState = payload;
      if (payload === 'scanning') state.devices = [];
    },
    addScannedDevice(state, { payload }: PayloadAction<ScannedDevice>) {
      const device = state.devices.find(({ id }) => id === payload.id);
      if (!device) {
        state.devices.push(payload);
        return;
      }
      // An advertisement and its scan response each carry only some of the fields.
      device.rssi = payload.rssi;
      if (payload.name === '') return;
      device.name = payload.name;
      if (payload.detection.kind !== 'unknown') device.detection = payload.detection;
    },
    setPrinterStatus(state, { payload }: PayloadAction<PrinterStatus | null>) {
      state.status = payload;
    },
    disconnectPrinter(state) {
      state.isDisconnectedByUser = true;
      state.connectionAttempt = null;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(connectPrinter.pending, (state, { meta }) => {
        state.connectionAttempt = { requestId: meta.requestId, printerId: meta.arg.id };
        state.isDisconnectedByUser = false;
      })
      .addMatcher(isAnyOf(connectPrinter.fulfilled, connectPrinter.rejected), (state, { meta }) => {
        if (state.connectionAttempt?.requestId === meta.requestId) state.connectionAttempt = null;
      });
  },
  selectors: {
    // Location services are needed to scan, not to connect.
    selectCanConnect: ({ bluetoothProblem }) =>
      bluetoothProblem === null || bluetoothProblem === 'locationOff',
    selectIsConnectingTo: (state, printerId: string) =>
      state.connectionAttempt?.printerId === printerId,
    selectIsConnected: (state) => state.status !== null && state.connectionAttempt === null,
    selectIsDisconnected: (state) => state.status === null && state.connectionAttempt === null,
  },
});

export const {
  addScannedDevice,
  disconnectPrinter,
  setBluetoothProblem,
  setPrinterStatus,
  setScanState,
} = printerSlice.actions;
export const { selectCanConnect, selectIsConnected, selectIsConnectingTo, selectIsDisconnected } =
  printerSlice.selectors;
export default printerSlice.reducer;
