import type { Mode, OperatingState, Sensor } from '@boiler/shared/contract/status';
import type { Measurements } from '@boiler/shared/status/series';

// Values are stored by their place in these lists, so a new series goes at the end of the second.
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
const SENSORS: Sensor[] = [
  'return',
  'bufferTop',
  'bufferBottom',
  'feeder',
  'flame',
  'mixer1',
  'mixer2',
  'mixer3',
  'mixer4',
  'mixer5',
  'mixer6',
];

/** A value for each series. Those missing from the end are null. */
export type Values = (number | null)[];

/** One reading as the history stores it. */
export type Sample = [at: number, mode: Mode, values: Values];

export function sampleOf(state: OperatingState, at: number): Sample {
  const values = FIELDS.map((field) => state[field]);
  for (const sensor of SENSORS) values.push(state.sensors[sensor] ?? null);
  while (values.at(-1) === null) values.pop();
  return [at, state.mode, values];
}

export const powerIn = (values: Values) => values[FIELDS.indexOf('powerPct')] ?? null;

export function measurementsOf(values: Values): Measurements {
  const fields = FIELDS.map((field, place) => [field, values[place] ?? null]);
  const sensors = SENSORS.flatMap((sensor, place) => {
    const value = values[FIELDS.length + place] ?? null;
    return value === null ? [] : [[sensor, value] as const];
  });
  return { ...Object.fromEntries(fields), sensors: Object.fromEntries(sensors) } as Measurements;
}
