import type { Report } from '@boiler/shared/contract/link';
import { countOf } from '@boiler/shared/pellets/counter';
import type { MeteredReport } from '@boiler/shared/pellets/meter';
import { toFlag, type Flag } from '../db/columns.ts';
import { sampleOf, type Sample } from '../history/sample.ts';

/** What is kept of a report. */
export interface KeptReading extends MeteredReport {
  pelletLevelPct: number | null;
  sample: Sample;
}

type Entry = [
  bootId: string,
  seq: number,
  backlog: Flag,
  feederSecondsToday: number | null,
  burntKgToday: number | null,
  pelletLevelPct: number | null,
  sample: Sample,
];

/** One line of JSON, without field names. */
export function writeEntry({ bootId, seq, backlog, at, state }: Report): string {
  const entry: Entry = [
    bootId,
    seq,
    toFlag(backlog),
    state.feederSecondsToday,
    state.burntKgToday,
    state.pelletLevelPct,
    sampleOf(state, at),
  ];
  return JSON.stringify(entry);
}

/** Reads entries that were joined by commas. */
export const readEntries = (entries: string): KeptReading[] =>
  (JSON.parse(`[${entries}]`) as Entry[]).map(
    ([bootId, seq, backlog, feederSecondsToday, burntKgToday, pelletLevelPct, sample]) => ({
      bootId,
      seq,
      at: sample[0],
      backlog: backlog === 1,
      count: countOf({ feederSecondsToday, burntKgToday }, sample[0]),
      pelletLevelPct,
      sample,
    }),
  );
