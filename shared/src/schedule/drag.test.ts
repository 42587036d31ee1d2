import fc from 'fast-check';
import { expect, test } from 'vitest';
import { draggedSpan, gripAt, intervalNear } from './drag.ts';
import { anyValidWeek, intervals } from './testing/weeks.ts';
import { describeSpan, MINUTES_A_DAY, spanOf, toMinutes } from './wallTime.ts';

const REACH = 90;
const spans = intervals('06:00-06:15 16:00-22:00').map(spanOf);

test.each([
  ['free time makes an interval', null, '10:05', '13:52', 2, '10:00–13:45'],
  ['free time, leftwards, too', null, '14:00', '10:00', 2, '10:00–14:00'],
  ['an interval moves it', null, '16:10', '17:10', 1, '17:00–23:00'],
  ['an interval past midnight stops at 24:00', 1, '19:00', '23:59', 1, '18:00–24:00'],
  ['the end handle to midnight gives 24:00', 1, '22:30', '24:59', 1, '16:00–24:00'],
  ['the start handle past the end leaves 15 minutes', 1, '16:00', '23:00', 1, '21:45–22:00'],
  ['beside a short interval takes its handle', 0, '08:30', '10:15', 0, '06:00–08:00'],
])('dragging %s', (_, selected, from, to, index, result) => {
  const grip = gripAt(spans, selected, toMinutes(from), REACH);
  const span = draggedSpan(grip, toMinutes(to) - toMinutes(from));
  expect([grip.index, describeSpan(span)]).toEqual([index, result]);
});

test('a tap near a short interval finds it', () => {
  const found = ['07:00', '11:00', '15:00'].map((at) => intervalNear(spans, toMinutes(at), REACH));
  expect(found).toEqual([0, -1, 1]);
});

test('a drag stays within the day, and a new interval lies on quarters of an hour', () => {
  const minute = fc.double({ min: -100, max: MINUTES_A_DAY + 100, noNaN: true });
  fc.assert(
    fc.property(anyValidWeek, fc.option(fc.nat(5)), minute, minute, (week, selected, from, to) => {
      const grip = gripAt(week[0]!.map(spanOf), selected, from, REACH);
      const { start, end } = draggedSpan(grip, to - from);
      expect(start).toBeGreaterThanOrEqual(0);
      expect(end).toBeLessThanOrEqual(MINUTES_A_DAY);
      if (grip.part === 'new') expect([start % 15, end % 15]).toEqual([0, 0]);
      else expect(end).toBeGreaterThan(start);
    }),
  );
});
