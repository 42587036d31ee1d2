import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@boiler/shared/clock';
import type { TempUnit } from '@boiler/shared/contract/user';
import { roundTo, shownReading, shownSetpoint } from '@boiler/shared/rules/units';
import { wallClockAt } from '@boiler/shared/schedule/wallClock';
import { toWallTime } from '@boiler/shared/schedule/wallTime';
import { format } from 'date-fns/format';
import { t } from 'i18next';

/** Stands for a value that is unknown, which is never shown as 0. */
export const DASH = '—';

type Moment = number | string;

/** "70°" */
export const setpointText = (celsius: number | null, unit: TempUnit) =>
  celsius === null ? DASH : `${shownSetpoint(celsius, unit)}°`;

/** "66.4°" */
export const readingText = (celsius: number | null, unit: TempUnit) =>
  celsius === null ? DASH : `${shownReading(celsius, unit).toFixed(1)}°`;

const spoken = (shown: typeof shownReading) => (celsius: number | null, unit: TempUnit) =>
  celsius === null
    ? t('common.unknown')
    : t(`common.degrees.${unit}`, { value: shown(celsius, unit) });

/** "70 degrees Celsius", for a screen reader. */
export const spokenSetpoint = spoken(shownSetpoint);
export const spokenReading = spoken(shownReading);

/** "12.5 kg" */
export const kgText = (kg: number | null) =>
  kg === null ? DASH : t('common.kg', { value: roundTo(kg, 1) });

const wallClock = (at: Moment, timeZone: string) => wallClockAt(new Date(at).getTime(), timeZone);

/** Days since 1970 by a date-fns pattern. Noon keeps the phone's own clock changes out of it. */
export const calendarText = (date: number, pattern: string) =>
  format(new Date(1970, 0, 1 + date, 12), pattern);

/** The date in the boiler's zone, by a date-fns pattern such as "EEE d". */
export const dateText = (at: Moment, timeZone: string, pattern: string) =>
  calendarText(wallClock(at, timeZone).date, pattern);

/** "16:48" in the boiler's zone. */
export const clockText = (at: Moment, timeZone: string) =>
  toWallTime(wallClock(at, timeZone).minute);

const daysFromToday = (at: Moment, now: number, timeZone: string) =>
  wallClock(at, timeZone).date - wallClock(now, timeZone).date;

/** "Today", "Yesterday", "Mon 4 Jan", or with the year where it differs. */
export function dayText(at: Moment, now: number, timeZone: string): string {
  const days = daysFromToday(at, now, timeZone);
  if (days === 0) return t('common.today');
  if (Math.abs(days) === 1) return t(days < 0 ? 'common.yesterday' : 'common.tomorrow');
  const thisYear = dateText(at, timeZone, 'y') === dateText(now, timeZone, 'y');
  return dateText(at, timeZone, thisYear ? 'EEE d MMM' : 'd MMM y');
}

/** As short as is clear: "16:48" today, "Mon 16:48" within the week, else "4 Jan 16:48". */
export function momentText(at: Moment, now: number, timeZone: string): string {
  const days = Math.abs(daysFromToday(at, now, timeZone));
  const time = clockText(at, timeZone);
  return days === 0 ? time : `${dateText(at, timeZone, days < 7 ? 'EEE' : 'd MMM')} ${time}`;
}

/** "8 s", "28 min", "2 h 5 min", "3 days" */
export function spanText(durationMs: number): string {
  const whole = (unitMs: number) => Math.max(0, Math.floor(durationMs / unitMs));
  if (durationMs < MINUTE_MS) return t('common.span.seconds', { seconds: whole(SECOND_MS) });
  if (durationMs < HOUR_MS) return t('common.span.minutes', { minutes: whole(MINUTE_MS) });
  if (durationMs >= 2 * DAY_MS) return t('common.span.days', { count: whole(DAY_MS) });
  const [hours, minutes] = [whole(HOUR_MS), whole(MINUTE_MS) % 60];
  return minutes > 0 && hours < 10
    ? t('common.span.hoursMinutes', { hours, minutes })
    : t('common.span.hours', { hours });
}

/** "08", as boilers' own panels write it. */
export const alarmCodeText = (code: number) => String(code).padStart(2, '0');
