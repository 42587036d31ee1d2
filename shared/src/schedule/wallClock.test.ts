import { expect, test } from 'vitest';
import { DAY_MS, toInstant } from '../clock.ts';
import { instantOf, wallClockAt } from './wallClock.ts';
import { toMinutes } from './wallTime.ts';

const dateOf = (text: string) => Date.parse(text) / DAY_MS;

test.each([
  ['Europe/Warsaw', '2027-01-11', 0, '00:30'],
  ['Europe/Lisbon', '2027-01-10', 6, '23:30'],
  ['Asia/Kathmandu', '2027-01-11', 0, '05:15'],
  ['America/St_Johns', '2027-01-10', 6, '20:00'],
])('late on a Sunday in UTC, a clock in %s shows %s', (timeZone, date, day, time) => {
  expect(wallClockAt(Date.parse('2027-01-10T23:30:45Z'), timeZone)).toEqual({
    date: dateOf(date),
    day,
    minute: toMinutes(time),
  });
});

test.each([
  ['2027-01-11', '06:00', '2027-01-11T05:00:00.000Z'],
  ['2027-03-28', '01:30', '2027-03-28T00:30:00.000Z'],
  ['2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['2027-03-28', '12:00', '2027-03-28T10:00:00.000Z'],
  ['2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
  ['2027-10-31', '24:00', '2027-10-31T23:00:00.000Z'],
])('%s at %s in Warsaw is %s', (date, time, instant) => {
  expect(toInstant(instantOf(dateOf(date), toMinutes(time), 'Europe/Warsaw'))).toBe(instant);
});
