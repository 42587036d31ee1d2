import { DAY_MS } from '@boiler/shared/clock';
import type { ReportKey } from '@boiler/shared/contract/link';

/** A controller keeps an unacknowledged report for about 7 days, so none returns after this. */
const REMEMBERED_MS = 8 * DAY_MS;
/** Each boot takes one run, and an outage another until its backlog has arrived. */
const MAX_RUNS = 256;

/** Reports `from` to `to` of one boot are stored. */
type Run = [bootId: string, from: number, to: number, grownAt: number];

/** Which of a device's reports are stored, in a few bytes. The run that grew last comes last. */
export type StoredKeys = Run[];

/** The keys with this one added, or null if it was there already. */
export function withKey(
  keys: StoredKeys,
  { bootId, seq }: ReportKey,
  now: number,
): StoredKeys | null {
  const grown: Run = [bootId, seq, seq, now];
  const kept: StoredKeys = [];
  for (const run of keys) {
    const [runBootId, from, to, grownAt] = run;
    if (runBootId !== bootId || seq < from - 1 || seq > to + 1) {
      if (now - grownAt < REMEMBERED_MS) kept.push(run);
    } else if (seq < from) grown[2] = to;
    else if (seq > to) grown[1] = from;
    else return null;
  }
  kept.push(grown);
  return kept.length > MAX_RUNS ? kept.slice(-MAX_RUNS) : kept;
}
