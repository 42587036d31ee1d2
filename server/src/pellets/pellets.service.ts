import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@boiler/shared/clock';
import { pelletSettingsSchema } from '@boiler/shared/contract/device';
import { countReports } from '@boiler/shared/pellets/meter';
import { stepSensor, type SensedRefill } from '@boiler/shared/pellets/sensor';
import { afterRefill } from '@boiler/shared/pellets/warning';
import { roundTo } from '@boiler/shared/rules/units';
import type { Work } from '../db/transact.ts';
import type { DeviceRow } from '../devices/devices.tables.ts';
import type { DeviceReadings } from '../hooks.ts';
import { applyFeederRate, bookUses } from './consumption.service.ts';
import { ledgerOf, replayRefills, saveLedger } from './ledger.ts';
import type { Ledger } from './pellets.tables.ts';
import { insertRefill, selectRefills } from './refills.queries.ts';

/** A rise this near a refill that the owner logged is that refill. */
const SAME_REFILL_WITHIN_MS = HOUR_MS;

const SETTINGS = [...pelletSettingsSchema.keyof().options, 'timeZone'] as const;

async function noteSensedRefill(work: Work, device: DeviceRow, refill: SensedRefill) {
  const { at, fromPct, toPct } = refill;
  const logged = await selectRefills(work.db, device.id)
    .where('sensed', '=', 0)
    .where((row) => row.between('at', at - SAME_REFILL_WITHIN_MS, at + SAME_REFILL_WITHIN_MS))
    .executeTakeFirst();
  if (logged) return;

  await insertRefill(work, {
    deviceId: device.id,
    id: randomUUID(),
    at,
    kg: roundTo(((toPct - fromPct) * device.hopperCapacityKg) / 100, 1),
    setsLevel: 0,
    sensed: 1,
    byUserId: null,
  });
}

async function followSensor(work: Work, { device, readings }: DeviceReadings, ledger: Ledger) {
  for (const { at, backlog, pelletLevelPct } of readings) {
    if (backlog && at < ledger.sensor.at) continue;
    const { sensor, refill } = stepSensor(ledger.sensor, pelletLevelPct, at);
    ledger.sensor = sensor;
    if (!refill || device.ignoreLevelSensor) continue;
    ledger.warning = afterRefill(refill.toPct, device.lowPelletPct);
    await noteSensedRefill(work, device, refill);
  }
}

export async function countPellets(work: Work, { device, readings }: DeviceReadings) {
  const ledger = await ledgerOf(work.db, device.id);
  const { meter, uses } = countReports(ledger.meter, readings, device.timeZone);
  ledger.meter = meter;

  await bookUses(work, device, ledger, uses);
  const refilledAt = ledger.afterRefill?.at ?? 0;
  if (uses.some(({ at }) => at < refilledAt)) await replayRefills(work.db, device, ledger);

  await followSensor(work, { device, readings }, ledger);
  await saveLedger(work, device, ledger);
}

export async function followSettings(
  work: Work,
  { before, after }: { before: DeviceRow; after: DeviceRow },
): Promise<void> {
  if (SETTINGS.every((setting) => before[setting] === after[setting])) return;

  const ledger = await ledgerOf(work.db, after.id);
  if (before.feederRateGps !== after.feederRateGps) {
    await applyFeederRate(work, after, ledger, before.feederRateGps);
  }
  await replayRefills(work.db, after, ledger);
  await saveLedger(work, after, ledger);
}
