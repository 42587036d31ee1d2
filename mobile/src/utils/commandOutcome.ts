import type { CommandAction, CommandError } from '@boiler/shared/contract/command';
import type { TempUnit } from '@boiler/shared/contract/user';
import { t } from 'i18next';
import type { Failure } from './failure';
import { setpointText } from './format';

export type CommandOutcome =
  | { state: 'accepted'; at: number }
  | { state: 'rejected'; error: CommandError }
  | { state: 'timeout' }
  /** The server refused it, or never got it. */
  | { state: 'failed'; failure: Failure };

function acceptedText({ type, payload }: CommandAction, unit: TempUnit): string {
  switch (type) {
    case 'power':
      return t(payload.on ? 'commands.accepted.powerOn' : 'commands.accepted.powerOff');
    case 'boilerSet':
    case 'dhwSet':
      return t(`commands.accepted.${type}`, { value: setpointText(payload.setC, unit) });
    case 'controlMode':
      return t('commands.accepted.controlMode', { mode: t(`control.mode.${payload.mode}`) });
    case 'schedule':
      return t('commands.accepted.schedule', { circuit: t(`common.circuit.${payload.circuit}`) });
    case 'override': {
      const circuit = t(`common.circuit.${payload.circuit}`);
      return 'cancel' in payload
        ? t('commands.accepted.overrideEnded', { circuit })
        : t('commands.accepted.override', { circuit, value: setpointText(payload.setC, unit) });
    }
    default:
      return t(`commands.accepted.${type}`);
  }
}

export function subjectText({ type, payload }: CommandAction): string {
  if (type === 'power') return t(`commands.subject.${payload.on ? 'powerOn' : 'powerOff'}`);
  if (type !== 'schedule' && type !== 'override') return t(`commands.subject.${type}`);
  return t(`commands.subject.${type}`, { circuit: t(`common.circuit.${payload.circuit}`) });
}

export function outcomeText(action: CommandAction, outcome: CommandOutcome, unit: TempUnit) {
  switch (outcome.state) {
    case 'accepted':
      return acceptedText(action, unit);
    case 'rejected':
      return t('commands.rejected', { reason: t(`common.commandError.${outcome.error}`) });
    case 'timeout':
      return t('commands.timeout');
    case 'failed':
      return outcome.failure.message;
  }
}
