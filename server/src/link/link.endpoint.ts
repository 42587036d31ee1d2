import { SECOND_MS } from '@boiler/shared/clock';
import { LINK_SILENCE_MS } from '@boiler/shared/contract/link';
import type { WebSocket } from 'ws';
import type { Context } from '../context.ts';
import { GroupCommit } from '../db/groupCommit.ts';
import { transact, type Work } from '../db/transact.ts';
import { SOCKET_CLOSE, type SocketEndpoint } from '../http/sockets.ts';
import { MultiMap } from '../multiMap.ts';
import { Ingest } from '../status/ingest.ts';
import { ControllerLink } from './controllerLink.ts';
import type { LinkServices } from './link.types.ts';

const SILENCE_SWEEP_MS = 5 * SECOND_MS;
/** A hello takes about ten statements, so this keeps a reconnecting fleet from stalling requests. */
const MAX_SHARED_TASKS = 50;

type Task = (work: Work) => Promise<unknown>;

function createServices(context: Context, givenSerial: string | undefined): LinkServices {
  const shared = new GroupCommit(MAX_SHARED_TASKS, (tasks: Task[]) =>
    transact(context, async (work) => {
      const results: unknown[] = [];
      for (const task of tasks) results.push(await task(work));
      return results;
    }),
  );
  return {
    context,
    givenSerial,
    ingest: new Ingest(context),
    sessionsBySerial: new MultiMap(),
    inSharedTransaction: (task) =>
      new Promise((resolve, reject) => shared.add(task, { resolve, reject })),
  };
}

/** The controllers that are connected to this server. */
export class LinkEndpoint implements SocketEndpoint {
  private readonly links = new Set<ControllerLink>();
  private readonly services: LinkServices;

  constructor(context: Context, givenSerial: string | undefined) {
    this.services = createServices(context, givenSerial);
    const { sessionsBySerial } = this.services;
    context.signals.on('commandQueued', ({ serial }) => {
      for (const session of sessionsBySerial.get(serial)) session.sendCommands();
    });
    context.signals.on('controllerChanged', ({ serial }) => {
      for (const session of sessionsBySerial.get(serial)) session.catchUp();
    });
    context.jobs.repeat('silent links', SILENCE_SWEEP_MS, () =>
      Promise.resolve(this.closeSilent()),
    );
  }

  get size(): number {
    return this.links.size;
  }

  accept(socket: WebSocket): void {
    const link = new ControllerLink(this.services, socket);
    this.links.add(link);
    socket.on('close', () => {
      this.links.delete(link);
      this.services.context.jobs.run('end of a link', () => link.end());
    });
  }

  private closeSilent(): void {
    const heardBefore = this.services.context.clock.monotonic() - LINK_SILENCE_MS;
    for (const link of this.links) {
      if (link.heardAt < heardBefore) link.close(SOCKET_CLOSE.goingAway, 'No heartbeat came');
    }
  }
}
