import { appendFileSync, existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS } from '@boiler/shared/clock';
import { reportSchema, type Report, type ReportKey } from '@boiler/shared/contract/link';

const BACKLOG_SPAN_MS = 7 * DAY_MS;
/** With the unfinished hour at either end. */
const MAX_HOURS = BACKLOG_SPAN_MS / HOUR_MS + 2;
const HOUR_FILE = /^(\d+)\.jsonl$/;

export const nameOf = ({ bootId, seq }: ReportKey) => `${bootId}:${seq}`;

/** A power cut can tear the last line. That one report is lost, and no other. */
function parseLine(line: string): Report[] {
  try {
    return [reportSchema.parse(JSON.parse(line))];
  } catch {
    return [];
  }
}

/**
 * The reports that the server has not stored yet. Each hour has a file that is only appended to, and
 * is deleted once nothing in it waits. Memory holds the names alone.
 */
export class Backlog {
  private readonly waitingByHour = new Map<number, Set<string>>();

  constructor(private readonly folder: string) {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    for (const file of readdirSync(folder)) {
      const hour = Number(HOUR_FILE.exec(file)?.[1]);
      if (Number.isNaN(hour)) continue;
      const names = this.readHour(hour).map(nameOf);
      if (names.length > 0) this.waitingByHour.set(hour, new Set(names));
      else this.dropHour(hour);
    }
  }

  add(report: Report): void {
    const hour = Math.floor(report.at / HOUR_MS);
    // The line break comes first, so that a torn line never swallows the next.
    appendFileSync(this.pathOf(hour), `\n${JSON.stringify(report)}`, { mode: 0o600 });
    const waiting = this.waitingByHour.get(hour) ?? new Set();
    this.waitingByHour.set(hour, waiting.add(nameOf(report)));
    if (this.waitingByHour.size > MAX_HOURS) this.dropHour(Math.min(...this.waitingByHour.keys()));
  }

  remove(key: ReportKey): void {
    const name = nameOf(key);
    for (const [hour, waiting] of this.waitingByHour) {
      if (waiting.delete(name) && waiting.size === 0) this.dropHour(hour);
    }
  }

  clear(): void {
    for (const hour of this.waitingByHour.keys()) this.dropHour(hour);
  }

  /** The oldest hour's waiting reports, apart from those named. Empty when there are no others. */
  oldestExcept(names: ReadonlySet<string>): Report[] {
    for (const [hour, waiting] of [...this.waitingByHour].sort(([a], [b]) => a - b)) {
      const wanted = new Set([...waiting].filter((name) => !names.has(name)));
      if (wanted.size === 0) continue;
      const reports = this.readHour(hour).filter((report) => wanted.delete(nameOf(report)));
      // What is still wanted could not be read back, and must not be waited for.
      for (const name of wanted) waiting.delete(name);
      if (waiting.size === 0) this.dropHour(hour);
      if (reports.length > 0) return reports;
    }
    return [];
  }

  private readHour(hour: number): Report[] {
    const path = this.pathOf(hour);
    if (!existsSync(path)) return [];
    return readFileSync(path, 'utf8').split('\n').slice(1).flatMap(parseLine);
  }

  private dropHour(hour: number): void {
    rmSync(this.pathOf(hour), { force: true });
    this.waitingByHour.delete(hour);
  }

  private pathOf(hour: number): string {
    return join(this.folder, `${hour}.jsonl`);
  }
}
