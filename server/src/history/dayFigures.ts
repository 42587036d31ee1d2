import { HOUR_MS } from '@boiler/shared/clock';
import type { DayFigures } from '@boiler/shared/contract/history';
import type { Mode } from '@boiler/shared/contract/status';
import { roundTo } from '@boiler/shared/rules/units';
import { heldMs } from './bucket.ts';
import { powerIn, type Sample } from './sample.ts';

/** In supervision a small flame is kept alive. */
const BURNING_MODES: Mode[] = ['work', 'supervision'];

/** Samples from just before `midnight` tell whether an ignition began yesterday. */
export function dayFiguresOf(samples: Sample[], midnight: number): DayFigures {
  let [burningMs, ignitions, powerKnownMs, powerTimesMs] = [0, 0, 0, 0];
  samples.forEach(([at, mode, values], index) => {
    if (at < midnight) return;
    if (mode === 'ignition' && samples[index - 1]?.[1] !== 'ignition') ignitions += 1;
    if (!BURNING_MODES.includes(mode)) return;

    const [durationMs, powerPct] = [heldMs(samples, index, 0), powerIn(values)];
    burningMs += durationMs;
    if (powerPct === null) return;
    powerKnownMs += durationMs;
    powerTimesMs += powerPct * durationMs;
  });
  return {
    burnerHours: roundTo(burningMs / HOUR_MS, 2),
    ignitions,
    averagePowerPct: powerKnownMs > 0 ? Math.round(powerTimesMs / powerKnownMs) : null,
  };
}
