import { z } from 'zod';
import { dateOrTimeSchema, instantSchema } from './common.ts';
import { lenientModeSchema, statusSnapshotSchema } from './status.ts';

/** Without `to`, up to now; without `from`, the 24 hours before `to`. A date includes its whole day. */
export const historyQuerySchema = z.object({
  from: dateOrTimeSchema.optional(),
  to: dateOrTimeSchema.optional(),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export const historyPointSchema = statusSnapshotSchema.pick({
  at: true,
  boilerTempC: true,
  dhwTempC: true,
  flueTempC: true,
  outdoorTempC: true,
  roomTempC: true,
  sensors: true,
  powerPct: true,
  activeSetC: true,
  activeDhwSetC: true,
  mode: true,
});
export type HistoryPoint = z.infer<typeof historyPointSchema>;

const spanSchema = z.object({ from: instantSchema, to: instantSchema });

export const historySchema = z.object({
  /** Oldest first. A thinned stretch gives two points, which hold each series' lowest and highest value. */
  points: z.array(historyPointSchema),
  /** Stretches between two points in which nothing was reported. A chart breaks its line there. */
  gaps: z.array(spanSchema),
  modes: z.array(spanSchema.extend({ mode: lenientModeSchema })),
  alarms: z.array(z.object({ at: instantSchema, code: z.int(), text: z.string() })),
});
export type History = z.infer<typeof historySchema>;

/** Since midnight in the boiler's zone, over the time that was observed. */
export const dayFiguresSchema = z.object({
  burnerHours: z.number(),
  ignitions: z.int(),
  /** While burning; null when it has not burnt. */
  averagePowerPct: z.number().nullable(),
});
export type DayFigures = z.infer<typeof dayFiguresSchema>;
