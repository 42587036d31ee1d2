import { z } from 'zod';
import { instantSchema } from './common.ts';

export const alarmSchema = z.object({
  /** Names one occurrence: the same fault tomorrow has another id. */
  id: z.string(),
  deviceId: z.uuid(),
  code: z.int(),
  text: z.string(),
  /** What to check, where the driver knows. */
  advice: z.string().nullable(),
  raisedAt: instantSchema,
  clearedAt: instantSchema.nullable(),
  resettable: z.boolean(),
});
export type Alarm = z.infer<typeof alarmSchema>;
