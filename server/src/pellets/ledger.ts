import { isDeepStrictEqual } from 'node:util';
import { averageDailyKg, pelletFigures } from '@boiler/shared/pellets/figures';
import { NO_SENSOR } from '@boiler/shared/pellets/sensor';
import { replayStock, stockAfterBurning } from '@boiler/shared/pellets/stock';
import { ARMED, stepWarning } from '@boiler/shared/pellets/warning';
import { startOfDayIn } from '@boiler/shared/rules/calendar';
import { insertRows, overwriting } from '../db/bulk.ts';
import { fromJson, toJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import type { Work } from '../db/transact.ts';
import type { DeviceRow } from '../devices/devices.tables.ts';
import { notify } from '../notifications/notifications.service.ts';
import { burntSince, recentConsumption, TOTAL_KG } from './consumption.queries.ts';
import type { Ledger } from './pellets.tables.ts';

const newLedger = (): Ledger => ({
  meter: [],
  sensor: NO_SENSOR,
  warning: ARMED,
  earlierRates: [],
  afterRefill: null,
  shown: null,
});

export async function ledgerOf(db: Db, deviceId: string): Promise<Ledger> {
  const row = await db
    .selectFrom('pelletLedgers')
    .select('ledger')
    .where('deviceId', '=', deviceId)
    .executeTakeFirst();
  return row ? fromJson(row.ledger) : newLedger();
}

/** The owner's refills from an instant on, each with what was burnt since the one before. */
function refillSteps(db: Db, deviceId: string, since: number) {
  return db
    .with('steps', (query) =>
      query
        .selectFrom('refills')
        .select(['position', 'at', 'kg', 'setsLevel'])
        .select(({ fn }) =>
          fn
            .agg<number>('lag', ['at'])
            .over((window) => window.orderBy('at').orderBy('position'))
            .as('previousAt'),
        )
        .where('deviceId', '=', deviceId)
        .where('at', '>=', since)
        .where('sensed', '=', 0),
    )
    .selectFrom('steps')
    .select(['at', 'kg', 'setsLevel'])
    .select((step) =>
      step
        .selectFrom('consumption')
        .select(TOTAL_KG.as('kg'))
        .where('consumption.deviceId', '=', deviceId)
        .whereRef('consumption.at', '>=', 'steps.previousAt')
        .whereRef('consumption.at', '<', 'steps.at')
        .$asScalar()
        .$notNull()
        .as('burntBeforeKg'),
    )
    .orderBy('at')
    .orderBy('position')
    .execute();
}

/** Plays the refills again: all of them, unless what changed came after the last replay's end. */
export async function replayRefills(db: Db, device: DeviceRow, ledger: Ledger, changedAt = 0) {
  const start = ledger.afterRefill && ledger.afterRefill.at < changedAt ? ledger.afterRefill : null;
  const refills = await refillSteps(db, device.id, start?.at ?? 0);
  const steps = refills
    .filter(({ at }) => at !== start?.at)
    .map((refill) => ({ ...refill, setsLevel: refill.setsLevel === 1 }));

  const latest = refills.at(-1);
  const stockKg = replayStock(steps, device.hopperCapacityKg, start?.stockKg);
  ledger.afterRefill = latest ? { at: latest.at, stockKg } : null;
}

async function estimateOf(db: Db, device: DeviceRow, { afterRefill }: Ledger) {
  if (!afterRefill) return null;
  const burntKg = await burntSince(db, device.id, afterRefill.at);
  return stockAfterBurning(afterRefill.stockKg, burntKg, device.hopperCapacityKg);
}

export async function figuresOf(
  { db, now }: Pick<Work, 'db' | 'now'>,
  device: DeviceRow,
  ledger: Ledger,
) {
  const recent = await recentConsumption(db, device.id);
  const midnight = startOfDayIn(device.timeZone, now);
  const today = recent.filter(({ at }) => at >= midnight);
  const facts = {
    estimateKg: await estimateOf(db, device, ledger),
    sensorPct: ledger.sensor.pct,
    consumedTodayKg: today.length > 0 ? today.reduce((total, { kg }) => total + kg, 0) : null,
    averageDailyKg: averageDailyKg(recent),
  };
  return pelletFigures(facts, { ...device, ignoreLevelSensor: device.ignoreLevelSensor === 1 });
}

/** Ends every change: warns if the hopper has run low, and tells open apps if a figure is different. */
export async function saveLedger(work: Work, device: DeviceRow, ledger: Ledger): Promise<void> {
  const deviceId = device.id;
  const { pellets, exactPct } = await figuresOf(work, device, ledger);
  const { warning, fires } = stepWarning(ledger.warning, exactPct, device.lowPelletPct);

  const { levelPct, stockKg, daysLeft } = pellets;
  if (fires && levelPct !== null && stockKg !== null) {
    await notify(work, deviceId, { kind: 'lowPellets', levelPct, stockKg, daysLeft });
  }
  if (!isDeepStrictEqual(pellets, ledger.shown)) {
    work.tellWatchers(deviceId, { type: 'pellets:changed', payload: { deviceId, pellets } });
  }

  const row = { deviceId, ledger: toJson<Ledger>({ ...ledger, warning, shown: pellets }) };
  await insertRows(work, 'pelletLedgers', [row], overwriting(['deviceId'], ['ledger']));
}
