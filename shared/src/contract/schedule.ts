import { z } from 'zod';
import { circuitSchema, instantSchema, wholeDegreesSchema } from './common.ts';
import { INTERVAL_RANGE_C, MAX_INTERVALS_A_DAY } from './limits.ts';

const wallTimeSchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'A time is written HH:MM, from 00:00 to 24:00');

/** Wall-clock minutes in the boiler's zone. The start is included and the end is not. */
export const intervalSchema = z.object({
  start: wallTimeSchema,
  end: wallTimeSchema.overwrite((time) => (time === '00:00' ? '24:00' : time)),
  setC: wholeDegreesSchema(INTERVAL_RANGE_C),
});
export type Interval = z.infer<typeof intervalSchema>;

/** Index 0 is Monday. This is the shape alone: `schedule/validate.ts` judges order and overlap. */
export const weekSchema = z
  .array(
    z
      .array(intervalSchema)
      .max(MAX_INTERVALS_A_DAY, `A day has at most ${MAX_INTERVALS_A_DAY} intervals`),
  )
  .length(7, 'A week has 7 days, Monday first');
export type Week = z.infer<typeof weekSchema>;

export const emptyWeek = (): Week => Array.from({ length: 7 }, () => []);

/** A week as the controller holds it. Each accepted save adds one to the revision, which starts at 0. */
export const revisedWeekSchema = z.object({ days: weekSchema, revision: z.int().min(0) });
export type RevisedWeek = z.infer<typeof revisedWeekSchema>;

export const scheduleSchema = revisedWeekSchema.extend({
  deviceId: z.uuid(),
  circuit: circuitSchema,
  updatedAt: instantSchema,
  /** The name of whoever saved it; null before the first save. */
  updatedBy: z.string().nullable(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

/** `revision` is the one that the edit started from. */
export const scheduleSaveSchema = revisedWeekSchema.extend({ id: z.uuid() });

/** Holds one target, in any control mode, until it ends. `kind` only chooses the word shown. */
export const overrideSchema = z.object({
  setC: wholeDegreesSchema(INTERVAL_RANGE_C),
  until: instantSchema,
  kind: z.enum(['boost', 'away']).optional(),
});
export type Override = z.infer<typeof overrideSchema>;
