import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { MAX_MESSAGE_BYTES } from '@boiler/shared/contract/limits';
import type { Logger } from 'pino';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { withoutNul } from './json.ts';

/** A peer with this much unread has stopped reading, and would hold the server's memory. */
const MAX_UNSENT_BYTES = 4 * MAX_MESSAGE_BYTES;
/** How long a peer has to confirm a close before its connection is cut. */
const CLOSE_TIMEOUT_MS = 2000;

/** The standard codes that both sockets use beside their own. */
export const SOCKET_CLOSE = { goingAway: 1001, internalError: 1011, tryAgain: 1013 } as const;

export interface SocketEndpoint {
  accept(socket: WebSocket): void;
  /** Closes every socket. The peers reconnect and read the tables again. */
  closeAll(code: number, reason: string): void;
}

/** Undefined for anything but JSON. */
export function readFrame(data: RawData): unknown {
  try {
    return JSON.parse(withoutNul((data as Buffer).toString()));
  } catch {
    return undefined;
  }
}

export function sendText(socket: WebSocket, text: string): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(text);
}

/** The HTTP server's `upgrade` listener, which hands each socket to the endpoint of its path. */
export function routeUpgrades(endpoints: Map<string, SocketEndpoint>, log: Logger) {
  const sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_MESSAGE_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
  });
  // `ws` closes the socket itself, with the code that names the fault.
  const logFault = (err: Error) => log.debug({ err }, 'A socket failed');

  return (request: IncomingMessage, stream: Duplex, head: Buffer) => {
    const endpoint = endpoints.get(request.url ?? '');
    if (endpoint) {
      sockets.handleUpgrade(request, stream, head, (socket) =>
        endpoint.accept(socket.on('error', logFault)),
      );
    } else {
      stream.on('error', logFault).end('HTTP/1.1 404 Not Found\r\n\r\n', () => stream.destroy());
    }
  };
}
