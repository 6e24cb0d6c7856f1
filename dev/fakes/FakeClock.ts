import type { Clock } from '@/platform/clock';

/** Stands still until it is moved. An ISO string without an offset is local time. */
export class FakeClock implements Clock {
  private nowMs: number;

  constructor(now: Date | string) {
    this.nowMs = new Date(now).getTime();
  }

  getNow() {
    return new Date(this.nowMs);
  }

  setNow(now: Date | string) {
    this.nowMs = new Date(now).getTime();
  }

  advance(durationMs: number) {
    this.nowMs += durationMs;
  }
}
