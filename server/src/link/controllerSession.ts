import { randomUUID } from 'node:crypto';
import {
  LINK_CLOSE,
  LINK_PROTOCOL,
  type CommandAnswer,
  type ControllerFrame,
  type Hello,
  type Report,
} from '@boiler/shared/contract/link';
import { openCommandsOf } from '../commands/commands.queries.ts';
import { releaseCommands, takeAnswer } from '../commands/commands.service.ts';
import type { Outcome } from '../db/groupCommit.ts';
import { transact } from '../db/transact.ts';
import type { ReportSource } from '../status/ingest.ts';
import { ControllerClock } from './controllerClock.ts';
import {
  greet,
  standingOf,
  takeDescription,
  takeLeave,
  takeReachability,
  takeWindow,
} from './link.service.ts';
import type { Channel, LinkServices } from './link.types.ts';

/** The conversation with one controller, from its hello until its link closes. */
export class ControllerSession {
  private readonly linkId = randomUUID();
  readonly serial: string;
  private readonly controllerClock: ControllerClock;
  /** Null while it is unpaired. */
  private source: ReportSource | null = null;
  private openWindowId: string | undefined;
  private boilerUnreachable: boolean;
  /** The open commands that this link has carried. */
  private carried: string[] = [];

  constructor(
    private readonly services: LinkServices,
    private readonly channel: Channel,
    hello: Hello,
  ) {
    this.serial = hello.serial;
    this.controllerClock = new ControllerClock(services.context.clock, hello);
    this.openWindowId = hello.window?.id;
    this.boilerUnreachable = hello.boilerUnreachable;
  }

  async begin(hello: Hello): Promise<void> {
    const { context, sessionsBySerial } = this.services;
    // It listens before it reads, so that no change can fall between the two.
    sessionsBySerial.add(this.serial, this);
    const standing = await this.services.inSharedTransaction((work) =>
      greet(work, hello, this.linkId),
    );
    if (!standing)
      return this.channel.close(LINK_CLOSE.unauthorized, 'The serial is not this controller’s');

    const { pairing, closedWindowId } = standing;
    this.source = pairing && { deviceId: pairing.deviceId, linkId: this.linkId };
    const payload = { protocol: LINK_PROTOCOL, now: context.clock.now(), pairing };
    this.channel.send({ type: 'link:welcome', payload });
    this.announceClosed(closedWindowId);
    if (pairing && (await openCommandsOf(context.db, pairing.deviceId)).length > 0)
      this.sendCommands();
  }

  end(): Promise<void> {
    this.services.sessionsBySerial.delete(this.serial, this);
    return this.services.inSharedTransaction((work) => takeLeave(work, this.serial, this.linkId));
  }

  /** True once the report may be acknowledged: after its commit, or at once while unpaired. */
  store(report: Report, outcome: Outcome<boolean>): void {
    // A clock that runs ahead must not keep a dead controller looking online.
    report.at = Math.min(report.at, this.services.context.clock.now());
    if (this.source) this.services.ingest.store(this.source, report, outcome);
    else outcome.resolve(true);
  }

  async handle({
    type,
    payload,
  }: Exclude<ControllerFrame, { type: 'report:store' }>): Promise<void> {
    const { context } = this.services;
    switch (type) {
      case 'link:hello':
        return this.channel.close(LINK_CLOSE.badFrame, 'A link has one hello');
      case 'link:heartbeat':
        this.controllerClock.hear(payload);
        this.channel.send({ type: 'link:heartbeat', payload: { now: context.clock.now() } });
        if (payload.boilerUnreachable === this.boilerUnreachable) return;
        this.boilerUnreachable = payload.boilerUnreachable;
        return this.storeReachability();
      case 'pairing:opened':
        this.openWindowId = payload.id;
        return transact(context, (work) => takeWindow(work, this.serial, payload));
      case 'boiler:described':
        return transact(context, (work) => takeDescription(work, this.serial, payload));
      case 'command:answered':
        return this.noteAnswer(payload);
    }
  }

  /** Sends the open commands that this link has not carried yet. */
  sendCommands(): void {
    this.channel.inTurn(async () => {
      if (!this.source) return;
      const { deviceId } = this.source;
      const { context } = this.services;
      const underWay = await transact(context, (work) =>
        releaseCommands(work, deviceId, context.commandLifetimes, (end) =>
          this.controllerClock.at(end),
        ),
      );
      for (const payload of underWay) {
        if (!this.carried.includes(payload.command.id))
          this.channel.send({ type: 'command:run', payload });
      }
      this.carried = underWay.map(({ command }) => command.id);
    });
  }

  /** Tells the controller whatever has changed for it in the tables. */
  catchUp(): void {
    this.channel.inTurn(async () => {
      const { linkId, pairing, closedWindowId } = await standingOf(
        this.services.context.db,
        this.serial,
      );
      if (linkId !== this.linkId)
        return this.channel.close(LINK_CLOSE.replaced, 'A newer link took over');
      this.announceClosed(closedWindowId);
      if (pairing?.deviceId === this.source?.deviceId) return;

      if (this.source) this.channel.send({ type: 'pairing:ended', payload: {} });
      this.source = pairing && { deviceId: pairing.deviceId, linkId };
      if (!pairing) return;
      this.openWindowId = undefined;
      this.channel.send({ type: 'pairing:completed', payload: pairing });
      if (this.boilerUnreachable) await this.storeReachability();
    });
  }

  private announceClosed(windowId: string | null): void {
    if (windowId !== this.openWindowId) return;
    this.openWindowId = undefined;
    this.channel.send({ type: 'pairing:closed', payload: { windowId } });
  }

  private storeReachability(): Promise<void> {
    return transact(this.services.context, (work) =>
      takeReachability(work, this.serial, this.boilerUnreachable),
    );
  }

  private async noteAnswer(answer: CommandAnswer): Promise<void> {
    const { source } = this;
    if (source)
      await transact(this.services.context, (work) => takeAnswer(work, source.deviceId, answer));
    this.channel.send({ type: 'command:noted', payload: { id: answer.id } });
  }
}
