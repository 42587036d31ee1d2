import { z } from 'zod';
import { instantSchema, timeZoneSchema } from './common.ts';

/** People copy these in groups, as displays print them. */
const ungrouped = z.string().overwrite((text) => text.replace(/[\s-]/g, ''));

export const serialSchema = ungrouped
  .toUpperCase()
  .regex(/^[A-Z0-9]{8,16}$/, 'A serial has 8 to 16 letters and digits');

export const pairingCodeSchema = ungrouped.regex(/^\d{6}$/, 'A pairing code has 6 digits');

export const pairingRequestSchema = z.object({
  serial: serialSchema,
  code: pairingCodeSchema,
  timeZone: timeZoneSchema.optional(),
});
export type PairingRequest = z.infer<typeof pairingRequestSchema>;

/**
 * The 202 answer: the controller has not connected yet, so the code waits to be checked.
 * Posting the same request again asks how it went, and does not count as another try.
 */
export const waitingClaimSchema = z.object({ serial: z.string(), expiresAt: instantSchema });
