import { z } from 'zod';
import { dateOrTimeSchema, instantSchema } from './common.ts';

export const refillSchema = z.object({
  id: z.uuid(),
  deviceId: z.uuid(),
  at: instantSchema,
  kg: z.number(),
  /** A correction: the hopper held `kg` at that moment, whatever was counted before. */
  setsLevel: z.boolean(),
  /** Null for a refill that the level sensor noticed, or whose author's account is gone. */
  byUserId: z.string().nullable(),
});
export type Refill = z.infer<typeof refillSchema>;

/** Strict, because a misspelt `at` or `setsLevel` would log another refill than was meant. */
export const refillRequestSchema = z.strictObject({
  id: z.uuid(),
  kg: z.number(),
  /** Today's date counts from now, and an earlier one from noon. */
  at: dateOrTimeSchema.optional(),
  setsLevel: z.boolean().optional(),
});
export type RefillRequest = z.infer<typeof refillRequestSchema>;

/** Null is unknown, which is not zero. */
export const pelletsSchema = z.object({
  stockKg: z.number().nullable(),
  levelPct: z.int().nullable(),
  daysLeft: z.int().nullable(),
  consumedTodayKg: z.number().nullable(),
  averageDailyKg: z.number().nullable(),
  source: z.enum(['sensor', 'estimate']).nullable(),
  low: z.boolean(),
});
export type Pellets = z.infer<typeof pelletsSchema>;

/** Dates are in the boiler's zone, both ends included. The default is the last 366 days. */
export const consumptionQuerySchema = z.object({
  from: z.iso.date().optional(),
  to: z.iso.date().optional(),
});

/** A day that was not observed at all has no entry. */
export const consumptionDaySchema = z.object({
  deviceId: z.uuid(),
  date: z.iso.date(),
  kg: z.number(),
});
export type ConsumptionDay = z.infer<typeof consumptionDaySchema>;
