import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { MAX_MESSAGE_BYTES } from '@boiler/shared/contract/limits';
import type { Logger } from 'pino';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { withoutNul } from './json.ts';

/** A peer with this much unread has stopped reading, and would hold the server's memory. */
const MAX_UNSENT_BYTES = 4 * MAX_MESSAGE_BYTES;
const MAX_GATHERED_BYTES = 64 * 1024;
/** How long a peer has to confirm a close before its connection is cut. */
const CLOSE_TIMEOUT_MS = 2000;
const SOCKET_OPTIONS = {
  noServer: true,
  maxPayload: MAX_MESSAGE_BYTES,
  closeTimeout: CLOSE_TIMEOUT_MS,
};

/** The standard codes that both sockets use beside their own. */
export const SOCKET_CLOSE = { goingAway: 1001, internalError: 1011, tryAgain: 1013 } as const;

export interface SocketEndpoint {
  accept(socket: WebSocket): void;
}

/** Undefined for anything but JSON. */
export function readFrame(data: RawData): unknown {
  try {
    return JSON.parse(withoutNul((data as Buffer).toString()));
  } catch {
    return undefined;
  }
}

const streams = new WeakMap<WebSocket, Duplex>();

/** The frames that one commit sends to one peer leave together, since a write costs more than a frame. */
export function sendText(socket: WebSocket, text: string): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) return socket.terminate();
  const stream = streams.get(socket);
  if (stream?.writableCorked === 0) {
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
  socket.send(text);
  if (socket.bufferedAmount > MAX_GATHERED_BYTES) stream?.uncork();
}

/** Hands each new socket to the endpoint of its path. */
export class Sockets {
  private readonly server = new WebSocketServer(SOCKET_OPTIONS);

  constructor(
    private readonly endpoints: Map<string, SocketEndpoint>,
    private readonly log: Logger,
  ) {}

  readonly upgrade = (request: IncomingMessage, stream: Duplex, head: Buffer): void => {
    const endpoint = this.endpoints.get(request.url ?? '');
    if (endpoint) {
      this.server.handleUpgrade(request, stream, head, (socket) => {
        streams.set(socket, stream);
        endpoint.accept(socket.on('error', this.logFault));
      });
    } else {
      stream
        .on('error', this.logFault)
        .end('HTTP/1.1 404 Not Found\r\n\r\n', () => stream.destroy());
    }
  };

  /** The peers reconnect, and learn from the tables whatever they missed. */
  dismissAll(code: number, reason: string): void {
    for (const socket of this.server.clients) socket.close(code, reason);
  }

  async close(): Promise<void> {
    const closed = once(this.server, 'close');
    this.server.close();
    this.dismissAll(SOCKET_CLOSE.goingAway, 'The server is stopping');
    await closed;
  }

  // `ws` closes the socket itself, with the code that names the fault.
  private readonly logFault = (err: Error) => this.log.debug({ err }, 'A socket failed');
}
