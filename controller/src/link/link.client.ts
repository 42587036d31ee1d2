import type { Cancel } from '@boiler/shared/clock';
import { MAX_MESSAGE_BYTES } from '@boiler/shared/contract/limits';
import {
  cloudFrameSchema,
  LINK_CLOSE,
  LINK_HEARTBEAT_MS,
  LINK_PATH,
  LINK_SILENCE_MS,
  type CloudFrame,
  type ControllerFrame,
  type Hello,
} from '@boiler/shared/contract/link';
import { reconnectDelayMs } from '@boiler/shared/rules/backoff';
import { WebSocket } from 'ws';
import { messageOf, type ControllerContext } from '../context.ts';
import type { Radio } from '../wifi/radio.types.ts';
import { describeLinkError } from './linkError.ts';

/** A stalled connection must not hold up a stop. */
const GOODBYE_MS = 2000;

const CLOSE_REASONS: Record<number, string> = {
  [LINK_CLOSE.badFrame]: 'The server could not read what the controller sent.',
  [LINK_CLOSE.unauthorized]: 'The server knows this serial with another secret.',
  [LINK_CLOSE.replaced]: 'Another controller with this identity connected. Run only one.',
  [LINK_CLOSE.protocol]:
    'The server speaks another version of the link. Update the older of the two.',
};

interface LinkHandlers {
  hello(): Hello;
  isBoilerUnreachable(): boolean;
  receive(frame: CloudFrame): void;
}

function linkUrl(serverUrl: string): URL {
  const url = new URL(serverUrl);
  url.pathname = url.pathname.replace(/\/$/, '') + LINK_PATH;
  return url;
}

/** Keeps one WebSocket to the server open, for as long as there is a network. */
export class Link {
  private socket: WebSocket | null = null;
  private welcomed = false;
  private failures = 0;
  private heardAt = 0;
  /** The hello and the heartbeats that wait for their answer, oldest first. */
  private questions: { askedAt: number; settle: () => void }[] = [];
  private cancelTimer: Cancel | undefined;
  private leaveRadio: Cancel | undefined;

  constructor(
    private readonly context: ControllerContext,
    private readonly route: { serverUrl: string; radio?: Radio },
    private readonly handlers: LinkHandlers,
  ) {}

  get isUp(): boolean {
    return this.welcomed;
  }

  start(): void {
    this.leaveRadio = this.route.radio?.onChange(() => this.followNetwork());
    this.followNetwork();
  }

  /** Lets what was sent arrive, and stays down. */
  stop(): void {
    this.leaveRadio?.();
    const socket = this.release('The controller is stopping.');
    socket?.close();
    setTimeout(() => socket?.terminate(), GOODBYE_MS).unref();
  }

  /** A frame that cannot leave now is dropped: whoever sent it repeats it on the next link. */
  send(frame: ControllerFrame): void {
    if (this.socket?.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(frame));
  }

  /** Resolves once the server has caught up with this frame, or there is no link. */
  sendHeartbeat(): Promise<void> {
    const { bootId, time } = this.context;
    if (this.socket?.readyState !== WebSocket.OPEN) return Promise.resolve();
    const boilerUnreachable = this.handlers.isBoilerUnreachable();
    return this.ask({
      type: 'link:heartbeat',
      payload: { bootId, uptimeMs: time.uptimeMs(), boilerUnreachable },
    });
  }

  private followNetwork(): void {
    if (this.route.radio?.isConnected === false) this.release('There is no network.')?.terminate();
    else if (!this.socket) this.connect();
  }

  private connect(): void {
    const socket = new WebSocket(linkUrl(this.route.serverUrl), { maxPayload: MAX_MESSAGE_BYTES });
    this.socket = socket;
    this.heardAt = this.context.time.uptimeMs();
    this.cancelTimer?.();
    this.cancelTimer = this.context.clock.every(LINK_HEARTBEAT_MS, () => this.checkPulse());

    const whileCurrent = (task: () => void) => this.socket === socket && task();
    socket.on('open', () =>
      whileCurrent(() => void this.ask({ type: 'link:hello', payload: this.handlers.hello() })),
    );
    socket.on('message', (data: Buffer) => whileCurrent(() => this.receive(data)));
    socket.on('error', (error) => whileCurrent(() => this.retry(describeLinkError(error))));
    socket.on('close', (code) =>
      whileCurrent(() => this.retry(CLOSE_REASONS[code] ?? 'The connection ended.')),
    );
  }

  private ask(frame: ControllerFrame): Promise<void> {
    const askedAt = this.context.time.uptimeMs();
    this.send(frame);
    return new Promise((settle) => this.questions.push({ askedAt, settle }));
  }

  private checkPulse(): void {
    if (this.context.time.uptimeMs() - this.heardAt < LINK_SILENCE_MS) void this.sendHeartbeat();
    else this.retry('The server stopped answering.');
  }

  private receive(data: Buffer): void {
    const { time, events } = this.context;
    this.heardAt = time.uptimeMs();
    try {
      const parsed = cloudFrameSchema.safeParse(JSON.parse(data.toString()));
      if (parsed.success) this.handle(parsed.data);
      else events.emit('trouble', 'The server sent a frame that this controller does not know.');
    } catch (error) {
      // Starting again from the hello brings both ends back into step.
      this.retry(`A frame from the server could not be handled. ${messageOf(error)}`);
    }
  }

  private handle(frame: CloudFrame): void {
    if (frame.type === 'link:welcome' || frame.type === 'link:heartbeat') {
      const question = this.questions.shift();
      this.context.time.confirmByServer(frame.payload.now, question?.askedAt ?? 0);
      question?.settle();
    }
    if (frame.type === 'link:welcome') this.welcomed = true;
    // Not at the welcome, or two controllers with one identity would push each other off in a loop.
    if (frame.type === 'link:heartbeat') this.failures = 0;
    this.handlers.receive(frame);
  }

  private retry(reason: string): void {
    this.release(reason)?.terminate();
    const delayMs = reconnectDelayMs(this.failures++);
    this.cancelTimer = this.context.clock.after(delayMs, () => this.connect());
  }

  /** Stops listening to the socket, and leaves it to the caller to end. */
  private release(reason: string): WebSocket | null {
    const { socket } = this;
    this.cancelTimer?.();
    this.socket = null;
    this.welcomed = false;
    for (const { settle } of this.questions.splice(0)) settle();
    this.context.events.emit('unlinked', reason);
    return socket;
  }
}
