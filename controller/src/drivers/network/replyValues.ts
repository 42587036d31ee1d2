import { ALARM_CODES, type Range } from '@boiler/shared/contract/limits';
import { isWithin } from '@boiler/shared/rules/ranges';
import { roundTo } from '@boiler/shared/rules/units';
import { z } from 'zod';

// Each value of a reply is judged alone, so that one bad value costs only itself.

export type Fields = Record<string, unknown>;

/** What each kind of sensor can really read. Broken and absent ones give numbers such as 999. */
const PLAUSIBLE_C = {
  water: { min: -40, max: 150 },
  target: { min: 5, max: 110 },
  outdoor: { min: -60, max: 70 },
  room: { min: -40, max: 70 },
  feeder: { min: -40, max: 300 },
  flue: { min: -40, max: 800 },
  flame: { min: -40, max: 1500 },
} satisfies Record<string, Range>;
export type Thermometer = keyof typeof PLAUSIBLE_C;

const localTimeSchema = z.iso.datetime({ local: true, precision: 0 }).length(19);

/** A JSON string, in which a quotation mark may be doubled. One left open runs to the end. */
const STRING = /"((?:[^"\\]|\\.|"")*)("?)/gs;

/** JSON as boilers write it, with raw line breaks and doubled quotes in strings; else undefined. */
export function parseBoilerJson(text: string): unknown {
  const repaired = text.replace(STRING, (_, content: string, end: string) => {
    const escaped = content.replace(/\\.|""|\p{Cc}/gsu, (found) => {
      if (found.startsWith('\\')) return found;
      return found === '""' ? '\\"' : ' ';
    });
    return `"${escaped}${end}`;
  });
  try {
    return JSON.parse(repaired);
  } catch {
    // The parser's message quotes the reply, which holds secrets.
    return undefined;
  }
}

export const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const fieldsOf = (value: unknown): Fields => (isFields(value) ? value : {});

export const itemsOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

/** Firmware versions differ in whether they quote their numbers. */
export function numberOf(value: unknown): number | null {
  const number = typeof value === 'string' && /^-?\d+(\.\d+)?$/.test(value) ? Number(value) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : null;
}

export function numberWithin(value: unknown, range: Range): number | null {
  const number = numberOf(value);
  return number !== null && isWithin(number, range) ? number : null;
}

export function temperatureOf(value: unknown, thermometer: Thermometer): number | null {
  const celsius = numberWithin(value, PLAUSIBLE_C[thermometer]);
  return celsius === null ? null : roundTo(celsius, 1);
}

export function percentOf(value: unknown): number | null {
  const percent = numberWithin(value, { min: 0, max: 100 });
  return percent === null ? null : roundTo(percent, 0);
}

export function alarmCodeOf(value: unknown): number | null {
  const code = numberWithin(value, ALARM_CODES);
  return Number.isInteger(code) ? code : null;
}

export function switchOf(value: unknown): boolean | null {
  if (value === true || value === 'true' || numberOf(value) === 1) return true;
  if (value === false || value === 'false' || numberOf(value) === 0) return false;
  return null;
}

/** On when any is on, off only when all are known to be off. */
export function anyOn(switches: (boolean | null)[]): boolean | null {
  if (switches.includes(true)) return true;
  return switches.length === 0 || switches.includes(null) ? null : false;
}

/** One line that is safe to print. Some panels spell a line break as a backslash and an n. */
export function textOf(value: unknown, maxLength: number): string | null {
  if (typeof value !== 'string') return null;
  const line = value.replace(/(?:\\n|[\s\p{Cc}])+/gu, ' ').trim();
  return line.slice(0, maxLength) || null;
}

/** `YYYY-MM-DDTHH:MM:SS` if that is a moment on the calendar. */
export const localTimeOf = (text: string) => localTimeSchema.safeParse(text).data ?? null;

/** The contract leaves an unknown sensor or output out. */
export function withoutUnknown<Key extends string, Value>(
  values: Partial<Record<Key, Value | null>>,
): Partial<Record<Key, Value>> {
  const known = Object.entries(values).filter(([, value]) => value !== null);
  return Object.fromEntries(known) as Partial<Record<Key, Value>>;
}
