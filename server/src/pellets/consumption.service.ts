import { HOUR_MS } from '@boiler/shared/clock';
import type { Use } from '@boiler/shared/pellets/counter';
import { hourStartsIn, startOfDayIn } from '@boiler/shared/rules/calendar';
import { insertRows } from '../db/bulk.ts';
import type { Work } from '../db/transact.ts';
import type { DeviceRow } from '../devices/devices.tables.ts';
import type { ConsumptionRow, Ledger } from './pellets.tables.ts';

const stored = (column: string) => `"consumption"."${column}"`;
const added = (column: string) => `"${column}" = ${stored(column)} + excluded."${column}"`;
const widened = (column: string, way: '<' | '>') =>
  `"${column}" = case when excluded."${column}" ${way} ${stored(column)} then excluded."${column}" else ${stored(column)} end`;

const ADDING = `("deviceId", "at") do update set ${[
  ...['feederSeconds', 'weighedKg', 'observedMs'].map(added),
  widened('firstReportAt', '<'),
  widened('lastReportAt', '>'),
].join()}`;

/** Adds each use to its hour, or to the part of that hour that follows a refill. */
export async function bookUses(work: Work, device: DeviceRow, ledger: Ledger, uses: Use[]) {
  const hourOf = hourStartsIn(device.timeZone, work.now);
  const earliest = uses.reduce((earliest, { at }) => Math.min(earliest, at), work.now);
  const refills = await work.db
    .selectFrom('refills')
    .select('at')
    .where('deviceId', '=', device.id)
    .where('sensed', '=', 0)
    .where('at', '>', hourOf(earliest))
    .orderBy('at', 'desc')
    .execute();

  const rows = new Map<number, ConsumptionRow>();
  for (const use of uses) {
    const at = Math.max(hourOf(use.at), refills.find((refill) => refill.at <= use.at)?.at ?? 0);
    const row = rows.get(at) ?? {
      deviceId: device.id,
      at,
      firstReportAt: use.at,
      lastReportAt: use.at,
      feederSeconds: 0,
      rateGps: ledger.earlierRates.find(({ until }) => at < until)?.rateGps ?? device.feederRateGps,
      weighedKg: 0,
      observedMs: 0,
    };
    row.firstReportAt = Math.min(row.firstReportAt, use.at);
    row.lastReportAt = Math.max(row.lastReportAt, use.at);
    row.feederSeconds += use.feederSeconds;
    row.weighedKg += use.weighedKg;
    row.observedMs += use.observedMs;
    rows.set(at, row);
  }
  await insertRows(work, 'consumption', [...rows.values()], ADDING);
}

const shareOf = (row: ConsumptionRow, share: number): ConsumptionRow => ({
  ...row,
  feederSeconds: row.feederSeconds * share,
  weighedKg: row.weighedKg * share,
  observedMs: row.observedMs * share,
});

/** For a refill that is dated back into an hour already booked. That hour is taken to have burnt evenly. */
export async function splitConsumptionAt(work: Work, deviceId: string, at: number): Promise<void> {
  const straddling = await work.db
    .deleteFrom('consumption')
    .where('deviceId', '=', deviceId)
    .where('at', '>', at - HOUR_MS)
    .where('at', '<', at)
    .where('lastReportAt', '>', at)
    .returningAll()
    .execute();

  for (const row of straddling) {
    const { firstReportAt, lastReportAt } = row;
    const before = at > firstReportAt ? (at - firstReportAt) / (lastReportAt - firstReportAt) : 0;
    const parts = [{ ...shareOf(row, 1 - before), at, firstReportAt: Math.max(at, firstReportAt) }];
    if (before > 0) parts.push({ ...shareOf(row, before), lastReportAt: at });
    await insertRows(work, 'consumption', parts, ADDING);
  }
}

/** A new feeder rate holds from midnight. Earlier days keep the rate that they were counted at. */
export async function applyFeederRate(
  work: Work,
  device: DeviceRow,
  ledger: Ledger,
  oldGps: number,
) {
  const midnight = startOfDayIn(device.timeZone, work.now);
  if (ledger.earlierRates.at(-1)?.until !== midnight) {
    ledger.earlierRates.push({ until: midnight, rateGps: oldGps });
  }
  await work.db
    .updateTable('consumption')
    .set({ rateGps: device.feederRateGps })
    .where('deviceId', '=', device.id)
    .where('at', '>=', midnight)
    .execute();
}
