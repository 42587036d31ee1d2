import { toInstant } from '@boiler/shared/clock';
import type { History } from '@boiler/shared/contract/history';
import { MAX_HISTORY_POINTS } from '@boiler/shared/contract/limits';
import type { Period } from '@boiler/shared/status/timeline';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { slotStart, type Bucket } from './bucket.ts';
import type { Sample } from './sample.ts';
import { DETAIL } from './tiers.ts';

export async function samplesIn(db: Db, deviceId: string, { from, to }: Period): Promise<Sample[]> {
  const rows = await db
    .selectFrom('recentReadings')
    .select('samples')
    .where('deviceId', '=', deviceId)
    .where('at', '>=', slotStart(from, DETAIL.widthMs))
    .where('at', '<=', to)
    .orderBy('at')
    .execute();
  return (JSON.parse(`[${rows.map(({ samples }) => samples).join()}]`) as Sample[])
    .filter(([at]) => from <= at && at <= to)
    .sort(([a], [b]) => a - b);
}

/** The buckets of every slot that the period touches, oldest first. */
export async function bucketsIn(
  db: Db,
  deviceId: string,
  widthMs: number,
  { from, to }: Period,
): Promise<Bucket[]> {
  const rows = await db
    .selectFrom('thinnedReadings')
    .select('bucket')
    .where('deviceId', '=', deviceId)
    .where('widthMs', '=', widthMs)
    .where('at', '>=', slotStart(from, widthMs))
    .where('at', '<=', to)
    .orderBy('at')
    .execute();
  return rows.map(({ bucket }) => fromJson(bucket));
}

/** Where there are more than a chart can mark, the latest. */
export async function alarmMarksIn(
  db: Db,
  deviceId: string,
  { from, to }: Period,
): Promise<History['alarms']> {
  const rows = await db
    .selectFrom('alarms')
    .select(['raisedAt', 'code', 'text'])
    .where('deviceId', '=', deviceId)
    .where('raisedAt', '>=', from)
    .where('raisedAt', '<=', to)
    .orderBy('raisedAt', 'desc')
    .limit(MAX_HISTORY_POINTS)
    .execute();
  return rows
    .reverse()
    .map(({ raisedAt, code, text }) => ({ at: toInstant(raisedAt), code, text }));
}
