import type { Circuit } from '@boiler/shared/contract/common';
import type { Reading, Sensor } from '@boiler/shared/contract/status';
import {
  anyOn,
  numberOf,
  numberWithin,
  percentOf,
  switchOf,
  temperatureOf,
  withoutUnknown,
  type Fields,
} from '../network/replyValues.ts';
import { modeOf, otherModeName } from './econet.modes.ts';

const MIXERS = [1, 2, 3, 4, 5, 6] as const;
const ROOM_PANELS = [1, 2, 3];
const NO_PANEL = 255;
/** Fuel levels from here up to 201 are a percentage with this added. */
const FUEL_LEVEL_OFFSET = 101;

interface ReadingContext {
  ownTimers: Circuit[];
  panelState: string | null;
  /** A boiler whose fuel level was never set up reports 0 for ever. */
  hasShownFuel: boolean;
}

export const modeCodeOf = (curr: Fields) => numberWithin(curr.mode, { min: 0, max: 255 });

export function fuelLevelOf(curr: Fields): number | null {
  const level = numberOf(curr.fuelLevel);
  if (level === null) return null;
  return percentOf(level >= FUEL_LEVEL_OFFSET ? level - FUEL_LEVEL_OFFSET : level);
}

function roomTemperature(curr: Fields): number | null {
  const fitted = ROOM_PANELS.filter((panel) => numberOf(curr[`ecoSterMode${panel}`]) !== NO_PANEL);
  const temperatures = fitted.map((panel) => temperatureOf(curr[`ecoSterTemp${panel}`], 'room'));
  return temperatures.find((celsius) => celsius !== null) ?? null;
}

function sensorsOf(curr: Fields): Reading['sensors'] {
  const sensors: Partial<Record<Sensor, number | null>> = {
    return: temperatureOf(curr.tempBack, 'water'),
    bufferTop: temperatureOf(curr.tempUpperBuffer, 'water'),
    bufferBottom: temperatureOf(curr.tempLowerBuffer, 'water'),
    feeder: temperatureOf(curr.tempFeeder, 'feeder'),
  };
  for (const n of MIXERS) sensors[`mixer${n}`] = temperatureOf(curr[`mixerTemp${n}`], 'water');
  return withoutUnknown(sensors);
}

/** `regParams.curr`, in which null and a missing key both mean "not fitted". */
export function readingOf(curr: Fields, context: ReadingContext): Reading {
  const code = modeCodeOf(curr);
  const mode = modeOf(code);
  const sensors = sensorsOf(curr);
  // The pump of a mixer circuit that does not exist can still read as running.
  const mixers = MIXERS.filter((n) => `mixer${n}` in sensors);

  return {
    boilerTempC: temperatureOf(curr.tempCO, 'water'),
    dhwTempC: temperatureOf(curr.tempCWU, 'water'),
    flueTempC: temperatureOf(curr.tempFlueGas, 'flue'),
    outdoorTempC: temperatureOf(curr.tempExternalSensor, 'outdoor'),
    roomTempC: roomTemperature(curr),
    sensors,
    powerPct: percentOf(curr.boilerPower),
    mode,
    modeText:
      mode === 'other'
        ? (context.panelState ?? (code === null ? null : otherModeName(code)))
        : null,
    boilerOn: mode !== 'off',
    // The twins of these keys without "Works" are true for a pump that stands.
    outputs: withoutUnknown({
      feeder: switchOf(curr.feederWorks),
      fan: switchOf(curr.fanWorks),
      igniter: switchOf(curr.lighterWorks),
      chPump: switchOf(curr.pumpCOWorks),
      dhwPump: switchOf(curr.pumpCWUWorks),
      mixer: anyOn(mixers.map((n) => switchOf(curr[`mixerPumpWorks${n}`]))),
    }),
    ownTimers: context.ownTimers,
    feederSecondsToday: null,
    burntKgToday: null,
    pelletLevelPct: context.hasShownFuel ? fuelLevelOf(curr) : null,
  };
}
