import { randomUUID } from 'node:crypto';
import {
  LIVE_PATH,
  LIVE_PROTOCOL,
  liveUpdateSchema,
  type LiveRequest,
  type LiveUpdate,
} from '@boiler/shared/contract/live';
import { TestSocket } from './testSocket.ts';

export interface TestAnswer {
  status: number;
  headers: Headers;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- each test knows what it asked for
  body: any;
}

/** One phone. Without a token, it is signed out. */
export class TestClient {
  constructor(
    private readonly server: { url: string },
    readonly accessToken = '',
    readonly userId = '',
  ) {}

  async request(method: string, path: string, body?: unknown): Promise<TestAnswer> {
    const response = await fetch(this.server.url + path, {
      method,
      headers: {
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const { status, headers } = response;
    const text = await response.text();
    return {
      status,
      headers,
      body: headers.get('content-type')?.includes('json') ? JSON.parse(text) : text,
    };
  }

  get = (path: string) => this.request('GET', path);
  post = (path: string, body?: unknown) => this.request('POST', path, body);
  put = (path: string, body?: unknown) => this.request('PUT', path, body);
  patch = (path: string, body?: unknown) => this.request('PATCH', path, body);
  delete = (path: string, body?: unknown) => this.request('DELETE', path, body);

  /** The body of a GET. */
  read = async (path: string) => (await this.get(path)).body;

  command(deviceId: string, type: string, payload: object, id: string = randomUUID()) {
    return this.post(`/devices/${deviceId}/commands`, { id, type, payload });
  }

  /** A live socket that has been welcomed, and answers heartbeats. */
  async watch(): Promise<TestSocket<LiveUpdate, LiveRequest>> {
    const socket = await TestSocket.open<LiveUpdate, LiveRequest>(
      this.server.url + LIVE_PATH,
      liveUpdateSchema,
    );
    socket.onFrame = ({ type }) => {
      if (type === 'live:heartbeat') socket.send('live:heartbeat', {});
    };
    socket.send('live:hello', { protocol: LIVE_PROTOCOL, accessToken: this.accessToken });
    await socket.next('live:welcome');
    return socket;
  }
}
