import { LIVE_CLOSE } from '@boiler/shared/contract/live';
import type { WebSocket } from 'ws';
import type { Context } from '../context.ts';
import type { Authenticate } from '../http/http.types.ts';
import type { SocketEndpoint } from '../http/sockets.ts';
import { MultiMap } from '../multiMap.ts';
import { Watcher, type Audience } from './watcher.ts';

/** Passes each committed change on to the open apps that may see it. */
export class LiveEndpoint implements SocketEndpoint {
  private readonly watchers = new Set<Watcher>();
  private readonly audience: Audience = { byUser: new MultiMap(), byDevice: new MultiMap() };

  constructor(
    private readonly context: Context,
    private readonly authenticate: Authenticate,
  ) {
    const { byUser, byDevice } = this.audience;
    context.signals.on('toDevice', ({ deviceId, frame }) => {
      for (const watcher of byDevice.get(deviceId)) watcher.tell(frame);
    });
    context.signals.on('toUser', ({ userId, update }) => {
      for (const watcher of byUser.get(userId)) watcher.follow(update);
    });
    context.signals.on('signedOut', ({ userId, signInId }) => {
      for (const watcher of byUser.get(userId)) {
        if (signInId === undefined || signInId === watcher.signInId) {
          watcher.close(LIVE_CLOSE.unauthorized, 'Signed out');
        }
      }
    });
  }

  get size(): number {
    return this.watchers.size;
  }

  accept(socket: WebSocket): void {
    const watcher = new Watcher(this.context, this.authenticate, this.audience, socket);
    this.watchers.add(watcher);
    socket.on('close', () => this.watchers.delete(watcher));
  }
}
