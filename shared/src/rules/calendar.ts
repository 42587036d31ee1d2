import { TZDate } from '@date-fns/tz';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The date, as `YYYY-MM-DD`, that a calendar in that zone shows at an instant. */
export function dateIn(timeZone: string, at: number): string {
  const local = new TZDate(at, timeZone);
  return `${local.getFullYear()}-${twoDigits(local.getMonth() + 1)}-${twoDigits(local.getDate())}`;
}

/** The instant at which a clock in that zone reaches an hour of a date. Hour 24 ends the day. */
export function instantIn(timeZone: string, date: string, hour = 0): number {
  const [year = NaN, month = NaN, day = NaN] = date.split('-').map(Number);
  return new TZDate(year, month - 1, day, hour, timeZone).getTime();
}

export const startOfDayIn = (timeZone: string, at: number) =>
  instantIn(timeZone, dateIn(timeZone, at));
