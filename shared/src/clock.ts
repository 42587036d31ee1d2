export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type Cancel = () => void;

/** Time is injected everywhere, so that a test can play a week in a moment. */
export interface Clock {
  /** Wall time in epoch ms. It may be wrong, and it may jump. */
  now(): number;
  /** Milliseconds from an arbitrary start. It never jumps. */
  monotonic(): number;
  after(delayMs: number, task: () => void): Cancel;
  every(periodMs: number, task: () => void): Cancel;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  monotonic: () => performance.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
  every(periodMs, task) {
    const timer = setInterval(task, periodMs);
    return () => clearInterval(timer);
  },
};

export const toInstant = (epochMs: number) => new Date(epochMs).toISOString();
