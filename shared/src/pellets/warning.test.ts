import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { afterCorrection, afterRefill, ARMED, stepWarning } from './warning.ts';

type Step = number | { refillTo: number } | { setTo: number };

function warningsAt(steps: Step[]): number[] {
  let warning = ARMED;
  return steps.flatMap((step) => {
    const level = typeof step === 'number' ? step : 'setTo' in step ? step.setTo : step.refillTo;
    if (typeof step !== 'number') {
      warning = 'setTo' in step ? afterCorrection(warning, level, 20) : afterRefill(level, 20);
    }
    const next = stepWarning(warning, level, 20);
    warning = next.warning;
    return next.fires ? [level] : [];
  });
}

describe('the low-pellet warning', () => {
  it.each<[Step[], number[]]>([
    [[21, 20, 19, 21, 19, 5, 0], [19]],
    [
      [21, 19, 5, { refillTo: 12.5 }, 12, 10, 8],
      [19, 10],
    ],
    [
      [19, { refillTo: 60 }, 20, 19.9],
      [19, 19.9],
    ],
    [
      [0, { refillTo: 1 }, 0.5, 0],
      [0, 0],
    ],
    [[19, { setTo: 15 }, 10], [19]],
    [
      [60, { setTo: 15 }, { setTo: 50 }, 18],
      [15, 18],
    ],
  ])('for %j fires at %j', (steps, levels) => {
    expect(warningsAt(steps)).toEqual(levels);
  });

  it('stays silent while the level is unknown', () => {
    expect(stepWarning(ARMED, null, 20)).toEqual({ warning: ARMED, fires: false });
  });

  it('fires exactly once between any refill and an empty hopper', () => {
    const level = fc.integer({ min: 1, max: 100 });
    fc.assert(
      fc.property(level, fc.array(level), (refillTo, levels) => {
        expect(warningsAt([{ refillTo }, ...levels, 0])).toHaveLength(1);
      }),
    );
  });
});
