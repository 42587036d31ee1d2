import { MINUTE_MS, toInstant } from '@boiler/shared/clock';
import type { Report } from '@boiler/shared/contract/link';
import type { StatusSnapshot } from '@boiler/shared/contract/status';
import { NO_HINTS, stepHints, type HintMemory } from '@boiler/shared/status/hints';
import { toJson, type Json } from '../db/columns.ts';
import { extendTrail, isSameMode, reaches, type ModeTrail } from './modeTrail.ts';
import { withKey, type StoredKeys } from './storedKeys.ts';

/** Reports further apart than this leave a gap in which the mode may have changed and changed back. */
const MAX_GAP_MS = 5 * MINUTE_MS;

/** What the server carries from one report of a device to the next. */
export interface StatusMemory {
  keys: StoredKeys;
  hints: HintMemory;
  live: ModeTrail | null;
  backlog: ModeTrail | null;
  /** When live reports began again after the last gap. The backlog leads up to that moment. */
  resumedAt: number | null;
}

export interface StatusState {
  snapshot: StatusSnapshot | null;
  memory: StatusMemory;
}

export const emptyStatus = (): StatusState => ({
  snapshot: null,
  memory: { keys: [], hints: NO_HINTS, live: null, backlog: null, resumedAt: null },
});

function takeLive(status: StatusState, deviceId: string, report: Report): boolean {
  const { memory } = status;
  const { trail, changed } = extendTrail(memory.live, report, MAX_GAP_MS);
  if (!memory.live || !reaches(memory.live, report.at, MAX_GAP_MS)) {
    memory.backlog = memory.live ?? memory.backlog;
    memory.resumedAt = report.at;
  }
  memory.live = trail;
  memory.hints = stepHints(memory.hints, report.state, report.at);
  status.snapshot = {
    deviceId,
    at: toInstant(report.at),
    modeSince: trail.since === null ? null : toInstant(trail.since),
    hints: memory.hints.hints,
    // Last, because V8 is ten times slower at adding fields after a spread of this size.
    ...report.state,
  };
  return changed;
}

function takeBacklog(status: StatusState, report: Report): boolean {
  const { memory, snapshot } = status;
  const { trail, changed } = extendTrail(memory.backlog, report, MAX_GAP_MS);
  memory.backlog = trail;

  // A backlog that closes the gap tells when the present mode began.
  const { live, resumedAt } = memory;
  const closesGap = resumedAt !== null && reaches(trail, resumedAt, MAX_GAP_MS);
  if (closesGap && snapshot && live && (live.since ?? -Infinity) < resumedAt) {
    live.since = isSameMode(trail, live) ? trail.since : null;
    status.snapshot = {
      ...snapshot,
      modeSince: live.since === null ? null : toInstant(live.since),
    };
  }
  return changed;
}

/**
 * Takes the reports into `status`. Gives the new ones, those that changed the mode, and each live
 * status on the way, as the JSON that is both stored and passed on.
 */
export function foldReports(status: StatusState, deviceId: string, reports: Report[], now: number) {
  const fresh: Report[] = [];
  const modeChanges: Report[] = [];
  const snapshots: Json<StatusSnapshot>[] = [];
  for (const report of reports) {
    const keys = withKey(status.memory.keys, report, now);
    if (!keys) continue;
    status.memory.keys = keys;
    fresh.push(report);
    const before = status.snapshot;
    const changed = report.backlog
      ? takeBacklog(status, report)
      : takeLive(status, deviceId, report);
    if (changed) modeChanges.push(report);
    if (status.snapshot && status.snapshot !== before) snapshots.push(toJson(status.snapshot));
  }
  return { fresh, modeChanges, snapshots };
}
