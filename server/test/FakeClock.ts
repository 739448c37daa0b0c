import type { Clock } from '../src/dependencies.js';

/** A clock that moves only when a test advances it. */
export class FakeClock implements Clock {
  private timeMs = Date.UTC(2030, 0, 1);

  getCurrentTime(): Date {
    return new Date(this.timeMs);
  }

  advanceSeconds(seconds: number): void {
    this.timeMs += seconds * 1000;
  }
}
