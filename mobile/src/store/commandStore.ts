import type { Command, CommandAction, CommandType } from '@boiler/shared/contract/command';
import { commandSlot } from '@boiler/shared/rules/commands';
import { v4 as uuid } from 'uuid';
import { create } from 'zustand';
import { postCommand, seeThrough } from '../services/command.service';
import { outcomeText, subjectText, type CommandOutcome } from '../utils/commandOutcome';
import { asFailure, ownFailure } from '../utils/failure';
import { haptics } from '../utils/haptics';
import { pause } from '../utils/signal';
import { accountStore } from './accountStore';
import { poll, useConnectionStore } from './connectionStore';
import { statusStore } from './statusStore';
import { forgetting } from './storeSignals';
import { showToast } from './toastStore';

interface Request {
  id: string;
  deviceId: string;
  action: CommandAction;
  /** On the server's clock. Unset until the controller accepts. */
  acceptedAt?: number;
}

interface Options {
  /** Shows the value at once, but sends it only if no newer one follows within this time. */
  waitMs?: number;
}

type Payloads = { [Action in CommandAction as Action['type']]: Action['payload'] };

const SUPERSEDED: CommandOutcome = { state: 'rejected', error: 'superseded' };

/** The newest request in each slot of each device. */
const useRequests = create<Record<string, Request | undefined>>(() => ({}));

function announce(action: CommandAction, outcome: CommandOutcome) {
  if (outcome.state === 'rejected' && outcome.error === 'superseded') return;
  const tone = outcome.state === 'accepted' ? 'success' : 'error';
  const message = outcomeText(action, outcome, accountStore.get()?.tempUnit ?? 'C');
  // A failure may come half a minute later, on another screen.
  showToast({ tone, message, subject: tone === 'error' ? subjectText(action) : undefined });
  haptics[tone]();
}

async function carryOut(
  { id, deviceId }: Request,
  submit: (id: string) => Promise<Command>,
): Promise<CommandOutcome> {
  try {
    if (!useConnectionStore.getState().phoneOnline) throw ownFailure('offline');
    const command = await seeThrough(deviceId, id, () => submit(id));
    if (command?.state === 'accepted') {
      return { state: 'accepted', at: Date.parse(command.resolvedAt ?? command.createdAt) };
    }
    if (command?.state !== 'rejected') return { state: 'timeout' };
    return { state: 'rejected', error: command.error ?? 'refused' };
  } catch (error) {
    return { state: 'failed', failure: asFailure(error) };
  }
}

/** For a command that has a route of its own. `submit` must send it under the id that it is given. */
export async function followCommand(
  deviceId: string,
  action: CommandAction,
  submit: (id: string) => Promise<Command>,
  { waitMs }: Options = {},
): Promise<CommandOutcome> {
  const slot = `${deviceId}/${commandSlot(action)}`;
  const request: Request = { id: uuid(), deviceId, action };
  const newest = () => useRequests.getState()[slot];
  useRequests.setState({ [slot]: request });

  if (waitMs) await pause(waitMs);
  if (newest() !== request) return SUPERSEDED;

  const outcome = await carryOut(request, submit);
  if (newest() === request) {
    const held = outcome.state === 'accepted' ? { ...request, acceptedAt: outcome.at } : undefined;
    useRequests.setState({ [slot]: held });
  }
  poll();
  announce(action, outcome);
  return outcome;
}

/** Never rejects: whatever happens is in the outcome. */
export const sendCommand = (deviceId: string, action: CommandAction, options?: Options) =>
  followCommand(deviceId, action, (id) => postCommand(deviceId, { id, ...action }), options);

/**
 * What a control shows in place of the reported value. `payload` lasts until the command fails, or
 * until a snapshot as new as its acceptance arrives. `target` is the circuit or the alarm's id.
 */
export function useRequested<Type extends CommandType>(
  deviceId: string,
  type: Type,
  target?: string,
): { payload?: Payloads[Type]; pending: boolean } {
  const request = useRequests((slots) => slots[`${deviceId}/${type}${target ? `:${target}` : ''}`]);
  const acceptedAt = request?.acceptedAt;
  const reported = statusStore.useSelected(
    [deviceId],
    (status) => acceptedAt !== undefined && !!status && Date.parse(status.at) >= acceptedAt,
  );
  if (!request || reported) return { pending: false };
  return { payload: request.action.payload as Payloads[Type], pending: acceptedAt === undefined };
}

forgetting.on((isGone) => {
  const kept = Object.entries(useRequests.getState()).filter(
    ([, request]) => request && !isGone(request.deviceId),
  );
  useRequests.setState(Object.fromEntries(kept), true);
});
