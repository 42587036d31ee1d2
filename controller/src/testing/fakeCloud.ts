import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { CommandAction } from '@boiler/shared/contract/command';
import type { PayloadOf } from '@boiler/shared/contract/common';
import { COMMAND_DEADLINE_MS } from '@boiler/shared/contract/limits';
import {
  controllerFrameSchema,
  LINK_PROTOCOL,
  type CloudFrame,
  type ControllerFrame,
  type Pairing,
} from '@boiler/shared/contract/link';
import { ManualClock } from '@boiler/shared/testing/manualClock';
import { SAMPLE_DEVICE_ID } from '@boiler/shared/testing/samples';
import { onTestFinished, vi } from 'vitest';
import { WebSocketServer } from 'ws';
import type { ControllerOptions } from '../controller.types.ts';
import { Rig } from './rig.ts';

export const PAIRING: Pairing = {
  deviceId: SAMPLE_DEVICE_ID,
  settings: { timeZone: 'Europe/Warsaw', reportIntervalS: 30, cloudEnabled: true },
};

export const eventually = <Value>(check: () => Value | Promise<Value>) =>
  vi.waitFor(check, { timeout: 30_000, interval: 2 });

/** The server's end of the link, reduced to what the protocol demands. It keeps every frame. */
export class FakeCloud {
  readonly frames: ControllerFrame[] = [];
  pairing: Pairing | null = PAIRING;
  acknowledges = true;
  notes = true;
  isSilent = false;
  /** How far the true time is ahead of the controller's system clock. */
  aheadMs = 0;
  private bootedAt = 0;

  constructor(
    private readonly server: WebSocketServer,
    private readonly clock: ManualClock,
  ) {
    server.on('connection', (socket) =>
      socket.on('message', (data: Buffer) =>
        this.receive(controllerFrameSchema.parse(JSON.parse(data.toString()))),
      ),
    );
  }

  all<Type extends ControllerFrame['type']>(type: Type) {
    const frames = this.frames.filter((frame) => frame.type === type);
    return frames.map(({ payload }) => payload) as PayloadOf<ControllerFrame, Type>[];
  }

  get hello() {
    return this.all('link:hello').at(-1)!;
  }

  get reports() {
    return this.all('report:store');
  }

  get state() {
    return this.reports.findLast(({ backlog }) => !backlog)!.state;
  }

  get alarms() {
    return this.reports.findLast(({ backlog, alarms }) => !backlog && alarms)!.alarms!;
  }

  send(frame: CloudFrame) {
    for (const socket of this.server.clients) socket.send(JSON.stringify(frame));
  }

  /** The frame of a command whose 30 s start now. */
  commandFor(action: CommandAction) {
    const uptimeMs = this.clock.monotonic() - this.bootedAt + COMMAND_DEADLINE_MS;
    const deadline = { bootId: this.hello.bootId, uptimeMs };
    const command = { id: randomUUID(), ...action };
    return { type: 'command:run', payload: { command, deadline } } as const;
  }

  /** Resolves with the error of the next answer to that command: null when it was carried out. */
  async deliver(frame: ReturnType<FakeCloud['commandFor']>) {
    const answers = () =>
      this.all('command:answered').filter(({ id }) => id === frame.payload.command.id);
    const before = answers().length;
    this.send(frame);
    return eventually(() => answers()[before]!.error);
  }

  run(action: CommandAction) {
    return this.deliver(this.commandFor(action));
  }

  private receive(frame: ControllerFrame) {
    this.frames.push(frame);
    if (this.isSilent) return;
    const now = this.clock.now() + this.aheadMs;
    if (frame.type === 'link:hello') {
      this.bootedAt = this.clock.monotonic() - frame.payload.uptimeMs;
      if (frame.payload.reset) this.pairing = null;
      const payload = { protocol: LINK_PROTOCOL, now, pairing: this.pairing };
      this.send({ type: 'link:welcome', payload });
    } else if (frame.type === 'link:heartbeat') {
      this.send({ type: 'link:heartbeat', payload: { now } });
    } else if (frame.type === 'report:store' && this.acknowledges) {
      const { bootId, seq } = frame.payload;
      this.send({ type: 'report:stored', payload: { bootId, seq } });
    } else if (frame.type === 'command:answered' && this.notes) {
      this.send({ type: 'command:noted', payload: { id: frame.payload.id } });
    }
  }
}

/** A controller, not yet started, and its cloud. It is Monday, 13:00 in Warsaw. */
export async function setUp(options: Partial<ControllerOptions> = {}) {
  const clock = new ManualClock('2027-01-11T13:00:00+01:00');
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  onTestFinished(() => server.close());
  const rig = new Rig(clock, `http://127.0.0.1:${(server.address() as AddressInfo).port}`, options);
  const cloud = new FakeCloud(server, clock);

  /** Lets time pass with the link down, and then links again. */
  async function passOffline(durationMs: number) {
    rig.goOffline();
    await clock.advance(durationMs);
    await rig.goOnline();
  }
  return { clock, cloud, rig, boiler: rig.boiler, passOffline };
}

export async function setUpPaired(options: Partial<ControllerOptions> = {}) {
  const parts = await setUp(options);
  await parts.rig.start();
  return parts;
}
