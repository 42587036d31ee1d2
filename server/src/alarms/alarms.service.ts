import { toInstant } from '@boiler/shared/clock';
import type { Work } from '../db/transact.ts';
import { recordEvents, type NewEvent } from '../events/events.service.ts';
import type { DeviceReports } from '../hooks.ts';
import { activeAmong, loadAlarms, saveAlarms, toAlarm } from './alarms.queries.ts';
import type { AlarmRow } from './alarms.tables.ts';
import { reconcile, type AlarmChange } from './reconcile.ts';

/** An alarm is in the history twice: when it was raised, and when it was cleared. */
function eventsOf({ alarm, raised, cleared }: AlarmChange): NewEvent[] {
  const { deviceId, id: alarmId, code, text, raisedAt, clearedAt } = alarm;
  const detail = { kind: 'alarm', alarmId, code, text, clearedAt: null } as const;
  const events: NewEvent[] = raised ? [{ deviceId, at: raisedAt, detail }] : [];
  if (cleared && clearedAt !== null) {
    events.push({
      deviceId,
      at: clearedAt,
      detail: { ...detail, clearedAt: toInstant(clearedAt) },
    });
  }
  return events;
}

/** What began and ended before the pairing is history to this owner, like the boiler's old log. */
const isNews = ({ alarm, raised, imported }: AlarmChange, pairedAt: number) =>
  raised && !imported && (alarm.clearedAt === null || alarm.raisedAt >= pairedAt);

/** Stores the alarm lists that a batch carries, and fills in each entry's `raisedAlarms`. */
export async function storeAlarms(work: Work, batch: DeviceReports[]): Promise<void> {
  const listing = batch.filter(({ reports }) => reports.some((report) => report.alarms));
  if (listing.length === 0) return;

  const listed = listing.flatMap(({ reports }) => reports.flatMap(({ alarms = [] }) => alarms));
  const knownByDevice = await loadAlarms(
    work,
    listing.map(({ device }) => device.id),
    [...new Set(listed.map(({ id }) => id))],
  );

  const rows: AlarmRow[] = [];
  const events: NewEvent[] = [];
  for (const entry of listing) {
    const { id: deviceId, pairedAt } = entry.device;
    const known = knownByDevice.get(deviceId) ?? new Map<string, AlarmRow>();
    const presentAt = entry.after && Date.parse(entry.after.at);
    const situation = { deviceId, now: work.now, presentAt };
    const changes = entry.reports.flatMap((report) => reconcile(known, report, situation));
    if (changes.length === 0) continue;

    rows.push(...new Map(changes.map(({ alarm }) => [alarm.id, alarm])).values());
    events.push(...changes.flatMap(eventsOf));
    entry.raisedAlarms = changes
      .filter((change) => isNews(change, pairedAt))
      .map(({ alarm }) => toAlarm(alarm));
    const active = activeAmong([...known.values()]);
    work.tellWatchers(deviceId, { type: 'alarms:changed', payload: { deviceId, active } });
  }
  await saveAlarms(work, rows);
  await recordEvents(work, events);
}
