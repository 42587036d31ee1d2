import { UNSUPPORTED_REASONS } from '@boiler/shared/contract/capabilities';
import { COMMAND_ERRORS, type CommandAction } from '@boiler/shared/contract/command';
import type { PayloadOf } from '@boiler/shared/contract/common';
import { obstacleTo } from '@boiler/shared/rules/commands';
import type { Presence } from '@boiler/shared/rules/presence';
import { describeFault, faultsOf } from '@boiler/shared/schedule/validate';
import { findAlarm } from '../alarms/alarms.queries.ts';
import { fromJson } from '../db/columns.ts';
import type { Work } from '../db/transact.ts';
import { presenceOfDevice, type MemberDevice } from '../devices/devices.queries.ts';
import { ApiError } from '../http/apiError.ts';
import { findController } from '../pairing/pairing.queries.ts';
import { scheduleOf } from '../schedules/schedules.service.ts';

const ABSENCES: Record<Exclude<Presence, 'online'>, string> = {
  controllerOffline: 'The controller is offline.',
  boilerUnreachable: COMMAND_ERRORS.boilerUnreachable,
  cloudOff: 'The cloud link is off. Switch it on in Cloud settings.',
};

function checkCapabilities(device: MemberDevice, action: CommandAction): void {
  const obstacle = obstacleTo(action, fromJson(device.capabilities));
  if (obstacle?.error === 'unsupported') {
    throw new ApiError('unsupported', UNSUPPORTED_REASONS[obstacle.reason]);
  }
  if (obstacle) {
    const { min, max } = obstacle.range;
    throw new ApiError('invalid', `This boiler takes ${min} to ${max} °C.`);
  }
}

async function checkSchedule(
  work: Work,
  deviceId: string,
  save: PayloadOf<CommandAction, 'schedule'>,
) {
  const [fault] = faultsOf(save.days);
  if (fault) throw new ApiError('invalid', describeFault(fault));
  const { revision } = await scheduleOf(work.db, deviceId, save.circuit);
  if (save.revision !== revision) throw new ApiError('staleRevision', COMMAND_ERRORS.staleRevision);
}

async function checkAlarm(work: Work, deviceId: string, alarmId: string): Promise<void> {
  const alarm = await findAlarm(work.db, deviceId, alarmId);
  if (!alarm) throw new ApiError('notFound', 'This controller has no alarm with this id.');
  if (alarm.clearedAt !== null) throw new ApiError('conflict', 'This alarm is cleared already.');
  if (!alarm.resettable) throw new ApiError('unsupported', COMMAND_ERRORS.notResettable);
}

async function checkPayload(work: Work, deviceId: string, { type, payload }: CommandAction) {
  if (type === 'schedule') await checkSchedule(work, deviceId, payload);
  if (type === 'clearAlarm') await checkAlarm(work, deviceId, payload.alarmId);
  if (type === 'override' && 'until' in payload && Date.parse(payload.until) <= work.now) {
    throw new ApiError('invalid', 'An override must end in the future.');
  }
  if (type === 'settings' && Object.keys(payload).length === 0) {
    throw new ApiError('invalid', 'Name at least one setting to change.');
  }
}

async function checkPresence(work: Work, device: MemberDevice, action: CommandAction) {
  const presence = presenceOfDevice(device, work.now);
  if (presence === 'online') return;
  if (action.type !== 'settings') throw new ApiError('controllerOffline', ABSENCES[presence]);

  // Settings are the controller's own, so they need its link but no reading of the boiler.
  const controller = await findController(work.db, device.serial);
  if (!controller?.linkId) throw new ApiError('controllerOffline', ABSENCES.controllerOffline);
}

/** Refuses a command that could not run, so that nothing waits 30 s to learn it. */
export async function admit(
  work: Work,
  device: MemberDevice,
  action: CommandAction,
): Promise<void> {
  checkCapabilities(device, action);
  await checkPayload(work, device.id, action);
  await checkPresence(work, device, action);
}
