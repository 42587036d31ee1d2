import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { SECOND_MS, type Cancel } from '@boiler/shared/clock';
import {
  LINK_PROTOCOL,
  type BoilerDescription,
  type CloudFrame,
  type Hello,
  type Pairing,
  type Report,
} from '@boiler/shared/contract/link';
import { serialOf } from '@boiler/shared/rules/serial';
import { Boiler } from './boiler/boiler.service.ts';
import { Commands } from './commands/commands.service.ts';
import { messageOf, type ControllerContext } from './context.ts';
import type { ControllerOptions } from './controller.types.ts';
import { Link } from './link/link.client.ts';
import { adoptPairing, resetOwnership } from './pairing/ownership.ts';
import { PairingWindows } from './pairing/windows.ts';
import { Backlog } from './reports/backlog.ts';
import { Outbox } from './reports/outbox.ts';
import { Routine } from './routine.ts';
import { openSaved } from './saved/saved.store.ts';
import { TrustedTime } from './time/trustedTime.ts';

const ASK_SYSTEM_CLOCK_EVERY_MS = 30 * SECOND_MS;
/** Whoever started it is still standing by, and this start turns out to be an unpaired one. */
const JUST_STARTED_MS = 30 * SECOND_MS;

/** What runs beside the boiler: it wires the parts together, and speaks for them on the link. */
export class Controller {
  readonly serial: string;
  readonly windows: PairingWindows;

  private readonly secret: string;
  private readonly context: ControllerContext;
  private readonly boiler: Boiler;
  private readonly link: Link;
  private readonly outbox: Outbox;
  private readonly routine: Routine;
  private readonly commands: Commands;
  private cancelAskingSystem: Cancel | undefined;

  constructor(private readonly options: ControllerOptions) {
    const { folder, clock, events, driver, standIn } = options;
    const { secret, saved } = openSaved(folder);
    const bootId = randomBytes(9).toString('base64url');
    const context = { bootId, clock, events, saved, time: new TrustedTime(clock) };

    this.secret = secret;
    this.serial = standIn?.serial ?? serialOf(secret);
    this.context = context;
    this.boiler = new Boiler(context, driver, options.dailyWriteLimit);
    this.link = new Link(context, options, {
      hello: () => this.hello(),
      isBoilerUnreachable: () => this.boiler.isUnreachable,
      receive: (frame) => this.receive(frame),
    });
    this.outbox = new Outbox(context, this.link, new Backlog(join(folder, 'backlog')));
    this.routine = new Routine(context, this.boiler, this.outbox, {
      pollEveryMs: driver.pollEveryMs,
      adjustState: standIn?.adjustState,
    });
    this.commands = new Commands(context, this.link, this.routine, standIn?.verdict);
    this.windows = new PairingWindows(context, standIn?.code);
  }

  get isLinked(): boolean {
    return this.link.isUp;
  }

  get isPaired(): boolean {
    return this.context.saved.value.pairing !== null;
  }

  /**
   * Comes before `start`, and fails if a boiler that is to be paired cannot be read. A paired one is
   * not waited for, since after a power cut it may come back later than the controller does.
   * `reset` leaves the present owner, with all of their history.
   */
  async meetBoiler({ reset = false } = {}): Promise<void> {
    if (this.isPaired && !reset) return;
    if (reset) {
      // Read first, so that a mistyped address does not cost the owner their history.
      await this.options.driver.read();
      resetOwnership(this.context);
    }
    await this.boiler.read();
  }

  async start(): Promise<void> {
    const { driver, clock, standIn } = this.options;
    await this.askSystemClock();
    this.relayEvents();
    if (!this.isPaired || standIn) this.windows.open();
    driver.onChange?.(() => void this.routine.poll());
    this.cancelAskingSystem = clock.every(ASK_SYSTEM_CLOCK_EVERY_MS, () =>
      this.inBackground(this.askSystemClock()),
    );
    this.routine.retune();
    this.link.start();
  }

  async stop(): Promise<void> {
    this.cancelAskingSystem?.();
    await this.routine.stop();
    this.windows.stop();
    this.link.stop();
    this.options.driver.close();
  }

  /** Reports now, and resolves once both ends have dealt with all that the other has sent. */
  async flush(): Promise<void> {
    await this.link.sendHeartbeat();
    await this.routine.report();
    await this.outbox.settled();
    await this.link.sendHeartbeat();
  }

  /** Sends reports that were made elsewhere, as if they had waited out an outage. */
  backfill(reports: Iterable<Report>): void {
    this.outbox.addPast(reports);
  }

  private relayEvents(): void {
    const { events } = this.context;
    events.on('boilerLost', () => void this.link.sendHeartbeat());
    events.on('boilerFound', () => void this.link.sendHeartbeat());
    events.on('boilerDescribed', () =>
      this.link.send({ type: 'boiler:described', payload: this.description() }),
    );
    events.on('windowOpened', (payload) => this.link.send({ type: 'pairing:opened', payload }));
    for (const change of ['paired', 'unpaired'] as const) {
      events.on(change, () => {
        this.windows.spend();
        this.routine.retune();
      });
    }
  }

  private receive(frame: CloudFrame): void {
    const { context, commands, windows } = this;
    switch (frame.type) {
      case 'link:welcome':
        return this.welcomed(frame.payload.pairing);
      case 'pairing:completed':
        return adoptPairing(context, frame.payload);
      case 'pairing:ended':
        return adoptPairing(context, null);
      case 'pairing:closed':
        if (windows.current?.id === frame.payload.windowId) windows.close();
        return;
      case 'report:stored':
        return this.outbox.stored(frame.payload);
      case 'command:run':
        return this.inBackground(commands.receive(frame.payload.command, frame.payload.deadline));
      case 'command:noted':
        return commands.noted(frame.payload.id);
      case 'link:heartbeat':
        return;
    }
  }

  private welcomed(pairing: Pairing | null): void {
    const { saved, events, time } = this.context;
    const wasRemovedBeforeStart = this.isPaired && !pairing && time.uptimeMs() < JUST_STARTED_MS;
    saved.update({ resetPending: false });
    adoptPairing(this.context, pairing);
    if (wasRemovedBeforeStart) this.windows.open();
    events.emit('linked');
    this.inBackground(this.routine.report().then(() => this.commands.repeatAnswers()));
  }

  private hello(): Hello {
    const { bootId, time, saved } = this.context;
    const { pairing, program, resetPending } = saved.value;
    return {
      protocol: LINK_PROTOCOL,
      serial: this.serial,
      secret: this.secret,
      bootId,
      uptimeMs: time.uptimeMs(),
      boilerUnreachable: this.boiler.isUnreachable,
      boiler: this.description(),
      held: pairing && { ...pairing, schedules: program.schedules },
      window: this.windows.current,
      reset: resetPending,
    };
  }

  private description(): BoilerDescription {
    const { boiler } = this.context.saved.value;
    if (!boiler) throw new Error('The boiler has never been read.');
    const { capabilities } = boiler.description;
    if (this.options.radio) return boiler.description;
    const unsupported = { ...capabilities.unsupported, wifiSetup: 'hostNetwork' } as const;
    return { ...boiler.description, capabilities: { ...capabilities, unsupported } };
  }

  private async askSystemClock(): Promise<void> {
    const { time } = this.context;
    if (!time.isConfirmed && (await this.options.isSystemClockSet())) time.confirmBySystem();
  }

  private inBackground(task: Promise<void>): void {
    task.catch((error) => this.context.events.emit('trouble', messageOf(error)));
  }
}
