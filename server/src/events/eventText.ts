import { COMMAND_ERRORS, type CommandAction } from '@boiler/shared/contract/command';
import { CIRCUIT_WORDS, type PayloadOf } from '@boiler/shared/contract/common';
import type { EventDetail } from '@boiler/shared/contract/event';
import { MODE_WORDS, type ControlMode } from '@boiler/shared/contract/status';
import type { TempUnit } from '@boiler/shared/contract/user';
import { roundTo, setpointWithUnit } from '@boiler/shared/rules/units';

type Detail<Kind> = Extract<EventDetail, { kind: Kind }>;

const CONTROL_MODE_WORDS: Record<ControlMode, string> = {
  auto: 'Auto',
  manual: 'Manual',
  summer: 'Summer',
};
const REFILL_WORDS: Record<Detail<'refill'>['change'], string> = {
  added: 'Refill of',
  levelSet: 'Hopper level set to',
  sensed: 'The level sensor noticed a refill of',
  deleted: 'Deleted an entry of',
};

const onOrOff = (on: boolean) => (on ? 'on' : 'off');

function describeSettings({
  timeZone,
  reportIntervalS,
  cloudEnabled,
}: PayloadOf<CommandAction, 'settings'>) {
  const changes = [
    cloudEnabled !== undefined && `Cloud link ${onOrOff(cloudEnabled)}`,
    reportIntervalS && `Reports every ${reportIntervalS} s`,
    timeZone && `Time zone ${timeZone}`,
  ];
  return changes.filter(Boolean).join(' · ');
}

/** Names what was asked for, in words that hold whether or not it was done. */
function describeAction({ type, payload }: CommandAction, unit: TempUnit): string {
  switch (type) {
    case 'power':
      return `Switch the boiler ${onOrOff(payload.on)}`;
    case 'boilerSet':
      return `Boiler setpoint ${setpointWithUnit(payload.setC, unit)}`;
    case 'dhwSet':
      return `Hot water setpoint ${setpointWithUnit(payload.setC, unit)}`;
    case 'controlMode':
      return `${CONTROL_MODE_WORDS[payload.mode]} mode`;
    case 'clearAlarm':
      return 'Clear alarm';
    case 'schedule':
      return `${CIRCUIT_WORDS[payload.circuit]} schedule`;
    case 'override':
      return 'cancel' in payload
        ? `End the ${CIRCUIT_WORDS[payload.circuit].toLowerCase()} override`
        : `${CIRCUIT_WORDS[payload.circuit]} ${payload.kind ?? 'override'} at ${setpointWithUnit(payload.setC, unit)}`;
    case 'settings':
      return describeSettings(payload);
  }
}

function describeOutcome({ outcome, error, late }: Detail<'command'>): string {
  if (outcome === 'timeout') return 'no reply';
  const answer = late ? `${outcome}, with a late reply` : outcome;
  return error ? `${answer}. ${COMMAND_ERRORS[error]}` : answer;
}

export function describeEvent(detail: EventDetail, unit: TempUnit): string {
  switch (detail.kind) {
    case 'alarm':
      return `Alarm ${detail.code}${detail.clearedAt ? ' cleared' : ''}: ${detail.text}`;
    case 'mode':
      return `Mode: ${(detail.mode === 'other' && detail.modeText) || MODE_WORDS[detail.mode]}`;
    case 'command':
      return `${describeAction(detail.action, unit)}: ${describeOutcome(detail)}`;
    case 'refill':
      return `${REFILL_WORDS[detail.change]} ${roundTo(detail.kg, 1)} kg`;
  }
}
