import type { Capabilities } from '@boiler/shared/contract/capabilities';
import { isWithin } from '@boiler/shared/rules/ranges';
import { BoilerError } from '../boilerError.ts';
import type { BoilerState } from '../driver.types.ts';
import { gatewayCapabilities, type Settable } from '../network/gatewayCapabilities.ts';
import type { Fields } from '../network/replyValues.ts';
import { readAlarms } from './oekofen.alarms.ts';
import { readingOf, SYSTEM_MODE, systemModeOf } from './oekofen.reading.ts';
import {
  celsiusOf,
  factorOf,
  firstSection,
  firstSectionName,
  limitOf,
  rawNumberOf,
  TENTHS,
} from './oekofen.values.ts';

/** By `L_type`. */
const MODELS = [
  'PE',
  'PES',
  'PEK',
  'PESK',
  'Smart',
  'Smart',
  'Condens',
  'Smart XS',
  'Smart',
  'Compact',
  'Air',
  'Condens XL',
];

/** The target shown while nothing asks for heat. */
const NO_DEMAND_C = 8;
const TANK_RANGE_C = { min: 8, max: 80 };

function targetOf(field: unknown): number | null {
  const celsius = celsiusOf(field, 'target');
  return celsius === NO_DEMAND_C ? null : celsius;
}

/** The target stays above the tank's own minimum, as it is not known what the boiler does below. */
function tankRange(tank: Fields): Settable {
  const setting = tank.temp_max_set;
  const lowest = celsiusOf(tank.temp_min_set, 'target');
  const isUnderstood =
    celsiusOf(setting, 'target') !== null && factorOf(setting, TENTHS) === TENTHS;
  if (lowest === null || !isUnderstood) return 'unconfirmed';
  return {
    min: Math.max(TANK_RANGE_C.min, limitOf(setting, 'min', TENTHS) ?? 0, Math.floor(lowest) + 1),
    max: Math.min(TANK_RANGE_C.max, limitOf(setting, 'max', TENTHS) ?? Infinity),
  };
}

function capabilitiesOf(sections: Fields, tankSetC: number | null): Capabilities {
  const capabilities = gatewayCapabilities({
    power: 'unconfirmed',
    summer: 'unconfirmed',
    ch: 'notOffered',
    dhw: firstSectionName(sections, 'ww') ? tankRange(firstSection(sections, 'ww')) : 'notFitted',
  });
  // A schedule overwrites the setting, so none may start on one that could not be written back.
  const range = capabilities.ranges.dhw;
  if (range && tankSetC !== null && !(Number.isInteger(tankSetC) && isWithin(tankSetC, range))) {
    capabilities.unsupported.dhwSchedule = 'setpointNotRestorable';
  }
  return capabilities;
}

export function oekofenState(sections: Fields): BoilerState {
  if (!firstSectionName(sections, 'pe')) {
    throw new BoilerError(
      'notABoiler',
      'This ÖkoFEN controller has no pellet boiler. It runs a heat pump or another make of boiler, which is not supported.',
    );
  }
  const boiler = firstSection(sections, 'pe');
  const tank = firstSection(sections, 'ww');
  const tankSetC = celsiusOf(tank.temp_max_set, 'target');
  const systemMode = systemModeOf(sections);

  return {
    description: {
      model: `ÖkoFEN Pellematic ${MODELS[rawNumberOf(boiler.L_type) ?? -1] ?? ''}`.trim(),
      // The interface shows neither a firmware version nor a serial number.
      firmware: '',
      capabilities: capabilitiesOf(sections, tankSetC),
    },
    fingerprint: null,
    reading: readingOf(sections),
    circuits: {
      ch: { settingC: null, targetC: targetOf(boiler.L_temp_set) },
      dhw: { settingC: tankSetC, targetC: targetOf(tank.L_temp_set) },
    },
    summer: systemMode === null ? null : systemMode === SYSTEM_MODE.hotWaterOnly,
    burnRateKgH: null,
    alarms: readAlarms(sections),
  };
}
