import type { Device } from '@boiler/shared/contract/device';
import type { OperatingState } from '@boiler/shared/contract/status';
import { ManualClock } from '@boiler/shared/testing/manualClock';
import { expect, onTestFinished } from 'vitest';
import { startServer, type RunningServer, type ServerOptions } from '../server.ts';
import { TestClient } from './testClient.ts';
import { TEST_CODE, TestController } from './testController.ts';
import { freshLocation } from './testDatabase.ts';

type TestOptions = Partial<ServerOptions> & { clock?: ManualClock };

/** The real server on a free port, with a clock that the test moves. It stops when the test ends. */
export class TestServer {
  running!: RunningServer;
  readonly clock: ManualClock;
  readonly anonymous = new TestClient(this);

  private constructor(readonly options: ServerOptions & { clock: ManualClock }) {
    this.clock = options.clock;
  }

  /** Given another server's `options`, it shares that one's database and clock. */
  static async start(options: TestOptions = {}): Promise<TestServer> {
    const location = options.dataDir ? { dataDir: options.dataDir } : await freshLocation();
    const defaults = { host: '127.0.0.1', port: 0, logLevel: 'error', clock: new ManualClock() };
    const server = new TestServer({ ...defaults, ...location, ...options });
    server.running = await startServer(server.options);
    onTestFinished(() => server.running.close());
    return server;
  }

  get url() {
    return this.running.url;
  }

  get context() {
    return this.running.context;
  }

  /** The same data on a new port, which clients and controllers follow. */
  async restart(whileDown?: () => Promise<unknown>): Promise<void> {
    await this.running.close();
    await whileDown?.();
    this.running = await startServer(this.options);
  }

  /** Moves the clock, and waits for the jobs that this starts. */
  async advance(durationMs: number): Promise<void> {
    await this.clock.advance(durationMs);
    await this.context.jobs.settled();
  }

  /** Makes the account if needed. Each call is another phone. */
  async signIn(email = 'owner@example.com'): Promise<TestClient> {
    const { accessToken, userId } = await this.running.issueTokens(email);
    return new TestClient(this, accessToken, userId);
  }

  /** A new controller, paired in Warsaw. It has reported `firstState` once, or never if that is null. */
  async pair(owner: TestClient, firstState: Partial<OperatingState> | null = {}) {
    const controller = new TestController(this);
    await controller.connect();
    const request = { serial: controller.serial, code: TEST_CODE, timeZone: 'Europe/Warsaw' };
    const { status, body } = await owner.post('/devices/pair', request);
    expect(status).toBe(201);
    await controller.link.next('pairing:completed');
    controller.window = null;
    if (firstState) await controller.report(firstState, { alarms: [] });

    const device: Device = body;
    return { controller, device, path: `/devices/${device.id}` };
  }
}

/** A server, an owner and an online boiler. `path` is the device's address in the API. */
export async function startHousehold(options: TestOptions = {}) {
  const server = await TestServer.start(options);
  const owner = await server.signIn();
  return { server, clock: server.clock, owner, ...(await server.pair(owner)) };
}
