import { createHash } from 'node:crypto';
import { CIRCUITS, type Circuit } from '@boiler/shared/contract/common';
import { BoilerError } from '../boilerError.ts';
import { fieldsOf, itemsOf, switchOf, textOf, type Fields } from '../network/replyValues.ts';
import { notAModule } from './econet.client.ts';

const OTHER_DEVICES = new Map([
  ['gm3', 'a solar controller'],
  ['gm3_pomp', 'a heat pump'],
]);

const TIMERS: Record<Circuit, string[]> = { ch: ['boilerTZ', 'boilerWorkTZ'], dhw: ['cwuTZ'] };
/** A timer is seven days and then its settings, of which the first says whether it is on. */
const TIMER_SETTINGS = 7;

/** All that is kept of `sysParams`. The rest of it includes passwords and the Wi-Fi name. */
export interface EconetSystem {
  model: string;
  firmware: string;
  fingerprint: string | null;
  hasRemoteMenu: boolean;
  ownTimers: Circuit[];
  alarmLog: unknown;
}

/** The uid registers a boiler with its maker's cloud, so only a hash of it leaves this module. */
const fingerprintOf = (uid: unknown) =>
  typeof uid === 'string' && uid !== ''
    ? createHash('sha256').update(`econet300:${uid}`).digest('hex').slice(0, 32)
    : null;

export const noController = () =>
  new BoilerError(
    'badReply',
    'The module answers but has no data from the boiler. Check the cable between them, and that the boiler has power.',
  );

export function readSystem(sysParams: Fields): EconetSystem {
  const model = textOf(sysParams.controllerID, 60);
  const protocol = textOf(sysParams.protocolType, 20);
  if (protocol === null) {
    throw 'uid' in sysParams || 'error' in sysParams ? noController() : notAModule();
  }
  if (protocol !== 'em') {
    const kind = OTHER_DEVICES.get(protocol) ?? 'another kind of controller';
    throw new BoilerError(
      'notABoiler',
      `${model ?? 'This device'} is ${kind}, not a pellet boiler, and is not supported.`,
    );
  }

  const timers = fieldsOf(fieldsOf(sysParams.schedules).ecomaxSchedules);
  const isOn = (name: string) => switchOf(itemsOf(itemsOf(timers[name])[TIMER_SETTINGS])[0]);
  return {
    model: model ?? 'ecoMAX',
    firmware: textOf(sysParams.moduleASoftVer, 60) ?? '',
    fingerprint: fingerprintOf(sysParams.uid),
    hasRemoteMenu: switchOf(sysParams.remoteMenu) === true,
    ownTimers: CIRCUITS.filter((circuit) => TIMERS[circuit].some(isOn)),
    alarmLog: sysParams.alarms,
  };
}
