import type { Report, ReportedAlarm } from '@boiler/shared/contract/link';
import { toFlag } from '../db/columns.ts';
import type { AlarmRow } from './alarms.tables.ts';

export interface AlarmChange {
  alarm: AlarmRow;
  raised: boolean;
  cleared: boolean;
  imported: boolean;
}

interface Situation {
  deviceId: string;
  now: number;
  /** When the boiler was last read live. */
  presentAt: number | null;
}

/** The row that a listed alarm calls for, or the known one where the report has nothing to add. */
function rowFor(
  listed: ReportedAlarm,
  known: AlarmRow | undefined,
  report: Report,
  at: Situation,
): AlarmRow {
  if (known && report.backlog && listed.clearedAt === null) return known;
  if (known && listed.clearedAt !== null && isSettled(known)) return known;

  // A boiler's own clock may run ahead, which would pin its alarms to the top of the history.
  const raisedAt = known?.raisedAt ?? Math.min(listed.raisedAt, at.now);
  const isPast = report.backlog && at.presentAt !== null && at.presentAt > report.at;
  const clearedAt = listed.clearedAt ?? (isPast ? at.presentAt : null);
  return {
    deviceId: at.deviceId,
    id: listed.id,
    code: listed.code,
    text: listed.text,
    advice: listed.advice,
    raisedAt,
    clearedAt: clearedAt === null ? null : Math.max(raisedAt, Math.min(clearedAt, at.now)),
    awaitsClearing: toFlag(listed.clearedAt === null && isPast),
    resettable: toFlag(listed.resettable),
  };
}

const isSettled = (alarm: AlarmRow) => alarm.clearedAt !== null && !alarm.awaitsClearing;

const isSame = (first: AlarmRow, second: AlarmRow) =>
  (Object.keys(first) as (keyof AlarmRow)[]).every((column) => first[column] === second[column]);

/**
 * Brings `known`, a device's active alarms and those that the report lists, in line with the
 * report. A live list is the whole present. A backlog adds history, and never un-clears an alarm.
 */
export function reconcile(
  known: Map<string, AlarmRow>,
  report: Report,
  at: Situation,
): AlarmChange[] {
  if (!report.alarms) return [];
  const changes: AlarmChange[] = [];
  const take = (alarm: AlarmRow, imported: boolean) => {
    const before = known.get(alarm.id);
    if (before && isSame(before, alarm)) return;
    known.set(alarm.id, alarm);
    changes.push({ alarm, raised: !before, cleared: isSettled(alarm), imported });
  };

  for (const listed of report.alarms) {
    take(rowFor(listed, known.get(listed.id), report, at), listed.imported);
  }
  if (report.backlog) return changes;

  const listedIds = new Set(report.alarms.map(({ id }) => id));
  for (const alarm of known.values()) {
    if (alarm.clearedAt === null && !listedIds.has(alarm.id)) {
      take({ ...alarm, clearedAt: Math.max(alarm.raisedAt, report.at) }, false);
    }
  }
  return changes;
}
