import { systemClock, type Clock } from '@boiler/shared/clock';
import { LINK_PATH } from '@boiler/shared/contract/link';
import { LIVE_PATH } from '@boiler/shared/contract/live';
import { registerAccounts, type Accounts } from './accounts/accounts.ts';
import { findCaller } from './accounts/signIns.service.ts';
import { Lifetimes } from './commands/lifetimes.ts';
import type { Context } from './context.ts';
import { openDatabase, withDatabase, type Database, type DatabaseLocation } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { registerFeatures } from './features.ts';
import { Hooks } from './hooks.ts';
import { createApp } from './http/app.ts';
import type { App, Authenticate } from './http/http.types.ts';
import { Listener } from './http/listener.ts';
import { SOCKET_CLOSE, Sockets, type SocketEndpoint } from './http/sockets.ts';
import { registerWebApp } from './http/webApp.ts';
import { Jobs } from './jobs.ts';
import { LinkEndpoint } from './link/link.endpoint.ts';
import { LiveEndpoint } from './live/live.endpoint.ts';
import { createLog } from './log.ts';
import { openMailer, type MailOptions } from './mail/mailer.ts';
import { backUp } from './operations/backup.ts';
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
  /** Which proxies' `X-Forwarded-For` to believe: a list of addresses and ranges. */
  trustProxy?: string;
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

/** Notes how to end something that has just begun. The last to begin is the first to end. */
type AtClose = (step: () => Promise<unknown>) => void;

async function createContext(
  options: ServerOptions & { clock: Clock },
  database: Database,
  url: string,
): Promise<Context> {
  const { clock } = options;
  const log = createLog(options.logLevel ?? 'info');
  const publicUrl = options.publicUrl?.replace(/\/+$/, '') ?? url;
  return {
    ...database,
    clock,
    log,
    publicUrl,
    mailer: await openMailer(options, publicUrl),
    commandLifetimes: new Lifetimes(clock),
    hooks: new Hooks(),
    jobs: new Jobs(clock, log),
    signals: new Signals(),
  };
}

async function serve(
  context: Context,
  listener: Listener,
  options: ServerOptions,
  atClose: AtClose,
) {
  const { standIn, metricsToken, trustProxy } = options;
  const authenticate: Authenticate = (accessToken) => findCaller(context.db, accessToken);
  const links = new LinkEndpoint(context, standIn?.serial);
  const phones = new LiveEndpoint(context, authenticate);

  const app = await createApp(context, { authenticate, trustProxy });
  atClose(() => app.close());
  if (metricsToken) {
    const { registerMetrics } = await import('./operations/metrics.ts');
    registerMetrics(app, context, metricsToken, { links, phones });
  }
  const accounts = await registerAccounts(app, context, {
    openSignUp: options.openSignUp ?? standIn !== undefined,
    demoEmail: standIn?.demoEmail,
  });
  await registerFeatures(app, context, options.pushNetworks ?? []);
  standIn?.addRoutes(app, context, accounts);
  await registerWebApp(app, options.webRoot);
  await app.ready();

  const endpoints = new Map<string, SocketEndpoint>([
    [LINK_PATH, links],
    [LIVE_PATH, phones],
  ]);
  const sockets = new Sockets(endpoints, context.log);
  context.signals.on('interrupted', () =>
    sockets.dismissAll(SOCKET_CLOSE.tryAgain, 'The server lost its database'),
  );
  listener.serve((request, response) => app.routing(request, response), sockets.upgrade);
  atClose(() => Promise.all([listener.close(), sockets.close()]));
  return accounts;
}

async function start(options: ServerOptions, atClose: AtClose) {
  const { host, port, databaseUrl, clock = systemClock } = options;
  const listener = await Listener.open(host, port);
  atClose(() => listener.close());

  const backUpFirst = () => backUp(options, clock.now(), { label: 'before-upgrade' });
  await withDatabase(options, (database) => migrate(database, backUpFirst));
  const database = await openDatabase(options);
  atClose(() => database.db.destroy());

  const context = await createContext({ ...options, clock }, database, listener.url);
  atClose(() => context.jobs.stop());
  if (databaseUrl) {
    const relay = new (await import('./db/relay.ts')).Relay(context, databaseUrl);
    atClose(() => relay.stop());
    await relay.start();
  }
  return { ...(await serve(context, listener, options, atClose)), url: listener.url, context };
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const steps: (() => Promise<unknown>)[] = [];
  async function close() {
    for (const step of steps.splice(0).reverse()) await step();
  }

  try {
    return { ...(await start(options, (step) => steps.push(step))), close };
  } catch (error) {
    await close();
    throw error;
  }
}
