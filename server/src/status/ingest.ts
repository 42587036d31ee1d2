import type { Report } from '@boiler/shared/contract/link';
import type { LiveUpdate } from '@boiler/shared/contract/live';
import type { StatusSnapshot } from '@boiler/shared/contract/status';
import { storeAlarms } from '../alarms/alarms.service.ts';
import type { Context } from '../context.ts';
import type { Json } from '../db/columns.ts';
import { GroupCommit, type Outcome } from '../db/groupCommit.ts';
import { transact, type Work } from '../db/transact.ts';
import { recordEvents, type NewEvent } from '../events/events.service.ts';
import { groupBy } from '../groupBy.ts';
import type { DeviceReports } from '../hooks.ts';
import { foldReports } from './foldReports.ts';
import {
  holdDevices,
  loadStatuses,
  saveStatuses,
  statusRowOf,
  type DeviceStatus,
} from './status.queries.ts';
import type { StatusRow } from './status.tables.ts';

/**
 * A server that falls behind catches up by larger batches, in which a device's reports share one
 * row and one write to its socket. With more waiting, links stop reading until theirs are stored.
 */
const MAX_REPORTS_A_BATCH = 5000;

/** One link, speaking for one device. */
export interface ReportSource {
  deviceId: string;
  linkId: string;
}

interface Arrival {
  source: ReportSource;
  report: Report;
}

/** Stores the reports of all links, many to a transaction. */
export class Ingest {
  private readonly batches = new GroupCommit(MAX_REPORTS_A_BATCH, (arrivals: Arrival[]) =>
    this.commit(arrivals),
  );
  /** Each source's device as of the last commit, so that a report needs no read of its own. */
  private readonly known = new WeakMap<ReportSource, DeviceStatus>();

  constructor(private readonly context: Context) {}

  get crowded(): boolean {
    return this.batches.length > MAX_REPORTS_A_BATCH;
  }

  /** Resolves after the commit. False if the source no longer speaks for its device. */
  store(source: ReportSource, report: Report, outcome: Outcome<boolean>): void {
    this.batches.add({ source, report }, outcome);
  }

  private async commit(arrivals: Arrival[]): Promise<boolean[]> {
    const bySource = groupBy(arrivals, ({ source }) => source);
    try {
      await transact(this.context, async (work) => {
        await this.refresh(work, [...bySource.keys()]);
        await this.write(work, bySource);
      });
    } catch (error) {
      for (const source of bySource.keys()) this.known.delete(source);
      throw error;
    }
    return arrivals.map(({ source }) => this.known.has(source));
  }

  /** Locks the devices, and reads again those that anything else has locked since. */
  private async refresh(work: Work, sources: ReportSource[]): Promise<void> {
    const deviceIdsOf = (some: ReportSource[]) => some.map(({ deviceId }) => deviceId);
    const versions = await holdDevices(work, deviceIdsOf(sources));
    const outdated = sources.filter((source) => {
      const status = this.known.get(source);
      return !status || status.device.version !== versions.get(source.deviceId);
    });

    const statuses = await loadStatuses(work, deviceIdsOf(outdated));
    for (const source of outdated) {
      const status = statuses.get(source.deviceId);
      if (status?.linkId === source.linkId) this.known.set(source, status);
      else this.known.delete(source);
    }
  }

  private async write(work: Work, bySource: Map<ReportSource, Arrival[]>): Promise<void> {
    const batch: DeviceReports[] = [];
    const rows: StatusRow[] = [];
    const events: NewEvent[] = [];

    for (const [source, arrivals] of bySource) {
      const status = this.known.get(source);
      if (!status) continue;
      const { device, snapshot: before } = status;
      const reports = arrivals.map(({ report }) => report);
      const { fresh, modeChanges, snapshots } = foldReports(status, device.id, reports, work.now);
      if (fresh.length === 0) continue;

      for (const snapshot of snapshots) {
        work.signal({ type: 'toDevice', deviceId: device.id, frame: statusFrame(snapshot) });
      }
      for (const report of modeChanges) events.push(modeEvent(device.id, report));
      rows.push(statusRowOf(status, snapshots.at(-1)));
      batch.push({ device, reports: fresh, before, after: status.snapshot, raisedAlarms: [] });
    }

    await saveStatuses(work, rows);
    await recordEvents(work, events);
    await storeAlarms(work, batch);
    await work.hooks.reportsStored.run(work, batch);
  }
}

const statusFrame = (snapshot: Json<StatusSnapshot>) =>
  `{"type":"status:changed","payload":${snapshot}}` as Json<LiveUpdate>;

const modeEvent = (deviceId: string, { at, state }: Report): NewEvent => ({
  deviceId,
  at,
  detail: { kind: 'mode', mode: state.mode, modeText: state.modeText },
});
