import { historyPointSchema, type History, type HistoryPoint } from '../contract/history.ts';
import type { StatusSnapshot } from '../contract/status.ts';
import { targetIn, valueIn, type Series } from './series.ts';

/** A stretch of time in epoch ms. */
export interface Period {
  from: number;
  to: number;
}

export interface Sample {
  at: number;
  value: number;
}

export const toPeriod = ({ from, to }: { from: string; to: string }): Period => ({
  from: Date.parse(from),
  to: Date.parse(to),
});

/** The stretches that a line may join: it breaks at an outage and wherever the value is missing. */
function runsOf(history: History, read: (point: HistoryPoint) => number | null): Sample[][] {
  const gaps = history.gaps.map(toPeriod);
  const runs: Sample[][] = [];
  let run: Sample[] = [];
  for (const point of history.points) {
    const at = Date.parse(point.at);
    const value = read(point);
    const lastAt = run.at(-1)?.at ?? at;
    if (value === null || gaps.some(({ from, to }) => from < at && to > lastAt)) run = [];
    if (value === null) continue;
    if (run.length === 0) runs.push(run);
    run.push({ at, value });
  }
  return runs;
}

export const valueRuns = (history: History, series: Series) =>
  runsOf(history, (point) => valueIn(point, series));

export const targetRuns = (history: History, series: Series) =>
  runsOf(history, (point) => targetIn(point, series));

/** The outages of a period, with the silence before its first reading and after its last. */
export function silences(history: History, period: Period, longerThanMs: number): Period[] {
  const [first, last] = [history.points[0], history.points.at(-1)];
  if (!first || !last) return [period];
  const edges = [
    { from: period.from, to: Date.parse(first.at) },
    { from: Date.parse(last.at), to: period.to },
  ].filter(({ from, to }) => to - from > longerThanMs);
  return [...history.gaps.map(toPeriod), ...edges].sort((a, b) => a.from - b.from);
}

function continueModes({ modes }: History, { at, mode }: StatusSnapshot, afterOutage: boolean) {
  const last = modes.at(-1);
  const begun = { from: at, to: at, mode };
  if (!last || afterOutage) return [...modes, begun];
  const continued = [...modes.slice(0, -1), { ...last, to: at }];
  return last.mode === mode ? continued : [...continued, begun];
}

/** Adds a live report to a history. A silence longer than `staleAfterMs` before it is an outage. */
export function withReport(
  history: History,
  snapshot: StatusSnapshot,
  staleAfterMs: number,
): History {
  const lastAt = history.points.at(-1)?.at;
  const silentMs = Date.parse(snapshot.at) - Date.parse(lastAt ?? snapshot.at);
  if (lastAt && silentMs <= 0) return history;

  const outages = lastAt && silentMs > staleAfterMs ? [{ from: lastAt, to: snapshot.at }] : [];
  return {
    points: [...history.points, historyPointSchema.parse(snapshot)],
    gaps: [...history.gaps, ...outages],
    modes: continueModes(history, snapshot, outages.length > 0),
    alarms: history.alarms,
  };
}

/** Forgets what ended before `from`. */
export function since({ points, gaps, modes, alarms }: History, from: number): History {
  const isKept = (instant: string) => Date.parse(instant) >= from;
  return {
    points: points.filter(({ at }) => isKept(at)),
    gaps: gaps.filter(({ to }) => isKept(to)),
    modes: modes.filter(({ to }) => isKept(to)),
    alarms: alarms.filter(({ at }) => isKept(at)),
  };
}
