import { randomBytes, randomUUID } from 'node:crypto';
import type { Clock } from '@boiler/shared/clock';
import type { CommandError } from '@boiler/shared/contract/command';
import { PAIRING_WINDOW_MS } from '@boiler/shared/contract/limits';
import {
  cloudFrameSchema,
  LINK_HEARTBEAT_MS,
  LINK_PATH,
  LINK_PROTOCOL,
  type CloudFrame,
  type ControllerFrame,
  type Hello,
  type Report,
  type ReportedAlarm,
} from '@boiler/shared/contract/link';
import type { OperatingState } from '@boiler/shared/contract/status';
import { serialOf } from '@boiler/shared/rules/serial';
import { sampleCapabilities, sampleState, SAMPLE_INSTANT } from '@boiler/shared/testing/samples';
import { TestSocket } from './testSocket.ts';

export const TEST_CODE = '482913';

export const freshWindow = () => ({
  id: randomUUID(),
  code: TEST_CODE,
  closesInMs: PAIRING_WINDOW_MS,
});

export const reportedAlarm = (changes: Partial<ReportedAlarm> = {}): ReportedAlarm => ({
  id: 'alarm-1',
  code: 8,
  text: 'Ignition failed',
  advice: null,
  raisedAt: Date.parse(SAMPLE_INSTANT),
  clearedAt: null,
  resettable: true,
  imported: false,
  ...changes,
});

/** Speaks the link, and does nothing by itself but send heartbeats. */
export class TestController {
  readonly secret = randomBytes(32).toString('hex');
  readonly serial = serialOf(this.secret);
  bootId: string = randomUUID();
  window: Hello['window'] = freshWindow();
  boilerUnreachable = false;
  link!: TestSocket<CloudFrame, ControllerFrame>;
  private nextSeq = 0;

  constructor(private readonly server: { url: string; clock: Clock }) {}

  hello(changes: Partial<Hello> = {}): Hello {
    return {
      ...this.heartbeat(),
      protocol: LINK_PROTOCOL,
      serial: this.serial,
      secret: this.secret,
      boiler: { model: 'Test boiler', firmware: '1.0.0', capabilities: sampleCapabilities() },
      held: null,
      window: this.window,
      reset: false,
      ...changes,
    };
  }

  /** Opens a link, and says nothing yet. */
  async open(url = this.server.url) {
    this.link = await TestSocket.open(url + LINK_PATH, cloudFrameSchema);
    return this.link;
  }

  /** Gives the welcome. */
  async connect(changes: Partial<Hello> = {}, url = this.server.url) {
    const link = await this.open(url);
    link.send('link:hello', this.hello(changes));
    const beat = () => link.send('link:heartbeat', this.heartbeat());
    void link.closed.then(this.server.clock.every(LINK_HEARTBEAT_MS, beat));
    return link.next('link:welcome');
  }

  async disconnect(): Promise<void> {
    this.link.raw.close();
    await this.link.closed;
  }

  /** Resolves once the server has dealt with every frame that was sent before. */
  async roundTrip(): Promise<void> {
    await this.answer(randomUUID());
  }

  /** The next report, without sending it. */
  makeReport(state: Partial<OperatingState> = {}, changes: Partial<Report> = {}): Report {
    const at = this.server.clock.now();
    return {
      bootId: this.bootId,
      seq: this.nextSeq++,
      at,
      backlog: false,
      state: sampleState(state),
      ...changes,
    };
  }

  /** Resolves once all are acknowledged. */
  async send(...reports: Report[]): Promise<void> {
    for (const report of reports) this.link.send('report:store', report);
    for (const { bootId, seq } of reports) {
      await this.link.next('report:stored', (key) => key.seq === seq && key.bootId === bootId);
    }
  }

  async report(
    state: Partial<OperatingState> = {},
    changes: Partial<Report> = {},
  ): Promise<Report> {
    const report = this.makeReport(state, changes);
    await this.send(report);
    return report;
  }

  async answer(id: string, error: CommandError | null = null): Promise<void> {
    this.link.send('command:answered', { id, error });
    await this.link.next('command:noted', (noted) => noted.id === id);
  }

  /** Waits for the next command, and answers it. */
  async answerNext(error: CommandError | null = null) {
    const { command } = await this.link.next('command:run');
    await this.answer(command.id, error);
    return command;
  }

  heartbeat() {
    const { bootId, boilerUnreachable } = this;
    return { bootId, uptimeMs: this.server.clock.monotonic(), boilerUnreachable };
  }
}
