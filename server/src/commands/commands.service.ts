import type { Command, CommandError, CommandRequest } from '@boiler/shared/contract/command';
import type { BootTime, CommandAnswer } from '@boiler/shared/contract/link';
import { commandSlot } from '@boiler/shared/rules/commands';
import { fromJson, toJson } from '../db/columns.ts';
import type { Work } from '../db/transact.ts';
import { controllerColumnsOf, lockDevice, type MemberDevice } from '../devices/devices.queries.ts';
import { changeDevice } from '../devices/devices.service.ts';
import type { DeviceRow } from '../devices/devices.tables.ts';
import { recordEvents } from '../events/events.service.ts';
import { acceptSchedule } from '../schedules/schedules.service.ts';
import { admit } from './admission.ts';
import {
  announceCommand,
  changeCommand,
  findCommand,
  openCommandsOf,
  toCommand,
} from './commands.queries.ts';
import type { CommandRow } from './commands.tables.ts';
import type { Lifetimes } from './lifetimes.ts';

type Outcome = 'accepted' | 'rejected' | 'timeout';

/** Rejects the command that waits in the slot, and gives what it asked for. */
async function supersede(work: Work, deviceId: string, slot: string) {
  const open = await openCommandsOf(work.db, deviceId);
  const queued = open.find((command) => command.slot === slot && command.state === 'pending');
  if (!queued) return undefined;
  await changeCommand(work, queued, {
    state: 'rejected',
    error: 'superseded',
    resolvedAt: work.now,
  });
  return fromJson(queued.action);
}

/** The device must be locked. The same id again gives the first command as it now stands. */
export async function queueCommand(
  work: Work,
  device: MemberDevice,
  request: CommandRequest,
): Promise<Command> {
  const { id, ...action } = request;
  const earlier = await findCommand(work.db, device.id, id);
  if (earlier) return toCommand(earlier);
  await admit(work, device, action);

  const slot = commandSlot(action);
  const replaced = await supersede(work, device.id, slot);
  // A `settings` command names only some of them, and the others that were waiting are still wanted.
  if (action.type === 'settings' && replaced?.type === 'settings') {
    action.payload = { ...replaced.payload, ...action.payload };
  }

  const command = await work.db
    .insertInto('commands')
    .values({
      deviceId: device.id,
      id,
      position: device.version,
      slot,
      action: toJson(action),
      byUserId: device.userId,
      state: 'pending',
      createdAt: work.now,
      answered: 0,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  announceCommand(work, command);
  work.signal({ type: 'commandQueued', serial: device.serial });
  return toCommand(command);
}

/**
 * Marks as sent each pending command whose slot is free, and gives all that are now on their way.
 * `controllerTimeAt` turns this server's monotonic time into the controller's.
 */
export async function releaseCommands(
  work: Work,
  deviceId: string,
  lifetimes: Lifetimes,
  controllerTimeAt: (monotonic: number) => BootTime,
) {
  await lockDevice(work, deviceId);
  const open = await openCommandsOf(work.db, deviceId);
  const busySlots = new Set(open.filter(({ state }) => state === 'sent').map(({ slot }) => slot));

  const underWay: { command: CommandRequest; deadline: BootTime }[] = [];
  for (const row of open) {
    const isHeldBack = row.state === 'pending' && busySlots.has(row.slot);
    if (lifetimes.isOver(row) || isHeldBack) continue;
    const deadline = row.deadline ?? toJson(controllerTimeAt(lifetimes.endOf(row)));
    if (row.state === 'pending') await changeCommand(work, row, { state: 'sent', deadline });
    underWay.push({
      command: { id: row.id, ...fromJson(row.action) },
      deadline: fromJson(deadline),
    });
  }
  return underWay;
}

/** Resolves an open command. For one that timed out, it only adds the late answer to the history. */
async function conclude(
  work: Work,
  device: DeviceRow,
  command: CommandRow,
  outcome: Outcome,
  error: CommandError | null,
) {
  const late = command.resolvedAt !== null;
  await changeCommand(work, command, {
    answered: outcome === 'timeout' ? 0 : 1,
    ...(!late && { state: outcome, error, resolvedAt: work.now }),
  });
  const detail = {
    kind: 'command',
    action: fromJson(command.action),
    outcome,
    error,
    late,
  } as const;
  await recordEvents(work, [
    { deviceId: device.id, at: work.now, byUserId: command.byUserId, detail },
  ]);

  const open = await openCommandsOf(work.db, device.id);
  if (open.some(({ slot }) => slot === command.slot)) {
    work.signal({ type: 'commandQueued', serial: device.serial });
  }
}

/** The server's copies follow what the controller did, however late it says so. */
async function applyAccepted(work: Work, device: DeviceRow, { action, byUserId }: CommandRow) {
  const { type, payload } = fromJson(action);
  if (type === 'settings') await changeDevice(work, device, controllerColumnsOf(payload));
  if (type === 'schedule') await acceptSchedule(work, device.id, { ...payload, byUserId });
}

/** An answer that is repeated, or to a command that was never sent, changes nothing. */
export async function takeAnswer(work: Work, deviceId: string, { id, error }: CommandAnswer) {
  const device = await lockDevice(work, deviceId);
  const command = await findCommand(work.db, deviceId, id);
  if (!device || !command?.deadline || command.answered) return;

  if (error === null) await applyAccepted(work, device, command);
  await conclude(work, device, command, error === null ? 'accepted' : 'rejected', error);
}

export async function timeOutCommands(
  work: Work,
  deviceId: string,
  lifetimes: Lifetimes,
): Promise<void> {
  const device = await lockDevice(work, deviceId);
  if (!device) return;
  for (const command of await openCommandsOf(work.db, deviceId)) {
    if (lifetimes.isOver(command)) await conclude(work, device, command, 'timeout', null);
  }
}
