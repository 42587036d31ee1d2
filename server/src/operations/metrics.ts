import { createHash, timingSafeEqual } from 'node:crypto';
import { SECOND_MS } from '@boiler/shared/clock';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from '../context.ts';
import { ApiError } from '../http/apiError.ts';
import type { App } from '../http/http.types.ts';

const digestOf = (text: string) => createHash('sha256').update(text).digest();

function watchRequests(app: App, registry: Registry): void {
  const seconds = new Histogram({
    name: 'boiler_http_request_duration_seconds',
    help: 'Time to answer a request.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    // The route's pattern, since a path holds ids and can be anything.
    const labels = { method, route: routeOptions.url ?? 'unknown', status: statusCode };
    seconds.observe(labels, elapsedTime / SECOND_MS);
    done();
  });
}

function watchReports({ hooks }: Context, registry: Registry): void {
  const reports = new Counter({
    name: 'boiler_reports_stored_total',
    help: 'Reports that this server has stored.',
    registers: [registry],
  });
  hooks.reportsStored.add((work, batch) => {
    const count = batch.reduce((total, added) => total + added.reports.length, 0);
    work.afterCommit(() => reports.inc(count));
    return Promise.resolve();
  });
}

interface OpenSockets {
  links: { size: number };
  phones: { size: number };
}

function watchSockets({ links, phones }: OpenSockets, registry: Registry): void {
  new Gauge({
    name: 'boiler_open_sockets',
    help: 'Controllers and apps that are connected to this server.',
    labelNames: ['peer'],
    registers: [registry],
    collect() {
      this.set({ peer: 'controller' }, links.size);
      this.set({ peer: 'app' }, phones.size);
    },
  });
}

const COUNTED_TABLES = [
  ['devices', 'boiler_devices', 'Paired controllers.'],
  ['silentDevices', 'boiler_devices_silent', 'Controllers whose owners were told of no contact.'],
  ['deliveries', 'boiler_deliveries_waiting', 'Pushes and mails still to be sent.'],
  ['waitingReadings', 'boiler_reading_batches_waiting', 'Batches not yet in the history.'],
] as const;

function watchTables({ db }: Context, registry: Registry): void {
  for (const [table, name, help] of COUNTED_TABLES) {
    const rows = db.selectFrom(table).select(({ fn }) => fn.countAll<number>().as('count'));
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        this.set((await rows.executeTakeFirstOrThrow()).count);
      },
    });
  }
}

/** Serves Prometheus metrics to whoever has the token. It must come before the routes that it times. */
export function registerMetrics(
  app: App,
  context: Context,
  token: string,
  sockets: OpenSockets,
): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  watchRequests(app, registry);
  watchReports(context, registry);
  watchSockets(sockets, registry);
  watchTables(context, registry);

  const expected = digestOf(`Bearer ${token}`);
  const options = { config: { public: true }, schema: { hide: true } };
  app.get('/metrics', options, async ({ headers }, reply) => {
    if (!timingSafeEqual(digestOf(headers.authorization ?? ''), expected)) {
      throw new ApiError('unauthorized', 'Send METRICS_TOKEN as the bearer token.');
    }
    const text = await registry.metrics();
    return reply.type(registry.contentType).send(text);
  });
}
