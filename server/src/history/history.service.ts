import type { DayFigures, History } from '@boiler/shared/contract/history';
import { startOfDayIn } from '@boiler/shared/rules/calendar';
import type { Period } from '@boiler/shared/status/timeline';
import type { Context } from '../context.ts';
import type { DeviceRow } from '../devices/devices.tables.ts';
import { catchUp } from '../journal/journal.service.ts';
import { bucketsOf, GAP_MS } from './bucket.ts';
import { chartOf } from './chart.ts';
import { dayFiguresOf } from './dayFigures.ts';
import { alarmMarksIn, bucketsIn, samplesIn } from './history.queries.ts';
import { bucketWidthFor } from './tiers.ts';

export async function historyOf(
  context: Context,
  { id, reportIntervalS }: DeviceRow,
  period: Period,
): Promise<History> {
  const { db, clock } = context;
  await catchUp(context, id);

  const widthMs = bucketWidthFor(period, clock.now());
  const buckets =
    widthMs === null
      ? bucketsOf(await samplesIn(db, id, period), reportIntervalS)
      : await bucketsIn(db, id, widthMs, period);
  const inPeriod = buckets.filter(({ from, to }) => to >= period.from && from <= period.to);
  return { ...chartOf(inPeriod, widthMs ?? 1, period), alarms: await alarmMarksIn(db, id, period) };
}

export async function todayOf(context: Context, { id, timeZone }: DeviceRow): Promise<DayFigures> {
  await catchUp(context, id);
  const now = context.clock.now();
  const midnight = startOfDayIn(timeZone, now);
  const samples = await samplesIn(context.db, id, { from: midnight - GAP_MS, to: now });
  return dayFiguresOf(samples, midnight);
}
