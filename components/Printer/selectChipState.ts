import { getFault } from '@/printer/printerStatus';
import type { RootState } from '@/redux/rootReducer';
import type { PrinterFault } from '@/types/printer';

export type ChipState = 'disconnected' | 'connecting' | 'ready' | 'printing' | PrinterFault;

export function selectChipState({ printer, printQueue }: RootState): ChipState {
  if (printer.connectionAttempt) return 'connecting';
  if (!printer.status) return 'disconnected';
  return getFault(printer.status) ?? (printQueue.activeJobId === null ? 'ready' : 'printing');
}
