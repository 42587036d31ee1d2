import type { Circuit } from '@boiler/shared/contract/common';
import type { Reading, Sensor } from '@boiler/shared/contract/status';
import {
  anyOn,
  fieldsOf,
  percentOf,
  textOf,
  withoutUnknown,
  type Fields,
} from '../network/replyValues.ts';
import { modeOf } from './oekofen.modes.ts';
import { pelletsOf } from './oekofen.pellets.ts';
import { amountOf, celsiusOf, firstSection, isOn, rawNumberOf, rawOf } from './oekofen.values.ts';

const HEATING_CIRCUITS = [1, 2, 3, 4, 5, 6] as const;

/** Each circuit keeps one mode for each `system.mode`: off, automatic and hot water only. */
const MODE_KEYS = ['mode_off', 'mode_auto', 'mode_dhw'];
export const SYSTEM_MODE = { off: 0, automatic: 1, hotWaterOnly: 2 } as const;
const BOILER_OFF = 0;
const BY_TIMER = 1;

/** Null on older firmware, which does not show it. */
export const systemModeOf = (sections: Fields) => rawNumberOf(fieldsOf(sections.system).mode);

function sensorsOf(sections: Fields): Reading['sensors'] {
  const sensors: Partial<Record<Sensor, number | null>> = {
    flame: celsiusOf(firstSection(sections, 'pe').L_frt_temp_act, 'flame'),
    bufferTop: celsiusOf(firstSection(sections, 'pu').L_tpo_act, 'water'),
  };
  for (const n of HEATING_CIRCUITS) {
    sensors[`mixer${n}`] = celsiusOf(fieldsOf(sections[`hk${n}`]).L_flowtemp_act, 'water');
  }
  return withoutUnknown(sensors);
}

/** `L_fluegas` is the speed of the draught fan, whatever its name suggests. */
function isFanRunning(boiler: Fields): boolean | null {
  const speeds = [boiler.L_currentairflow, boiler.L_fluegas].map((fan) => percentOf(amountOf(fan)));
  return anyOn(speeds.map((speed) => (speed === null ? null : speed > 0)));
}

function ownTimersOf(sections: Fields): Circuit[] {
  const key = MODE_KEYS[systemModeOf(sections) ?? SYSTEM_MODE.automatic] ?? 'mode_auto';
  const runsByTimer = (kind: 'hk' | 'ww') =>
    rawNumberOf(firstSection(sections, kind)[key]) === BY_TIMER;
  return [
    ...(runsByTimer('hk') ? ['ch' as const] : []),
    ...(runsByTimer('ww') ? ['dhw' as const] : []),
  ];
}

export function readingOf(sections: Fields): Reading {
  const boiler = firstSection(sections, 'pe');
  const heating = firstSection(sections, 'hk');
  const tank = firstSection(sections, 'ww');
  const boilerOn =
    rawNumberOf(boiler.mode) !== BOILER_OFF && systemModeOf(sections) !== SYSTEM_MODE.off;
  const mode = modeOf(boiler.L_state);
  const stateText = textOf(rawOf(boiler.L_statetext), 200)?.replaceAll('|', ', ');

  return {
    boilerTempC: celsiusOf(boiler.L_temp_act, 'water'),
    dhwTempC: celsiusOf(tank.L_ontemp_act, 'water'),
    flueTempC: celsiusOf(boiler.L_ext_temp, 'flue'),
    outdoorTempC: celsiusOf(fieldsOf(sections.system).L_ambient, 'outdoor'),
    // A circuit without a room sensor reads 0.
    roomTempC: celsiusOf(heating.L_roomtemp_act, 'room') || null,
    sensors: sensorsOf(sections),
    powerPct: percentOf(amountOf(boiler.L_modulation)),
    mode: mode === 'standby' && !boilerOn ? 'off' : mode,
    modeText: mode === 'other' ? textOf(stateText, 120) : null,
    boilerOn,
    outputs: withoutUnknown({
      fan: isFanRunning(boiler),
      chPump: isOn(heating.L_pump),
      dhwPump: isOn(tank.L_pump),
    }),
    ownTimers: ownTimersOf(sections),
    feederSecondsToday: null,
    ...pelletsOf(boiler),
  };
}
