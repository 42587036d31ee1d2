import { isDeepStrictEqual } from 'node:util';
import type { Report, ReportedAlarm } from '@boiler/shared/contract/link';
import type { OperatingState } from '@boiler/shared/contract/status';
import { alarmsToReport, recordsAfter } from '../alarms/alarmRecords.ts';
import { timeZoneOf, type ControllerContext } from '../context.ts';
import type { BoilerAlarm } from '../drivers/driver.types.ts';
import type { Outbox } from './outbox.ts';

/** A week of 30 s reports, which is all that a small computer should hold in memory. */
const MAX_UNDATED = 20_000;

interface Sample {
  uptimeMs: number;
  state: OperatingState;
  /** Null where they were not read, or have not changed since the sample before. */
  alarms: BoilerAlarm[] | null;
}

/** The fields whose change is reported at once. The measurements wait for the beat. */
const URGENT_FIELDS = [
  'mode',
  'modeText',
  'boilerOn',
  'outputs',
  'ownTimers',
  'controlMode',
  'boilerSetC',
  'dhwSetC',
  'activeSetC',
  'activeSource',
  'activeUntil',
  'activeDhwSetC',
  'activeDhwSource',
  'activeDhwUntil',
  'overrides',
] as const satisfies (keyof OperatingState)[];

/** Decides which readings become reports, dates them, and keeps the record of alarms. */
export class Reporter {
  private seq = 0;
  private lastState: OperatingState | null = null;
  private lastAlarms: BoilerAlarm[] | null = null;
  private alarmsReadAt: number | null = null;
  /** Taken before the time was confirmed. They get their dates from their age. */
  private undated: Sample[] = [];

  constructor(
    private readonly context: ControllerContext,
    private readonly outbox: Outbox,
  ) {
    context.events.on('linked', () => this.startOver());
  }

  observe(state: OperatingState, alarms: BoilerAlarm[] | null, isDue: boolean): void {
    const { saved, time } = this.context;
    if (!saved.value.pairing?.settings.cloudEnabled) return this.pause();

    const sample = { uptimeMs: time.uptimeMs(), state, alarms: this.ifChanged(alarms) };
    const isWorthSending = isDue || sample.alarms !== null || this.hasChanged(state);
    if (time.isConfirmed) {
      this.outbox.addPast(this.undated.splice(0).map((past) => this.reportOf(past)));
      if (isWorthSending) this.outbox.addLive(this.reportOf(sample));
      if (alarms) this.alarmsReadAt = time.now();
    } else if (isWorthSending) {
      this.undated.push(sample);
      if (this.undated.length > MAX_UNDATED) this.undated.shift();
    }
    this.lastState = state;
    this.lastAlarms = alarms ?? this.lastAlarms;
  }

  private hasChanged(state: OperatingState): boolean {
    return URGENT_FIELDS.some((field) => !isDeepStrictEqual(state[field], this.lastState?.[field]));
  }

  private ifChanged(alarms: BoilerAlarm[] | null): BoilerAlarm[] | null {
    return isDeepStrictEqual(alarms, this.lastAlarms) ? null : alarms;
  }

  private reportOf({ uptimeMs, state, alarms }: Sample): Report {
    const { bootId, time } = this.context;
    const at = time.at(uptimeMs);
    const news = alarms && { alarms: this.record(alarms, at) };
    return { bootId, seq: this.seq++, at, backlog: false, state, ...news };
  }

  private record(alarms: BoilerAlarm[], at: number): ReportedAlarm[] {
    const { saved } = this.context;
    const records = recordsAfter(saved.value.alarms, {
      alarms,
      at,
      previousAt: this.alarmsReadAt,
      isFirst: !saved.value.watchingAlarms,
      timeZone: timeZoneOf(this.context),
    });
    // An id is on disk before the server hears of it, so that a restart cannot raise it again.
    saved.update({ alarms: records, watchingAlarms: true });
    return alarmsToReport(records, at);
  }

  /** The next reading goes out whole, with its alarms. */
  private startOver(): void {
    this.lastState = null;
    this.lastAlarms = null;
  }

  private pause(): void {
    this.startOver();
    this.undated = [];
    this.alarmsReadAt = null;
    this.context.saved.update({ watchingAlarms: false });
  }
}
