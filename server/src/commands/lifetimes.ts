import type { Clock } from '@boiler/shared/clock';
import { COMMAND_DEADLINE_MS } from '@boiler/shared/contract/limits';
import type { CommandRow } from './commands.tables.ts';

type Dated = Pick<CommandRow, 'deviceId' | 'id' | 'createdAt'>;

/** By then even a clock that was set back finds the command overdue. */
const KEPT_AFTER_END_MS = 2 * COMMAND_DEADLINE_MS;

/** When open commands end, on this server's monotonic clock. Setting the time can only bring that forward. */
export class Lifetimes {
  private readonly ends = new Map<string, number>();

  constructor(private readonly clock: Clock) {}

  endOf({ deviceId, id, createdAt }: Dated): number {
    const key = `${deviceId} ${id}`;
    const ageMs = this.clock.now() - createdAt;
    // One from far in the future was taken before the clock was set back, nobody knows how long ago.
    const leftMs = ageMs <= -COMMAND_DEADLINE_MS ? 0 : COMMAND_DEADLINE_MS - Math.max(0, ageMs);
    const end = this.clock.monotonic() + leftMs;
    const earliest = Math.min(end, this.ends.get(key) ?? end);
    this.ends.set(key, earliest);
    return earliest;
  }

  isOver(command: Dated): boolean {
    return this.endOf(command) <= this.clock.monotonic();
  }

  forgetOld(): void {
    const before = this.clock.monotonic() - KEPT_AFTER_END_MS;
    for (const [key, end] of this.ends) if (end < before) this.ends.delete(key);
  }
}
