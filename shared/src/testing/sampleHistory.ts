import { MINUTE_MS, toInstant } from '../clock.ts';
import { historyPointSchema, type History, type HistoryPoint } from '../contract/history.ts';
import { SAMPLE_INSTANT, sampleSnapshot } from './samples.ts';

/** The instant that lies some minutes before the sample snapshot. */
export const minutesAgo = (minutes: number) =>
  toInstant(Date.parse(SAMPLE_INSTANT) - minutes * MINUTE_MS);

export const samplePoint = (changes: Partial<HistoryPoint> = {}): HistoryPoint => ({
  ...historyPointSchema.parse(sampleSnapshot()),
  ...changes,
});

export const sampleHistory = (changes: Partial<History> = {}): History => ({
  points: [],
  gaps: [],
  modes: [],
  alarms: [],
  ...changes,
});

/** A point each minute, up to the sample snapshot. `shape` is told each one's age in minutes. */
export const pointsOver = (minutes: number, shape: (age: number) => Partial<HistoryPoint>) =>
  Array.from({ length: minutes + 1 }, (_, index) => minutes - index).map((age) =>
    samplePoint({ at: minutesAgo(age), ...shape(age) }),
  );
