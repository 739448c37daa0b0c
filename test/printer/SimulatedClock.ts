import { setImmediate } from 'node:timers/promises';

import type { Clock } from '@/printer/clock';

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

/** A clock that jumps from one timer to the next, so that minutes of printing take milliseconds. */
export class SimulatedClock implements Clock {
  private timeMs = 0;
  private readonly timers = new Set<Timer>();

  getTimeMs(): number {
    return this.timeMs;
  }

  setTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueTimeMs: this.timeMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Fires timers in order until `condition` holds. Throws if none is left before that. */
  async runUntil(condition: () => boolean): Promise<void> {
    await setImmediate();
    while (!condition()) {
      this.fireNextTimer();
      await setImmediate();
    }
  }

  async runUntilSettled<Value>(promise: Promise<Value>): Promise<Value> {
    let isSettled = false;
    void Promise.allSettled([promise]).then(() => (isSettled = true));
    await this.runUntil(() => isSettled);
    return promise;
  }

  advanceTime(durationMs: number): Promise<void> {
    return this.runUntilSettled(new Promise((resolve) => this.setTimer(resolve, durationMs)));
  }

  private fireNextTimer(): void {
    if (this.timers.size === 0) throw new Error(`Deadlock: no timer is left at ${this.timeMs} ms.`);
    const timer = [...this.timers].reduce((earliest, candidate) =>
      candidate.dueTimeMs < earliest.dueTimeMs ? candidate : earliest,
    );
    this.timers.delete(timer);
    this.timeMs = Math.max(this.timeMs, timer.dueTimeMs);
    timer.callback();
  }
}
