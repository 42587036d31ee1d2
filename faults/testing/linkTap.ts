import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { nameOf } from '@boiler/controller/reports/backlog';
import { LINK_PATH, type Report } from '@boiler/shared/contract/link';
import { onTestFinished } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import type { ServerProgram } from './serverProgram.ts';

/** Stands where a load balancer would: passes a link to a running server, and notes what is said. */
export class LinkTap {
  url = '';
  /** `sentAt` is on the server's clock. */
  readonly reports = new Map<string, { report: Report; sentAt: number[] }>();
  readonly acknowledged = new Set<string>();
  private readonly sockets = new WebSocketServer({ noServer: true });

  static async before(servers: ServerProgram[]): Promise<LinkTap> {
    const tap = new LinkTap();
    const listener = createServer().listen(0, '127.0.0.1');
    listener.on('upgrade', (request, stream, head) => {
      const server = servers.find(({ isRunning }) => isRunning) ?? servers[0]!;
      const upstream = new WebSocket(server.url + LINK_PATH);
      stream.on('error', () => stream.destroy()).on('close', () => upstream.terminate());
      upstream.on('error', () => stream.destroy()).on('close', () => stream.destroy());
      upstream.on('open', () =>
        tap.sockets.handleUpgrade(request, stream, head, (controller) =>
          tap.carry(controller, upstream, server),
        ),
      );
    });
    await once(listener, 'listening');
    onTestFinished(() => void listener.close());
    tap.url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
    return tap;
  }

  private carry(controller: WebSocket, upstream: WebSocket, server: ServerProgram) {
    controller.on('message', (data: Buffer) => {
      const { type, payload } = JSON.parse(data.toString());
      if (type === 'report:store') {
        const earlier = this.reports.get(nameOf(payload))?.sentAt ?? [];
        const sentAt = [...earlier, Date.now() + server.skewMs];
        this.reports.set(nameOf(payload), { report: payload, sentAt });
      }
      upstream.send(data.toString());
    });
    upstream.on('message', (data: Buffer) => {
      const { type, payload } = JSON.parse(data.toString());
      if (type === 'report:stored') this.acknowledged.add(nameOf(payload));
      controller.send(data.toString());
    });
  }
}
