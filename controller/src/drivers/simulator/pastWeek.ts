import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@boiler/shared/clock';
import type { Circuit } from '@boiler/shared/contract/common';
import type { Report, ReportedAlarm } from '@boiler/shared/contract/link';
import type { Interval } from '@boiler/shared/contract/schedule';
import type { ControlMode } from '@boiler/shared/contract/status';
import { targetAt } from '@boiler/shared/schedule/target';
import { baseGoal } from '../../heating/goal.ts';
import { operatingStateOf } from '../../heating/operatingState.ts';
import { regulate, runPlant } from './plant.ts';
import { boilerStateOf, SIMULATOR_RANGES } from './simulator.driver.ts';
import { IGNITION_FAILURE, startingPlant, type Plant } from './simulator.types.ts';

const REPORT_EVERY_MS = MINUTE_MS;

const DAY_PLAN: Record<Circuit, Interval[]> = {
  ch: [
    { start: '06:00', end: '08:00', setC: 75 },
    { start: '16:00', end: '22:00', setC: 70 },
  ],
  dhw: [
    { start: '06:00', end: '08:00', setC: 55 },
    { start: '17:00', end: '21:00', setC: 55 },
  ],
};

// What happened, each by how long ago.
const WEEK_BEGAN_MS = 7 * DAY_MS;
const HOPPER_FILLED_MS = 3 * DAY_MS;
const ALARM_RAISED_MS = 2 * DAY_MS + 5 * HOUR_MS;
const ALARM_CLEARED_MS = ALARM_RAISED_MS - 40 * MINUTE_MS;
const NO_DATA_MS = { from: 15 * HOUR_MS, until: 14 * HOUR_MS };
/** It ends as the live boiler starts: in Manual, and heating. */
const LEFT_AUTO_MS = 15 * MINUTE_MS;

const HOPPER_KG = { atFirst: 165, filled: 195 };
const BASE_C = startingPlant().settingsC;

function intentAt(at: number, controlMode: ControlMode, timeZone: string) {
  const on = (circuit: Circuit) => {
    const [baseC, range] = [BASE_C[circuit], SIMULATOR_RANGES[circuit]];
    const days = Array.from({ length: 7 }, () => DAY_PLAN[circuit]);
    const plan = { circuit, days, baseC, range, controlMode, override: null, timeZone };
    return { baseC, goal: { ...baseGoal(baseC), ...targetAt(plan, at) }, override: null };
  };
  return { controlMode, ch: on('ch'), dhw: on('dhw') };
}

const pastAlarm = (now: number): ReportedAlarm => ({
  ...IGNITION_FAILURE,
  id: randomUUID(),
  raisedAt: now - ALARM_RAISED_MS,
  clearedAt: now - ALARM_CLEARED_MS,
  imported: true,
});

/** The reports of a week that ends at `now`, and the plant as that week leaves it. */
export function pastWeek(now: number, timeZone: string): { reports: Report[]; plant: Plant } {
  const bootId = randomUUID();
  const reports: Report[] = [];
  let plant = { ...startingPlant(), hopperKg: HOPPER_KG.atFirst };

  for (let agoMs = WEEK_BEGAN_MS; agoMs > 0; agoMs -= REPORT_EVERY_MS) {
    const at = now - agoMs;
    const intent = intentAt(at, agoMs > LEFT_AUTO_MS ? 'auto' : 'manual', timeZone);
    const hasFailed = agoMs <= ALARM_RAISED_MS && agoMs > ALARM_CLEARED_MS;
    plant = regulate({
      ...runPlant(plant, REPORT_EVERY_MS, at),
      settingsC: { ch: intent.ch.goal.setC, dhw: intent.dhw.goal.setC },
      alarms: hasFailed ? [{ ...IGNITION_FAILURE, key: bootId }] : [],
      ...(agoMs === HOPPER_FILLED_MS && { hopperKg: HOPPER_KG.filled }),
    });
    if (agoMs <= NO_DATA_MS.from && agoMs > NO_DATA_MS.until) continue;

    reports.push({
      bootId,
      seq: reports.length,
      at,
      backlog: true,
      state: operatingStateOf(boilerStateOf(plant, at), intent),
      ...(agoMs === ALARM_CLEARED_MS && { alarms: [pastAlarm(now)] }),
    });
  }
  return { reports, plant };
}
