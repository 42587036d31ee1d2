import type { Pellets } from '@boiler/shared/contract/pellets';
import type { Meter } from '@boiler/shared/pellets/meter';
import type { LevelSensor } from '@boiler/shared/pellets/sensor';
import type { LowWarning } from '@boiler/shared/pellets/warning';
import type { Generated } from 'kysely';
import type { Flag, Json } from '../db/columns.ts';

/** What one device's pellet count carries from each transaction to the next. */
export interface Ledger {
  meter: Meter;
  sensor: LevelSensor;
  warning: LowWarning;
  /** The feeder rates before the present one, oldest first. Backlog is counted at the rate of its day. */
  earlierRates: { until: number; rateGps: number }[];
  /** The result of the last replay: the stock right after the latest refill. Null before the first. */
  afterRefill: { at: number; stockKg: number } | null;
  /** What open apps were last told. */
  shown: Pellets | null;
}

export interface RefillRow {
  /** Orders the refills of one instant, such as two dated the same noon. */
  position: Generated<number>;
  deviceId: string;
  id: string;
  at: number;
  kg: number;
  setsLevel: Flag;
  /** Noticed by the level sensor. The estimate leaves these out, so that it stands without the sensor. */
  sensed: Flag;
  byUserId: string | null;
}

/** What was burnt in an hour of the boiler's day, or in the part of it before or after a refill. */
export interface ConsumptionRow {
  deviceId: string;
  /** The start of the hour, or the refill. */
  at: number;
  firstReportAt: number;
  lastReportAt: number;
  feederSeconds: number;
  rateGps: number;
  /** From a boiler that counts kilograms instead. */
  weighedKg: number;
  observedMs: number;
}

export interface PelletTables {
  pelletLedgers: { deviceId: string; ledger: Json<Ledger> };
  refills: RefillRow;
  consumption: ConsumptionRow;
}
