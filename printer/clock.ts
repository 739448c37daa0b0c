/** The time source of the printer code. Tests and scripts substitute simulated time. */
export interface Clock {
  /** Returns monotonic time. */
  getTimeMs(): number;
  /** Schedules `callback` and returns a function that cancels it. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  getTimeMs: () => performance.now(),
  setTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
