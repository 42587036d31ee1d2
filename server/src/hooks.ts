import type { Alarm } from '@boiler/shared/contract/alarm';
import type { Report } from '@boiler/shared/contract/link';
import type { StatusSnapshot } from '@boiler/shared/contract/status';
import type { Work } from './db/transact.ts';
import type { DeviceRow } from './devices/devices.tables.ts';

/** What one device added to a batch. */
export interface DeviceReports {
  /**
   * The same object from batch to batch, until anything else locks the device or a batch fails.
   * So whatever a listener keeps in a `WeakMap` under it is as true as the tables.
   */
  device: DeviceRow;
  /** In order of arrival, backlog included. Never empty, and never one that was stored before. */
  reports: Report[];
  /** The live status before and after these reports: one object if they were all backlog. */
  before: StatusSnapshot | null;
  after: StatusSnapshot | null;
  /** Alarms first heard of now, without those imported from the boiler's old log. */
  raisedAlarms: Alarm[];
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
  readonly deviceChanged = new Hook<{ before: DeviceRow; after: DeviceRow }>();
}
