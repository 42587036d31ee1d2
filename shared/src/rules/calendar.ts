import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '../clock.ts';
import { instantOf, offsetAt, wallClockAt } from '../schedule/wallClock.ts';

/** The date, as `YYYY-MM-DD`, that a calendar in that zone shows at an instant. */
export const dateIn = (timeZone: string, at: number) =>
  toInstant(wallClockAt(at, timeZone).date * DAY_MS).slice(0, 10);

/** The instant at which a clock in that zone reaches an hour of a date. Hour 24 ends the day. */
export const instantIn = (timeZone: string, date: string, hour = 0) =>
  instantOf(Date.parse(date) / DAY_MS, hour * 60, timeZone);

/** Reads what `dateOrTimeSchema` let through. A date means the given hour of its day. */
export function instantMeantBy(dateOrTime: string, timeZone: string, hour: number): number {
  const [date = '', time] = dateOrTime.split('T');
  if (time === undefined) return instantIn(timeZone, date, hour);
  if (/[Z+-]/.test(time)) return Date.parse(dateOrTime);
  return Math.round(instantIn(timeZone, date, Date.parse(`1970-01-01T${time}Z`) / HOUR_MS));
}

export const startOfDayIn = (timeZone: string, at: number) =>
  instantOf(wallClockAt(at, timeZone).date, 0, timeZone);

/** Some zones are half an hour off, so their hours do not start with those of UTC. */
export function hourStartsIn(timeZone: string, around: number): (at: number) => number {
  const offsetMs = offsetAt(around, timeZone) * MINUTE_MS;
  return (at) => Math.floor((at + offsetMs) / HOUR_MS) * HOUR_MS - offsetMs;
}
