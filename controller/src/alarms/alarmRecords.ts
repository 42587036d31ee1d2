import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@boiler/shared/clock';
import { MAX_ALARM_TEXT_LENGTH, MAX_ALARMS_A_REPORT } from '@boiler/shared/contract/limits';
import type { ReportedAlarm } from '@boiler/shared/contract/link';
import { instantOf } from '@boiler/shared/schedule/wallClock';
import type { BoilerAlarm } from '../drivers/driver.types.ts';
import type { AlarmRecord } from '../saved/state.types.ts';

/** How far a boiler's clock may be off, and its log may lag, before its dates are set aside. */
const CLOCK_TOLERANCE_MS = 15 * MINUTE_MS;
/** An older entry comes from a clock that fell back to its factory date. */
const OLDEST_ENTRY_MS = 5 * 365 * DAY_MS;
/** A cleared alarm is repeated for as long as an outage's reports are kept. */
const REPEAT_CLEARED_MS = 7 * DAY_MS;

/** One successful read of the boiler's alarms. */
export interface Sighting {
  alarms: BoilerAlarm[];
  at: number;
  /** The read before this one, where there was one since the start. */
  previousAt: number | null;
  /** Nobody was watching before, so what is already over is history. */
  isFirst: boolean;
  timeZone: string;
}

/** The boiler's date as an instant, if it falls between the last read and this one. */
function believable(local: string | null, { at, previousAt, timeZone }: Sighting): number | null {
  const shown = Date.parse(`${local}Z`);
  if (local === null || Number.isNaN(shown)) return null;
  const minute = (shown % DAY_MS) / MINUTE_MS;
  const instant = Math.round(instantOf(Math.floor(shown / DAY_MS), minute, timeZone));
  const earliest = previousAt === null ? at - OLDEST_ENTRY_MS : previousAt - CLOCK_TOLERANCE_MS;
  return instant >= earliest && instant <= at + CLOCK_TOLERANCE_MS ? Math.min(instant, at) : null;
}

function opened(seen: BoilerAlarm, sighting: Sighting): AlarmRecord {
  const believedAt = believable(seen.raisedLocal, sighting);
  const raisedAt = believedAt ?? sighting.at;
  const imported = sighting.isFirst && !seen.active;
  const clearedAt = believable(seen.clearedLocal, sighting) ?? (imported ? raisedAt : sighting.at);
  return {
    key: seen.key,
    changedAt: imported && believedAt === null ? null : sighting.at,
    alarm: {
      id: randomUUID(),
      code: seen.code,
      text: seen.text.slice(0, MAX_ALARM_TEXT_LENGTH),
      advice: seen.advice?.slice(0, MAX_ALARM_TEXT_LENGTH) ?? null,
      resettable: seen.resettable,
      raisedAt,
      clearedAt: seen.active ? null : Math.max(raisedAt, clearedAt),
      imported,
    },
  };
}

const isActive = ({ alarm }: AlarmRecord) => alarm.clearedAt === null;

const isNews = (record: AlarmRecord, now: number) =>
  isActive(record) || (record.changedAt !== null && now - record.changedAt < REPEAT_CLEARED_MS);

function updated(record: AlarmRecord, seen: BoilerAlarm | undefined, sighting: Sighting) {
  if (!isActive(record)) return record;
  const { alarm } = record;
  if (seen?.active) return { ...record, alarm: { ...alarm, resettable: seen.resettable } };
  const clearedAt = believable(seen?.clearedLocal ?? null, sighting) ?? sighting.at;
  return {
    ...record,
    changedAt: sighting.at,
    alarm: { ...alarm, clearedAt: Math.max(alarm.raisedAt, clearedAt) },
  };
}

/** Gives each new occurrence an id, and clears those that the boiler no longer has active. */
export function recordsAfter(records: AlarmRecord[], sighting: Sighting): AlarmRecord[] {
  const seenByKey = new Map(sighting.alarms.map((seen) => [seen.key, seen]));
  const isKnown = (seen: BoilerAlarm) =>
    records.some((record) => record.key === seen.key && (isActive(record) || !seen.active));

  const kept = records
    .map((record) => updated(record, seenByKey.get(record.key), sighting))
    // While the boiler's log still lists an entry, forgetting it would make it new again.
    .filter((record) => seenByKey.has(record.key) || isNews(record, sighting.at));
  const added = [...seenByKey.values()].filter((seen) => !isKnown(seen));
  return [...kept, ...added.map((seen) => opened(seen, sighting))];
}

/** Active alarms first, then the newest. */
export const alarmsToReport = (records: AlarmRecord[], now: number): ReportedAlarm[] =>
  records
    .filter((record) => isNews(record, now))
    .sort((a, b) => +isActive(b) - +isActive(a) || b.alarm.raisedAt - a.alarm.raisedAt)
    .slice(0, MAX_ALARMS_A_REPORT)
    .map(({ alarm }) => alarm);
