import { z } from 'zod';
import { commandActionSchema, commandErrorSchema } from './command.ts';
import { instantSchema } from './common.ts';
import { lenientModeSchema } from './status.ts';

export const eventKindSchema = z.enum(['alarm', 'mode', 'command', 'refill']);
export type EventKind = z.infer<typeof eventKindSchema>;

/** Events store facts and not sentences, so that each reader gets their own unit. */
export const eventDetailSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('alarm'),
    alarmId: z.string(),
    code: z.int(),
    text: z.string(),
    clearedAt: instantSchema.nullable(),
  }),
  z.object({ kind: z.literal('mode'), mode: lenientModeSchema, modeText: z.string().nullable() }),
  z.object({
    kind: z.literal('command'),
    action: commandActionSchema,
    outcome: z.enum(['accepted', 'rejected', 'timeout']),
    error: commandErrorSchema.nullable(),
    /** The answer came after the command had timed out. */
    late: z.boolean(),
  }),
  z.object({
    kind: z.literal('refill'),
    change: z.enum(['added', 'levelSet', 'sensed', 'deleted']),
    kg: z.number(),
  }),
]);
export type EventDetail = z.infer<typeof eventDetailSchema>;

export const deviceEventSchema = z.object({
  id: z.string(),
  deviceId: z.uuid(),
  at: instantSchema,
  kind: eventKindSchema,
  text: z.string(),
  /** Who acted; null for what the boiler did by itself. */
  by: z.object({ id: z.string(), displayName: z.string() }).nullable(),
  detail: eventDetailSchema,
});
export type DeviceEvent = z.infer<typeof deviceEventSchema>;

export const eventQuerySchema = z.object({
  kind: eventKindSchema.optional(),
  page: z.coerce.number().int().min(1, 'Pages start at 1').max(1_000_000).default(1),
  /** The id of the first page's first event. It keeps later pages steady while new events arrive. */
  upTo: z.string().max(64).optional(),
});
export type EventQuery = z.infer<typeof eventQuerySchema>;
