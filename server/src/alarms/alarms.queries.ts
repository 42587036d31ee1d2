import { toInstant } from '@boiler/shared/clock';
import type { Alarm } from '@boiler/shared/contract/alarm';
import { EVENTS_A_PAGE } from '@boiler/shared/contract/limits';
import { insertRows, isAnyOf, overwriting } from '../db/bulk.ts';
import type { Db } from '../db/database.ts';
import type { Work } from '../db/transact.ts';
import type { AlarmRow } from './alarms.tables.ts';

const OVERWRITE_ALARM = overwriting(
  ['deviceId', 'id'],
  ['code', 'text', 'advice', 'clearedAt', 'awaitsClearing', 'resettable'],
);

export const toAlarm = (row: AlarmRow): Alarm => ({
  id: row.id,
  deviceId: row.deviceId,
  code: row.code,
  text: row.text,
  advice: row.advice,
  raisedAt: toInstant(row.raisedAt),
  clearedAt: row.clearedAt === null ? null : toInstant(row.clearedAt),
  resettable: row.resettable === 1,
});

export const activeAmong = (rows: AlarmRow[]) =>
  rows
    .filter(({ clearedAt }) => clearedAt === null)
    .sort((first, second) => second.raisedAt - first.raisedAt)
    .map(toAlarm);

const selectAlarms = (db: Db, deviceId: string) =>
  db.selectFrom('alarms').selectAll().where('deviceId', '=', deviceId);

export const findAlarm = (db: Db, deviceId: string, id: string) =>
  selectAlarms(db, deviceId).where('id', '=', id).executeTakeFirst();

/** The active ones, and then a page of those cleared last. */
export async function listAlarms(db: Db, deviceId: string): Promise<Alarm[]> {
  const cleared = selectAlarms(db, deviceId)
    .where('clearedAt', 'is not', null)
    .orderBy('clearedAt', 'desc')
    .limit(EVENTS_A_PAGE);
  // One statement, so that an alarm being cleared is in exactly one of the two parts.
  const rows = await selectAlarms(db, deviceId)
    .where('clearedAt', 'is', null)
    .unionAll(db.selectFrom(cleared.as('cleared')).selectAll())
    .execute();
  const history = rows
    .filter(({ clearedAt }) => clearedAt !== null)
    .sort((first, second) => Number(second.clearedAt) - Number(first.clearedAt));
  return [...activeAmong(rows), ...history.map(toAlarm)];
}

/** By device and id: these devices' active alarms, and their cleared ones that have these ids. */
export async function loadAlarms({ db, engine }: Work, deviceIds: string[], alarmIds: string[]) {
  const rows = await db
    .selectFrom('alarms')
    .selectAll()
    .where(isAnyOf(engine, 'deviceId', deviceIds))
    .where((row) => row.or([row('clearedAt', 'is', null), isAnyOf(engine, 'id', alarmIds)]))
    .execute();
  const alarms = new Map(deviceIds.map((deviceId) => [deviceId, new Map<string, AlarmRow>()]));
  for (const row of rows) alarms.get(row.deviceId)?.set(row.id, row);
  return alarms;
}

export const saveAlarms = (work: Work, rows: AlarmRow[]) =>
  insertRows(work, 'alarms', rows, OVERWRITE_ALARM);
