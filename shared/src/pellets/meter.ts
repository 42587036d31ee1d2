import type { ReportKey } from '../contract/link.ts';
import { reversed, useBetween, type Count, type Use } from './counter.ts';

/** Bounds the state where reports go missing for good, or a controller keeps rebooting. */
const MAX_RUNS = 32;

export interface MeteredReport extends ReportKey {
  at: number;
  backlog: boolean;
  /** Null where the boiler gave no counter. */
  count: Count | null;
}

/** Reports that have all been counted. Those between two runs may still arrive. */
interface Run {
  bootId: string;
  fromSeq: number;
  toSeq: number;
  startedAt: number;
  first: Count | null;
  last: Count | null;
}

/** All that counting needs to remember, as plain JSON: the runs in the order in which they were made. */
export type Meter = readonly Run[];

const isCounted = (meter: Meter, { bootId, seq }: ReportKey) =>
  meter.some((run) => run.bootId === bootId && run.fromSeq <= seq && seq <= run.toSeq);

/** Drops repeats, and groups the rest into unbroken sequences, oldest first. */
function newSequences(meter: Meter, reports: MeteredReport[]): MeteredReport[][] {
  const ordered = reports
    .filter((report) => !isCounted(meter, report))
    .sort((a, b) => (a.bootId === b.bootId ? a.seq - b.seq : a.bootId < b.bootId ? -1 : 1));

  const sequences: MeteredReport[][] = [];
  for (const report of ordered) {
    const sequence = sequences.at(-1);
    const previous = sequence?.at(-1);
    const step = previous?.bootId === report.bootId ? report.seq - previous.seq : Infinity;
    if (step === 1) sequence?.push(report);
    else if (step > 1) sequences.push([report]);
  }
  return sequences.sort(([a], [b]) => (a?.at ?? 0) - (b?.at ?? 0));
}

/**
 * Within one boot the sequence gives the order, and a new boot that reports live is the latest, so a
 * clock that jumps changes neither. Only a boot that began and ended unheard is placed by its time.
 */
function placeOf(meter: Meter, { bootId, fromSeq, startedAt }: Run, isLive: boolean): number {
  const earlier = meter.findLastIndex((run) => run.bootId === bootId && run.toSeq < fromSeq);
  if (earlier >= 0) return earlier + 1;
  const later = meter.findIndex((run) => run.bootId === bootId);
  if (later >= 0) return later;
  return isLive ? meter.length : meter.findLastIndex((run) => run.startedAt <= startedAt) + 1;
}

const join = (earlier: Run, later: Run): Run => ({
  ...earlier,
  toSeq: later.toSeq,
  first: earlier.first ?? later.first,
  last: later.last ?? earlier.last,
});

/** Joins the runs that touch. Past the limit it stops waiting for the oldest missing reports. */
function compact(runs: Run[]): Run[] {
  const kept: Run[] = [];
  let excess = runs.length - MAX_RUNS;
  for (const run of runs) {
    const previous = kept.at(-1);
    if (previous?.bootId === run.bootId && (previous.toSeq + 1 === run.fromSeq || excess > 0)) {
      kept[kept.length - 1] = join(previous, run);
      excess -= 1;
    } else kept.push(run);
  }
  return kept.slice(-MAX_RUNS);
}

/** Counts that go between two known ones take back the single step that was counted across them. */
function usesOf(before: Count | null, counts: Count[], after: Count | null, zone: string): Use[] {
  const uses = counts.map((count, index) => useBetween(counts[index - 1] ?? before, count, zone));
  const last = counts.at(-1);
  if (!last || !after) return uses;
  return [...uses, useBetween(last, after, zone), reversed(useBetween(before, after, zone))];
}

/**
 * Counts reports, in whatever order and however often they arrive. The uses of all calls add up
 * to the same as if each report had come once and in order.
 */
export function countReports(
  meter: Meter,
  reports: MeteredReport[],
  timeZone: string,
): { meter: Meter; uses: Use[] } {
  const runs = [...meter];
  const liveBoots = new Set(reports.filter(({ backlog }) => !backlog).map(({ bootId }) => bootId));
  const uses = newSequences(meter, reports).flatMap((sequence) => {
    const [head] = sequence;
    if (!head) return [];
    const counts = sequence.flatMap(({ count }) => count ?? []);
    const run: Run = {
      bootId: head.bootId,
      fromSeq: head.seq,
      toSeq: head.seq + sequence.length - 1,
      startedAt: head.at,
      first: counts[0] ?? null,
      last: counts.at(-1) ?? null,
    };
    const place = placeOf(runs, run, liveBoots.has(run.bootId));
    const before = runs.findLast(({ last }, index) => last && index < place)?.last ?? null;
    const after = runs.find(({ first }, index) => first && index >= place)?.first ?? null;
    runs.splice(place, 0, run);
    return usesOf(before, counts, after, timeZone);
  });
  return { meter: compact(runs), uses };
}
