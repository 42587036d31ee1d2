import { toInstant } from '@boiler/shared/clock';
import { CIRCUITS, type Circuit } from '@boiler/shared/contract/common';
import { emptyWeek, type RevisedWeek, type Schedule } from '@boiler/shared/contract/schedule';
import { fromJson, toJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import type { Work } from '../db/transact.ts';

type HeldSchedules = Record<Circuit, RevisedWeek>;

const UNSAVED: RevisedWeek = { days: emptyWeek(), revision: 0 };

export async function scheduleOf(db: Db, deviceId: string, circuit: Circuit): Promise<Schedule> {
  const { days, revision, updatedAt, updatedBy } = await db
    .selectFrom('schedules')
    .leftJoin('users', 'users.id', 'schedules.byUserId')
    .select(['days', 'revision', 'schedules.updatedAt', 'users.name as updatedBy'])
    .where('deviceId', '=', deviceId)
    .where('circuit', '=', circuit)
    .executeTakeFirstOrThrow();
  return {
    deviceId,
    circuit,
    days: fromJson(days),
    revision,
    updatedAt: toInstant(updatedAt),
    updatedBy,
  };
}

export async function createSchedules({ db, now }: Work, deviceId: string): Promise<void> {
  const unsaved = { deviceId, days: toJson(UNSAVED.days), revision: 0, updatedAt: now };
  await db
    .insertInto('schedules')
    .values(CIRCUITS.map((circuit) => ({ ...unsaved, circuit })))
    .execute();
}

interface Save extends RevisedWeek {
  circuit: Circuit;
  byUserId: string | null;
}

async function storeSchedule(work: Work, deviceId: string, save: Save): Promise<void> {
  const { circuit, days, revision, byUserId } = save;
  await work.db
    .updateTable('schedules')
    .set({ days: toJson(days), revision, byUserId, updatedAt: work.now })
    .where('deviceId', '=', deviceId)
    .where('circuit', '=', circuit)
    .execute();
  const payload = await scheduleOf(work.db, deviceId, circuit);
  work.tellWatchers(deviceId, { type: 'schedule:changed', payload });
}

/** Takes a save that the controller accepted, unless its hello has brought a later one since. */
export async function acceptSchedule(work: Work, deviceId: string, save: Save): Promise<void> {
  const revision = save.revision + 1;
  const stored = await scheduleOf(work.db, deviceId, save.circuit);
  if (revision >= stored.revision) await storeSchedule(work, deviceId, { ...save, revision });
}

/** The controller runs the schedules, so its copy wins. One that holds none runs empty weeks. */
export async function adoptSchedules(
  work: Work,
  deviceId: string,
  held: HeldSchedules | undefined,
) {
  const rows = await work.db
    .selectFrom('schedules')
    .select(['circuit', 'days', 'revision'])
    .where('deviceId', '=', deviceId)
    .execute();
  for (const { circuit, days, revision } of rows) {
    const week = held?.[circuit] ?? UNSAVED;
    if (week.revision !== revision || toJson(week.days) !== days) {
      await storeSchedule(work, deviceId, { ...week, circuit, byUserId: null });
    }
  }
}
