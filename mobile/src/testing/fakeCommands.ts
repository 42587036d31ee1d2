import { toInstant } from '@boiler/shared/clock';
import type { Command } from '@boiler/shared/contract/command';
import { SAMPLE_DEVICE_ID } from '@boiler/shared/testing/samples';
import { act } from '@testing-library/react-native';
import { server, type SeenRequest } from './fakeServer';
import { DEVICE } from './renderApp';

/** Takes the sample boiler's commands, and leaves each `sent` until the test resolves it. */
export function holdCommands() {
  const commands: Command[] = [];

  function take({ body }: SeenRequest) {
    const command = {
      ...body,
      deviceId: SAMPLE_DEVICE_ID,
      state: 'sent',
      createdAt: toInstant(server.now()),
      resolvedAt: null,
      error: null,
    } as Command;
    commands.push(command);
    server.on(`GET ${DEVICE}/commands/${command.id}`, () => command);
    return command;
  }
  server.on(`POST ${DEVICE}/commands`, take);

  return {
    commands,
    take,
    resolve: (
      state: Command['state'],
      error: Command['error'] = null,
      command = commands.at(-1)!,
    ) =>
      act(async () => {
        Object.assign(command, { state, error, resolvedAt: toInstant(server.now()) });
        server.push('command:changed', command);
      }),
  };
}
