import { type Clock, systemClock } from '@/printer/clock';

declare global {
  /** How much faster than real time the browser's fake printers run. Tests set it at any time. */
  var devPrinterTimeScale: number | undefined;
}

const getTimeScale = () => globalThis.devPrinterTimeScale ?? 1;

let scaledTimeMs = 0;
let lastRealTimeMs = systemClock.getTimeMs();

export const scaledClock: Clock = {
  getTimeMs() {
    const realTimeMs = systemClock.getTimeMs();
    scaledTimeMs += (realTimeMs - lastRealTimeMs) * getTimeScale();
    lastRealTimeMs = realTimeMs;
    return scaledTimeMs;
  },
  setTimer: (callback, delayMs) => systemClock.setTimer(callback, delayMs / getTimeScale()),
};
