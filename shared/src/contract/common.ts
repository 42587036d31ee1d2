import { z } from 'zod';
import type { Range } from './limits.ts';

/** An instant as the API writes it: ISO 8601. */
export const instantSchema = z.iso.datetime({ offset: true });

/** A date means that day in the boiler's zone. */
export const instantOrDateSchema = z.union(
  [instantSchema, z.iso.date()],
  'Must be a date such as 2027-01-11, or a time such as 2027-01-11T06:00:00Z',
);

export const isDate = (instantOrDate: string) => !instantOrDate.includes('T');

/** An instant as the controller link writes it: milliseconds since 1970. */
export const epochMsSchema = z.int().min(0).max(Date.UTC(9999, 0));

export const circuitSchema = z.enum(['ch', 'dhw']);
export type Circuit = z.infer<typeof circuitSchema>;
export const CIRCUITS = circuitSchema.options;

export const perCircuit = <Value extends z.ZodType>(value: Value) =>
  z.object({ ch: value, dhw: value });

export function wholeDegreesSchema({ min, max }: Range) {
  const error = `Must be a whole number from ${min} to ${max} °C`;
  return z.int({ error }).min(min, { error }).max(max, { error });
}

/** By lower-case name. Asking `Intl` is slow, and every controller names its zone as it connects. */
const knownZones = new Map<string, string>();

/** The zone's name in its proper letter case; undefined where there is no such zone. */
function spellingOfZone(typed: string): string | undefined {
  const key = typed.toLowerCase();
  if (knownZones.has(key)) return knownZones.get(key);
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions();
    // `Intl` may answer with another name for the zone, such as Kiev for Kyiv.
    knownZones.set(key, timeZone.toLowerCase() === key ? timeZone : typed);
    return knownZones.get(key);
  } catch {
    return undefined;
  }
}

export const timeZoneSchema = z
  .string()
  .trim()
  .max(64)
  .overwrite((typed) => spellingOfZone(typed.replace(/ /g, '_')) ?? typed)
  .refine(spellingOfZone, 'Not a known time zone. Use a name such as Europe/Warsaw');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an e-mail address, such as name@example.com'));

/** Both sockets carry JSON frames of this shape. */
export const frameSchema = <Type extends `${string}:${string}`, Payload extends z.ZodType>(
  type: Type,
  payload: Payload,
) => z.object({ type: z.literal(type), payload });

export type PayloadOf<
  Frame extends { type: string; payload: unknown },
  Type extends Frame['type'],
> = Extract<Frame, { type: Type }>['payload'];

/** Every answer carries the server's time in epoch ms, so that ages are right on a phone whose clock is not. */
export const SERVER_TIME_HEADER = 'server-time';
