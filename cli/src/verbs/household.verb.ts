import { Command } from 'commander';
import { withGatewayOptions, type GatewayFlags } from '../gateway/gatewayOptions.ts';
import {
  describeServer,
  startRealServer,
  withServerOptions,
  type ServerFlags,
} from '../serving.ts';
import { runUntilSignal } from '../shutdown.ts';

export const householdVerb = withServerOptions(withGatewayOptions(new Command('household')))
  .description('run the server and a gateway together, for one home')
  .action(async (flags: ServerFlags & GatewayFlags) => {
    const { startGateway } = await import('../gateway/gateway.ts');
    const server = await startRealServer(flags);
    const gateway = await startGateway(flags, server.url).catch(async (error: unknown) => {
      await server.close();
      throw error;
    });

    await runUntilSignal(
      // The gateway goes first, so that the server hears of the setpoints that it restores.
      () => gateway.close().finally(() => server.close()),
      `${gateway.readyText}\n${describeServer(server)}`,
    );
  });
