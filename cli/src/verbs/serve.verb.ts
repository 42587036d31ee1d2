import { Command } from 'commander';
import {
  describeServer,
  startRealServer,
  withServerOptions,
  type ServerFlags,
} from '../serving.ts';
import { runUntilSignal } from '../shutdown.ts';

export const serveVerb = withServerOptions(new Command('serve'))
  .description('run the server and the web app')
  .action(async (flags: ServerFlags) => {
    const server = await startRealServer(flags);
    await runUntilSignal(() => server.close(), describeServer(server));
  });
