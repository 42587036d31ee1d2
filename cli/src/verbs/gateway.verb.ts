import { Command, Option } from 'commander';
import { withGatewayOptions, type GatewayFlags } from '../gateway/gatewayOptions.ts';
import { dataDirOption, parseWebAddress } from '../options.ts';
import { runUntilSignal } from '../shutdown.ts';

export const gatewayVerb = withGatewayOptions(new Command('gateway'))
  .description('connect a real boiler to a server')
  .addOption(
    new Option('--server <url>', 'the server’s address')
      .env('SERVER_URL')
      .argParser(parseWebAddress)
      .makeOptionMandatory(),
  )
  .addOption(dataDirOption())
  .action(async (flags: GatewayFlags & { server: string }) => {
    const { startGateway } = await import('../gateway/gateway.ts');
    const gateway = await startGateway(flags, flags.server);
    await runUntilSignal(() => gateway.close(), gateway.readyText);
  });
