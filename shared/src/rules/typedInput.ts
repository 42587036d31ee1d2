import { z } from 'zod';
import type { Range } from '../contract/limits.ts';
import type { TempUnit } from '../contract/user.ts';
import { MINUTES_A_DAY } from '../schedule/wallTime.ts';
import { isWithin } from './ranges.ts';
import { roundTo, shownSetpoint, toCelsius } from './units.ts';

/** What a person typed, understood; or the reason it was not, for the app to put into words. */
export type Typed<Value, Problem> = { ok: true; value: Value } | { ok: false; problem: Problem };

const understood = <Value>(value: Value) => ({ ok: true, value }) as const;
const refused = <Problem extends string>(problem: Problem) => ({ ok: false, problem }) as const;

export type NumberProblem = 'empty' | 'notANumber' | 'ambiguousSeparator';

/** Takes a decimal comma or point, spaces between thousands, and the unit typed after it. */
export function parseNumber(text: string, unit = ''): Typed<number, NumberProblem> {
  const typed = text.normalize('NFKC').trim().toLowerCase().replace('−', '-');
  if (typed === '') return refused('empty');

  const suffix = unit.toLowerCase();
  const digits = (typed.endsWith(suffix) ? typed.slice(0, typed.length - suffix.length) : typed)
    .replace(/(\d) (?=\d{3}(?!\d))/g, '$1')
    .trim();
  if (!/^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/.test(digits)) return refused('notANumber');
  // "1,000" is one in Warsaw and a thousand in London.
  if (/^[+-]?[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return refused('ambiguousSeparator');
  return understood(Number(digits.replace(',', '.')));
}

/** Takes "45", "45 kg" or "3 bags". */
export function parseKilograms(text: string, bagSizeKg: number): Typed<number, NumberProblem> {
  const count = text.replace(/bags?\s*$/i, '');
  if (count === text) return parseNumber(text, 'kg');
  const bags = parseNumber(count);
  return bags.ok ? understood(roundTo(bags.value * bagSizeKg, 3)) : bags;
}

/** Gives `YYYY-MM-DD`. Takes the year first, or "4.1.2027"; "4/1/2027" could be April or January. */
export function parseDate(text: string): Typed<string, 'notADate'> {
  const typed = text.normalize('NFKC').replace(/\s/g, '');
  const parts =
    /^(\d{4})[-./](\d\d?)[-./](\d\d?)$/.exec(typed)?.slice(1) ??
    /^(\d\d?)\.(\d\d?)\.(\d{4})$/.exec(typed)?.slice(1).reverse();
  const date = z.iso.date().safeParse(parts?.map((part) => part.padStart(2, '0')).join('-'));
  return date.success ? understood(date.data) : refused('notADate');
}

export type SetpointProblem = NumberProblem | 'notWhole' | 'outOfRange';

/** Gives whole °C. Degrees Fahrenheit go to the nearest one, and are judged by the limits as shown. */
export function parseSetpoint(
  text: string,
  unit: TempUnit,
  rangeC: Range,
): Typed<number, SetpointProblem> {
  const typed = parseNumber(text.replace('º', '°').normalize('NFKC').replace('°', ''), unit);
  if (!typed.ok) return typed;
  if (!Number.isInteger(typed.value)) return refused('notWhole');

  const shown = { min: shownSetpoint(rangeC.min, unit), max: shownSetpoint(rangeC.max, unit) };
  if (!isWithin(typed.value, shown)) return refused('outOfRange');
  return understood(Math.round(toCelsius(typed.value, unit)));
}

export type TimeProblem = 'empty' | 'notATime' | 'startAtEndOfDay';

const TIME = /^(\d{1,2}?)(?:[:.,h ]?(\d{2}))?h? ?(?:([ap])\.?(?:m\.?)?)?$/;

/** Gives minutes after midnight. Midnight is 0 as a start and 1440 as an end. */
export function parseTimeOfDay(text: string, edge: 'start' | 'end'): Typed<number, TimeProblem> {
  const typed = text.normalize('NFKC').trim().toLowerCase();
  if (typed === '') return refused('empty');
  const [, hourText, minuteText = '0', half] = TIME.exec(typed) ?? [];
  if (hourText === undefined) return refused('notATime');

  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (minute > 59 || (half && (hour < 1 || hour > 12))) return refused('notATime');
  const minutes = (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute;

  if (minutes > MINUTES_A_DAY) return refused('notATime');
  if (edge === 'end') return understood(minutes || MINUTES_A_DAY);
  return minutes === MINUTES_A_DAY ? refused('startAtEndOfDay') : understood(minutes);
}
