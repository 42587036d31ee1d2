import {
  LIVE_CLOSE,
  LIVE_HEARTBEAT_MS,
  LIVE_PROTOCOL,
  liveRequestSchema,
  type LiveUpdate,
} from '@boiler/shared/contract/live';
import type { RawData, WebSocket } from 'ws';
import type { Context } from '../context.ts';
import type { Authenticate } from '../http/http.types.ts';
import { readFrame, sendText, SOCKET_CLOSE } from '../http/sockets.ts';
import type { MultiMap } from '../multiMap.ts';

const MAX_UNANSWERED_HEARTBEATS = 2;

export interface Audience {
  byUser: MultiMap<string, Watcher>;
  byDevice: MultiMap<string, Watcher>;
}

/** One open app. */
export class Watcher {
  signInId: string | undefined;
  private userId: string | undefined;
  private accessToken: string | undefined;
  private welcomed = false;
  private unansweredHeartbeats = 0;
  /** Each device that it has been told of, and whether it may still see it. */
  private readonly access = new Map<string, boolean>();

  constructor(
    private readonly context: Context,
    private readonly authenticate: Authenticate,
    private readonly audience: Audience,
    private readonly socket: WebSocket,
  ) {
    const stopBeating = context.clock.every(LIVE_HEARTBEAT_MS, () => this.beat());
    socket.on('message', (data) => this.receive(data));
    socket.on('close', () => {
      stopBeating();
      this.leaveAudience();
    });
  }

  /** Before the welcome nothing is sent: the app fetches everything after it. */
  tell(text: string): void {
    if (this.welcomed) sendText(this.socket, text);
  }

  /** Passes on news for its user. Access follows the frames that announce it. */
  follow(update: LiveUpdate): void {
    const { type, payload } = update;
    if (type === 'device:changed') this.setAccess(payload.id, true);
    if (type === 'device:removed') this.setAccess(payload.deviceId, false);
    this.send(update);
  }

  close(code: number, reason: string): void {
    this.socket.close(code, reason);
  }

  private receive(data: RawData): void {
    const frame = liveRequestSchema.safeParse(readFrame(data)).data;
    if (frame?.type === 'live:heartbeat' && this.accessToken !== undefined) {
      this.unansweredHeartbeats = 0;
    } else if (frame?.type !== 'live:hello' || this.accessToken !== undefined) {
      this.close(LIVE_CLOSE.badFrame, 'Expected one live:hello, and then heartbeats');
    } else if (frame.payload.protocol !== LIVE_PROTOCOL) {
      this.close(LIVE_CLOSE.protocol, `This server speaks protocol ${LIVE_PROTOCOL}`);
    } else {
      this.accessToken = frame.payload.accessToken;
      this.attempt(() => this.welcome());
    }
  }

  private async welcome(): Promise<void> {
    const caller = await this.checkToken();
    if (!caller || !this.isOpen()) return;
    ({ userId: this.userId, signInId: this.signInId } = caller);
    // It joins before it reads, so a change of access during the read is heard, and wins.
    this.audience.byUser.add(caller.userId, this);
    const memberships = await this.context.db
      .selectFrom('deviceMembers')
      .select('deviceId')
      .where('userId', '=', caller.userId)
      .execute();
    if (!this.isOpen()) return;

    for (const { deviceId } of memberships) {
      if (!this.access.has(deviceId)) this.setAccess(deviceId, true);
    }
    this.welcomed = true;
    const now = this.context.clock.now();
    this.send({ type: 'live:welcome', payload: { protocol: LIVE_PROTOCOL, now } });
  }

  private beat(): void {
    if (this.unansweredHeartbeats++ >= MAX_UNANSWERED_HEARTBEATS) return this.socket.terminate();
    if (!this.welcomed) return;
    this.send({ type: 'live:heartbeat', payload: { now: this.context.clock.now() } });
    // A token also ends by expiring, or from the command line, and neither sends a signal.
    this.attempt(() => this.checkToken());
  }

  private async checkToken() {
    const caller = this.accessToken ? await this.authenticate(this.accessToken) : undefined;
    if (!caller) this.close(LIVE_CLOSE.unauthorized, 'The access token is not valid');
    return caller;
  }

  private attempt(task: () => Promise<unknown>): void {
    this.context.jobs.run('live socket', () =>
      task().catch((error: unknown) => {
        this.close(SOCKET_CLOSE.internalError, 'The server could not check access');
        throw error;
      }),
    );
  }

  private setAccess(deviceId: string, granted: boolean): void {
    this.access.set(deviceId, granted);
    if (granted) this.audience.byDevice.add(deviceId, this);
    else this.audience.byDevice.delete(deviceId, this);
  }

  private leaveAudience(): void {
    if (this.userId !== undefined) this.audience.byUser.delete(this.userId, this);
    for (const deviceId of this.access.keys()) this.audience.byDevice.delete(deviceId, this);
  }

  private isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  private send(update: LiveUpdate): void {
    this.tell(JSON.stringify(update));
  }
}
