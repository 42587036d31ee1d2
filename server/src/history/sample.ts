import { sensorSchema, type Mode, type OperatingState } from '@boiler/shared/contract/status';
import type { Measurements } from '@boiler/shared/status/series';

// Values are stored by their place in these two lists, so the first can never change.
const FIELDS = [
  'powerPct',
  'boilerTempC',
  'dhwTempC',
  'flueTempC',
  'outdoorTempC',
  'roomTempC',
  'activeSetC',
  'activeDhwSetC',
] as const;
const SENSORS = sensorSchema.options;

/**
 * A value for each series; those missing from the end are null. They are in tenths, because JSON
 * writes and reads whole numbers several times faster than fractions.
 */
export type Values = (number | null)[];

/** One reading as the history stores it. */
export type Sample = [at: number, mode: Mode, values: Values];

const toTenths = (value: number | null = null) => (value === null ? null : Math.round(value * 10));
const fromTenths = (tenths: number | null = null) => (tenths === null ? null : tenths / 10);

export function sampleOf(state: OperatingState, at: number): Sample {
  const values = FIELDS.map((field) => toTenths(state[field]));
  for (const sensor of SENSORS) values.push(toTenths(state.sensors[sensor]));
  while (values.at(-1) === null) values.pop();
  return [at, state.mode, values];
}

export const powerIn = (values: Values) => fromTenths(values[FIELDS.indexOf('powerPct')]);

export function measurementsOf(values: Values): Measurements {
  const measurements = { sensors: {} } as Measurements;
  FIELDS.forEach((field, place) => (measurements[field] = fromTenths(values[place])));
  SENSORS.forEach((sensor, place) => {
    const value = fromTenths(values[FIELDS.length + place]);
    if (value !== null) measurements.sensors[sensor] = value;
  });
  return measurements;
}
