import type { HistoryPoint } from '../contract/history.ts';
import { sensorSchema, type Sensor } from '../contract/status.ts';

/** The measured part of a moment, which a snapshot and a point of the history both have. */
export type Measurements = Omit<HistoryPoint, 'at' | 'mode'>;

const FIELDS = {
  boiler: 'boilerTempC',
  dhw: 'dhwTempC',
  flue: 'flueTempC',
  outdoor: 'outdoorTempC',
  room: 'roomTempC',
  power: 'powerPct',
} as const;

/** Anything that can be followed over time: a temperature in °C, or the burner's power in %. */
export type Series = keyof typeof FIELDS | Sensor;
export type TemperatureSeries = Exclude<Series, 'power'>;

export const ALL_SERIES = [...Object.keys(FIELDS), ...sensorSchema.options] as Series[];

const TARGET_FIELDS: Partial<Record<Series, 'activeSetC' | 'activeDhwSetC'>> = {
  boiler: 'activeSetC',
  dhw: 'activeDhwSetC',
};

const hasOwnField = (series: Series): series is keyof typeof FIELDS => series in FIELDS;

export function valueIn(moment: Measurements, series: Series): number | null {
  return hasOwnField(series) ? moment[FIELDS[series]] : (moment.sensors[series] ?? null);
}

export function targetIn(moment: Measurements, series: Series): number | null {
  const field = TARGET_FIELDS[series];
  return field ? moment[field] : null;
}
