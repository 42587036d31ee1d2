import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

type Direction = 'toServer' | 'toController';

/** The network between a controller and its server. It follows the server to a new port. */
export class Wire {
  url = '';
  private readonly sockets = new Set<Socket>();
  private readonly stalled = new Set<Direction>();
  private held: (() => void)[] = [];

  static async to(server: { url: string }): Promise<Wire> {
    const wire = new Wire();
    const listener = createServer((controller) => {
      const upstream = connect(Number(new URL(server.url).port), '127.0.0.1');
      wire.carry(controller, upstream, 'toServer');
      wire.carry(upstream, controller, 'toController');
    }).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    wire.url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
    onTestFinished(() => {
      wire.cut();
      listener.close();
    });
    return wire;
  }

  /** Holds what is sent, with the connection left open. */
  stall(...directions: Direction[]) {
    for (const direction of directions) this.stalled.add(direction);
  }

  /** Delivers what was held, however late. */
  release() {
    this.stalled.clear();
    for (const deliver of this.held.splice(0)) deliver();
  }

  /** Ends the connections and loses what was held. New ones work. */
  cut() {
    this.held = [];
    this.stalled.clear();
    for (const socket of this.sockets) socket.destroy();
  }

  private carry(from: Socket, to: Socket, direction: Direction) {
    const pass = (deliver: () => void) =>
      this.stalled.has(direction) ? this.held.push(deliver) : deliver();
    this.sockets.add(from.setNoDelay());
    from.on('data', (chunk) => pass(() => to.write(chunk)));
    from.on('error', () => from.destroy());
    from.on('close', () => pass(() => to.end()));
  }
}
