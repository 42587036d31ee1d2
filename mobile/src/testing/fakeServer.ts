import { SERVER_TIME_HEADER, type PayloadOf } from '@boiler/shared/contract/common';
import { ERROR_STATUS, type ErrorCode } from '@boiler/shared/contract/error';
import { LIVE_HEARTBEAT_MS, LIVE_PROTOCOL, type LiveUpdate } from '@boiler/shared/contract/live';
import { SAMPLE_INSTANT } from '@boiler/shared/testing/samples';
import { fakePhone } from './fakePhone';

export interface SeenRequest {
  /** As in "GET /devices". */
  route: string;
  url: URL;
  headers: Record<string, string>;
  /** Parsed from JSON or from a form. */
  body: Record<string, unknown>;
}

export class Reply {
  constructor(
    readonly status: number,
    readonly body?: unknown,
  ) {}
}

export const refusal = (code: ErrorCode, message: string = code) =>
  new Reply(ERROR_STATUS[code], { error: { code, message } });

/** A handler that behaves like a dead network. */
export const noAnswer = () => Promise.reject(new TypeError('Network request failed'));

const handlers = new Map<string, (request: SeenRequest) => unknown>();
const sockets = new Set<FakeSocket>();
let clockOffsetMs = 0;

class FakeSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor() {
    const opens = fakePhone.online && !server.socketBlocked;
    void Promise.resolve().then(() => (opens ? this.onopen?.() : this.onclose?.({ code: 1006 })));
  }

  send(frame: string) {
    if (JSON.parse(frame).type !== 'live:hello') return;
    sockets.add(this);
    server.push('live:welcome', { protocol: LIVE_PROTOCOL, now: server.now() });
  }

  close() {
    sockets.delete(this);
  }
}

function bodyOf(text: string | undefined) {
  if (!text) return {};
  return text.startsWith('{') ? JSON.parse(text) : Object.fromEntries(new URLSearchParams(text));
}

async function fakeFetch(address: string, { method = 'GET', headers, body, signal }: RequestInit) {
  if (!fakePhone.online) return noAnswer();
  const url = new URL(address);
  const route = `${method} ${url.pathname}`;
  const request = { route, url, headers, body: bodyOf(body as string) } as SeenRequest;
  server.requests.push(request);

  const aborted = new Promise((_, reject) => signal?.addEventListener('abort', reject));
  const handler = handlers.get(route) ?? (() => refusal('notFound', `No route ${route}`));
  const result = await Promise.race([handler(request), aborted]);
  const reply = result instanceof Reply ? result : new Reply(200, result);
  return {
    status: reply.status,
    ok: reply.status < 300,
    headers: new Map([[SERVER_TIME_HEADER, String(server.now())]]),
    text: async () => JSON.stringify(reply.body) ?? '',
  };
}

/** The far side of `fetch` and `WebSocket`. Its clock starts each test at the samples' instant. */
export const server = {
  requests: [] as SeenRequest[],
  socketBlocked: false,
  heartbeats: true,
  now: () => Date.now() + clockOffsetMs,

  /** `answer` is a JSON body or a Reply, or a function of the request that gives one. */
  on(route: string, answer: ((request: SeenRequest) => unknown) | object | null) {
    handlers.set(route, (request) => (typeof answer === 'function' ? answer(request) : answer));
  },
  seen: (route: string) => server.requests.filter((request) => request.route === route),

  /** Sends a live frame. Wrap it in `act` where it redraws the screen. */
  push<Type extends LiveUpdate['type']>(type: Type, payload: PayloadOf<LiveUpdate, Type>) {
    for (const socket of sockets) socket.onmessage?.({ data: JSON.stringify({ type, payload }) });
  },
  closeSockets: (code = 1006) => sockets.forEach((socket) => socket.onclose?.({ code })),
  socketCount: () => sockets.size,

  reset() {
    handlers.clear();
    sockets.clear();
    Object.assign(server, { requests: [], socketBlocked: false, heartbeats: true });
    Object.assign(globalThis, { fetch: fakeFetch, WebSocket: FakeSocket });
    clockOffsetMs = Date.parse(SAMPLE_INSTANT) - Date.now();
    setInterval(() => {
      if (server.heartbeats) server.push('live:heartbeat', { now: server.now() });
    }, LIVE_HEARTBEAT_MS);
  },
};
