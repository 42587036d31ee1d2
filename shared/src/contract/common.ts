import { z } from 'zod';
import type { Range } from './limits.ts';

/** An instant as the API writes it: ISO 8601. */
export const instantSchema = z.iso.datetime({ offset: true });

/** A space stands for the T, or for the plus of an offset that a query did not percent-encode. */
const TYPED_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:[\d.]+)?(Z|[-+ ]\d\d:?\d\d)?$/;

function inFullForm(typed: string): string {
  const [, date, time, seconds = ':00', zone = ''] = TYPED_TIME.exec(typed.toUpperCase()) ?? [];
  if (!date) return typed;
  return `${date}T${time}${seconds}${zone.replace(' ', '+').replace(/(\d\d)(\d\d)/, '$1:$2')}`;
}

const typedTimeSchema = z.string().overwrite(inFullForm);

/** An instant in a request, which may leave the seconds out. */
export const typedInstantSchema = typedTimeSchema.check(instantSchema);

const DATE_OR_TIME = 'Must be a date such as 2027-01-11, or a time such as 2027-01-11T06:00:00Z';

/** A date, or a time without an offset, is in the boiler's zone: see `instantMeantBy`. */
export const dateOrTimeSchema = z.union(
  [
    typedTimeSchema.check(z.iso.datetime({ offset: true, local: true, error: DATE_OR_TIME })),
    z.iso.date(DATE_OR_TIME),
  ],
  DATE_OR_TIME,
);

/** An instant as the controller link writes it: milliseconds since 1970. */
export const epochMsSchema = z.int().min(0).max(Date.UTC(9999, 0));

export const circuitSchema = z.enum(['ch', 'dhw']);
export type Circuit = z.infer<typeof circuitSchema>;
export const CIRCUITS = circuitSchema.options;
export const CIRCUIT_WORDS = { ch: 'Heating', dhw: 'Hot water' } as const;

export const perCircuit = <Value extends z.ZodType>(value: Value) =>
  z.object({ ch: value, dhw: value });

export function wholeDegreesSchema({ min, max }: Range) {
  const error = `Must be a whole number from ${min} to ${max} °C`;
  return z.int({ error }).min(min, { error }).max(max, { error });
}

/** By lower-case name. Asking `Intl` is slow, and every controller names its zone as it connects. */
const knownZones = new Map<string, string>();

/** The name that `Intl` has for a zone; undefined where there is no such zone. */
function lookUpZone(timeZone: string): string | undefined {
  const key = timeZone.toLowerCase();
  try {
    if (!knownZones.has(key)) {
      knownZones.set(key, new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
    }
    return knownZones.get(key);
  } catch {
    return undefined;
  }
}

/** `Intl` gives the letter case, unless it answers with another name, such as Kiev for Kyiv. */
function spellingOfZone(typed: string): string {
  const name = typed.replace(/ /g, '_');
  const known = lookUpZone(name);
  if (known?.toLowerCase() === name.toLowerCase()) return known;
  return name.replace(/(^|[/_])[a-z]/g, (initial) => initial.toUpperCase());
}

export const timeZoneSchema = z
  .string()
  .trim()
  .max(64)
  .overwrite(spellingOfZone)
  .refine(lookUpZone, 'Not a known time zone. Use a name such as Europe/Warsaw');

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
