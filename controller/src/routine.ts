import { SECOND_MS, type Cancel } from '@boiler/shared/clock';
import { DEFAULT_REPORT_INTERVAL_S } from '@boiler/shared/contract/device';
import type { OperatingState } from '@boiler/shared/contract/status';
import { dateIn } from '@boiler/shared/rules/calendar';
import PQueue from 'p-queue';
import type { Boiler, IsInTime } from './boiler/boiler.service.ts';
import { BurnMeter } from './boiler/burnMeter.ts';
import { carryOut, type BoilerAction } from './commands/actions.ts';
import { Refusal } from './commands/refusal.ts';
import { messageOf, timeZoneOf, type ControllerContext } from './context.ts';
import { BoilerError } from './drivers/boilerError.ts';
import type { BoilerState } from './drivers/driver.types.ts';
import { Heating } from './heating/heating.service.ts';
import { operatingStateOf } from './heating/operatingState.ts';
import type { Outbox } from './reports/outbox.ts';
import { Reporter } from './reports/reporter.ts';

interface RoutineOptions {
  pollEveryMs: number;
  adjustState?: (state: OperatingState) => OperatingState;
}

/** Read the boiler, write what is due, report. Polls and commands take turns: there is one writer. */
export class Routine {
  private readonly turns = new PQueue({ concurrency: 1 });
  private readonly meter = new BurnMeter();
  private readonly heating: Heating;
  private readonly reporter: Reporter;
  private waitingRound: Promise<void> | null = null;
  private isReportDue = false;
  private isStopped = false;
  private cancelPolling: Cancel | undefined;

  constructor(
    private readonly context: ControllerContext,
    private readonly boiler: Boiler,
    private readonly outbox: Outbox,
    private readonly options: RoutineOptions,
  ) {
    this.heating = new Heating(context, boiler);
    this.reporter = new Reporter(context, outbox);
  }

  /** Starts polling in step with the reporting interval, so that each beat has a fresh reading. */
  retune(): void {
    const { clock, saved } = this.context;
    if (this.isStopped) return;
    const intervalS = saved.value.pairing?.settings.reportIntervalS ?? DEFAULT_REPORT_INTERVAL_S;
    const pollsABeat = Math.ceil((intervalS * SECOND_MS) / this.options.pollEveryMs);

    let polls = 0;
    this.cancelPolling?.();
    this.cancelPolling = clock.every((intervalS * SECOND_MS) / pollsABeat, () => {
      void (++polls % pollsABeat === 0 ? this.report() : this.poll());
    });
    void this.report();
  }

  /** Reports only what has changed. Calls made while a round waits for its turn share that round. */
  poll(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    // The round starts on a later tick, so it is always on record here before it clears itself.
    this.waitingRound ??= Promise.resolve().then(() =>
      this.turns.add(() => {
        this.waitingRound = null;
        return this.isStopped ? Promise.resolve() : this.round();
      }),
    );
    return this.waitingRound;
  }

  report(): Promise<void> {
    this.isReportDue = true;
    return this.poll();
  }

  /** Resolves once the action has read back, and a report of its effect has gone out. */
  perform(action: BoilerAction, isInTime: IsInTime): Promise<void> {
    const { context, boiler, heating } = this;
    const { pairing } = context.saved.value;
    const mayStart = () => !this.isStopped && isInTime();
    return this.turns.add(async () => {
      if (!mayStart()) throw new Refusal('expired');
      const state = await boiler.read();
      if (!mayStart()) throw new Refusal('expired');
      if (pairing?.deviceId !== context.saved.value.pairing?.deviceId) throw new Refusal('refused');

      const after = await carryOut(action, { context, boiler, heating, state, isInTime });
      this.isReportDue = true;
      this.guard(() => this.publish(after));
    });
  }

  /** Lets the present turn end, and gives the boiler its base setpoints back. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.cancelPolling?.();
    await this.turns.onIdle();
    this.heating.standDown();
    if (this.heating.isHolding) await this.round();
    if (this.heating.isHolding) {
      this.context.events.emit('trouble', 'The boiler was left at its scheduled target.');
    }
  }

  /** Never fails, so that one bad round cannot end the polling. */
  private async round(): Promise<void> {
    try {
      this.publish(await this.heating.follow(await this.boiler.read()));
    } catch (error) {
      // A boiler that cannot be read is announced once, and not at every poll.
      if (!(error instanceof BoilerError)) this.context.events.emit('trouble', messageOf(error));
    }
    this.guard(() => this.outbox.drain());
  }

  private publish(read: BoilerState): void {
    const state = operatingStateOf(this.metered(read), this.heating.intentFor(read));
    const shown = this.options.adjustState?.(state) ?? state;
    this.reporter.observe(shown, read.alarms, this.isReportDue);
    this.isReportDue = false;
  }

  private metered(state: BoilerState): BoilerState {
    const { time } = this.context;
    if (state.burnRateKgH === null) return state;
    const date = dateIn(timeZoneOf(this.context), time.now());
    const burntKgToday = this.meter.add(state.burnRateKgH, time.uptimeMs(), date);
    return { ...state, reading: { ...state.reading, burntKgToday } };
  }

  private guard(task: () => void): void {
    try {
      task();
    } catch (error) {
      this.context.events.emit('trouble', messageOf(error));
    }
  }
}
