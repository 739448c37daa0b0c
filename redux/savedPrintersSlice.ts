import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getProtocol, supportsDensity } from '@/printer/protocols';
import type { Density } from '@/types/print';
import type { PrinterIdentity } from '@/types/printer';

const DEFAULT_DENSITY: Density = 2;

interface PrinterSettings {
  density: Density;
  feedLengthMm: number;
}

export interface SavedPrinter extends PrinterIdentity, PrinterSettings {
  lastConnectedAt: number;
}

interface SavedPrintersState {
  /** The printer that connected last, unless the user chose to forget it. */
  currentId: string | null;
  printers: SavedPrinter[];
}

const initialState: SavedPrintersState = { currentId: null, printers: [] };

function findCurrentPrinter({ currentId, printers }: SavedPrintersState) {
  return printers.find(({ id }) => id === currentId);
}

const savedPrintersSlice = createSlice({
  name: 'savedPrinters',
  initialState,
  reducers: {
    savePrinter(state, { payload }: PayloadAction<Omit<SavedPrinter, keyof PrinterSettings>>) {
      state.currentId = payload.id;
      const printer = findCurrentPrinter(state);
      if (printer) {
        Object.assign(printer, payload);
      } else {
        const feedLengthMm = getProtocol(payload).defaultFeedLengthMm;
        state.printers.push({ ...payload, density: DEFAULT_DENSITY, feedLengthMm });
      }
    },
    updatePrinterSettings(state, { payload }: PayloadAction<Partial<PrinterSettings>>) {
      const printer = findCurrentPrinter(state);
      if (printer) Object.assign(printer, payload);
    },
    forgetPrinter: ({ currentId, printers }) => ({
      currentId: null,
      printers: printers.filter(({ id }) => id !== currentId),
    }),
  },
  selectors: {
    selectCurrentPrinter: findCurrentPrinter,
    selectPrinterDensity: (state) => findCurrentPrinter(state)?.density ?? DEFAULT_DENSITY,
    selectSupportsDensity(state) {
      const printer = findCurrentPrinter(state);
      return !printer || supportsDensity(printer.family);
    },
  },
});

export const { forgetPrinter, savePrinter, updatePrinterSettings } = savedPrintersSlice.actions;
export const { selectCurrentPrinter, selectPrinterDensity, selectSupportsDensity } =
  savedPrintersSlice.selectors;
export default savedPrintersSlice.reducer;
