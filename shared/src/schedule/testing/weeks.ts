import fc from 'fast-check';
import { emptyWeek, type Interval, type Week } from '../../contract/schedule.ts';
import { DAYS, intervalOf, MINUTES_A_DAY, type Day } from '../wallTime.ts';

/** Reads `06:00-08:00 07:30-09:00@68`. An interval without a value holds 75 °C. */
export const intervals = (text: string): Interval[] =>
  [...text.matchAll(/(\d\d:\d\d)-(\d\d:\d\d)(?:@(\d+))?/g)].map(([, start, end, setC]) => ({
    start: start!,
    end: end!,
    setC: Number(setC ?? 75),
  }));

export const weekWith = (days: Partial<Record<Day, string>>): Week =>
  DAYS.map((day) => intervals(days[day] ?? ''));

export const everyDay = (text: string): Week => emptyWeek().map(() => intervals(text));

export const anyDay = fc.constantFrom(...DAYS);
const anySetC = fc.integer({ min: 5, max: 85 });

// Whole hours make intervals touch and coincide often; the small hours are where clocks change.
const anyMinute = fc.oneof(
  fc.integer({ min: 0, max: 24 }).map((hour) => hour * 60),
  fc.integer({ min: 0, max: 16 }).map((quarter) => quarter * 15),
  fc.integer({ min: 0, max: MINUTES_A_DAY }),
);

const validIntervals = fc
  .uniqueArray(anyMinute, { maxLength: 7 })
  .chain((edges) =>
    fc.tuple(
      ...edges
        .sort((a, b) => a - b)
        .slice(1)
        .map((end, index) =>
          fc.option(
            anySetC.map((setC) => intervalOf({ start: edges[index]!, end }, setC)),
            { freq: 3 },
          ),
        ),
    ),
  )
  .map((day) => day.filter((interval) => interval !== null));

export const anyInterval = fc
  .tuple(anyMinute, anyMinute, anySetC)
  .map(([start, end, setC]) => intervalOf({ start: start % MINUTES_A_DAY, end }, setC));

const sevenOf = (day: fc.Arbitrary<Interval[]>) => fc.array(day, { minLength: 7, maxLength: 7 });

export const anyValidWeek = sevenOf(validIntervals);
export const anyWeek = sevenOf(fc.oneof(validIntervals, fc.array(anyInterval, { maxLength: 8 })));
