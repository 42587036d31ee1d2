import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { systemClock, type Clock } from '@boiler/shared/clock';
import type { Context } from './context.ts';
import { openDatabase, type DatabaseLocation } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { Hooks } from './hooks.ts';
import { createApp } from './http/app.ts';
import type { App, Authenticate } from './http/http.types.ts';
import { Jobs } from './jobs.ts';
import { createLog } from './log.ts';
import { Signals } from './signals.ts';

export interface ServerOptions extends DatabaseLocation {
  host: string;
  /** 0 takes a free one. */
  port: number;
  publicUrl?: string;
  /** The folder of the exported web app. */
  webRoot?: string;
  clock?: Clock;
  logLevel?: string;
  /** Which proxies' `X-Forwarded-For` to believe: all, or a list of addresses and ranges. */
  trustProxy?: boolean | string;
  /** Only the stand-in has these: a serial that follows from no secret, and routes of its own. */
  standIn?: { serial: string; addRoutes(app: App, context: Context): void };
}

export interface RunningServer {
  /** Where it listens, which behind a proxy is not its public address. */
  url: string;
  context: Context;
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { host, port, dataDir, clock = systemClock } = options;
  const log = createLog(options.logLevel ?? 'info');
  const database = await openDatabase(options);
  await migrate(database, () => Promise.resolve());

  // It listens first, because sign-in must know the public address, which may name a free port.
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const url = `http://${host}:${(server.address() as AddressInfo).port}`;
  const context: Context = {
    ...database,
    clock,
    log,
    dataDir,
    publicUrl: options.publicUrl?.replace(/\/+$/, '') ?? url,
    hooks: new Hooks(),
    jobs: new Jobs(clock, log),
    signals: new Signals(),
  };

  const authenticate: Authenticate = () => Promise.resolve(undefined);
  const app = await createApp(context, { server, authenticate, trustProxy: options.trustProxy });
  options.standIn?.addRoutes(app, context);
  await app.ready();

  return {
    url,
    context,
    async close() {
      await app.close();
      await new Promise((resolve) => server.close(resolve));
      await context.jobs.stop();
      await database.db.destroy();
    },
  };
}
