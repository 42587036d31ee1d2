import { DAY_MS, MINUTE_MS } from '../clock.ts';
import { dayAfter, MINUTES_A_DAY, type Day } from './wallTime.ts';

const DAY_OF_THE_EPOCH: Day = 3;

/** What a clock on the boiler's wall shows. */
interface WallClock {
  /** Calendar days since 1970-01-01. */
  date: number;
  day: Day;
  minute: number;
}

const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  formats.set(key, format);
  return format;
}

/**
 * Minutes ahead of UTC. It is read off a plain formatted date, because the offset names that
 * `@date-fns/tz` asks `Intl` for need a chain of polyfills on Hermes.
 */
export function offsetAt(instant: number, timeZone: string): number {
  const fields = formatFor(timeZone).format(instant).split(/\D+/).map(Number);
  const [month = NaN, day, year = NaN, hour = NaN, minute] = fields;
  // Some engines write midnight as 24.
  const shown = Date.UTC(year, month - 1, day, hour % 24, minute);
  return shown / MINUTE_MS - Math.floor(instant / MINUTE_MS);
}

export function wallClockAt(instant: number, timeZone: string): WallClock {
  const minutes = Math.floor(instant / MINUTE_MS + offsetAt(instant, timeZone));
  const date = Math.floor(minutes / MINUTES_A_DAY);
  return { date, day: dayAfter(DAY_OF_THE_EPOCH, date), minute: minutes - date * MINUTES_A_DAY };
}

/** When the wall clock shows this. A repeated time gives its first pass, and a skipped one moves on. */
export function instantOf(date: number, minute: number, timeZone: string): number {
  const shown = date * DAY_MS + minute * MINUTE_MS;
  const offsetsAround = [shown - DAY_MS, shown + DAY_MS].map((near) => offsetAt(near, timeZone));
  const instantWith = (offset: number) => shown - offset * MINUTE_MS;
  const fitting = offsetsAround.find(
    (offset) => offsetAt(instantWith(offset), timeZone) === offset,
  );
  return instantWith(fitting ?? Math.min(...offsetsAround));
}

/**
 * The instant `minutes` whole minutes on from the start of the present one, or the instant at which
 * the clocks change, if that comes first.
 */
export function advanceSteadily(instant: number, minutes: number, timeZone: string): number {
  const offset = offsetAt(instant, timeZone);
  const isSteadyAt = (minute: number) => offsetAt(minute * MINUTE_MS, timeZone) === offset;

  let steady = Math.floor(instant / MINUTE_MS);
  let reached = steady + minutes;
  if (isSteadyAt(reached)) return reached * MINUTE_MS;
  while (reached - steady > 1) {
    const middle = Math.floor((steady + reached) / 2);
    if (isSteadyAt(middle)) steady = middle;
    else reached = middle;
  }
  return reached * MINUTE_MS;
}
