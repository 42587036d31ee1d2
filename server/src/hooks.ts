import type { Alarm } from '@boiler/shared/contract/alarm';
import type { Report } from '@boiler/shared/contract/link';
import type { StatusSnapshot } from '@boiler/shared/contract/status';
import type { Work } from './db/transact.ts';
import type { DeviceRow } from './devices/devices.tables.ts';
import type { KeptReading } from './journal/entry.ts';

/** What one device added to a batch. */
export interface DeviceReports {
  /**
   * The same object from batch to batch, until anything else locks the device or a batch fails.
   * So whatever a listener keeps in a `WeakMap` under it is as true as the tables.
   */
  device: DeviceRow;
  /** In order of arrival, backlog included. Never empty, and never one that was stored before. */
  reports: Report[];
  /** The live status before and after these reports: one object if they did not change it. */
  before: StatusSnapshot | null;
  after: StatusSnapshot | null;
  /** Alarms first heard of now, without those imported from the boiler's old log. */
  raisedAlarms: Alarm[];
}

export interface DeviceReadings {
  device: DeviceRow;
  /** Oldest first, and never empty. They may be older than those of an earlier call. */
  readings: KeptReading[];
}

type Listener<Fact> = (work: Work, fact: Fact) => Promise<void>;

/** Lets other features join a transaction. If a listener throws, nothing is stored. */
class Hook<Fact> {
  private readonly listeners: Listener<Fact>[] = [];

  add(listener: Listener<Fact>): void {
    this.listeners.push(listener);
  }

  async run(work: Work, fact: Fact): Promise<void> {
    for (const listener of this.listeners) await listener(work, fact);
  }
}

/** Listeners run with the devices locked. */
export class Hooks {
  /** The hot path: a few statements a batch, and no read for each report. */
  readonly reportsStored = new Hook<DeviceReports[]>();
  /** Off the hot path: each stored report comes here once, soon after or before anyone asks. */
  readonly readingsDigested = new Hook<DeviceReadings>();
  readonly deviceChanged = new Hook<{ before: DeviceRow; after: DeviceRow }>();
}
