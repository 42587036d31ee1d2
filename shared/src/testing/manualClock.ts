import type { Cancel, Clock } from '../clock.ts';

interface Timer {
  dueAt: number;
  periodMs: number | null;
  task: () => void;
}

/** A clock that moves only when a test moves it. */
export class ManualClock implements Clock {
  private elapsedMs = 0;
  private wallOffsetMs: number;
  private readonly timers = new Set<Timer>();

  constructor(start: number | string = '2027-01-11T12:00:00Z') {
    this.wallOffsetMs = new Date(start).getTime();
  }

  now() {
    return this.wallOffsetMs + this.elapsedMs;
  }

  monotonic() {
    return this.elapsedMs;
  }

  after(delayMs: number, task: () => void) {
    return this.add({ dueAt: this.elapsedMs + Math.max(0, delayMs), periodMs: null, task });
  }

  every(periodMs: number, task: () => void) {
    return this.add({ dueAt: this.elapsedMs + periodMs, periodMs, task });
  }

  /** Runs the timers that fall due, in order, and lets the promises of each settle before the next. */
  async advance(durationMs: number): Promise<void> {
    const end = this.elapsedMs + durationMs;
    for (let timer = this.firstDue(end); timer; timer = this.firstDue(end)) {
      this.elapsedMs = timer.dueAt;
      if (timer.periodMs === null) this.timers.delete(timer);
      else timer.dueAt += timer.periodMs;
      timer.task();
      await new Promise((resolve) => setImmediate(resolve));
    }
    this.elapsedMs = end;
  }

  /** Moves the wall time alone, as someone setting the clock does. */
  jump(offsetMs: number): void {
    this.wallOffsetMs += offsetMs;
  }

  private add(timer: Timer): Cancel {
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  private firstDue(end: number): Timer | undefined {
    let first: Timer | undefined;
    for (const timer of this.timers) {
      if (timer.dueAt <= end && (!first || timer.dueAt < first.dueAt)) first = timer;
    }
    return first;
  }
}
