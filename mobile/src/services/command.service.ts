import { SECOND_MS, systemClock } from '@boiler/shared/clock';
import { commandSchema, type Command, type CommandRequest } from '@boiler/shared/contract/command';
import { COMMAND_DEADLINE_MS } from '@boiler/shared/contract/limits';
import { isResolved } from '@boiler/shared/rules/commands';
import { asFailure, ownFailure } from '../utils/failure';
import { cancelAll } from '../utils/signal';
import { api } from './api.service';
import { live } from './live.service';

/** The socket usually answers first. Asking as well covers one that has died unnoticed. */
const ASK_EVERY_MS = 2 * SECOND_MS;
/** The server times a command out itself. This is for when the server cannot be heard either. */
const GIVE_UP_MS = COMMAND_DEADLINE_MS + 5 * SECOND_MS;

export const postCommand = (deviceId: string, body: CommandRequest) =>
  api.send('POST', `/devices/${deviceId}/commands`, { body, schema: commandSchema });

/**
 * Submits a command and gives it back resolved, or null where its fate stayed unknown.
 * It is never submitted twice: if the answer is lost, the server is asked whether it arrived.
 */
export function seeThrough(deviceId: string, id: string, submit: () => Promise<Command>) {
  let stop = cancelAll();
  let ended = false;

  return new Promise<Command | null>((resolve, reject) => {
    function hear(command: Command) {
      if (command.id === id && isResolved(command.state)) resolve(command);
    }
    function failUnlessUnanswered(error: unknown) {
      if (!asFailure(error).unanswered) throw error;
    }
    const ask = () =>
      api.get(`/devices/${deviceId}/commands/${id}`, commandSchema).then(hear, (error) => {
        // Any other trouble says nothing about the command, so the asking goes on.
        if (asFailure(error).kind === 'notFound') reject(ownFailure('notSent'));
      });
    function keepAsking() {
      if (ended) return;
      stop = cancelAll(
        stop,
        systemClock.every(ASK_EVERY_MS, () => void ask()),
        systemClock.after(GIVE_UP_MS, () => resolve(null)),
      );
    }

    stop = live.on('command:changed', hear);
    submit().then(hear, failUnlessUnanswered).then(keepAsking, reject);
  }).finally(() => {
    ended = true;
    stop();
  });
}
