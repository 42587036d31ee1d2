import type { Capabilities } from '@boiler/shared/contract/capabilities';
import type { Circuit } from '@boiler/shared/contract/common';
import type { Range } from '@boiler/shared/contract/limits';
import type { BoilerState } from '../driver.types.ts';
import { gatewayCapabilities, type Settable } from '../network/gatewayCapabilities.ts';
import {
  fieldsOf,
  isFields,
  numberOf,
  numberWithin,
  temperatureOf,
  type Fields,
} from '../network/replyValues.ts';
import { readAlarmLog } from './econet.alarms.ts';
import { IDS } from './econet.menu.ts';
import { modeCodeOf, readingOf } from './econet.reading.ts';
import type { EconetSystem } from './econet.system.ts';

const BURN_RATE_KG_H = { min: 0, max: 500 };
/** Winter, summer and automatic. On automatic the boiler still heats the house when it is cold. */
const IS_SUMMER: Record<number, boolean> = { 0: false, 1: true, 2: false };

/** What one read gathered. Optional documents that a module did not give are null. */
interface EconetReplies {
  system: EconetSystem;
  curr: Fields;
  /** The last `rmCurrentDataParamsEdits`: a slow reply does not take the controls away. */
  knownEdits: unknown;
  /** The same, only if it is from this read. */
  edits: unknown;
  /** `regParamsData`, only if it is from this read. */
  values: unknown;
  alarmNames: unknown;
  panelState: string | null;
  seasonItem: number | null;
  hasShownFuel: boolean;
}

const entryOf = (edits: unknown, id: number) => fieldsOf(fieldsOf(edits)[id]);

export function ownRange(edits: unknown, circuit: Circuit): Range | null {
  const entry = entryOf(edits, IDS[circuit]);
  const min = temperatureOf(entry.min, 'water');
  const max = temperatureOf(entry.max, 'target');
  return min === null || max === null ? null : { min, max };
}

function settable(edits: unknown, circuit: Circuit): Settable {
  if (!isFields(edits)) return 'notOffered';
  const isTankOff = circuit === 'dhw' && numberOf(entryOf(edits, IDS.hotWaterMode).value) === 0;
  return ownRange(edits, circuit) ?? (isTankOff ? 'hotWaterOff' : 'notEditableNow');
}

function capabilitiesOf(replies: EconetReplies): Capabilities {
  const { system, curr, knownEdits, seasonItem } = replies;
  // Nobody is known to have written to a module without the remote menu.
  const untried = system.hasRemoteMenu ? null : 'unconfirmed';
  const hasTank = temperatureOf(curr.tempCWU, 'water') !== null || IDS.dhw in fieldsOf(knownEdits);
  const canSetSeason = seasonItem !== null && IDS.season in fieldsOf(knownEdits);
  return gatewayCapabilities({
    power: modeCodeOf(curr) === null ? 'unconfirmed' : untried,
    summer: untried ?? (canSetSeason ? null : 'unconfirmed'),
    ch: untried ?? settable(knownEdits, 'ch'),
    dhw: hasTank ? (untried ?? settable(knownEdits, 'dhw')) : 'notFitted',
  });
}

export function econetState(replies: EconetReplies): BoilerState {
  const { system, curr, edits, values, panelState, hasShownFuel } = replies;
  const { model, firmware, fingerprint, ownTimers } = system;
  const setting = (circuit: Circuit) => temperatureOf(entryOf(edits, IDS[circuit]).value, 'target');
  const season = numberOf(entryOf(edits, IDS.season).value ?? fieldsOf(values)[IDS.season]);

  return {
    description: { model, firmware, capabilities: capabilitiesOf(replies) },
    fingerprint,
    reading: readingOf(curr, { ownTimers, panelState, hasShownFuel }),
    circuits: {
      ch: { settingC: setting('ch'), targetC: temperatureOf(curr.tempCOSet, 'target') },
      dhw: { settingC: setting('dhw'), targetC: temperatureOf(curr.tempCWUSet, 'target') },
    },
    summer: season === null ? null : (IS_SUMMER[season] ?? null),
    burnRateKgH: numberWithin(curr.fuelStream, BURN_RATE_KG_H),
    alarms: readAlarmLog(system.alarmLog, replies.alarmNames, model),
  };
}
