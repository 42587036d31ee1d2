import type { Report, ReportKey } from '@boiler/shared/contract/link';
import { messageOf, type ControllerContext } from '../context.ts';
import type { Link } from '../link/link.client.ts';
import { nameOf, type Backlog } from './backlog.ts';

/** Enough to fill the server's group commit, and few enough for a command's answer to get through. */
export const MAX_IN_FLIGHT = 64;

/** Gets every report to the server at least once: new ones at once, then what an outage left. */
export class Outbox {
  private readonly inFlight = new Set<string>();
  private readAhead: Report[] = [];
  private isDraining = false;
  private waiters: (() => void)[] = [];

  constructor(
    private readonly context: ControllerContext,
    private readonly link: Pick<Link, 'isUp' | 'send'>,
    private readonly backlog: Backlog,
  ) {
    context.events.on('unlinked', () => this.rewind());
    context.events.on('unpaired', () => {
      backlog.clear();
      this.rewind();
    });
  }

  addLive(report: Report): void {
    this.keep(report);
    if (this.link.isUp) this.send(report);
  }

  addPast(reports: Iterable<Report>): void {
    for (const report of reports) this.keep(report);
    this.topUp();
  }

  /** Starts on the backlog. The present state has to have gone first. */
  drain(): void {
    this.isDraining = this.link.isUp;
    this.topUp();
  }

  stored(key: ReportKey): void {
    this.inFlight.delete(nameOf(key));
    this.backlog.remove(key);
    this.topUp();
  }

  /** Resolves once the server has stored all that can be sent now, or the link is lost. */
  async settled(): Promise<void> {
    if (this.inFlight.size > 0) await new Promise<void>((resolve) => this.waiters.push(resolve));
  }

  /** A full disk costs the copy, and not the live view. */
  private keep(report: Report): void {
    try {
      this.backlog.add(report);
    } catch (error) {
      this.context.events.emit('trouble', `Could not keep a report. ${messageOf(error)}`);
    }
  }

  private topUp(): void {
    const maySend = this.isDraining && this.context.saved.value.pairing?.settings.cloudEnabled;
    while (maySend && this.inFlight.size < MAX_IN_FLIGHT) {
      if (this.readAhead.length === 0) this.readAhead = this.backlog.oldestExcept(this.inFlight);
      const report = this.readAhead.shift();
      if (!report) break;
      this.send({ ...report, backlog: true });
    }
    if (this.inFlight.size === 0) for (const resolve of this.waiters.splice(0)) resolve();
  }

  private send(report: Report): void {
    this.inFlight.add(nameOf(report));
    this.link.send({ type: 'report:store', payload: report });
  }

  private rewind(): void {
    this.inFlight.clear();
    this.readAhead = [];
    this.isDraining = false;
    this.topUp();
  }
}
