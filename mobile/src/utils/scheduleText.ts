import type { Range } from '@boiler/shared/contract/limits';
import type { Interval, Override, Schedule } from '@boiler/shared/contract/schedule';
import type { TempUnit } from '@boiler/shared/contract/user';
import { shownDifference } from '@boiler/shared/rules/units';
import type { Conflict } from '@boiler/shared/schedule/draft';
import { inTimeOrder } from '@boiler/shared/schedule/edit';
import { GAP_SETBACK_C, gapTargetC } from '@boiler/shared/schedule/target';
import { offsetAt } from '@boiler/shared/schedule/wallClock';
import type { Day } from '@boiler/shared/schedule/wallTime';
import { t } from 'i18next';
import { calendarText, momentText, setpointText, spokenSetpoint } from './format';

/** 5 January 1970, in days. */
const A_MONDAY = 4;

export const dayName = (day: Day) => calendarText(A_MONDAY + day, 'EEEE');
export const shortDayName = (day: Day) => calendarText(A_MONDAY + day, 'EEE');

/** "Monday", or "Mon, Tue, Sat". */
export const dayNames = (days: readonly Day[]) =>
  days.map(days.length === 1 ? dayName : shortDayName).join(', ');

export const timesText = ({ start, end }: Interval) => `${start}–${end}`;

export const spansText = (intervals: Interval[]) => inTimeOrder(intervals).map(timesText).join(' ');

const spokenInterval = ({ start, end, setC }: Interval, unit: TempUnit) =>
  t('schedules.spokenInterval', { start, end, value: spokenSetpoint(setC, unit) });

export function spokenIntervals(intervals: Interval[], unit: TempUnit): string {
  const spoken = inTimeOrder(intervals).map((interval) => spokenInterval(interval, unit));
  return spoken.join(', ') || t('schedules.noIntervals');
}

/** "your 65° setpoint minus 10" */
export function gapReason(baseC: number, range: Range, unit: TempUnit): string {
  if (gapTargetC(baseC, range) !== baseC - GAP_SETBACK_C) return t('schedules.gapWhy.limit');
  const setback = shownDifference(GAP_SETBACK_C, unit);
  return t('schedules.gapWhy.setback', { base: setpointText(baseC, unit), setback });
}

export const conflictText = ({ updatedBy }: Schedule, { theirDays }: Conflict) => ({
  title: updatedBy
    ? t('schedules.conflict.title', { name: updatedBy })
    : t('schedules.conflict.unnamed'),
  detail: t('schedules.conflict.changed', { days: dayNames(theirDays) }),
});

export const overrideName = (override: Override | null) =>
  t(`schedules.override.kind.${override?.kind ?? 'other'}`);

/** "New York" where the boiler's clock differs from the phone's; otherwise null. */
export function distantPlace(timeZone: string, now: number): string | null {
  if (offsetAt(now, timeZone) === -new Date(now).getTimezoneOffset()) return null;
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** "22:00", or "22:00 Warsaw time" for someone who is elsewhere. */
export function boilerTimeText(at: number | string, now: number, timeZone: string): string {
  const time = momentText(at, now, timeZone);
  const place = distantPlace(timeZone, now);
  return place === null ? time : t('schedules.zoneTime', { time, place });
}
