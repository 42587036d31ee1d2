import type { Range } from '../contract/limits.ts';
import type { Week } from '../contract/schedule.ts';
import { clamp } from '../rules/ranges.ts';
import { DAYS, WEEKEND } from './wallTime.ts';

export const STARTERS = ['workingWeek', 'homeAllDay', 'nightsLower'] as const;
type Starter = (typeof STARTERS)[number];

/** No period rises above the owner's setpoint, so a starter never scalds or burns more than Manual. */
type Period = [start: string, end: string, belowSetpointC: number];

const AT_HOME: Period[] = [
  ['07:00', '10:00', 0],
  ['10:00', '16:00', 5],
  ['16:00', '22:00', 0],
];
const DAYTIME: Period[] = [['05:00', '23:00', 0]];

const PERIODS: Record<Starter, { weekday: Period[]; weekend: Period[] }> = {
  workingWeek: {
    weekday: [
      ['06:00', '08:00', 0],
      ['16:00', '22:00', 0],
    ],
    weekend: [['08:00', '22:00', 0]],
  },
  homeAllDay: { weekday: AT_HOME, weekend: AT_HOME },
  nightsLower: { weekday: DAYTIME, weekend: DAYTIME },
};

export const starterWeek = (starter: Starter, baseC: number, range: Range): Week =>
  DAYS.map((day) =>
    PERIODS[starter][WEEKEND.includes(day) ? 'weekend' : 'weekday'].map(([start, end, belowC]) => ({
      start,
      end,
      setC: clamp(baseC - belowC, range),
    })),
  );
