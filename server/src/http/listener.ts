import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { SECOND_MS } from '@boiler/shared/clock';
import { ERROR_STATUS, type ErrorBody } from '@boiler/shared/contract/error';
import type { Sockets } from './sockets.ts';

/** Room for a fleet that reconnects all at once. The system may allow less. */
const CONNECTION_BACKLOG = 4096;
/** Longer than proxies keep an idle connection, so that they never use one that is closing. */
const KEEP_ALIVE_MS = 72 * SECOND_MS;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
/** How long requests under way may take to finish at shutdown. */
const GRACE_MS = 5 * SECOND_MS;
const IDLE_CHECK_MS = 20;

const STARTING: ErrorBody = { error: { code: 'unavailable', message: 'The server is starting.' } };

const answerStarting: RequestListener = (_request, response) => {
  response.writeHead(ERROR_STATUS.unavailable, { 'content-type': 'application/json' });
  response.end(JSON.stringify(STARTING));
};

/** The port. It is opened first, because sign-in must know the address, which may name a free port. */
export class Listener {
  private constructor(
    private readonly server: Server,
    readonly url: string,
  ) {}

  static async open(host: string, port: number): Promise<Listener> {
    const timeouts = { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_TIMEOUT_MS };
    const server = createServer(timeouts, answerStarting);
    await once(server.listen({ host, port, backlog: CONNECTION_BACKLOG }), 'listening');
    const bound = server.address() as AddressInfo;
    return new Listener(server, `http://${isIPv6(host) ? `[${host}]` : host}:${bound.port}`);
  }

  serve(onRequest: RequestListener, onUpgrade: Sockets['upgrade']): void {
    this.server.off('request', answerStarting).on('request', onRequest).on('upgrade', onUpgrade);
  }

  /** Takes nothing new, and resolves when every connection has ended. */
  async close(): Promise<void> {
    const { server } = this;
    if (!server.listening) return;
    const closeIdle = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
    const closeRest = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    await once(server.close(), 'close');
    clearInterval(closeIdle);
    clearTimeout(closeRest);
  }
}
