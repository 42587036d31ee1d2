import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { systemClock, type Clock } from '@boiler/shared/clock';
import { registerAccounts, type Accounts } from './accounts/accounts.ts';
import { findCaller } from './accounts/signIns.service.ts';
import type { Context } from './context.ts';
import { openDatabase, type DatabaseLocation } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { registerHistory } from './history/history.routes.ts';
import { Hooks } from './hooks.ts';
import { createApp } from './http/app.ts';
import type { App, Authenticate } from './http/http.types.ts';
import { Jobs } from './jobs.ts';
import { registerDigestion } from './journal/digestion.ts';
import { createLog } from './log.ts';
import { openMailer, type MailOptions } from './mail/mailer.ts';
import { registerNotifications } from './notifications/notifications.ts';
import { backUp } from './operations/backup.ts';
import { registerPellets } from './pellets/pellets.routes.ts';
import { registerSharing } from './sharing/sharing.routes.ts';
import { Signals } from './signals.ts';

/** What only the stand-in has. */
interface StandIn {
  /** A serial that follows from no secret. */
  serial: string;
  /** The account that its sign-in page offers. */
  demoEmail: string;
  addRoutes(app: App, context: Context, accounts: Accounts): void;
}

export interface ServerOptions extends DatabaseLocation, MailOptions {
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
  /** Anyone may make an account, invited or not. */
  openSignUp?: boolean;
  /** Private addresses and ranges to which pushes may go, for a push service of one's own. */
  pushNetworks?: string[];
  /** Turns `/metrics` on, for whoever sends it as the bearer token. */
  metricsToken?: string;
  standIn?: StandIn;
}

export interface RunningServer extends Accounts {
  /** Where it listens, which behind a proxy is not its public address. */
  url: string;
  context: Context;
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { host, port, dataDir, clock = systemClock } = options;
  const log = createLog(options.logLevel ?? 'info');
  const database = await openDatabase(options);
  await migrate(database, () => backUp(options, clock.now(), { label: 'before-upgrade' }));

  // It listens first, because sign-in must know the public address, which may name a free port.
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const url = `http://${host}:${(server.address() as AddressInfo).port}`;
  const publicUrl = options.publicUrl?.replace(/\/+$/, '') ?? url;
  const context: Context = {
    ...database,
    clock,
    log,
    dataDir,
    publicUrl,
    mailer: await openMailer(options, publicUrl),
    hooks: new Hooks(),
    jobs: new Jobs(clock, log),
    signals: new Signals(),
  };

  const authenticate: Authenticate = (accessToken) => findCaller(context.db, accessToken);
  const app = await createApp(context, { server, authenticate, trustProxy: options.trustProxy });
  if (options.metricsToken) {
    const { registerMetrics } = await import('./operations/metrics.ts');
    registerMetrics(app, context, options.metricsToken);
  }
  const accounts = await registerAccounts(app, context, {
    openSignUp: options.openSignUp ?? options.standIn !== undefined,
    demoEmail: options.standIn?.demoEmail,
  });
  registerDigestion(app, context);
  registerHistory(app, context);
  registerPellets(app, context);
  registerSharing(app, context);
  await registerNotifications(app, context, options.pushNetworks ?? []);
  options.standIn?.addRoutes(app, context, accounts);
  await app.ready();

  return {
    ...accounts,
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
