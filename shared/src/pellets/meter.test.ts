import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../clock.ts';
import { dateIn } from '../rules/calendar.ts';
import { countOf, type Use } from './counter.ts';
import { countReports, type Meter, type MeteredReport } from './meter.ts';

const ZONE = 'Europe/Warsaw';
const MIDNIGHT = Date.parse('2027-01-11T00:00:00+01:00');
const NOON = MIDNIGHT + 12 * HOUR_MS;

const report = (
  seq: number,
  feederSecondsToday: number | null,
  { at = NOON + seq * MINUTE_MS, bootId = 'first-boot', backlog = false } = {},
): MeteredReport => ({
  bootId,
  seq,
  at,
  backlog,
  count: countOf({ feederSecondsToday, burntKgToday: null }, at),
});

function countBatches(batches: MeteredReport[][]) {
  let meter: Meter = [];
  const uses: Use[] = [];
  for (const batch of batches) {
    const counted = countReports(meter, batch, ZONE);
    meter = counted.meter;
    uses.push(...counted.uses);
  }
  return { meter, uses };
}

const usesOf = (...reports: MeteredReport[]) => countBatches(reports.map((one) => [one])).uses;
/** At 10 g/s. */
const kgOf = (uses: Use[]) =>
  uses.reduce((kg, use) => kg + use.feederSeconds / 100 + use.weighedKg, 0);
const hoursOf = (uses: Use[]) => uses.reduce((ms, use) => ms + use.observedMs, 0) / HOUR_MS;

describe('counting what was burnt', () => {
  it('books the new counter to the new day', () => {
    const uses = usesOf(
      report(1, 2900, { at: MIDNIGHT - 2 * MINUTE_MS }),
      report(2, 3000, { at: MIDNIGHT - MINUTE_MS }),
      report(3, 40, { at: MIDNIGHT + MINUTE_MS }),
    );
    const kgOn = (date: string) => kgOf(uses.filter(({ at }) => dateIn(ZONE, at) === date));
    expect([kgOn('2027-01-10'), kgOn('2027-01-11')]).toEqual([30, 0.4]);
  });

  it('adds the whole new value after a reboot', () => {
    const rebooted = (seq: number, seconds: number) =>
      report(seq, seconds, { bootId: 'another-boot', at: NOON + HOUR_MS + seq });
    expect(kgOf(usesOf(report(9, 1800), rebooted(0, 0), rebooted(1, 600)))).toBe(24);
  });

  it('goes on where only the gateway rebooted', () => {
    const rebooted = report(0, 2000, { bootId: 'another-boot', at: NOON + HOUR_MS });
    expect(kgOf(usesOf(report(9, 1800), rebooted))).toBe(20);
  });

  it('adds nothing for repeated reports', () => {
    const [first, second, third] = [report(1, 1000), report(2, 1100), report(3, 1200)];
    expect(kgOf(usesOf(first, second, third, second, third))).toBe(12);
  });

  it.each([DAY_MS, -DAY_MS, 5 * HOUR_MS])('adds nothing when the clock jumps by %i ms', (jump) => {
    const before = report(1, 1000);
    const jumped = usesOf(before, report(2, 1000, { at: NOON + jump }));
    expect([kgOf(jumped), hoursOf(jumped)]).toEqual([10, hoursOf(usesOf(before))]);
    expect(kgOf(usesOf(before, report(2, 1100, { at: NOON + jump })))).toBe(11);
  });

  it('counts nothing twice when the gateway reboots after the clock was set back', () => {
    const rebooted = report(0, 2000, { bootId: 'another-boot', at: NOON - 5 * HOUR_MS });
    expect(kgOf(usesOf(report(9, 1800), rebooted))).toBe(20);
  });

  it('knows that a counter started again during a night without reports', () => {
    const uses = usesOf(report(1, 1000), report(2, 1500, { at: NOON + DAY_MS })).slice(1);
    expect([kgOf(uses), hoursOf(uses)]).toEqual([15, 12]);
  });

  it('bridges readings without a counter', () => {
    expect(kgOf(usesOf(report(1, 1000), report(2, null), report(3, 1100)))).toBe(11);
  });

  it('takes kilograms from a boiler that has no feeder counter', () => {
    const weighed = [3, 4.5].map((burntKgToday, seq) => ({
      ...report(seq, null),
      count: countOf({ feederSecondsToday: null, burntKgToday }, NOON + seq),
    }));
    expect(kgOf(usesOf(...weighed))).toBe(4.5);
  });

  it('stays small and counts on when reports keep going missing', () => {
    const reports = Array.from({ length: 200 }, (_, index) => [report(2 * index, 100 * index)]);
    const { meter, uses } = countBatches(reports);
    expect(meter.length).toBeLessThanOrEqual(32);
    expect(kgOf(uses)).toBe(199);
  });

  it('books the same to each moment, whatever the order, batching and repeats', () => {
    const step = fc.record({
      minutes: fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 100, max: 2000 })),
      seconds: fc.option(fc.nat(9000), { freq: 8 }),
      reboots: fc.nat(6).map((chance) => chance === 0),
    });
    const scenario = fc.array(step, { minLength: 1, maxLength: 30 }).chain((steps) => {
      let [at, boot] = [NOON, 0];
      const made = steps.map(({ minutes, seconds, reboots }, seq) => {
        at += minutes * MINUTE_MS;
        if (reboots) boot += 1;
        return report(seq, seconds, { at, bootId: `boot-${boot}`, backlog: true });
      });
      const twice = [...made, ...made];
      const arriving = fc.shuffledSubarray(twice, { minLength: twice.length });
      return fc.tuple(fc.constant(made), arriving, fc.integer({ min: 1, max: 9 }));
    });

    fc.assert(
      fc.property(scenario, ([made, arriving, size]) => {
        const { uses } = countBatches(
          arriving.map((_, index) => arriving.slice(index * size, (index + 1) * size)),
        );
        const inOrder = usesOf(...made);
        for (const { at } of made) {
          const then = (all: Use[]) => all.filter((use) => use.at === at);
          expect(kgOf(then(uses))).toBeCloseTo(kgOf(then(inOrder)));
          expect(hoursOf(then(uses))).toBeCloseTo(hoursOf(then(inOrder)));
        }
      }),
    );
  });
});
