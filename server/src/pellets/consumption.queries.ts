import { DAY_MS, HOUR_MS } from '@boiler/shared/clock';
import type { ConsumptionDay } from '@boiler/shared/contract/pellets';
import { AVERAGE_OVER_MS } from '@boiler/shared/pellets/figures';
import { dateIn, instantIn } from '@boiler/shared/rules/calendar';
import { roundTo } from '@boiler/shared/rules/units';
import { sql } from 'kysely';
import type { Db } from '../db/database.ts';
import type { DeviceRow } from '../devices/devices.tables.ts';

/** A week of hours, and as many again for those that refills split or outages left short. */
const RECENT_ROWS = (2 * AVERAGE_OVER_MS) / HOUR_MS;
const DEFAULT_DAYS = 366;

const KG = sql<number>`"feederSeconds" * "rateGps" / 1000 + "weighedKg"`;
export const TOTAL_KG = sql<number>`coalesce(sum(${KG}), 0)`;

const consumptionOf = (db: Db, deviceId: string) =>
  db.selectFrom('consumption').where('deviceId', '=', deviceId);

/** Newest first. */
export const recentConsumption = (db: Db, deviceId: string) =>
  consumptionOf(db, deviceId)
    .select(['at', 'observedMs', KG.as('kg')])
    .orderBy('at', 'desc')
    .limit(RECENT_ROWS)
    .execute();

export async function burntSince(db: Db, deviceId: string, at: number): Promise<number> {
  const { kg } = await consumptionOf(db, deviceId)
    .select(TOTAL_KG.as('kg'))
    .where('at', '>=', at)
    .executeTakeFirstOrThrow();
  return kg;
}

/** The first of the dates that are shown when none is asked for. */
export const defaultFirstDate = (lastDate: string) =>
  dateIn('UTC', Date.parse(lastDate) - (DEFAULT_DAYS - 1) * DAY_MS);

export async function consumptionByDay(
  db: Db,
  { id: deviceId, timeZone }: DeviceRow,
  dates: { from: string; to: string },
): Promise<ConsumptionDay[]> {
  const hours = await consumptionOf(db, deviceId)
    .select(['at', KG.as('kg')])
    .where('at', '>=', instantIn(timeZone, dates.from))
    .where('at', '<', instantIn(timeZone, dates.to, 24))
    .orderBy('at')
    .execute();

  const days: { date: string; endsAt: number; kg: number }[] = [];
  for (const { at, kg } of hours) {
    const day = days.at(-1);
    if (day && at < day.endsAt) day.kg += kg;
    else {
      const date = dateIn(timeZone, at);
      days.push({ date, endsAt: instantIn(timeZone, date, 24), kg });
    }
  }
  return days.map(({ date, kg }) => ({ deviceId, date, kg: roundTo(Math.max(0, kg), 2) }));
}
