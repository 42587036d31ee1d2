import {
  controllerFrameSchema,
  LINK_CLOSE,
  LINK_PROTOCOL,
  reportKeySchema,
  type CloudFrame,
  type Report,
  type ReportKey,
} from '@boiler/shared/contract/link';
import { frameSchema } from '@boiler/shared/contract/common';
import { MAX_MESSAGE_BYTES } from '@boiler/shared/contract/limits';
import { serialOf } from '@boiler/shared/rules/serial';
import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';
import { readFrame, sendText, SOCKET_CLOSE } from '../http/sockets.ts';
import { ControllerSession } from './controllerSession.ts';
import { Countdown } from './countdown.ts';
import type { Channel, LinkServices } from './link.types.ts';

/** With this much received and not yet dealt with, the link stops reading. */
const MAX_UNFINISHED_BYTES = MAX_MESSAGE_BYTES;

/** Compiled, because every report passes through it. */
const validFrameSchema = z.compile(controllerFrameSchema);
// What can still be read of a frame that is not valid as a whole.
const anyReportSchema = frameSchema('report:store', reportKeySchema);
const anyHelloSchema = frameSchema('link:hello', z.object({ protocol: z.int() }));

/** One controller's socket: it checks the frames, keeps them in order, and holds back a flood. */
export class ControllerLink implements Channel {
  /** On the monotonic clock. */
  heardAt: number;
  private session: ControllerSession | undefined;
  /** The last of the tasks that are under way or waiting, if there is any. */
  private turn: Promise<unknown> | undefined;
  /** Reports are not awaited one by one, so that a link's backlog shares commits. */
  private readonly reportsUnderWay = new Countdown();
  private unfinishedBytes = 0;

  constructor(
    private readonly services: LinkServices,
    private readonly socket: WebSocket,
  ) {
    this.heardAt = services.context.clock.monotonic();
    socket.on('message', (data) => this.receive(data));
  }

  send(frame: CloudFrame): void {
    sendText(this.socket, JSON.stringify(frame));
  }

  close(code: number, reason: string): void {
    this.socket.close(code, reason);
    // A paused socket would never read the controller's confirmation.
    this.socket.resume();
  }

  inTurn(task: () => Promise<unknown> | void): void {
    const turn: Promise<void> = Promise.resolve(this.turn)
      .then(() => (this.isOpen() ? task() : undefined))
      .catch(this.fail)
      .then(() => {
        if (this.turn === turn) this.turn = undefined;
      });
    this.turn = turn;
  }

  /** After the socket has closed: finishes what was begun, and notes that the controller has gone. */
  async end(): Promise<void> {
    await this.turn;
    await this.reportsUnderWay.reachZero();
    await this.session?.end();
  }

  private receive(data: RawData): void {
    const { context, ingest } = this.services;
    const { length } = data as Buffer;
    this.heardAt = context.clock.monotonic();
    this.unfinishedBytes += length;
    if (this.unfinishedBytes > MAX_UNFINISHED_BYTES || ingest.crowded) this.socket.pause();

    // A report with nothing ahead of it skips the queue, whose promises cost more than its checks.
    const { session } = this;
    if (session && !this.turn && this.isOpen()) {
      const frame = validFrameSchema.safeParse(readFrame(data)).data;
      if (frame?.type === 'report:store') return this.store(session, frame.payload, length);
    }
    this.inTurn(() => this.handle(readFrame(data), length));
  }

  private finish(bytes: number): void {
    this.unfinishedBytes -= bytes;
    if (this.unfinishedBytes === 0 && this.socket.isPaused) this.socket.resume();
  }

  private store(session: ControllerSession, report: Report, bytes: number): void {
    this.reportsUnderWay.up();
    session.store(report, {
      resolve: (isStored) => {
        if (isStored) this.acknowledge(report);
        this.finish(bytes);
        this.reportsUnderWay.down();
      },
      reject: (error) => {
        this.fail(error);
        this.reportsUnderWay.down();
      },
    });
  }

  private acknowledge({ bootId, seq }: ReportKey): void {
    this.send({ type: 'report:stored', payload: { bootId, seq } });
  }

  private handle(json: unknown, bytes: number): Promise<void> | void {
    const { session } = this;
    const finished = () => this.finish(bytes);
    const { data: frame, error } = validFrameSchema.safeParse(json);
    if (!session) return this.begin(json).then(finished);
    if (!frame) return this.refuse(json, error, finished);

    if (frame.type === 'report:store') return this.store(session, frame.payload, bytes);
    // An answer follows the report that shows its effect, and must not be seen before it.
    const earlier =
      frame.type === 'command:answered' ? this.reportsUnderWay.reachZero() : undefined;
    return Promise.resolve(earlier)
      .then(() => (this.isOpen() ? session.handle(frame) : undefined))
      .then(finished);
  }

  private async begin(json: unknown): Promise<void> {
    const protocol = anyHelloSchema.safeParse(json).data?.payload.protocol ?? LINK_PROTOCOL;
    if (protocol !== LINK_PROTOCOL) {
      return this.close(LINK_CLOSE.protocol, `This server speaks protocol ${LINK_PROTOCOL}`);
    }
    const frame = validFrameSchema.safeParse(json).data;
    if (frame?.type !== 'link:hello') return this.close(LINK_CLOSE.badFrame, 'Expected link:hello');

    const hello = frame.payload;
    if (hello.serial !== serialOf(hello.secret) && hello.serial !== this.services.givenSerial) {
      return this.close(LINK_CLOSE.unauthorized, 'The serial does not follow from the secret');
    }
    this.session = new ControllerSession(this.services, this, hello);
    await this.session.begin(hello);
  }

  /** An invalid report is acknowledged and dropped, or the controller would send it for ever. */
  private refuse(json: unknown, error: z.ZodError, finished: () => void): void {
    const [issue] = error.issues;
    const fault = `${issue?.path.join('.')}: ${issue?.message}`;
    this.services.context.log.warn(
      { serial: this.session?.serial, fault },
      'A controller sent an invalid frame',
    );

    const key = anyReportSchema.safeParse(json).data?.payload;
    if (key) this.acknowledge(key);
    else this.close(LINK_CLOSE.badFrame, 'The frame is not valid');
    finished();
  }

  /** The controller reconnects and sends again whatever was not acknowledged. */
  private readonly fail = (err: unknown): void => {
    if (this.isOpen()) this.services.context.log.error({ err }, 'A link failed');
    this.close(SOCKET_CLOSE.internalError, 'The server could not store that');
  };

  private isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }
}
