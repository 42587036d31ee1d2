import { fileURLToPath } from 'node:url';
import type { RunningServer } from '@boiler/server/server';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { z } from 'zod';
import { makeFolder } from './dataFolder.ts';
import { lockFolder } from './folderLock.ts';
import {
  databaseUrlOption,
  dataDirOption,
  hostOption,
  parseYesOrNo,
  portOption,
  publicUrlOption,
  smtpUrlOption,
} from './options.ts';

/** The build puts the web app beside the executable. */
export const WEB_ROOT = fileURLToPath(new URL('web', import.meta.url));

export interface ServerFlags {
  port: number;
  host: string;
  dataDir: string;
  publicUrl?: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  openSignUp?: boolean;
  pushNetworks?: string[];
  trustProxy?: string;
  metricsToken?: string;
  logLevel: string;
}

const networksSchema = z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]));

function parseNetworks(text: string): string[] {
  const networks = text.split(/[\s,]+/).filter(Boolean);
  if (networksSchema.safeParse(networks).success) return networks;
  throw new InvalidArgumentError('List addresses or ranges, such as 127.0.0.1,10.0.0.0/24.');
}

/** A mail program copies an address as `Name <address>`. */
function parseSender(text: string): string {
  const [, address] = /^(?:.*<)?([^\s<>]+@[^\s<>]+)>?$/.exec(text.trim()) ?? [];
  if (address) return address;
  throw new InvalidArgumentError('Write it like boiler@example.com.');
}

const LOG_LEVELS = ['debug', 'info', 'warn', 'error'];

function parseLogLevel(text: string): string {
  const level = text.trim().toLowerCase();
  if (LOG_LEVELS.includes(level)) return level;
  throw new InvalidArgumentError(`Choose one of ${LOG_LEVELS.join(', ')}.`);
}

/** The options of every verb that runs a real server. */
export const withServerOptions = (verb: Command) =>
  verb
    .addOption(portOption())
    .addOption(hostOption())
    .addOption(dataDirOption())
    .addOption(publicUrlOption())
    .addOption(databaseUrlOption())
    .addOption(smtpUrlOption())
    .addOption(
      new Option('--mail-from <address>', 'the sender of its mail')
        .env('MAIL_FROM')
        .argParser(parseSender),
    )
    .addOption(
      new Option('--open-sign-up [yes|no]', 'let anyone make an account, invited or not')
        .env('OPEN_SIGN_UP')
        .preset('yes')
        .argParser(parseYesOrNo),
    )
    .addOption(
      new Option('--push-networks <addresses>', 'private addresses of a push service of your own')
        .env('PUSH_NETWORKS')
        .argParser(parseNetworks),
    )
    .addOption(
      new Option(
        '--trust-proxy <addresses>',
        'the proxies whose X-Forwarded-For is believed, such as 127.0.0.1',
      )
        .env('TRUST_PROXY')
        .argParser((text) => parseNetworks(text).join()),
    )
    .addOption(
      new Option('--metrics-token <secret>', 'serve /metrics to whoever sends this').env(
        'METRICS_TOKEN',
      ),
    )
    .addOption(
      new Option('--log-level <level>', 'the least that the server logs')
        .env('LOG_LEVEL')
        .choices(LOG_LEVELS)
        .argParser(parseLogLevel)
        .default('info'),
    );

export async function startRealServer(flags: ServerFlags): Promise<RunningServer> {
  const { startServer } = await import('@boiler/server/server');
  const dataDir = makeFolder(flags.dataDir, 'server');
  // Two servers on one SQLite file would not hear of each other's commands and readings.
  const unlock = flags.databaseUrl ? undefined : lockFolder(dataDir);
  const server = await startServer({ ...flags, dataDir, webRoot: WEB_ROOT });
  return { ...server, close: () => server.close().finally(unlock) };
}

export function describeServer({ url, setUpLink }: RunningServer): string {
  const ready = `The server is ready at ${url}`;
  return setUpLink ? `${ready}\nMake the first account at ${setUpLink}` : ready;
}
